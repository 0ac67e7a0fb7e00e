import type { PlayerServices } from "@/lib/services/groups/player";

import {
  createBrowserAudioPlayer,
  createBrowserVideoFilePlayer,
} from "../media-players";

export const playerServices: PlayerServices = {
  createAudioPlayer: createBrowserAudioPlayer,
  createVideoFilePlayer: createBrowserVideoFilePlayer,
};
