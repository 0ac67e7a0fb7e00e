import { createStore } from "jotai";

import {
  convertFramesToMs,
  convertMsToFrames,
  createWavHeader,
  getFrameByteOffset,
  getWavFrameCount,
} from "@/lib/audio/wav";
import { getPlaybackCopyFile } from "@/lib/library/playback-copy-writer";
import { addSongAtom } from "@/lib/library/song-layout";
import { createPlaybackAtoms } from "@/lib/playback/playback-atoms";
import { openPlaybackController } from "@/lib/playback/playback-controller";
import { createSongMedia } from "@/lib/playback/song-media";

import { createGrid } from "./create-grid";
import { createSong } from "./create-song";
import { createMemoryFileStore } from "./memory-file-store";
import { createSimulatedPlayer } from "./simulated-player";

export const VIDEO_MEDIA = { type: "videoFile", fileName: "song-1.mp4" };

/** Returns services whose players are simulated. `players` lists those created. */
export function createPlaybackServices({
  capacityByteCount,
  ...playerOptions
} = {}) {
  const fileStore = createMemoryFileStore({ capacityByteCount });
  const players = [];
  const getWavDurationMs = (uri) =>
    convertFramesToMs(getWavFrameCount(fileStore.readUri(uri).length));

  function addPlayer(listener, options) {
    players.push(
      createSimulatedPlayer(listener, { ...options, ...playerOptions }),
    );
    return players.at(-1);
  }

  return {
    fileStore,
    players,
    createAudioPlayer: (listener) =>
      addPlayer(listener, { getDurationMs: getWavDurationMs }),
    createVideoFilePlayer: (listener) =>
      Object.assign(addPlayer(listener, {}), { View: () => null }),
  };
}

/** Saves a song with a silent playback copy, or with an empty video file. */
export async function addPlayableSong(
  store,
  fileStore,
  song = createSong(),
  layout = {},
) {
  store.set(addSongAtom, song, {
    grid: createGrid(),
    memos: [],
    formation: null,
    ...layout,
  });
  if (song.media.type === "videoFile") {
    return fileStore.writeFile(
      { directory: "songs", name: song.media.fileName },
      new Uint8Array(),
    );
  }
  const frameCount = convertMsToFrames(Math.min(song.durationMs, 64_000));
  const wav = new Uint8Array(getFrameByteOffset(frameCount));
  wav.set(createWavHeader(frameCount));
  await fileStore.writeFile(getPlaybackCopyFile(song.id), wav);
}

/** Opens a 64-second, 120 BPM song on fake timers, and waits until it has loaded. */
export async function openTestPlayback({
  media,
  store = createStore(),
  ...options
} = {}) {
  const services = createPlaybackServices(options);
  const song = createSong(media && { media });
  await addPlayableSong(store, services.fileStore, song);
  const atoms = createPlaybackAtoms(song.id);
  const controller = openPlaybackController(
    store,
    song.id,
    atoms,
    createSongMedia(services, store, song, atoms),
  );
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...atoms,
    ...controller,
    store,
    songId: song.id,
    fileStore: services.fileStore,
  };
}

/** Returns a list that receives each new value of the atom. */
export function recordValues(store, atom) {
  const values = [];
  store.sub(atom, () => values.push(store.get(atom)));
  return values;
}
