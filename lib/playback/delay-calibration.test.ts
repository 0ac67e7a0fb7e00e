import { convertFramesToMs } from "@/lib/audio/wav";
import { createPlaybackServices } from "@/test-support/playback-harness";

import { estimateDelayMs, startCalibration } from "./delay-calibration";

const TAP_ERRORS_MS = [-30, 22, 5, -12, 40, -25, 14, -8];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function playCalibrationClicks(speed) {
  const services = createPlaybackServices();
  const calibration = startCalibration(services, {
    songId: "song-1",
    speed,
    onError: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(100);
  return { ...services, calibration, player: services.players[0] };
}

/** Finds the clicks in the file itself: each is sound that follows a long silence. */
function findClickTimesMs(wav) {
  const samples = new Int16Array(wav.buffer, 44);
  const timesMs = [];
  for (let index = 0; index < samples.length; index += 2) {
    const timeMs = convertFramesToMs(index / 2);
    if (samples[index] !== 0 && timeMs - (timesMs.at(-1) ?? -Infinity) > 100)
      timesMs.push(timeMs);
  }
  return timesMs;
}

test.each([
  [250, 1],
  [250, 0.5],
  [0, 1],
  [500, 1.25],
])(
  "measures a %s ms delay to within 40 ms at speed %s",
  async (delayMs, speed) => {
    const { calibration, player, fileStore } =
      await playCalibrationClicks(speed);
    const clickTimesMs = findClickTimesMs(
      fileStore.readUri(player.getSource().uri),
    );
    const startedAtMs = Date.now() - player.getPositionMs() / speed;
    const lagsMs = [];
    for (const [index, clickTimeMs] of clickTimesMs.slice(1).entries()) {
      const tapAtMs =
        startedAtMs + clickTimeMs / speed + delayMs + TAP_ERRORS_MS[index];
      await jest.advanceTimersByTimeAsync(Math.round(tapAtMs - Date.now()));
      lagsMs.push(calibration.measureLagMs());
    }
    expect(lagsMs).toHaveLength(7);
    expect(Math.abs(estimateDelayMs(lagsMs) - delayMs)).toBeLessThan(40);
  },
);

test("a stray tap does not move the estimate", () => {
  expect(estimateDelayMs([200, 200, 610, 200, 200])).toBe(200);
});

test("taps ahead of the click give no negative delay", () => {
  expect(estimateDelayMs([-40, -20, -30])).toBe(0);
});

test("removes its click file when it stops", async () => {
  const { calibration, fileStore } = await playCalibrationClicks(1);
  calibration.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(fileStore.listPaths()).toEqual([]);
});
