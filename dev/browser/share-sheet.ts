import type { ShareSheet } from "@/lib/services/share-sheet";

/** Downloads the file, since a desktop browser has no share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareTextFile({ fileName, text, mimeType }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
