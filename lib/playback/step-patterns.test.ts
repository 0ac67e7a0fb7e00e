import { createGrid } from "@/test-support/create-grid";

import { listClicks } from "./rendering/click-track";
import { getStep } from "./step-patterns";

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

test.each([
  ["bachata", "one step step tap five step step tap"],
  ["salsaOn1", "one step step five step step"],
  ["salsaOn2", "one break step five break step"],
])("%s clicks %s", (pattern, expected) => {
  const clicks = listClicks(
    createGrid({ beatCount: 8, phraseStarts: [0] }),
    pattern,
  );
  expect(clicks.map(({ sound }) => sound).join(" ")).toBe(expected);
});

test.each([
  ["salsaOn1", [1, 5]],
  ["salsaOn2", [2, 6]],
])("%s breaks on %j", (pattern, expected) => {
  expect(
    COUNTS.filter(
      (count) => getStep(pattern, "leader", count).kind === "break",
    ),
  ).toEqual(expected);
});

test.each([
  ["leader", "lrlrrlrl"],
  ["follower", "rlrllrlr"],
])("the %s uses the feet %s", (role, expected) => {
  expect(
    COUNTS.map((count) => getStep("bachata", role, count).foot[0]).join(""),
  ).toBe(expected);
});
