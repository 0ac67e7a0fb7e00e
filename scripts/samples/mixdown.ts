import { writeFile } from "node:fs/promises";
import path from "node:path";

import { arrangePart, listInstruments } from "./arrangement";
import { measureLoudnessLufs, runFfmpeg, synthesizeMidi } from "./audio-tools";
import { INSTRUMENTS, type InstrumentName } from "./instruments";
import { encodeMidi } from "./midi";
import { getDurationMs, TAIL_MS, type Score } from "./score";

const LEAD_LOUDNESS_LUFS = -24;
const MASTER_LOUDNESS_LUFS = -15;
/** Leaves headroom for the overshoot of AAC. `latency` cancels the limiter's look-ahead delay. */
const LIMITER = "alimiter=limit=-2.5dB:level=false:latency=true";
/** Keeps three songs of 90 s under 5 MB. */
const AAC_BITRATE = "128k";

interface Stem {
  wavPath: string;
  filter: string;
}

/** Renders the score to an .m4a file. Intermediate files go in `workDirectory`. */
export async function renderAudio(
  score: Score,
  workDirectory: string,
  outputPath: string,
): Promise<void> {
  const stems = await Promise.all(
    listInstruments(score).map((name) =>
      renderStem(score, name, workDirectory),
    ),
  );
  const mixPath = path.join(workDirectory, "mix.wav");
  await mixStems(stems, mixPath);
  await encodeMaster(score, mixPath, outputPath);
}

/** The soundfont's instruments differ widely in level, so each stem's gain comes from its measured loudness. */
async function renderStem(
  score: Score,
  name: InstrumentName,
  workDirectory: string,
): Promise<Stem> {
  const instrument = INSTRUMENTS[name];
  const midiPath = path.join(workDirectory, `${name}.mid`);
  const synthPath = path.join(workDirectory, `${name}-synth.wav`);
  const wavPath = path.join(workDirectory, `${name}.wav`);
  await writeFile(
    midiPath,
    encodeMidi(instrument, arrangePart(score, name), getDurationMs(score)),
  );
  await synthesizeMidi(midiPath, synthPath);
  await runFfmpeg([
    "-i",
    synthPath,
    "-af",
    getPanFilter(instrument.pan),
    "-c:a",
    "pcm_f32le",
    wavPath,
  ]);
  const gainDb =
    LEAD_LOUDNESS_LUFS +
    instrument.levelLu -
    (await measureLoudnessLufs(wavPath));
  return { wavPath, filter: `volume=${gainDb}dB` };
}

/** Narrows the soundfont's own stereo image, whose drums sit far to the sides, and then pans. */
function getPanFilter(pan: number): string {
  return `extrastereo=m=0.4:c=false,stereotools=balance_out=${pan}`;
}

async function mixStems(stems: Stem[], mixPath: string): Promise<void> {
  const chains = stems.map(
    ({ filter }, stemIndex) => `[${stemIndex}]${filter}[stem${stemIndex}];`,
  );
  const labels = stems.map((_, stemIndex) => `[stem${stemIndex}]`);
  await runFfmpeg([
    ...stems.flatMap(({ wavPath }) => ["-i", wavPath]),
    ...[
      "-filter_complex",
      `${chains.join("")}${labels.join("")}amix=inputs=${stems.length}:normalize=false`,
    ],
    ...["-c:a", "pcm_f32le", mixPath],
  ]);
}

async function encodeMaster(
  score: Score,
  mixPath: string,
  outputPath: string,
): Promise<void> {
  const durationMs = getDurationMs(score);
  const gainDb = MASTER_LOUDNESS_LUFS - (await measureLoudnessLufs(mixPath));
  const filters = [
    `volume=${gainDb}dB`,
    LIMITER,
    `afade=out:start_time=${durationMs - TAIL_MS}ms:duration=${TAIL_MS}ms`,
    `atrim=end=${durationMs}ms`,
  ];
  await runFfmpeg([
    ...["-i", mixPath, "-af", filters.join(",")],
    ...["-c:a", "aac", "-b:a", AAC_BITRATE, "-movflags", "+faststart"],
    // Without encoder version tags, the same audio gives the same fingerprint.
    ...["-fflags", "+bitexact", "-flags:a", "+bitexact"],
    ...["-metadata", `title=${score.title}`, outputPath],
  ]);
}
