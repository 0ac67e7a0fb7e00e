import { createStore } from "jotai";

import { createSessionScope } from "@/lib/account/session";

export function createAccount(overrides = {}) {
  return {
    id: "account-1",
    email: "dancer@example.com",
    handle: "dancer",
    analysesUsed: 0,
    isPro: false,
    hasAcceptedRules: true,
    isSuspended: false,
    ...overrides,
  };
}

/** Creates a signed-out scope with an in-memory token store and a store with no purchase. */
export function createTestSessionScope() {
  let storedToken = null;
  return createSessionScope(createStore(), {
    apiUrl: "https://api.example.com",
    tokenStore: {
      getToken: () => storedToken,
      setToken: (token) => void (storedToken = token),
      clearToken: async () => void (storedToken = null),
    },
    billing: { getEntitlement: jest.fn().mockResolvedValue(null) },
  });
}

/**
 * Answers `fetch` from `handlers`, keyed as "GET /path". A handler returns a body or a
 * `Response`; a request with no handler fails as it does offline.
 */
export function mockServer(handlers) {
  global.fetch = async (request) => {
    const handler =
      handlers[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) throw new TypeError("Network request failed");
    const result = await handler(request);
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result));
  };
}

export function createErrorResponse(errorCode, status) {
  return new Response(JSON.stringify({ errorCode, message: errorCode }), {
    status,
  });
}
