import { router } from "expo-router";
import { useStore } from "jotai";
import { Keyboard } from "react-native";

import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { useServices } from "@/lib/services/services";

import { librarySheetAtom } from "./library-sheet";
import type { Song } from "./song";
import { getOriginalFile } from "./song-files";

type OpenSong = (song: Song, options?: { autoplay: "1" }) => void;

/** Returns a function that opens the Player, or the Paywall if the song is locked. */
export function useOpenSong(): OpenSong {
  const store = useStore();
  const { fileStore } = useServices();
  const { openPaywall } = usePlanGate();

  return (song, options) => {
    async function openPlayer(): Promise<void> {
      const original = getOriginalFile(song);
      if (original && (await fileStore.getByteCount(original)) === null) {
        store.set(librarySheetAtom, { type: "missingAudio", song });
        return;
      }
      router.navigate({
        pathname: "/song/[songId]",
        params: { songId: song.id, ...options },
      });
    }

    Keyboard.dismiss();
    if (store.get(getIsSongLockedAtom(song.id)))
      openPaywall("lockedSong", openPlayer);
    else void openPlayer();
  };
}
