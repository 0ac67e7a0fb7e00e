import * as fc from "fast-check";

import { solveAssignment } from "./assignment";

function findMinCostByBruteForce([row, ...otherRows], usedColumns = []) {
  if (!row) return 0;
  const totals = row.map((cost, column) =>
    usedColumns.includes(column)
      ? Infinity
      : cost + findMinCostByBruteForce(otherRows, [...usedColumns, column]),
  );
  return Math.min(...totals);
}

const matrixArbitrary = fc.integer({ min: 1, max: 6 }).chain((size) => {
  const length = { minLength: size, maxLength: size };
  return fc.array(fc.array(fc.nat(20), length), length);
});

test("finds a permutation with the minimum total cost", () => {
  fc.assert(
    fc.property(matrixArbitrary, (costs) => {
      const columns = solveAssignment(costs);
      const total = columns.reduce(
        (sum, column, row) => sum + costs[row][column],
        0,
      );
      expect(new Set(columns).size).toBe(costs.length);
      expect(total).toBe(findMinCostByBruteForce(costs));
    }),
    { seed: 1, numRuns: 200 },
  );
});
