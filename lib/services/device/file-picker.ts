import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import {
  FileTooLargeError,
  type FilePicker,
  type PickedFile,
} from "@/lib/services/file-picker";

/** Some Android providers report Ogg audio as application/ogg. */
const MEDIA_MIME_TYPES = ["audio/*", "video/*", "application/ogg"];

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  // The library's cache copy runs on the main thread, before the size can be checked.
  const result = await getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: false,
  });
  if (result.canceled) return null;
  const [{ uri, name, mimeType, size }] = result.assets;
  return { uri, name, mimeType: mimeType ?? null, byteCount: size ?? null };
}

export const deviceFilePicker: FilePicker = {
  pickMediaFile: () => pickFile(MEDIA_MIME_TYPES),

  pickNoteFile: () => pickFile(["*/*"]),

  async readText(uri, maxByteCount) {
    // A ranged read would be safer, but Android opens no handle on a messenger's content URI.
    const file = new File(uri);
    if (file.size > maxByteCount) throw new FileTooLargeError(maxByteCount);
    return file.text();
  },

  async releaseFile({ uri }) {
    // iOS hands over a temporary copy. Android's URI is the user's own document.
    if (Platform.OS !== "ios") return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
