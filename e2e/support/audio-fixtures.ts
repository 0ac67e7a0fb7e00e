import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { test } from "./test";

const SAMPLE_RATE = 44_100;
const SOURCE_PATH = path.join(__dirname, "../../assets/samples/luna-de-papel");
const LOOP_BEAT_COUNT = 128;
const PICTURE_SOURCE =
  "gradients=s=320x180:r=5:c0=0x3b2147:c1=0xf09a56:x0=160:y0=0:x1=160:y1=179:speed=0.00001";

/** Runs ffmpeg, and returns the path of `fileName` in the current test's output directory. */
export function createMediaFile(fileName, ffmpegArguments) {
  const filePath = test.info().outputPath(fileName);
  execFileSync("ffmpeg", ["-v", "error", "-y", ...ffmpegArguments, filePath]);
  return filePath;
}

/** Repeats whole phrases of a sample bachata, resampled to `bpm`. The result starts on a 1. */
function createLoopFilter(bpm) {
  const { grid } = JSON.parse(readFileSync(`${SOURCE_PATH}.json`, "utf8"));
  const startIndex = grid.phraseStarts[1];
  const startSeconds = grid.beatTimesMs[startIndex] / 1000;
  const endSeconds = grid.beatTimesMs[startIndex + LOOP_BEAT_COUNT] / 1000;
  const frameCount = Math.round((endSeconds - startSeconds) * SAMPLE_RATE);
  const targetSeconds = (LOOP_BEAT_COUNT * 60) / bpm;
  return [
    `aresample=${SAMPLE_RATE}`,
    `atrim=start=${startSeconds}:end=${endSeconds}`,
    `aloop=loop=-1:size=${frameCount}`,
    `asetrate=${Math.round(frameCount / targetSeconds)}`,
    `aresample=${SAMPLE_RATE}`,
    "asetpts=N/SR/TB",
  ].join(",");
}

/**
 * Creates a bachata in the format of `fileName`'s extension; .mp4 and .webm get a picture.
 * Each name gives different content, and so a different song.
 */
export function createSongFile(
  fileName,
  { bpm = 128, durationSeconds = 30 } = {},
) {
  const hasPicture = /\.(mp4|webm)$/.test(fileName);
  return createMediaFile(fileName, [
    ...["-i", `${SOURCE_PATH}.m4a`],
    ...(hasPicture ? ["-f", "lavfi", "-i", PICTURE_SOURCE] : []),
    ...["-af", createLoopFilter(bpm), "-t", String(durationSeconds)],
    ...["-metadata", `comment=${fileName}`],
  ]);
}
