import type { PickedFile } from "@/lib/services/file-picker";

import type { Mp4Properties } from "./mp4-container";
import { getFileExtension } from "./song-title";

type MediaFormat = {
  type: "audioFile" | "videoFile";
  /** iOS chooses the parser by extension, so it must agree with the content. */
  extension: string;
};

const DEFAULT_EXTENSION = "mp3";

export function getMediaFormat(
  { name, mimeType }: Pick<PickedFile, "name" | "mimeType">,
  mp4Properties: Mp4Properties | null,
): MediaFormat {
  const extension = getFileExtension(name) ?? DEFAULT_EXTENSION;
  if (!mp4Properties) {
    const isVideo = mimeType?.startsWith("video/");
    return { type: isVideo ? "videoFile" : "audioFile", extension };
  }
  // An audio file's video track is its cover art.
  if (!mp4Properties.hasVideo || mimeType?.startsWith("audio/")) {
    return { type: "audioFile", extension: "m4a" };
  }
  return { type: "videoFile", extension: extension === "mov" ? "mov" : "mp4" };
}
