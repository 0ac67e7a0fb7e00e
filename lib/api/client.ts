import createClient, { type Client, type Middleware } from "openapi-fetch";

import { ApiError } from "./api-error";
import type { Schemas } from "./api-types";
import type { paths } from "./schema";

const REQUEST_TIMEOUT_MS = 10_000;

/** Every method rejects with `ApiError` unless the server answers with success. */
export type ApiClient = Client<paths>;

type ApiClientOptions = {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => void;
};

/** Buffers the body, so that the timeout also covers a response that stalls midway. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    return new Response((await response.text()) || null, { status, headers });
  } catch (error) {
    throw controller.signal.aborted
      ? new ApiError("timeout", `no response in ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError("network_unreachable", String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy or a captive portal answers in a format of its own, with no `errorCode`. */
async function readApiError(response: Response): Promise<ApiError> {
  const body: Partial<Schemas["ErrorResponse"]> | null = await response
    .json()
    .catch(() => null);
  return new ApiError(
    body?.errorCode ?? "service_unavailable",
    body?.message ?? `response has status ${response.status}`,
  );
}

function createSessionMiddleware({
  getToken,
  onUnauthorized,
}: ApiClientOptions): Middleware {
  const getAuthorization = (): string | null => {
    const token = getToken();
    return token && `Bearer ${token}`;
  };
  return {
    onRequest({ request }) {
      const authorization = getAuthorization();
      if (authorization) request.headers.set("Authorization", authorization);
    },
    async onResponse({ request, response }) {
      const authorization = request.headers.get("Authorization");
      // A late answer to one account's request must neither reach nor sign out the next account.
      if (authorization && authorization !== getAuthorization()) {
        throw new ApiError("unauthorized", "the request's session has ended");
      }
      if (response.ok) return;
      const error = await readApiError(response);
      if (error.code === "unauthorized") onUnauthorized();
      throw error;
    },
  };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: fetchWithTimeout,
  });
  client.use(createSessionMiddleware(options));
  return client;
}

/** Returns a response's body. openapi-fetch types it as optional, since it cannot know that failures throw. */
export async function getData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data> {
  const { data } = await request;
  if (data === undefined) {
    throw new ApiError("service_unavailable", "response has no body");
  }
  return data;
}
