import type { LibraryServices } from "@/lib/services/groups/library";

import { browserAudioDecoder } from "../audio-decoder";
import { browserFilePicker } from "../file-picker";
import { browserFileStore } from "../file-store";

export const libraryServices: LibraryServices = {
  fileStore: browserFileStore,
  filePicker: browserFilePicker,
  audioDecoder: browserAudioDecoder,
};
