/** Renders every sample song to `assets/samples/`. See the README there. */
import { createHash } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { format } from "prettier";

import { computeWaveform } from "@/lib/analysis/waveform";
import type { SampleSongData } from "@/lib/library/sample-songs";

import { extractFileFeatures } from "../decode-audio";
import { renderAudio } from "./mixdown";
import { buildGrid, buildMemos, getDurationMs, type Score } from "./score";
import { CAFE_Y_CANELA } from "./songs/cafe-y-canela";
import { FUEGO_EN_EL_MALECON } from "./songs/fuego-en-el-malecon";
import { LUNA_DE_PAPEL } from "./songs/luna-de-papel";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/samples");
const SCORES = [LUNA_DE_PAPEL, CAFE_Y_CANELA, FUEGO_EN_EL_MALECON];

async function buildSongData(
  score: Score,
  audioPath: string,
): Promise<SampleSongData> {
  return {
    sampleId: score.sampleId,
    title: score.title,
    style: score.style,
    durationMs: getDurationMs(score),
    fingerprint: createHash("sha256")
      .update(await readFile(audioPath))
      .digest("hex"),
    grid: buildGrid(score),
    memos: buildMemos(score),
    waveform: computeWaveform(await extractFileFeatures(audioPath)),
  };
}

async function renderSample(
  score: Score,
  workDirectory: string,
): Promise<void> {
  const audioPath = path.join(OUTPUT_DIRECTORY, `${score.sampleId}.m4a`);
  const dataPath = path.join(OUTPUT_DIRECTORY, `${score.sampleId}.json`);
  await renderAudio(score, workDirectory, audioPath);
  const json = JSON.stringify(await buildSongData(score, audioPath));
  await writeFile(dataPath, await format(json, { filepath: dataPath }));
  console.log(`Rendered ${path.relative(process.cwd(), audioPath)}`);
}

async function renderSamples(): Promise<void> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), "conteo-samples-"));
  try {
    for (const score of SCORES) await renderSample(score, workDirectory);
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

void renderSamples();
