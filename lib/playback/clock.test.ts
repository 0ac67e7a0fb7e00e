import {
  applyStatus,
  getHeardTimeMs,
  INITIAL_CLOCK,
  seekClock,
  updateClock,
} from "./clock";

const CLIP = { startMs: 10_000, endMs: 14_000 };

function createClock(timeMs, overrides = {}) {
  return {
    ...seekClock(INITIAL_CLOCK, 0, timeMs),
    soughtAtMs: null,
    ...overrides,
  };
}

function reportPosition(clock, nowMs, positionMs, status = {}) {
  return applyStatus(clock, nowMs, {
    state: "playing",
    rate: 1,
    positionMs,
    ...status,
  });
}

/** Reports the positions 50 ms apart, and returns the time shown at every millisecond. */
function listShownTimes(initialClock, positionsMs) {
  let clock = initialClock;
  return positionsMs.flatMap((positionMs, index) => {
    clock = reportPosition(clock, index * 50, positionMs);
    return Array.from({ length: 50 }, (_, offsetMs) =>
      getHeardTimeMs(clock, index * 50 + offsetMs),
    );
  });
}

test.each([
  ["after a seek", createClock(5000)],
  ["while running", reportPosition(createClock(4900), -50, 4950)],
])(
  "never moves backwards for the reports 5000, 5000, 4917, 5001 %s",
  (_name, clock) => {
    const shownTimesMs = listShownTimes(clock, [5000, 5000, 4917, 5001, 5051]);
    expect(shownTimesMs).toEqual([...shownTimesMs].sort((a, b) => a - b));
  },
);

test("holds at a seek's target until the player advances", () => {
  const shownTimesMs = listShownTimes(createClock(5000), [5000, 5000, 4917]);
  expect(new Set(shownTimesMs)).toEqual(new Set([5000]));
});

test("extrapolates between reports at the player's rate", () => {
  const clock = reportPosition(createClock(1000), 0, 1010, { rate: 0.5 });
  expect(getHeardTimeMs(clock, 200)).toBe(1110);
});

test("freezes while the player buffers", () => {
  const running = reportPosition(createClock(1000), 0, 1010);
  const buffering = reportPosition(running, 100, 1110, { state: "buffering" });
  expect(getHeardTimeMs(buffering, 5000)).toBe(1110);
});

test("stops when a playing player stops reporting", () => {
  const clock = reportPosition(createClock(1000), 0, 1010);
  expect(getHeardTimeMs(clock, 60_000)).toBe(getHeardTimeMs(clock, 2000));
});

test("recovers from a burst of reports that queued behind a blocked thread", () => {
  let clock = reportPosition(createClock(1000), 0, 1010);
  for (let positionMs = 1060; positionMs <= 2010; positionMs += 50) {
    clock = reportPosition(clock, 1000, positionMs);
  }
  expect(getHeardTimeMs(clock, 1050)).toBe(2060);
});

test("ignores a report that was sent before a seek", () => {
  const sought = seekClock(
    reportPosition(createClock(1000), 0, 1010),
    10,
    30_000,
  );
  expect(getHeardTimeMs(reportPosition(sought, 20, 1030), 20)).toBe(30_000);
});

test("starts at once after a seek to just behind its position", () => {
  const sought = seekClock(createClock(5030), 0, 5000);
  expect(getHeardTimeMs(reportPosition(sought, 60, 5040), 100)).toBe(5080);
});

test("believes a player that never reaches a seek's target", () => {
  const sought = seekClock(createClock(1000), 0, 30_000);
  expect(getHeardTimeMs(reportPosition(sought, 2500, 3500), 2500)).toBe(3500);
});

test("follows a backward seek from the lock screen", () => {
  const clock = reportPosition(
    reportPosition(createClock(20_000), 0, 20_010),
    50,
    4000,
  );
  expect(getHeardTimeMs(clock, 50)).toBe(4000);
});

test.each([1, 0.5])(
  "shows what is heard through a 200 ms delay at rate %s",
  (rate) => {
    const running = reportPosition(createClock(0), 0, 5000, { rate });
    const delayed = updateClock(running, 0, { delayMs: 200 });
    expect(getHeardTimeMs(delayed, 1000)).toBe(5000 + 800 * rate);
  },
);

describe("with a repeating clip", () => {
  const nearEnd = reportPosition(
    createClock(13_900, {
      sourceStartMs: CLIP.startMs,
      loop: CLIP,
      isRepeating: true,
    }),
    0,
    3980,
  );

  test("wraps on time, before the player reports it", () => {
    expect(getHeardTimeMs(nearEnd, 30)).toBe(10_010);
  });

  test("counts a backward step of over half the clip as a wrap", () => {
    const clock = reportPosition(nearEnd, 50, 30);
    expect([clock.wrapCount, getHeardTimeMs(clock, 50)]).toEqual([1, 10_030]);
  });

  test("does not count a smaller backward step as a wrap", () => {
    expect(reportPosition(nearEnd, 50, 2500).wrapCount).toBe(0);
  });

  test("keeps showing the clip's end until the delayed sound has wrapped", () => {
    const clock = reportPosition(
      { ...nearEnd, delayMs: 60, floorMs: 0 },
      50,
      30,
    );
    expect(getHeardTimeMs(clock, 50)).toBe(13_970);
  });
});
