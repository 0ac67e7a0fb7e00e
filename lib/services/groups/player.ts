import type { MediaListener, MediaPlayer, VideoPlayer } from "../media-player";

export type PlayerServices = {
  createAudioPlayer: (listener: MediaListener) => MediaPlayer;
  createVideoFilePlayer: (listener: MediaListener) => VideoPlayer;
};
