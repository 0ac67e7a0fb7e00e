import { randomUUID } from "expo-crypto";
import { router, type Href } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { useServices } from "@/lib/services/services";
import { toastAtom } from "@/lib/ui/toast";

import type { ImportRequest } from "./import-song-file";

type AddSongOptions = Pick<ImportRequest, "expectedFingerprint"> & {
  /** Where to go after the import, instead of the song's Player. */
  returnTo?: Href;
};

export type AddSongRequest = ImportRequest & AddSongOptions & { id: string };

/** An atom, not a route parameter: expo-router decodes parameters twice, which corrupts a content URI. */
export const addSongRequestAtom = atom<AddSongRequest | null>(null);

/** Returns a function that checks the plan, opens the picker and starts the import. */
export function useAddSongFile({
  returnTo,
  expectedFingerprint,
}: AddSongOptions = {}): () => void {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { requireAllowance } = usePlanGate();
  const setRequest = useSetAtom(addSongRequestAtom);
  const showToast = useSetAtom(toastAtom);

  async function pickFile(): Promise<void> {
    try {
      const file = await filePicker.pickMediaFile();
      if (!file) return;
      setRequest({ id: randomUUID(), file, returnTo, expectedFingerprint });
      router.navigate("/add-song");
    } catch {
      showToast({ message: t("library.import.pickFailed"), isError: true });
    }
  }

  // Restoring a song's audio adds no song and runs no analysis.
  return () =>
    expectedFingerprint
      ? void pickFile()
      : requireAllowance("addFile", pickFile);
}
