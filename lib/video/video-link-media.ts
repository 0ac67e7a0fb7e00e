import type { Song } from "@/lib/library/song";
import { getLayoutAtom } from "@/lib/library/song-layout";
import { removeSongAtom, updateSongAtom } from "@/lib/library/song-store";
import { getNoteSlotsAtom } from "@/lib/notes/note-slots";
import type { Media } from "@/lib/playback/playback-controller";
import type { Services } from "@/lib/services/services";
import type { VideoPlayer } from "@/lib/services/media-player";
import type { Store } from "@/lib/storage/record-atom";

import { createEmbeddedPlayer } from "./embedded-player";
import { isPermanentFailure } from "./player-protocol";

function hasUserEdits(store: Store, songId: string): boolean {
  const { grid, memos, formation } = store.get(getLayoutAtom(songId));
  return (
    (grid !== null && grid.source !== "community") ||
    memos.length > 0 ||
    formation !== null ||
    store.get(getNoteSlotsAtom(songId)).length > 0
  );
}

/**
 * The site refuses some videos only when they start to play. A song that was just added and is
 * refused then is removed when the Player closes, so that it does not count toward the plan.
 */
export function createVideoLinkMedia(
  services: Pick<Services, "WebPageView">,
  store: Store,
  song: Song,
  videoId: string,
): Media<VideoPlayer> {
  const isNewSong = song.lastPlayedAt === null;
  let isRefused = false;
  return {
    createPlayer: (listener) =>
      createEmbeddedPlayer(services, {
        onStatus(status) {
          if (status.state === "playing") isRefused = false;
          listener.onStatus(status);
        },
        onError(error) {
          isRefused = isPermanentFailure(error.reason);
          listener.onError(error);
        },
        onMetadata: ({ durationMs }) =>
          store.set(updateSongAtom, song.id, { durationMs }),
      }),
    sources: {
      prepare: async () => ({
        uri: videoId,
        title: song.title,
        isRepeating: false,
      }),
      release() {
        if (isNewSong && isRefused && !hasUserEdits(store, song.id)) {
          store.set(removeSongAtom, song.id);
        }
      },
    },
  };
}
