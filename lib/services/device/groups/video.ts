import type { VideoServices } from "@/lib/services/groups/video";

import { DeviceWebPageView } from "../web-page-view";

export const videoServices: VideoServices = { WebPageView: DeviceWebPageView };
