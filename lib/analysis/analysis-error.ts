type AnalysisErrorReason = "silent" | "noBeat";

/** The audio was read, and no grid can be made from it. */
export class AnalysisError extends Error {
  readonly reason: AnalysisErrorReason;

  constructor(reason: AnalysisErrorReason, message: string) {
    super(message);
    this.name = "AnalysisError";
    this.reason = reason;
  }
}
