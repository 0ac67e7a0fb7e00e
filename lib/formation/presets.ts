import { solveAssignment } from "./assignment";
import {
  constrainPoint,
  getSquaredDistance,
  isSamePoint,
  STAGE_ASPECT_RATIO,
  type Point,
} from "./stage";

export const PRESET_IDS = [
  "twoLines",
  "v",
  "rueda",
  "pairs",
  "diagonal",
  "line",
] as const;

export type PresetId = (typeof PRESET_IDS)[number];

const CENTER = 0.5;
/** Gaps between neighbours in stage coordinates. A large team closes them to fit the stage. */
const COLUMN_GAP = 1 / 6;
const ROW_GAP = 0.3;
const DIAGONAL_GAP = 0.15;
const V_COLUMN_GAP = 0.125;
const V_ROW_GAP = 0.175;
const COUPLE_GAP = 1 / 3;
const PARTNER_GAP = 0.125;
/** Partners stand this fraction of the gap between couples apart, at most. */
const MAX_PARTNER_GAP_RATIO = 0.34;
const MAX_COUPLES_PER_ROW = 4;
/** The widest and deepest extent of a shape, which leaves a margin around it. */
const MAX_WIDTH = 0.96;
const MAX_DEPTH = 0.8;
const RUEDA_RADIUS_PER_DANCER = 0.04;
const MIN_RUEDA_RADIUS = 0.2;
const MAX_RUEDA_RADIUS = 0.45;
const MAX_DEFAULT_LINE_DANCER_COUNT = 8;

/** Returns `count` coordinates around the centre, `gap` apart unless that exceeds `maxExtent`. */
function spreadEvenly(count: number, gap: number, maxExtent: number): number[] {
  const fittedGap = Math.min(gap, maxExtent / (count - 1));
  return Array.from(
    { length: count },
    (_, index) => CENTER + (index - (count - 1) / 2) * fittedGap,
  );
}

function createRow(dancerCount: number, y: number): Point[] {
  return spreadEvenly(dancerCount, COLUMN_GAP, MAX_WIDTH).map((x) => ({
    x,
    y,
  }));
}

function createTwoLines(dancerCount: number): Point[] {
  const frontCount = Math.floor(dancerCount / 2);
  return [
    ...createRow(frontCount, CENTER + ROW_GAP / 2),
    ...createRow(dancerCount - frontCount, CENTER - ROW_GAP / 2),
  ];
}

/** The tip points at the audience. */
function createV(dancerCount: number): Point[] {
  const rowYs = spreadEvenly(Math.ceil(dancerCount / 2), V_ROW_GAP, MAX_DEPTH);
  return spreadEvenly(dancerCount, V_COLUMN_GAP, MAX_WIDTH).map((x, index) => ({
    x,
    y: rowYs[Math.min(index, dancerCount - 1 - index)],
  }));
}

function createRueda(dancerCount: number): Point[] {
  const radius = Math.min(
    MAX_RUEDA_RADIUS,
    Math.max(MIN_RUEDA_RADIUS, dancerCount * RUEDA_RADIUS_PER_DANCER),
  );
  return Array.from({ length: dancerCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / dancerCount;
    return {
      x: CENTER + (radius * Math.sin(angle)) / STAGE_ASPECT_RATIO,
      y: CENTER - radius * Math.cos(angle),
    };
  });
}

/** The last dancer of an odd count stands alone, where a couple would. */
function createPairs(dancerCount: number): Point[] {
  const coupleCount = Math.ceil(dancerCount / 2);
  const columnCount = Math.min(
    MAX_COUPLES_PER_ROW,
    Math.ceil(Math.sqrt(coupleCount)),
  );
  const coupleGap = Math.min(COUPLE_GAP, 1 / columnCount);
  const partnerGap = Math.min(PARTNER_GAP, coupleGap * MAX_PARTNER_GAP_RATIO);
  const rowCount = Math.ceil(coupleCount / columnCount);
  const centers = spreadEvenly(rowCount, ROW_GAP, MAX_DEPTH).flatMap(
    (y, rowIndex) => {
      const count = Math.min(columnCount, coupleCount - rowIndex * columnCount);
      return spreadEvenly(count, coupleGap, MAX_WIDTH).map((x) => ({ x, y }));
    },
  );
  return centers.flatMap(({ x, y }, coupleIndex) =>
    2 * coupleIndex + 1 === dancerCount
      ? [{ x, y }]
      : [
          { x: x - partnerGap / 2, y },
          { x: x + partnerGap / 2, y },
        ],
  );
}

function createDiagonal(dancerCount: number): Point[] {
  return spreadEvenly(dancerCount, DIAGONAL_GAP, MAX_WIDTH).map((value) => ({
    x: value,
    y: value,
  }));
}

const SHAPE_FACTORIES: Record<PresetId, (dancerCount: number) => Point[]> = {
  line: (dancerCount) => createRow(dancerCount, CENTER),
  twoLines: createTwoLines,
  v: createV,
  rueda: createRueda,
  pairs: createPairs,
  diagonal: createDiagonal,
};

export function getPresetPoints(
  presetId: PresetId,
  dancerCount: number,
): Point[] {
  return SHAPE_FACTORIES[presetId](dancerCount).map(constrainPoint);
}

/** Returns where the dancers stand while the formation has no keyframe. */
export function getDefaultPoints(dancerCount: number): Point[] {
  const fitsOneLine = dancerCount <= MAX_DEFAULT_LINE_DANCER_COUNT;
  return getPresetPoints(fitsOneLine ? "line" : "twoLines", dancerCount);
}

/**
 * Returns the preset's point for each of `points`. Minimizing the squared distances, rather than
 * the distances, shares the travel evenly and keeps dancers from passing through each other.
 */
export function assignPresetPoints(
  presetId: PresetId,
  points: readonly Point[],
): Point[] {
  const targets = getPresetPoints(presetId, points.length);
  const costs = points.map((point) =>
    targets.map((target) => getSquaredDistance(point, target)),
  );
  return solveAssignment(costs).map((targetIndex) => targets[targetIndex]);
}

export function matchesPreset(
  presetId: PresetId,
  points: readonly Point[],
): boolean {
  return getPresetPoints(presetId, points.length).every((target) =>
    points.some((point) => isSamePoint(point, target)),
  );
}
