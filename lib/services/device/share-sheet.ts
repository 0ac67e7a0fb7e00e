import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ShareSheet } from "@/lib/services/share-sheet";

export const deviceShareSheet: ShareSheet = {
  async shareTextFile({ fileName, text, mimeType }) {
    // The file stays in the cache, because on Android the receiving app can read it after
    // shareAsync has resolved.
    const file = new File(Paths.cache, "shared", fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // iOS derives the type from the extension.
    await shareAsync(file.uri, { mimeType });
  },
};
