import { createErrorResponse } from "@/test-support/create-session-scope";

import { createApiClient, getData } from "./client";

function setUp(token = "token-1") {
  const session = { token, onUnauthorized: jest.fn() };
  const api = createApiClient({
    baseUrl: "https://api.example.com",
    getToken: () => session.token,
    onUnauthorized: session.onUnauthorized,
  });
  return { session, getCounter: () => getData(api.GET("/counter")) };
}

function mockFetch(implementation) {
  global.fetch = jest.fn(implementation);
}

const createResponse = (body) => new Response(JSON.stringify(body));
const createUnauthorizedResponse = () =>
  createErrorResponse("unauthorized", 401);
const rejectOnAbort = (signal) =>
  new Promise((_, reject) => signal.addEventListener("abort", reject));

afterEach(() => jest.useRealTimers());

test.each([
  ["token-1", "Bearer token-1"],
  [null, null],
])("with token %s sends Authorization %s", async (token, expected) => {
  mockFetch(async () => createResponse({}));
  await setUp(token).getCounter();
  expect(fetch.mock.calls[0][0].headers.get("Authorization")).toBe(expected);
});

test("rejects with the server's error code", async () => {
  mockFetch(async () => createErrorResponse("rate_limited", 429));
  await expect(setUp().getCounter()).rejects.toMatchObject({
    code: "rate_limited",
  });
});

test("signs out on a 401", async () => {
  mockFetch(async () => createUnauthorizedResponse());
  const { session, getCounter } = setUp();
  await expect(getCounter()).rejects.toMatchObject({ code: "unauthorized" });
  expect(session.onUnauthorized).toHaveBeenCalledTimes(1);
});

test("reports a proxy's error page as an unavailable service", async () => {
  mockFetch(async () => new Response("<html>", { status: 502 }));
  await expect(setUp().getCounter()).rejects.toMatchObject({
    code: "service_unavailable",
  });
});

test.each([
  ["data", () => createResponse({ analysesUsed: 9 })],
  ["a 401", createUnauthorizedResponse],
])("discards %s that arrives for an earlier session", async (_, respond) => {
  const { session, getCounter } = setUp();
  mockFetch(async () => {
    session.token = "token-2";
    return respond();
  });
  await expect(getCounter()).rejects.toMatchObject({ code: "unauthorized" });
  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

test("reports a network failure", async () => {
  mockFetch(() => Promise.reject(new TypeError("Network request failed")));
  await expect(setUp().getCounter()).rejects.toMatchObject({
    code: "network_unreachable",
  });
});

test.each([
  ["the headers", (_, { signal }) => rejectOnAbort(signal)],
  [
    "the body",
    async (_, { signal }) => ({ text: () => rejectOnAbort(signal) }),
  ],
])("times out after 10 s of waiting for %s", async (_, implementation) => {
  jest.useFakeTimers();
  mockFetch(implementation);
  const onError = jest.fn();
  setUp().getCounter().catch(onError);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].code).toBe("timeout");
});
