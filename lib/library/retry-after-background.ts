import { AppState } from "react-native";

import { DecodeError } from "@/lib/services/audio-decoder";

function waitUntilAppIsActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * iOS fails a running decoder when the app goes to the background, with the same error as for
 * a damaged file. This runs `decode` again in that case, once the user is back.
 */
export async function retryAfterBackground<Result>(
  decode: () => Promise<Result>,
): Promise<Result> {
  let hasEnteredBackground = false;
  const subscription = AppState.addEventListener("change", (state) => {
    hasEnteredBackground ||= state === "background";
  });
  try {
    return await decode();
  } catch (error) {
    const isDecodeError =
      error instanceof Error && error.cause instanceof DecodeError;
    if (!hasEnteredBackground || !isDecodeError) throw error;
  } finally {
    subscription.remove();
  }
  await waitUntilAppIsActive();
  return retryAfterBackground(decode);
}
