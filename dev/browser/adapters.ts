import "./page.css";

import { InteractionManager } from "react-native";

import { devicePasskeys } from "@/lib/services/device/passkeys";
import type { Adapters } from "@/lib/services/services";

import { browserAudioDecoder } from "./audio-decoder";
import { BrowserDateTimePicker } from "./date-time-picker";
import { browserFilePicker } from "./file-picker";
import { browserFileStore } from "./file-store";
import {
  createBrowserAudioPlayer,
  createBrowserVideoFilePlayer,
} from "./media-players";
import { browserShareSheet } from "./share-sheet";
import { BrowserWebPageView } from "./web-page-view";

const TOKEN_KEY = "session-token";
const FRAME_MS = 16;

// With a deadline, a FlatList mounts its rows from a timer, as on a phone. Without one it waits
// for an idle callback, which Chromium can withhold for seconds after a scroll.
InteractionManager.setDeadline(FRAME_MS);

export const browserAdapters: Omit<Adapters, "billing"> = {
  audioDecoder: browserAudioDecoder,
  filePicker: browserFilePicker,
  fileStore: browserFileStore,
  // react-native-passkeys calls the browser's WebAuthn API.
  passkeys: devicePasskeys,
  shareSheet: browserShareSheet,
  socketFactory: {
    // A browser cannot set a handshake's headers, so the dev server reads a subprotocol.
    openSocket: (url, token) => new WebSocket(url, ["bearer", token]),
  },
  tokenStore: {
    getToken: () => localStorage.getItem(TOKEN_KEY),
    setToken: (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  createAudioPlayer: createBrowserAudioPlayer,
  createVideoFilePlayer: createBrowserVideoFilePlayer,
  DateTimePicker: BrowserDateTimePicker,
  WebPageView: BrowserWebPageView,
};
