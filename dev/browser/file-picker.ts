import {
  FileTooLargeError,
  type FilePicker,
  type PickedFile,
} from "@/lib/services/file-picker";

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = accept;
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.item(0);
      input.remove();
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              name: file.name,
              mimeType: file.type || null,
              byteCount: file.size,
            }
          : null,
      );
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickMediaFile: () => pickFile("audio/*,video/*"),

  pickNoteFile: () => pickFile(""),

  async readText(uri, maxByteCount) {
    const blob = await (await fetch(uri)).blob();
    if (blob.size > maxByteCount) throw new FileTooLargeError(maxByteCount);
    return blob.text();
  },

  async releaseFile({ uri }) {
    URL.revokeObjectURL(uri);
  },
};
