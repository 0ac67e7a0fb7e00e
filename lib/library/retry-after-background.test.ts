import { AppState } from "react-native";

import { DecodeError } from "@/lib/services/audio-decoder";

import { retryAfterBackground } from "./retry-after-background";
import { SongFileError } from "./song-file-error";

const DECODE_FAILURE = new SongFileError("unreadable", new DecodeError(null));
const listeners = new Set();

function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

function failInBackground(error) {
  return async () => {
    setAppState("background");
    throw error;
  };
}

beforeEach(() => {
  setAppState("active");
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("decodes again once the app returns from the background", async () => {
  const decode = jest
    .fn(async () => AppState.currentState)
    .mockImplementationOnce(failInBackground(DECODE_FAILURE));
  const result = retryAfterBackground(decode);
  await new Promise(setImmediate);
  setAppState("active");
  expect(await result).toBe("active");
});

test("does not retry a failure in the foreground", async () => {
  const decode = jest.fn().mockRejectedValueOnce(DECODE_FAILURE);
  await expect(retryAfterBackground(decode)).rejects.toBe(DECODE_FAILURE);
});

test("does not retry a failure that is not the decoder's", async () => {
  const error = new SongFileError("tooLong");
  await expect(retryAfterBackground(failInBackground(error))).rejects.toBe(
    error,
  );
});
