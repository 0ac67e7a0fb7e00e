import type { VideoServices } from "@/lib/services/groups/video";

export const videoServices: VideoServices = {};
