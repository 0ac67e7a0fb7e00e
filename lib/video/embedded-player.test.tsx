import { act, render } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { DeviceWebPageView } from "@/lib/services/device/web-page-view";

import { createEmbeddedPlayer, LOAD_TIMEOUT_MS } from "./embedded-player";
import { createPlayerPage } from "./player-page";

const SOURCE = { uri: "k7Qe2mXb9Lw", title: "", isRepeating: false };
const METADATA = { type: "metadata", title: "Combo", durationMs: 212_000 };
const STATUS = { type: "status", state: "playing", positionMs: 40, rate: 1 };

const mockWebView = { props: null, injectJavaScript: jest.fn() };

jest.mock("expo-constants", () => ({
  expoConfig: { ios: { bundleIdentifier: "app.conteo.mobile" } },
}));
jest.mock("react-native-webview", () => ({
  WebView({ ref, ...props }) {
    mockWebView.props = props;
    jest.requireActual("react").useImperativeHandle(ref, () => mockWebView);
    return null;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function postMessage(message) {
  const data = typeof message === "string" ? message : JSON.stringify(message);
  act(() => mockWebView.props.onMessage({ nativeEvent: { data } }));
}

/** `loading` resolves to the load's error, or to undefined. */
function startLoading() {
  const listener = {
    onStatus: jest.fn(),
    onError: jest.fn(),
    onMetadata: jest.fn(),
  };
  const player = createEmbeddedPlayer(
    { WebPageView: DeviceWebPageView },
    listener,
  );
  const loading = player.load(SOURCE, 0).catch((error) => error);
  render(<player.View />);
  return { player, listener, loading };
}

async function loadPlayer() {
  const { loading, ...rest } = startLoading();
  postMessage(METADATA);
  await loading;
  return rest;
}

test("loads the page under the app's identity", () => {
  startLoading();
  expect(mockWebView.props.source).toEqual({
    html: createPlayerPage(SOURCE.uri, 0),
    baseUrl: "https://app.conteo.mobile/",
  });
});

test("writes only a valid video ID into the page", () => {
  expect(() => createPlayerPage("</script>ab", 0)).toThrow("videoId");
});

test.each([
  ["https://app.conteo.mobile/", true, true],
  ["https://www.youtube.com/embed/k7Qe2mXb9Lw", undefined, true],
  ["https://ads.example/frame", false, true],
  ["https://www.youtube.com/watch?v=k7Qe2mXb9Lw", true, false],
  ["https://ads.example/", undefined, false],
  ["vnd.youtube://k7Qe2mXb9Lw", false, false],
])(
  "loading %s with isTopFrame=%s is allowed: %s",
  (url, isTopFrame, expected) => {
    startLoading();
    const request = { url, isTopFrame };
    expect(mockWebView.props.onShouldStartLoadWithRequest(request)).toBe(
      expected,
    );
  },
);

test("opens the player's web links outside the app, and no other scheme", () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  startLoading();
  for (const targetUrl of ["tel:123", "https://youtu.be/k7Qe2mXb9Lw"]) {
    mockWebView.props.onOpenWindow({ nativeEvent: { targetUrl } });
  }
  expect(openUrl.mock.calls).toEqual([["https://youtu.be/k7Qe2mXb9Lw"]]);
});

test("passes on only messages that follow the protocol", async () => {
  const { listener } = await loadPlayer();
  postMessage("not JSON");
  postMessage({ ...STATUS, positionMs: -1 });
  postMessage({ ...STATUS, rate: 0 });
  postMessage({ ...STATUS, state: "dancing" });
  postMessage(STATUS);
  expect(listener.onStatus.mock.calls).toEqual([[STATUS]]);
});

test("fails as offline when the player never loads", async () => {
  const { loading } = startLoading();
  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));
  expect(await loading).toMatchObject({ reason: "videoOffline" });
});

test("resolves a rate change to the rate that the player took", async () => {
  const { player } = await loadPlayer();
  const takenRate = player.setRate(0.7);
  postMessage({ type: "rateSettled", rate: 0.75 });
  expect(await takenRate).toBe(0.75);
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports %s, and settles a pending rate change",
  async (eventName) => {
    const { player, listener } = await loadPlayer();
    const takenRate = player.setRate(0.5);
    act(() => mockWebView.props[eventName]());
    expect(listener.onError.mock.calls[0][0].reason).toBe("videoFailed");
    expect(await takenRate).toBe(1);
  },
);

test("pauses when the app goes to the background", async () => {
  await loadPlayer();
  AppState.addEventListener.mock.calls.at(-1)[1]("background");
  expect(mockWebView.injectJavaScript).toHaveBeenCalledWith(
    'runCommand({"type":"pause"}); true;',
  );
});
