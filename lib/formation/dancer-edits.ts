import { TONES } from "@/lib/theme/palettes";

import { DANCER_TONE_NAMES } from "./dancer-colors";
import {
  MAX_DANCER_COUNT,
  MIN_DANCER_COUNT,
  type Dancer,
  type Formation,
  type Keyframe,
} from "./formation";
import { constrainPoint, type Point } from "./stage";

/** A new dancer enters at a node of this lattice, whose nodes are more than a dot apart. */
const ENTRY_COLUMN_COUNT = 7;
const ENTRY_ROW_COUNT = 6;

/** Returns the lowest number from 1 that is not among `usedTexts`, as text. */
function findUnusedNumber(usedTexts: string[]): string {
  let number = 1;
  while (usedTexts.includes(String(number))) number++;
  return String(number);
}

function createDancer(dancers: Dancer[]): Dancer {
  const id = findUnusedNumber(dancers.map((dancer) => dancer.id));
  const labels = dancers.map((dancer) => dancer.label);
  const toneIndex = (Number(id) - 1) % DANCER_TONE_NAMES.length;
  return {
    id,
    label: labels.includes(id) ? findUnusedNumber(labels) : id,
    color: TONES[DANCER_TONE_NAMES[toneIndex]].solid,
  };
}

/** Returns the node that the keyframes use least, and of those the one furthest back. */
function findEntryPoint(keyframes: Keyframe[]): Point {
  const lastColumn = ENTRY_COLUMN_COUNT - 1;
  const lastRow = ENTRY_ROW_COUNT - 1;
  const useCounts = new Array<number>(
    ENTRY_COLUMN_COUNT * ENTRY_ROW_COUNT,
  ).fill(0);
  for (const { positions } of keyframes) {
    for (const { x, y } of positions) {
      const row = Math.round(y * lastRow);
      useCounts[row * ENTRY_COLUMN_COUNT + Math.round(x * lastColumn)]++;
    }
  }
  const nodeIndex = useCounts.indexOf(Math.min(...useCounts));
  return constrainPoint({
    x: (nodeIndex % ENTRY_COLUMN_COUNT) / lastColumn,
    y: Math.floor(nodeIndex / ENTRY_COLUMN_COUNT) / lastRow,
  });
}

export function createFormation(dancerCount: number): Formation {
  const dancers: Dancer[] = [];
  while (dancers.length < dancerCount) dancers.push(createDancer(dancers));
  return { dancers, keyframes: [] };
}

/** The new dancer stands at the same free point in every keyframe. */
export function addDancer(formation: Formation): Formation {
  const { dancers, keyframes } = formation;
  if (dancers.length === MAX_DANCER_COUNT) return formation;
  const dancer = createDancer(dancers);
  const position = { dancerId: dancer.id, ...findEntryPoint(keyframes) };
  return {
    dancers: [...dancers, dancer],
    keyframes: keyframes.map(({ beatIndex, positions }) => ({
      beatIndex,
      positions: [...positions, position],
    })),
  };
}

export function removeDancer(formation: Formation, id: string): Formation {
  const { dancers, keyframes } = formation;
  if (dancers.length === MIN_DANCER_COUNT) return formation;
  return {
    dancers: dancers.filter((dancer) => dancer.id !== id),
    keyframes: keyframes.map(({ beatIndex, positions }) => ({
      beatIndex,
      positions: positions.filter(({ dancerId }) => dancerId !== id),
    })),
  };
}

/** Replaces the label and colour of the dancer with the same `id`. */
export function updateDancer(formation: Formation, updated: Dancer): Formation {
  const dancers = formation.dancers.map((dancer) =>
    dancer.id === updated.id ? updated : dancer,
  );
  return { ...formation, dancers };
}
