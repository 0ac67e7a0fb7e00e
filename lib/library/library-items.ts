import { atom } from "jotai";

import { isProAtom } from "@/lib/plan/plan-store";

import { createTitleMatcher, foldSearchText } from "./song-search";
import {
  allSongsAtom,
  getSongAtom,
  songIndexAtom,
  type SongIndexEntry,
} from "./song-store";

type LibrarySection = "songs" | "samples";

export type LibraryItem =
  | { type: "resume"; key: string; songId: string }
  | { type: "meter"; key: string }
  | { type: "firstSong"; key: string }
  | { type: "section"; key: string; section: LibrarySection }
  | { type: "song"; key: string; songId: string };

const MIN_SEARCHABLE_SONG_COUNT = 8;
/** Only songs added but not yet played can precede the last played one in the index. */
const MAX_RESUME_CANDIDATE_COUNT = 10;

export const searchQueryAtom = atom("");

export const isLibraryEmptyAtom = atom(
  (get) => get(songIndexAtom).length === 0,
);

export const isSearchAvailableAtom = atom(
  (get) => get(songIndexAtom).length >= MIN_SEARCHABLE_SONG_COUNT,
);

const resumeSongIdAtom = atom(
  (get) =>
    get(songIndexAtom)
      .slice(0, MAX_RESUME_CANDIDATE_COUNT)
      .find(({ id }) => get(getSongAtom(id))?.lastPlayedAt)?.id,
);

const searchIndexAtom = atom((get) =>
  get(allSongsAtom).map(({ id, isSample, title }) => ({
    id,
    isSample,
    foldedTitle: foldSearchText(title),
  })),
);

function createSectionItems(entries: SongIndexEntry[]): LibraryItem[] {
  return (["songs", "samples"] as const).flatMap((section): LibraryItem[] => {
    const songItems = entries
      .filter(({ isSample }) => isSample === (section === "samples"))
      .map(({ id }) => ({ type: "song" as const, key: id, songId: id }));
    if (songItems.length === 0) return [];
    return [{ type: "section", key: section, section }, ...songItems];
  });
}

function createBrowseItems(
  index: SongIndexEntry[],
  resumeSongId: string | undefined,
  isPro: boolean,
): LibraryItem[] {
  const items = createSectionItems(
    index.filter(({ id }) => id !== resumeSongId),
  );
  if (!isPro) items.unshift({ type: "meter", key: "meter" });
  if (resumeSongId) {
    items.unshift({ type: "resume", key: "resume", songId: resumeSongId });
  }
  if (index.every(({ isSample }) => isSample)) {
    items.push({ type: "firstSong", key: "firstSong" });
  }
  return items;
}

/** The rows of the Library. Only a search reads every summary; each row reads its own when shown. */
export const libraryItemsAtom = atom((get) => {
  const query = get(isSearchAvailableAtom) ? get(searchQueryAtom).trim() : "";
  if (query === "") {
    return createBrowseItems(
      get(songIndexAtom),
      get(resumeSongIdAtom),
      get(isProAtom),
    );
  }
  const matchesQuery = createTitleMatcher(query);
  return createSectionItems(
    get(searchIndexAtom).filter(({ foldedTitle }) => matchesQuery(foldedTitle)),
  );
});
