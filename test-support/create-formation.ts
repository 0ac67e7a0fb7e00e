import { createFormation } from "@/lib/formation/dancer-edits";

export function convertToPoints(pairs) {
  return pairs.map(([x, y]) => ({ x, y }));
}

/** Creates a formation from `{beatIndex: [[x, y], …]}`, with dancers labelled from 1. */
export function createFormationFromShapes(shapesByBeatIndex) {
  const entries = Object.entries(shapesByBeatIndex);
  const { dancers } = createFormation(entries[0][1].length);
  const keyframes = entries.map(([beatIndex, shape]) => ({
    beatIndex: Number(beatIndex),
    positions: shape.map(([x, y], index) => ({
      dancerId: dancers[index].id,
      x,
      y,
    })),
  }));
  return { dancers, keyframes };
}
