import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { analyzeFeatures } from "@/lib/analysis/analyze-features";
import { getCount } from "@/lib/grid/counting";
import { danceStyleSchema, type DanceStyle } from "@/lib/grid/grid";

import { extractFileFeatures } from "./decode-audio";

const USAGE =
  "usage: npm run analyze -- [--style bachata|salsa] --output-directory DIRECTORY FILE...";

interface Arguments {
  style?: DanceStyle;
  outputDirectory: string;
  files: string[];
}

function getOutputName(file: string): string {
  return `${path.parse(file).name}.json`;
}

function parseArguments(): Arguments {
  const { values, positionals: files } = parseArgs({
    options: {
      style: { type: "string" },
      "output-directory": { type: "string" },
    },
    allowPositionals: true,
  });
  const outputDirectory = values["output-directory"];
  if (!outputDirectory) throw new Error("--output-directory is required");
  if (files.length === 0) throw new Error("at least one FILE is required");
  const style = danceStyleSchema.optional().safeParse(values.style);
  if (!style.success) {
    throw new Error(
      `--style must be bachata or salsa, received "${values.style}"`,
    );
  }
  const names = files.map(getOutputName);
  const duplicate = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicate)
    throw new Error(`two input files would both write ${duplicate}`);
  return { style: style.data, outputDirectory, files };
}

async function analyzeFile(
  file: string,
  { style, outputDirectory }: Arguments,
): Promise<void> {
  const result = await analyzeFeatures(await extractFileFeatures(file), {
    style,
  });
  const { grid } = result;
  const estimate = {
    style: result.style,
    bpm: grid.bpm,
    isConfident: result.isConfident,
    beatTimesMs: grid.beatTimesMs,
    countOneTimesMs: grid.beatTimesMs.filter(
      (_, beatIndex) => getCount(grid, beatIndex) === 1,
    ),
    phraseStartTimesMs: grid.phraseStarts.map(
      (beatIndex) => grid.beatTimesMs[beatIndex],
    ),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, getOutputName(file)),
    `${JSON.stringify(estimate)}\n`,
  );
}

/** A file that fails is reported, and the rest are still analysed. */
async function analyzeFiles(): Promise<void> {
  const parsedArguments = parseArguments();
  for (const file of parsedArguments.files) {
    await analyzeFile(file, parsedArguments).catch((error: Error) => {
      console.error(`${file}: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

analyzeFiles().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
