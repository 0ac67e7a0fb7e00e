/** Decoding waits for each callback's promise, and stops with its error if it rejects. */
export type DecodeOptions = {
  signal: AbortSignal;
  /** Receives the container's duration, which can be an estimate, before the second chunk. Not called if unknown. */
  onDuration: (durationMs: number) => Promise<void>;
  /** Receives interleaved 44.1 kHz stereo samples in [-1, 1]. */
  onChunk: (samples: Float32Array) => Promise<void>;
};

export class DecodeError extends Error {
  constructor(cause: unknown) {
    super("file has no decodable audio track", { cause });
    this.name = "DecodeError";
  }
}

export interface AudioDecoder {
  /**
   * Streams the audio track of an audio or video file. Rejects with `DecodeError` if the file
   * cannot be decoded, and resolves early if `signal` aborts.
   */
  decodeFile(uri: string, options: DecodeOptions): Promise<void>;
}
