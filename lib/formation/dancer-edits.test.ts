import { createFormationFromShapes } from "@/test-support/create-formation";

import { getLabelColor } from "./dancer-colors";
import {
  addDancer,
  createFormation,
  removeDancer,
  updateDancer,
} from "./dancer-edits";

test("a new dancer enters at a point that is free in every keyframe", () => {
  const formation = createFormationFromShapes({
    0: [
      [0, 0],
      [1, 1],
    ],
    8: [
      [0.17, 0.02],
      [0.33, 0],
    ],
  });
  const entries = addDancer(formation).keyframes.map(
    ({ positions }) => positions[2],
  );
  expect(entries).toEqual(Array(2).fill({ dancerId: "3", x: 0.5, y: 0 }));
});

test("a new dancer takes a label that is not in use", () => {
  const formation = createFormation(2);
  const renamed = updateDancer(formation, {
    ...formation.dancers[0],
    label: "3",
  });
  expect(addDancer(renamed).dancers.map(({ label }) => label)).toEqual([
    "3",
    "2",
    "1",
  ]);
});

test("removing a dancer keeps the others' points", () => {
  const formation = createFormationFromShapes({
    0: [
      [0, 0],
      [0.5, 0.5],
      [1, 1],
    ],
  });
  expect(removeDancer(formation, "2").keyframes[0].positions).toEqual([
    { dancerId: "1", x: 0, y: 0 },
    { dancerId: "3", x: 1, y: 1 },
  ]);
});

test("keeps the dancer count from 2 to 24", () => {
  expect(removeDancer(createFormation(2), "1").dancers).toHaveLength(2);
  expect(addDancer(createFormation(24)).dancers).toHaveLength(24);
});

test("a label contrasts with a colour from outside the palette", () => {
  expect(["#ffff00", "#0000FF"].map(getLabelColor)).toEqual([
    "#182334",
    "#FFFFFF",
  ]);
});
