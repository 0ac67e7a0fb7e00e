import type { ComponentType } from "react";

import type { WebPageViewProps } from "../web-page-view";

export type VideoServices = { WebPageView: ComponentType<WebPageViewProps> };
