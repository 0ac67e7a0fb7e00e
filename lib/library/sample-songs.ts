import cafeYCanelaData from "@/assets/samples/cafe-y-canela.json";
import fuegoEnElMaleconData from "@/assets/samples/fuego-en-el-malecon.json";
import lunaDePapelData from "@/assets/samples/luna-de-papel.json";
import type { DanceStyle, Grid } from "@/lib/grid/grid";
import type { Memo } from "@/lib/grid/memo";

/** The JSON that `npm run samples:render` writes beside each audio file. */
export interface SampleSongData {
  sampleId: string;
  title: string;
  style: DanceStyle;
  durationMs: number;
  fingerprint: string;
  grid: Grid;
  memos: Memo[];
  waveform: number[];
}

export interface SampleSong extends SampleSongData {
  /** The bundled audio file, for `Asset.fromModule`. */
  audioModule: number;
}

/** The unit tests validate the generated data, so that start-up does not have to. */
export const SAMPLE_SONGS: readonly SampleSong[] = [
  {
    ...(lunaDePapelData as SampleSongData),
    audioModule: require("@/assets/samples/luna-de-papel.m4a"),
  },
  {
    ...(cafeYCanelaData as SampleSongData),
    audioModule: require("@/assets/samples/cafe-y-canela.m4a"),
  },
  {
    ...(fuegoEnElMaleconData as SampleSongData),
    audioModule: require("@/assets/samples/fuego-en-el-malecon.m4a"),
  },
];
