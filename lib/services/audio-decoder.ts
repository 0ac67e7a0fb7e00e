export type DecodeOptions = {
  signal: AbortSignal;
  /** Receives the container's duration, which can be an estimate, no later than the second chunk. */
  onDuration: (durationMs: number) => void;
  /**
   * Receives interleaved 44.1 kHz stereo samples in [-1, 1]. Decoding waits for the promise,
   * and stops with its error if it rejects.
   */
  onChunk: (samples: Float32Array) => Promise<void>;
};

export type DecodeFailure = "unreadable" | "protected" | "noAudioTrack";

export class DecodeError extends Error {
  constructor(
    readonly failure: DecodeFailure,
    options?: ErrorOptions,
  ) {
    super(`decoding failed with failure=${failure}`, options);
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
