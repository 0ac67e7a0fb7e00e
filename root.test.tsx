import { act, render, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { createStore, Provider } from "jotai";
import { Linking } from "react-native";

import { isOnboardedAtom } from "@/lib/account/onboarding";
import { getOriginalFile } from "@/lib/library/song-files";
import { serializeNote } from "@/lib/notes/note-file";
import { seenTutorialIdsAtom } from "@/lib/tutorial/tutorial";
import { TUTORIAL_IDS } from "@/lib/tutorial/tutorial-ids";
import { createTestNote } from "@/test-support/create-note";
import { createSong } from "@/test-support/create-song";
import {
  addPlayableSong,
  createPlaybackServices,
} from "@/test-support/playback-harness";

import { Root } from "./root";

jest.mock("./route-context", () => ({
  routeContext: jest
    .requireActual("expo-router/internal/testing")
    .requireContext(`${__dirname}/app`),
}));
jest.mock("jotai", () => ({
  ...jest.requireActual("jotai"),
  getDefaultStore: () => mockStore,
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `conteo://${path}`,
  getLinkingURL: () => mockLaunchUrl,
}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

const NOTE_URL = "file:///Inbox/drill.dancenote";
const song = createSong();
let mockStore;
let mockLaunchUrl = null;

/** Renders the real routes for iOS, with stand-ins for the services. */
async function launchApp({ url = null, isOnboarded = true } = {}) {
  mockLaunchUrl = url;
  mockStore = createStore();
  const services = {
    ...createPlaybackServices(),
    apiUrl: "https://api.example.com",
    tokenStore: { getToken: () => null, clearToken: async () => {} },
    billing: {
      getEntitlement: async () => null,
      addChangeListener: () => () => {},
    },
    filePicker: { readText: async () => serializeNote(createTestNote()) },
  };
  mockStore.set(isOnboardedAtom, isOnboarded);
  mockStore.set(seenTutorialIdsAtom, [...TUTORIAL_IDS]);
  await addPlayableSong(mockStore, services.fileStore, song);
  await services.fileStore.writeFile(getOriginalFile(song), new Uint8Array(1));
  render(
    <Provider store={mockStore}>
      <Root services={services} />
    </Provider>,
  );
}

async function pressControl(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openPlayer() {
  await launchApp();
  await pressControl(new RegExp(`^${song.title}`));
  await screen.findByRole("button", { name: "Play" });
}

function getFrontScreenProps() {
  return screen.root.findAll(({ type }) => type === "RNSScreen").at(-1).props;
}

// With a cold cache, the first test also compiles every screen.
jest.setTimeout(300_000);

beforeEach(() => jest.useFakeTimers());

test("goes from the welcome screen through the Player to Settings", async () => {
  await launchApp({ isOnboarded: false });
  await pressControl("Skip for now");
  await pressControl(new RegExp(`^${song.title}`));
  await pressControl("Play");
  await pressControl("Back");
  await pressControl("Settings", "tab");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});

test("previews a note that launched the app, above the Library", async () => {
  await launchApp({ url: NOTE_URL });
  expect(await screen.findByText(/Footwork drill/)).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByRole("heading", { name: "Library" })).toBeOnTheScreen();
});

test("leaves the Player by a swipe from the edge only", async () => {
  await openPlayer();
  expect(getFrontScreenProps()).toMatchObject({
    gestureEnabled: true,
    fullScreenSwipeEnabled: "false",
  });
});

test.each(["Bar 1, count 1", "Full-screen count", "Formation"])(
  "turns the back swipe off after pressing %s",
  async (name) => {
    await openPlayer();
    await pressControl(name);
    expect(getFrontScreenProps().gestureEnabled).toBe(false);
  },
);

test("returns Back to a screen that covers one of the Player's modes", async () => {
  await openPlayer();
  await pressControl("Full-screen count");
  const [, openUrl] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => openUrl({ url: NOTE_URL }));
  await screen.findByText(/Footwork drill/);
  expect(getFrontScreenProps().gestureEnabled).toBe(true);
});
