import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** Where Debian's fluid-soundfont-gm package installs it. */
const SOUNDFONT_PATH = "/usr/share/sounds/sf2/FluidR3_GM.sf2";
const SAMPLE_RATE_HZ = 44_100;
const SYNTH_SETTINGS = [
  "synth.dynamic-sample-loading=1",
  "synth.reverb.room-size=0.55",
  "synth.reverb.damp=0.4",
  "synth.reverb.level=0.6",
  "synth.chorus.depth=4",
];

const runCommand = promisify(execFile);

/** Renders a MIDI file to a floating-point WAV file, which cannot clip. */
export async function synthesizeMidi(
  midiPath: string,
  wavPath: string,
): Promise<void> {
  await runCommand("fluidsynth", [
    "--no-midi-in",
    "--no-shell",
    "--quiet",
    "--audio-file-format=float",
    `--sample-rate=${SAMPLE_RATE_HZ}`,
    `--fast-render=${wavPath}`,
    ...SYNTH_SETTINGS.flatMap((setting) => ["-o", setting]),
    SOUNDFONT_PATH,
    midiPath,
  ]);
}

/** Runs ffmpeg and returns its log. */
export async function runFfmpeg(parameters: string[]): Promise<string> {
  const { stderr } = await runCommand("ffmpeg", [
    "-y",
    "-nostats",
    ...parameters,
  ]);
  return stderr;
}

/** Returns the file's integrated loudness (EBU R 128), which ignores silence. */
export async function measureLoudnessLufs(audioPath: string): Promise<number> {
  const log = await runFfmpeg([
    "-i",
    audioPath,
    "-af",
    "ebur128=framelog=verbose",
    "-f",
    "null",
    "-",
  ]);
  const match = /I:\s+(-?[\d.]+) LUFS/.exec(log);
  if (!match) throw new Error(`ffmpeg logged no loudness for ${audioPath}`);
  return Number(match[1]);
}
