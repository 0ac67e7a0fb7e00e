import {
  convertFramesToMs,
  convertMsToFrames,
  createWavHeader,
  getFrameByteOffset,
  getWavFrameCount,
} from "./wav";

test("writes the canonical header of one second of CD audio", () => {
  expect(Buffer.from(createWavHeader(44_100)).toString("hex")).toBe(
    "5249464634b1020057415645666d7420100000000100020044ac000010b10200040010006461746110b10200",
  );
});

test("recovers the frame count from the file size", () => {
  expect(getWavFrameCount(getFrameByteOffset(12_345))).toBe(12_345);
});

test("converts a frame count to milliseconds and back without loss", () => {
  expect(convertMsToFrames(convertFramesToMs(158_759_999))).toBe(158_759_999);
});
