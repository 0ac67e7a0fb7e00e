import { placeCard } from "./placement";

function createTarget(y) {
  return { x: 0, y, width: 100, height: 44 };
}

test("places the card below a target that leaves room", () => {
  expect(placeCard(createTarget(100), 200, 50, 800)).toEqual({
    cardTop: 160,
    arrowEdge: "top",
  });
});

test("places the card above a target near the bottom", () => {
  expect(placeCard(createTarget(700), 200, 50, 800)).toEqual({
    cardTop: 484,
    arrowEdge: "bottom",
  });
});

test("keeps the card under a video when the target is in the header", () => {
  expect(placeCard(createTarget(50), 200, 320, 800).cardTop).toBe(320);
});

test("keeps the card on screen when the target is scrolled out of view", () => {
  expect(placeCard(createTarget(1400), 200, 50, 800).cardTop).toBe(600);
});

test("uses the side with more room when the card fits on neither", () => {
  expect(placeCard(createTarget(490), 200, 300, 620).cardTop).toBe(300);
  expect(placeCard(createTarget(400), 200, 300, 620).cardTop).toBe(420);
});
