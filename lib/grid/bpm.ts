import { MAX_BPM, MIN_BPM } from "./grid";

const BPM_PRECISION = 100;
const BPM_TEXT_PATTERN = /^(\d+(?:[.,。]\d*)?)\s*(?:bpm)?$/i;

export function roundBpm(bpm: number): number {
  return Math.round(bpm * BPM_PRECISION) / BPM_PRECISION;
}

export function isBpmInRange(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Parses "128.5", "128,5" or full-width digits. Returns null unless the value is in range. */
export function parseBpm(text: string): number | null {
  const match = BPM_TEXT_PATTERN.exec(text.normalize("NFKC").trim());
  if (!match) return null;
  const bpm = roundBpm(Number(match[1].replace(/[,。]/, ".")));
  return isBpmInRange(bpm) ? bpm : null;
}
