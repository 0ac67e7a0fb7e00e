import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { createStore } from "jotai";

import { putSongFirstAtom, songIndexAtom } from "@/lib/library/song-store";
import { addSongRequestAtom } from "@/lib/library/use-add-song-file";
import { mmkv } from "@/lib/storage/mmkv";
import { toastAtom } from "@/lib/ui/toast";
import { createSong } from "@/test-support/create-song";
import { createMemoryFileStore } from "@/test-support/memory-file-store";
import { renderInApp } from "@/test-support/render-app";

import { LibraryScreen } from "./LibraryScreen";

jest.mock(
  "expo-crypto",
  () => jest.requireActual("@/test-support/expo-crypto-mock").expoCryptoMock,
);
jest.mock("expo-router", () => ({
  router: { navigate: jest.fn() },
  useIsFocused: () => true,
  useFocusEffect: (effect) =>
    jest.requireActual("react").useEffect(effect, [effect]),
}));
// Jest has no layout, from which FlashList decides what to render.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));

/** Saves songs titled "Song 1" to "Song n", with Song 1 as the most recent. */
function saveSongs(songCount) {
  const store = createStore();
  for (let number = songCount; number >= 1; number--) {
    store.set(
      putSongFirstAtom,
      createSong({ id: `song-${number}`, title: `Song ${number}` }),
    );
  }
}

function renderLibrary(pickMediaFile = jest.fn()) {
  const services = {
    fileStore: createMemoryFileStore(),
    filePicker: { pickMediaFile },
  };
  return renderInApp(<LibraryScreen />, { services });
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => router.navigate.mockClear());

test("opens the Paywall instead of the picker for a fourth song", async () => {
  saveSongs(3);
  const pickMediaFile = jest.fn();
  renderLibrary(pickMediaFile);
  await pressButton("Add a song");
  await pressButton(/^Pick a file, /);
  expect(router.navigate.mock.calls).toEqual([["/paywall"]]);
  expect(pickMediaFile).not.toHaveBeenCalled();
});

test("opens the Paywall for a locked song", async () => {
  saveSongs(4);
  renderLibrary();
  await pressButton(/^Song 4, .*Locked$/);
  expect(router.navigate.mock.calls).toEqual([["/paywall"]]);
});

test("offers a locked song's notes for export", async () => {
  saveSongs(4);
  renderLibrary();
  await pressButton("Options for Song 4");
  expect(
    await screen.findByRole("button", { name: /^Export notes/ }),
  ).toBeOnTheScreen();
});

test("restores missing audio even when the plan is full", async () => {
  saveSongs(3);
  const file = { uri: "content://picked", name: "Song 1.mp3" };
  const { store } = renderLibrary(async () => file);
  await pressButton(/^Song 1, /);
  await pressButton("Pick a file");
  await waitFor(() =>
    expect(router.navigate).toHaveBeenCalledWith("/add-song"),
  );
  expect(store.get(addSongRequestAtom)).toMatchObject({
    file,
    expectedFingerprint: createSong().fingerprint,
  });
});

test("reports a picker that fails", async () => {
  const { store } = renderLibrary(() =>
    Promise.reject(new Error("no provider")),
  );
  await pressButton("Pick a file");
  await waitFor(() => expect(store.get(toastAtom)?.isError).toBe(true));
});

describe("with an unreadable summary", () => {
  beforeEach(() => {
    saveSongs(1);
    mmkv.set("song:song-1:summary", "{truncated");
  });

  test("shows a notice until it is closed", async () => {
    renderLibrary();
    const notice = await screen.findByText(
      /^Some saved data/,
      {},
      { timeout: 30_000 },
    );
    await pressButton("Close");
    expect(notice).not.toBeOnTheScreen();
  });

  test("lets the user delete the song", async () => {
    const { store } = renderLibrary();
    await pressButton("Delete");
    await screen.findByText("Delete this song?");
    await pressButton("Delete");
    expect(store.get(songIndexAtom)).toEqual([]);
  });
});
