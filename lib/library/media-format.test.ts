import { getMediaFormat } from "./media-format";

const AUDIO_MP4 = { hasVideo: false, isProtected: false };
const VIDEO_MP4 = { hasVideo: true, isProtected: false };

test.each([
  ["song.FLAC", "audio/flac", null, "audioFile", "flac"],
  ["song", null, null, "audioFile", "mp3"],
  ["misnamed.mp3", "audio/mpeg", AUDIO_MP4, "audioFile", "m4a"],
  ["no-picture.mp4", "video/mp4", AUDIO_MP4, "audioFile", "m4a"],
  ["cover-art.m4a", "audio/mp4", VIDEO_MP4, "audioFile", "m4a"],
  ["class.MOV", "video/quicktime", VIDEO_MP4, "videoFile", "mov"],
  ["class", null, VIDEO_MP4, "videoFile", "mp4"],
  ["class.webm", "video/webm", null, "videoFile", "webm"],
])("stores %p by its content", (name, mimeType, mp4, type, extension) => {
  expect(getMediaFormat({ name, mimeType }, mp4)).toEqual({ type, extension });
});
