import { z } from "zod";

import type { MediaErrorReason } from "@/lib/services/media-player";

const MAX_MESSAGE_LENGTH = 4096;

const rateSchema = z.number().positive().max(4);
const timeMsSchema = z.int().nonnegative();

const pageMessageSchema = z.discriminatedUnion("type", [
  /** Sent once the video's duration is known, and again when it has grown. */
  z.object({
    type: z.literal("metadata"),
    title: z.string(),
    durationMs: timeMsSchema,
  }),
  z.object({
    type: z.literal("status"),
    state: z.enum(["paused", "playing", "buffering", "ended"]),
    positionMs: timeMsSchema,
    rate: rateSchema,
  }),
  /** Answers every `setRate` command sent so far. */
  z.object({ type: z.literal("rateSettled"), rate: rateSchema }),
  z.object({ type: z.literal("playerError"), code: z.number() }),
  z.object({ type: z.literal("apiUnreachable") }),
]);

export type PageMessage = z.infer<typeof pageMessageSchema>;

export type PageCommand =
  | { type: "play" }
  | { type: "pause" }
  | { type: "seek"; positionMs: number }
  | { type: "setRate"; rate: number };

/** The site gives removed and private videos the same code. */
const REASONS_BY_ERROR_CODE: Record<number, MediaErrorReason | undefined> = {
  2: "videoUnavailable",
  100: "videoUnavailable",
  101: "videoNotEmbeddable",
  150: "videoNotEmbeddable",
};

/** Returns null for anything outside the protocol: the site's frames can post messages too. */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    if (text.length > MAX_MESSAGE_LENGTH) return null;
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** WKWebView reports an error unless an injected script ends in a serializable value. */
export function createCommandScript(command: PageCommand): string {
  return `runCommand(${JSON.stringify(command)}); true;`;
}

export function getErrorReason(code: number): MediaErrorReason {
  return REASONS_BY_ERROR_CODE[code] ?? "videoFailed";
}

/** Whether trying again cannot help. */
export function isPermanentFailure(reason: MediaErrorReason): boolean {
  return Object.values(REASONS_BY_ERROR_CODE).includes(reason);
}
