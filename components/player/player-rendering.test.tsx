import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { createStore } from "jotai";
import { Profiler } from "react";

import { getIsCountUncertainAtom } from "@/lib/library/song-analysis";
import { getGridAtom } from "@/lib/library/song-layout";
import { getPlaybackMemoryAtom } from "@/lib/playback/playback-memory";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { isHapticCountOnAtom } from "@/lib/playback/practice-settings";
import { useCountHaptics } from "@/lib/playback/use-count-haptics";
import { useOpenPlayback } from "@/lib/playback/use-open-playback";
import { PlaybackContext } from "@/lib/playback/use-playback";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";
import {
  addPlayableSong,
  createPlaybackServices,
} from "@/test-support/playback-harness";
import { renderInApp } from "@/test-support/render-app";

import { PlayerControls } from "./controls/PlayerControls";
import { CountCard } from "./count/CountCard";
import { BeatGrid } from "./grid/BeatGrid";
import { useBarHighlight } from "./grid/use-bar-highlight";
import { Waveform } from "./media/Waveform";
import { PlayerHeader } from "./PlayerHeader";
import { UncertainCountHint } from "./UncertainCountHint";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: {},
}));
// Every render of a row calls this hook once.
jest.mock("./grid/use-bar-highlight", () => ({
  useBarHighlight: jest.fn(
    jest.requireActual("./grid/use-bar-highlight").useBarHighlight,
  ),
}));

const HOUR_BEAT_COUNT = 7200;
const SONG = createSong({ durationMs: 3_600_000 });
const HOUR_GRID = createGrid({
  beatCount: HOUR_BEAT_COUNT,
  phraseStarts: Array.from(
    { length: HOUR_BEAT_COUNT / 32 },
    (_, index) => index * 32,
  ),
});

function Haptics() {
  useCountHaptics();
  return null;
}

function TestPlayer({ onRender }) {
  const playback = useOpenPlayback(SONG.id);
  const sections = {
    header: <PlayerHeader />,
    waveform: <Waveform height={56} />,
    card: <CountCard height={176} />,
    hint: <UncertainCountHint />,
    grid: <BeatGrid />,
    controls: <PlayerControls />,
    haptics: <Haptics />,
  };
  return (
    playback && (
      <PlaybackContext value={playback}>
        {Object.entries(sections).map(([id, section]) => (
          <Profiler key={id} id={id} onRender={onRender}>
            {section}
          </Profiler>
        ))}
      </PlaybackContext>
    )
  );
}

/** Advances one frame at a time, so that React cannot batch the renders of several frames. */
async function advanceFrames(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

async function renderPlayer({ positionMs = 0, loop = null, memos = [] } = {}) {
  const store = createStore();
  const services = createPlaybackServices();
  await addPlayableSong(store, services.fileStore, SONG, {
    grid: HOUR_GRID,
    memos,
  });
  store.set(getPlaybackMemoryAtom(SONG.id), { positionMs, speed: 1, loop });
  const onRender = jest.fn();
  renderInApp(<TestPlayer onRender={onRender} />, { services, store });
  await advanceFrames(100);
  return { store, onRender };
}

async function startPlayback() {
  fireEvent.press(screen.getByRole("button", { name: "Play" }));
  await advanceFrames(300);
}

/** Returns, for each of the next beats, the sections and the number of rows that rendered. */
async function recordBeats(onRender, beatCount) {
  const beats = [];
  for (let beat = 0; beat < beatCount; beat++) {
    onRender.mockClear();
    useBarHighlight.mockClear();
    await advanceFrames(500);
    beats.push({
      sections: onRender.mock.calls.map(([id]) => id),
      rowCount: useBarHighlight.mock.calls.length,
    });
  }
  return beats;
}

// Reanimated sets up its frame callbacks on the first real frame after its import.
beforeAll(() => new Promise(requestAnimationFrame));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("each beat of a 60-minute song renders only the count card and at most two rows, once", async () => {
  const { onRender } = await renderPlayer({ positionMs: 11_000 });
  await startPlayback();
  for (const { sections, rowCount } of await recordBeats(onRender, 12)) {
    expect(sections).toEqual(["card", "grid"]);
    expect(rowCount).toBeLessThanOrEqual(2);
  }
  expect(screen.getByLabelText("Count 3")).toBeOnTheScreen();
});

test("a loop's wrap renders at most two rows", async () => {
  const { onRender } = await renderPlayer({
    positionMs: 15_000,
    loop: { startMs: 0, endMs: 16_000 },
  });
  await startPlayback();
  const beats = await recordBeats(onRender, 3);
  expect(beats.map(({ rowCount }) => rowCount)).toEqual([1, 2, 1]);
});

test("mounts only the first rows of a 60-minute song", async () => {
  await renderPlayer();
  expect(screen.getAllByLabelText(/^Go to bar/).length).toBeLessThan(20);
});

test("a cell announces its memo, and offers its menu to a screen reader", async () => {
  const { store } = await renderPlayer({
    memos: [{ beatIndex: 10, text: "Cambré" }],
  });
  fireEvent(
    screen.getByLabelText("Bar 2, count 3, memo: Cambré"),
    "accessibilityAction",
    {
      nativeEvent: { actionName: "longpress" },
    },
  );
  expect(store.get(playerSheetAtom)).toEqual({
    type: "cellMenu",
    beatIndex: 10,
  });
});

test("vibrates on the 1 only", async () => {
  const { store } = await renderPlayer({ positionMs: 3000 });
  act(() => store.set(isHapticCountOnAtom, true));
  await startPlayback();
  await advanceFrames(2000);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test("points to Count from here after an unsure analysis, until the grid is corrected", async () => {
  const { store } = await renderPlayer();
  act(() => store.set(getIsCountUncertainAtom(SONG.id), true));
  expect(screen.getByText(/Count from here/)).toBeOnTheScreen();
  act(() =>
    store.set(getGridAtom(SONG.id), { ...HOUR_GRID, source: "manual" }),
  );
  expect(screen.queryByText(/Count from here/)).toBeNull();
});
