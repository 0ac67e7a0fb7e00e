import type { Song } from "@/lib/library/song";
import { getOriginalFile } from "@/lib/library/song-files";
import {
  MediaError,
  type MediaPlayer,
  type VideoPlayer,
} from "@/lib/services/media-player";
import type { Services } from "@/lib/services/services";
import type { Store } from "@/lib/storage/record-atom";
import { createVideoLinkMedia } from "@/lib/video/video-link-media";

import { createAudioSources } from "./audio-sources";
import type { PlaybackAtoms } from "./playback-atoms";
import type { Media } from "./playback-controller";
import type { SourceProvider } from "./source-provider";

function createVideoFileSources(
  { fileStore }: Services,
  song: Song,
): SourceProvider {
  return {
    async prepare() {
      const file = getOriginalFile(song);
      if (!file || (await fileStore.getByteCount(file)) === null) {
        throw new MediaError("missing", `no file for songId=${song.id}`);
      }
      return {
        uri: await fileStore.getUri(file),
        title: song.title,
        isRepeating: false,
      };
    },
  };
}

/** Chooses the player and the sources for the song's kind of media. */
export function createSongMedia(
  services: Services,
  store: Store,
  song: Song,
  atoms: PlaybackAtoms,
): Media<MediaPlayer | VideoPlayer> {
  switch (song.media.type) {
    case "audioFile":
    case "sample":
      return {
        createPlayer: services.createAudioPlayer,
        sources: createAudioSources(services, song, {
          getClickTrack: () => store.get(atoms.clickTrackAtom),
          onProgress: (progress) =>
            store.set(atoms.statusAtom, { type: "preparing", progress }),
        }),
      };
    case "videoFile":
      return {
        createPlayer: services.createVideoFilePlayer,
        sources: createVideoFileSources(services, song),
      };
    case "videoLink":
      return createVideoLinkMedia(services, store, song, song.media.videoId);
  }
}
