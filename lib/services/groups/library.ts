import type { AudioDecoder } from "../audio-decoder";
import type { FilePicker } from "../file-picker";
import type { FileStore } from "../file-store";

export type LibraryServices = {
  fileStore: FileStore;
  filePicker: FilePicker;
  audioDecoder: AudioDecoder;
};
