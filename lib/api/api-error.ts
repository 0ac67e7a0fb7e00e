import type { Schemas } from "./api-types";

/** The server's codes, and those of a request that got no usable answer. */
type ApiErrorCode = Schemas["ErrorCode"] | "network_unreachable" | "timeout";

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = "ApiError";
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
