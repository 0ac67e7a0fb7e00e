import { convertToPoints } from "@/test-support/create-formation";

import { findCollisions } from "./collisions";

function findShapeCollisions(from, to) {
  return findCollisions(convertToPoints(from), convertToPoints(to));
}

test("reports the pair and the point of a collision", () => {
  const from = [
    [0, 0],
    [0.5, 0],
    [1, 0],
  ];
  const to = [
    [1, 1],
    [0.5, 0],
    [0, 1],
  ];
  expect(findShapeCollisions(from, to)).toEqual([
    { dancerIndices: [0, 2], point: { x: 0.5, y: 0.5 } },
  ]);
});

test.each([
  [
    "a dancer who passes through one who stands",
    [
      [0, 0.5],
      [0.3, 0.52],
    ],
    [
      [1, 0.5],
      [0.3, 0.52],
    ],
  ],
  [
    "partners who swap sides through each other",
    [
      [0.48, 0],
      [0.52, 0],
    ],
    [
      [0.52, 1],
      [0.48, 1],
    ],
  ],
])("warns about %s", (_, from, to) => {
  expect(findShapeCollisions(from, to)).toHaveLength(1);
});

test.each([
  [
    "partners who travel together",
    [
      [0.1, 0.1],
      [0.13, 0.1],
    ],
    [
      [0.8, 0.9],
      [0.83, 0.9],
    ],
  ],
  [
    "partners who share a point",
    [
      [0.1, 0.1],
      [0.1, 0.1],
    ],
    [
      [0.8, 0.9],
      [0.8, 0.9],
    ],
  ],
  [
    "partners who turn by 105 degrees on the way",
    [
      [0.1, 0.1],
      [0.14, 0.1],
    ],
    [
      [0.8, 0.8],
      [0.79, 0.845],
    ],
  ],
  [
    "dancers who meet at the end of the move",
    [
      [0, 0.5],
      [1, 0.5],
    ],
    [
      [0.49, 0.5],
      [0.51, 0.5],
    ],
  ],
  [
    "partners who separate",
    [
      [0.49, 0.5],
      [0.51, 0.5],
    ],
    [
      [0, 0.5],
      [1, 0.5],
    ],
  ],
  [
    "paths that cross at different times",
    [
      [0, 0.1],
      [0.9, 0],
    ],
    [
      [1, 0.1],
      [0.9, 1],
    ],
  ],
  [
    "dancers who pass with room",
    [
      [0, 0.45],
      [1, 0.55],
    ],
    [
      [1, 0.45],
      [0, 0.55],
    ],
  ],
])("does not warn about %s", (_, from, to) => {
  expect(findShapeCollisions(from, to)).toEqual([]);
});
