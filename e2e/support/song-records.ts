import { createSong } from "@/test-support/create-song";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the records of a Library whose songs were played a day apart and have no audio. */
export function createSongRecords(titles) {
  const songs = titles.map((title, index) =>
    createSong({
      id: `song-${index}`,
      title,
      fingerprint: String(index),
      media:
        index === 1
          ? { type: "videoLink", videoId: "k7Qe2mXb9Lw" }
          : { type: "audioFile", fileName: `song-${index}.mp3` },
      lastPlayedAt: new Date(Date.now() - index * DAY_MS).toISOString(),
      gridSummary: {
        bpm: 128 - index,
        phraseBeatCounts: [32, 32, 36, 64, 32, 32, 16, 32, 48],
      },
    }),
  );
  return {
    "song-index": songs.map(({ id, isSample }) => ({ id, isSample })),
    ...Object.fromEntries(
      songs.map((song) => [`song:${song.id}:summary`, song]),
    ),
  };
}
