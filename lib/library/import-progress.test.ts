import {
  estimateRemainingSeconds,
  getOverallFraction,
} from "./import-progress";

test("starts the analysis where decoding ends", () => {
  expect(getOverallFraction("decoding", 1)).toBeCloseTo(
    getOverallFraction("analyzing", 0),
  );
});

test("extrapolates the remaining time from the progress so far", () => {
  expect(estimateRemainingSeconds(0.25, 2000)).toBe(6);
});

test("gives no estimate at the start", () => {
  expect(estimateRemainingSeconds(0.02, 2000)).toBeNull();
});
