import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { createStore } from "jotai";

import { SheetHost } from "@/components/ui/SheetHost";
import { analyzeSong } from "@/lib/library/analyze-song";
import { getLayoutHistoryAtom } from "@/lib/library/layout-history";
import { addSongAtom, getLayoutAtom } from "@/lib/library/song-layout";
import { analysesUsedAtom } from "@/lib/plan/plan-store";
import { createPlaybackAtoms } from "@/lib/playback/playback-atoms";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { PlaybackContext } from "@/lib/playback/use-playback";
import { mmkv } from "@/lib/storage/mmkv";
import { toastAtom } from "@/lib/ui/toast";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";
import { renderInApp } from "@/test-support/render-app";

import { NoteSheets } from "./NoteSheets";

jest.mock("@/lib/library/analyze-song");

const SONG_ID = createSong().id;
const VIDEO_LINK = { type: "videoLink", videoId: "k7Qe2mXb9Lw" };
let store;
let playback;

function openSheet(sheet, { song, ...layout } = {}) {
  store = createStore();
  store.set(addSongAtom, createSong(song), {
    grid: createGrid(),
    memos: [],
    formation: null,
    ...layout,
  });
  store.set(playerSheetAtom, sheet);
  playback = {
    ...createPlaybackAtoms(SONG_ID),
    songId: SONG_ID,
    getSongTimeMs: jest.fn(() => 0),
  };
  renderInApp(
    <PlaybackContext value={playback}>
      <SheetHost>
        <NoteSheets />
      </SheetHost>
    </PlaybackContext>,
    { store },
  );
}

const getLayout = () => store.get(getLayoutAtom(SONG_ID));
const pressButton = (name) =>
  userEvent.press(screen.getByRole("button", { name }));

function tapTempo({ tapCount, gapMs, speed = 1, startMs }) {
  act(() => {
    store.set(playback.isPlayingAtom, startMs !== undefined);
    store.set(playback.speedAtom, speed);
  });
  const pad = screen.getByRole("button", { name: "Tap the tempo" });
  for (let index = 0; index < tapCount; index++) {
    playback.getSongTimeMs.mockReturnValue(startMs + index * gapMs * speed);
    fireEvent(pad, "responderStart", { timeStamp: index * gapMs });
  }
}

afterEach(() => jest.restoreAllMocks());

describe("tap tempo", () => {
  test("at half speed sets the song's tempo and the 1, as one undo step", () => {
    openSheet({ type: "tempo" });
    tapTempo({ tapCount: 7, gapMs: 800, speed: 0.5, startMs: 5210 });
    expect(getLayout().grid).toMatchObject({ bpm: 150, firstBeatMs: 5210 });
    expect(store.get(getLayoutHistoryAtom(SONG_ID)).past).toHaveLength(1);
  });

  test("while paused ignores the speed and keeps the 1", () => {
    openSheet({ type: "tempo" }, { grid: createGrid({ phraseStarts: [2] }) });
    tapTempo({ tapCount: 4, gapMs: 400, speed: 0.5 });
    expect(getLayout().grid).toMatchObject({ bpm: 150, firstBeatMs: 1000 });
  });

  test("creates the grid of a video link", () => {
    openSheet({ type: "tempo" }, { song: { media: VIDEO_LINK }, grid: null });
    tapTempo({ tapCount: 4, gapMs: 500, startMs: 3000 });
    expect(getLayout().grid).toMatchObject({ bpm: 120, firstBeatMs: 3000 });
  });
});

test("a video link has the grid corrections but nothing that needs audio", () => {
  openSheet({ type: "tempo" }, { song: { media: VIDEO_LINK } });
  expect(screen.getByRole("button", { name: "Swap 1 and 5" })).toBeEnabled();
  expect(screen.queryByText(/Re-analyse|Fit to the music/)).toBeNull();
});

test("fine timing back to 0 restores a beat that it pushed out of the song", async () => {
  openSheet({ type: "tempo" });
  await pressButton("Decrease Fine timing");
  expect(getLayout().grid.beatTimesMs[0]).toBe(490);
  await pressButton("Increase Fine timing");
  expect(getLayout().grid).toEqual(createGrid());
});

test("an edit that cannot keep every memo is refused with a message", async () => {
  const memos = [...Array(100).keys()].map((beatIndex) => ({
    beatIndex,
    text: "Step",
  }));
  openSheet({ type: "tempo" }, { memos });
  await pressButton("Half tempo");
  expect(getLayout().grid.bpm).toBe(120);
  expect(store.get(toastAtom).message).toMatch(/too few beats/);
});

test("a cancelled re-analysis changes nothing and is not counted", async () => {
  let finishAnalysis;
  analyzeSong.mockReturnValue(
    new Promise((resolve) => (finishAnalysis = resolve)),
  );
  openSheet({ type: "tempo" });
  await pressButton(/^Re-analyse song/);
  await pressButton("Cancel");
  await act(async () =>
    finishAnalysis({ grid: createGrid({ bpm: 130 }), style: "bachata" }),
  );
  expect(getLayout().grid.bpm).toBe(120);
  expect(store.get(analysesUsedAtom)).toBe(0);
});

test("a memo that cannot be saved stays in the editor, with a message", async () => {
  openSheet({ type: "memo", beatIndex: 4 });
  await userEvent.paste(screen.getByLabelText("Memo"), "Cambré");
  jest.spyOn(mmkv, "set").mockImplementation(() => {
    throw new Error("disk full");
  });
  await pressButton("Save");
  expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Cambré");
  expect(store.get(toastAtom)).toMatchObject({ isError: true });
});
