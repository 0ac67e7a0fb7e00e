import type { LibraryServices } from "@/lib/services/groups/library";

import { deviceAudioDecoder } from "../audio-decoder";
import { deviceFilePicker } from "../file-picker";
import { deviceFileStore } from "../file-store";

export const libraryServices: LibraryServices = {
  fileStore: deviceFileStore,
  filePicker: deviceFilePicker,
  audioDecoder: deviceAudioDecoder,
};
