import { randomUUID } from "expo-crypto";
import { atom } from "jotai";

import { SAMPLE_SONGS, type SampleSong } from "./sample-songs";
import { getWaveformAtom } from "./song-analysis";
import { addSongAtom } from "./song-layout";
import { getSongAtom, songIndexAtom } from "./song-store";

const songIdBySampleIdAtom = atom((get) => {
  const songIdBySampleId = new Map<string, string>();
  for (const { id, isSample } of get(songIndexAtom)) {
    const media = isSample ? get(getSongAtom(id))?.media : undefined;
    if (media?.type === "sample") songIdBySampleId.set(media.sampleId, id);
  }
  return songIdBySampleId;
});

export const missingSamplesAtom = atom((get) =>
  SAMPLE_SONGS.filter(
    ({ sampleId }) => !get(songIdBySampleIdAtom).has(sampleId),
  ),
);

const addSampleAtom = atom(null, (_get, set, sample: SampleSong) => {
  const { sampleId, title, style, durationMs, fingerprint, grid, memos } =
    sample;
  const id = randomUUID();
  set(getWaveformAtom(id), sample.waveform);
  set(
    addSongAtom,
    {
      id,
      title,
      media: { type: "sample", sampleId },
      fingerprint,
      style,
      durationMs,
      lastPlayedAt: null,
      isSample: true,
    },
    { grid, memos, formation: null },
  );
});

/** Adds the samples that are not in the Library, and returns every sample's song ID by sample ID. */
export const addMissingSamplesAtom = atom(null, (get, set) => {
  // Each song is added to the front, so the first sample goes last.
  for (const sample of [...get(missingSamplesAtom)].reverse()) {
    set(addSampleAtom, sample);
  }
  return get(songIdBySampleIdAtom);
});
