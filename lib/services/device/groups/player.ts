import type { PlayerServices } from "@/lib/services/groups/player";

import { createDeviceAudioPlayer } from "../audio-player";
import { createDeviceVideoFilePlayer } from "../video-file-player";

export const playerServices: PlayerServices = {
  createAudioPlayer: createDeviceAudioPlayer,
  createVideoFilePlayer: createDeviceVideoFilePlayer,
};
