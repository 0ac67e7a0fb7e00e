import type { VideoServices } from "@/lib/services/groups/video";

import { BrowserWebPageView } from "../web-page-view";

export const videoServices: VideoServices = { WebPageView: BrowserWebPageView };
