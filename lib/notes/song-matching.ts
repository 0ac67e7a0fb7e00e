import type { Song } from "@/lib/library/song";
import { foldSearchText } from "@/lib/library/song-search";

import type { Note } from "./note-file";

/** A song that scores less is listed but not suggested. An equal tempo alone scores 0.3. */
const MIN_SUGGESTION_SCORE = 0.2;
const TITLE_WEIGHT = 0.7;
const TEMPO_WEIGHT = 0.3;
/** Tempos that differ by this many octaves, about 7%, count as unrelated. */
const MAX_TEMPO_DISTANCE = 0.1;

export type SongMatch = {
  song: Song;
  /** "exact" has the note's fingerprint; at most one other song is the "closest". */
  kind: "exact" | "closest" | "none";
};

/** Character pairs compare titles in any script, including those without spaces. */
function getBigrams(title: string): Set<string> {
  const text = ` ${foldSearchText(title)} `.replace(/[^\p{L}\p{N}]+/gu, " ");
  return new Set(
    Array.from({ length: text.length - 1 }, (_, index) =>
      text.slice(index, index + 2),
    ),
  );
}

/** Returns the Dice coefficient, 0 to 1. */
function getTitleSimilarity(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return (2 * sharedCount) / Math.max(1, first.size + second.size);
}

/** Returns 0 to 1. Half and double tempo count as the same tempo. */
function getTempoSimilarity(firstBpm: number, secondBpm: number): number {
  const octaves = Math.log2(firstBpm / secondBpm);
  const distance = Math.abs(octaves - Math.round(octaves));
  return Math.max(0, 1 - distance / MAX_TEMPO_DISTANCE);
}

/** Returns every song, the likeliest owner of `note` first. */
export function rankSongsForNote(note: Note, songs: Song[]): SongMatch[] {
  const noteBigrams = getBigrams(note.title);
  const getScore = ({ fingerprint, title, gridSummary }: Song): number =>
    Number(fingerprint === note.fingerprint) * 2 +
    TITLE_WEIGHT * getTitleSimilarity(noteBigrams, getBigrams(title)) +
    (gridSummary
      ? TEMPO_WEIGHT * getTempoSimilarity(note.grid.bpm, gridSummary.bpm)
      : 0);
  return songs
    .map((song) => ({ song, score: getScore(song) }))
    .sort((a, b) => b.score - a.score)
    .map(({ song, score }, rank) => {
      if (song.fingerprint === note.fingerprint) return { song, kind: "exact" };
      const isClosest = rank === 0 && score >= MIN_SUGGESTION_SCORE;
      return { song, kind: isClosest ? "closest" : "none" };
    });
}
