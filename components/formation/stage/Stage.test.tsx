import { act, fireEvent, screen } from "@testing-library/react-native";
import { createStore, useAtomValue } from "jotai";
import { Profiler } from "react";
import { AccessibilityInfo } from "react-native";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import { getPointsAt } from "@/lib/formation/keyframes";
import {
  convertToStagePoint,
  convertToViewPoint,
  getStageGeometry,
} from "@/lib/formation/stage-geometry";
import {
  isSnappingOnAtom,
  isStageRotatedAtom,
} from "@/lib/formation/stage-settings";
import { getFormationAtom } from "@/lib/library/song-layout";
import { useOpenPlayback } from "@/lib/playback/use-open-playback";
import { PlaybackContext } from "@/lib/playback/use-playback";
import { mmkv } from "@/lib/storage/mmkv";
import { toastAtom } from "@/lib/ui/toast";
import { createFormationFromShapes } from "@/test-support/create-formation";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";
import {
  addPlayableSong,
  createPlaybackServices,
} from "@/test-support/playback-harness";
import { renderInApp } from "@/test-support/render-app";

import { Stage } from "./Stage";

const SIZE = { width: 366, height: 330 };
const FRAME_MS = 16;
const BEAT_MS = 500;
const GRID = createGrid({ beatCount: 1600 });
const SONG_ID = createSong().id;
const formationAtom = getFormationAtom(SONG_ID);
const COUPLE = createFormationFromShapes({
  0: [
    [0.25, 0.5],
    [0.75, 0.5],
  ],
});

function OpenStage({ onOpen, onRender }) {
  const playback = useOpenPlayback(SONG_ID);
  const formation = useAtomValue(formationAtom);
  if (!playback) return null;
  onOpen(playback);
  return (
    <GestureHandlerRootView>
      <PlaybackContext value={playback}>
        <Profiler id="stage" onRender={onRender}>
          <Stage formation={formation} grid={GRID} />
        </Profiler>
      </PlaybackContext>
    </GestureHandlerRootView>
  );
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderStage(formation, store = createStore()) {
  const services = createPlaybackServices();
  await addPlayableSong(store, services.fileStore, createSong(), {
    grid: GRID,
    formation,
  });
  const onOpen = jest.fn();
  const onRender = jest.fn();
  renderInApp(<OpenStage onOpen={onOpen} onRender={onRender} />, {
    store,
    services,
  });
  fireEvent(screen.getByTestId("stage"), "layout", {
    nativeEvent: { layout: SIZE },
  });
  await advanceTime(BEAT_MS);
  return { store, onRender, playback: onOpen.mock.lastCall[0] };
}

function getDrawnPoint(dot) {
  const [{ translateX }, { translateY }] = getAnimatedStyle(dot).transform;
  return convertToStagePoint(getStageGeometry(SIZE, 2, false), {
    x: translateX,
    y: translateY,
  });
}

async function dragPointer(from, to, endState = State.END) {
  const geometry = getStageGeometry(SIZE, 2, false);
  const [start, end] = [from, to].map((point) =>
    convertToViewPoint(geometry, point),
  );
  fireGestureHandler(getByGestureTestId("stage-pan"), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    end,
    { state: endState, ...end },
  ]);
  await advanceTime(10 * FRAME_MS);
}

const getSavedPoint = (store) => getPointsAt(store.get(formationAtom), 0)[0];

// Reanimated creates its frame callback registry on the first frame after its import.
beforeAll(() => new Promise((resolve) => requestAnimationFrame(resolve)));
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** 24 dancers cross between the back and the front, in 200 keyframes that are 8 beats apart. */
function createLargeFormation() {
  const entries = Array.from({ length: 200 }, (_, keyframeIndex) => [
    keyframeIndex * 8,
    Array.from({ length: 24 }, (_, index) => [index / 23, keyframeIndex % 2]),
  ]);
  return createFormationFromShapes(Object.fromEntries(entries));
}

test("moves 24 dancers on every frame of a move without a React render", async () => {
  const { playback, onRender } = await renderStage(createLargeFormation());
  const dot = screen.getByLabelText("Dancer 24");
  act(() => playback.play());
  await advanceTime(BEAT_MS);
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  const drawnYs = [];
  for (let frame = 0; frame < 60; frame++) {
    await advanceTime(FRAME_MS);
    drawnYs.push(getDrawnPoint(dot).y);
  }
  expect(onRender).not.toHaveBeenCalled();
  expect(new Set(drawnYs).size).toBeGreaterThan(55);
  expect(drawnYs.at(-1) - drawnYs[0]).toBeCloseTo(
    (59 * FRAME_MS) / (8 * BEAT_MS),
    1,
  );
});

test("shows the edited beat when paused between two beats", async () => {
  const { playback } = await renderStage(createLargeFormation());
  act(() => playback.seek(2.7 * BEAT_MS));
  await advanceTime(BEAT_MS);
  expect(getDrawnPoint(screen.getByLabelText("Dancer 1")).y).toBeCloseTo(2 / 8);
});

test("snaps a dragged dancer", async () => {
  const { store } = await renderStage(COUPLE);
  await dragPointer({ x: 0.25, y: 0.5 }, { x: 0.51, y: 0.81 });
  expect(getSavedPoint(store)).toEqual({ x: 0.5, y: 0.8 });
});

test("keeps the finger's offset from the dot when snapping is off", async () => {
  const store = createStore();
  store.set(isSnappingOnAtom, false);
  await renderStage(COUPLE, store);
  await dragPointer({ x: 0.28, y: 0.5 }, { x: 0.54, y: 0.81 });
  expect(getSavedPoint(store)).toEqual({ x: 0.51, y: 0.81 });
});

test("restores the dot when the system cancels a drag", async () => {
  const { store } = await renderStage(COUPLE);
  await dragPointer({ x: 0.25, y: 0.5 }, { x: 0.5, y: 0.8 }, State.CANCELLED);
  expect(store.get(formationAtom)).toBe(COUPLE);
  expect(getDrawnPoint(screen.getByLabelText("Dancer 1")).y).toBeCloseTo(0.5);
});

test("reports a drag that cannot be saved, and restores the dot", async () => {
  const { store } = await renderStage(COUPLE);
  jest.spyOn(mmkv, "set").mockImplementationOnce(() => {
    throw new Error("disk full");
  });
  await dragPointer({ x: 0.25, y: 0.5 }, { x: 0.5, y: 0.8 });
  expect(store.get(toastAtom)).toMatchObject({ isError: true });
  expect(getDrawnPoint(screen.getByLabelText("Dancer 1")).y).toBeCloseTo(0.5);
});

test("moves a dancer by a screen reader's action, in the direction on the screen", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const store = createStore();
  store.set(isStageRotatedAtom, true);
  await renderStage(COUPLE, store);
  fireEvent(screen.getByLabelText("Dancer 1"), "accessibilityAction", {
    nativeEvent: { actionName: "up" },
  });
  expect(getSavedPoint(store)).toEqual({ x: 0.25, y: 0.55 });
  expect(announce).toHaveBeenCalledWith("75% from the left, 45% from the top");
});
