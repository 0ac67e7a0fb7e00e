import { requireNativeModule } from "expo-modules-core";

import { DecodeError } from "@/lib/services/audio-decoder";

import { deviceAudioDecoder } from "./audio-decoder";

// The library's JavaScript runs unchanged; the tests emit the events of its native decoders.
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const audioStudio = Object.assign(new core.EventEmitter(), {
    streamAudioData: jest.fn(async () => {}),
    cancelStreamAudioData: jest.fn(),
    acknowledgeStreamAudioChunk: jest.fn(),
  });
  return {
    ...core,
    requireNativeModule: (name) =>
      name === "AudioStudio" ? audioStudio : core.requireNativeModule(name),
    LegacyEventEmitter: function (nativeModule) {
      return nativeModule;
    },
  };
});

const nativeModule = requireNativeModule("AudioStudio");

function startDecoding(overrides = {}) {
  const calls = [];
  const result = deviceAudioDecoder.decodeFile("file:///a.mp3", {
    signal: new AbortController().signal,
    onDuration: async (durationMs) => calls.push(durationMs),
    onChunk: async (samples) => calls.push([...samples]),
    ...overrides,
  });
  const [request] = nativeModule.streamAudioData.mock.lastCall;
  const emit = (name, payload) =>
    nativeModule.emit(`AudioDataStream${name}`, {
      requestId: request.requestId,
      ...payload,
    });
  const emitChunk = (samples, durationMs = 30_000) => {
    emit("Chunk", { samples, sampleCount: samples.length });
    emit("Progress", { durationMs });
  };
  return { calls, result, request, emit, emitChunk };
}

test("requests 44.1 kHz stereo", () => {
  expect(startDecoding().request).toMatchObject({
    fileUri: "file:///a.mp3",
    targetSampleRate: 44_100,
    channels: 2,
  });
});

test("reports the duration once, and every chunk but the empty final one", async () => {
  const { calls, result, emit, emitChunk } = startDecoding();
  [[0.5, -0.5], [0.25, 1], []].forEach((samples) => emitChunk(samples));
  emit("Complete", { cancelled: false });
  await result;
  expect(calls).toEqual([30_000, [0.5, -0.5], [0.25, 1]]);
});

test("reports no duration if the container has none", async () => {
  const { calls, result, emit, emitChunk } = startDecoding();
  emitChunk([1, 1], 0);
  emit("Complete", { cancelled: false });
  await result;
  expect(calls).toEqual([[1, 1]]);
});

test("rejects with DecodeError when the native decoder fails", async () => {
  const { result, emit } = startDecoding();
  emit("Error", { code: "ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT" });
  await expect(result).rejects.toThrow(DecodeError);
});

test("rejects with a callback's own error and drops the queued chunks", async () => {
  const diskError = new Error("ENOSPC");
  const onChunk = jest.fn().mockRejectedValue(diskError);
  const { result, emitChunk } = startDecoding({ onChunk });
  emitChunk([1, 1]);
  emitChunk([1, 1]);
  await expect(result).rejects.toBe(diskError);
  expect(onChunk).toHaveBeenCalledTimes(1);
});

test("cancels the native decoder when the signal aborts", async () => {
  const controller = new AbortController();
  const { calls, result, request, emit, emitChunk } = startDecoding({
    signal: controller.signal,
  });
  controller.abort();
  emitChunk([1, 1]);
  emit("Error", { code: "ERR_AUDIO_STREAM_CANCELLED" });
  await result;
  expect(nativeModule.cancelStreamAudioData).toHaveBeenCalledWith(
    request.requestId,
  );
  expect(calls).toEqual([]);
});
