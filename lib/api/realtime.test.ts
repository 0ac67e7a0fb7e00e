import { connectRealtime, getCrewSocketUrl } from "./realtime";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startConnection() {
  const sockets = [];
  const handlers = {
    onConnect: jest.fn(),
    onMessage: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const disconnect = connectRealtime({
    ...handlers,
    openSocket() {
      const socket = { close: jest.fn(() => socket.onclose?.()) };
      sockets.push(socket);
      return socket;
    },
  });

  /** Ends the newest socket, and returns the delay until the next one. */
  function dropSocket() {
    const startMs = Date.now();
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  }

  return { ...handlers, sockets, disconnect, dropSocket };
}

test("uses TLS when the API does", () => {
  expect(getCrewSocketUrl("https://example.com", "id")).toBe(
    "wss://example.com/crews/id/socket",
  );
});

test("delivers a parsed message", () => {
  const { sockets, onMessage } = startConnection();
  sockets[0].onmessage({ data: '{"type":"crew.changed"}' });
  expect(onMessage).toHaveBeenCalledWith({ type: "crew.changed" });
});

test("doubles the retry delay up to 30 seconds", () => {
  const { dropSocket } = startConnection();
  expect(Array.from({ length: 7 }, dropSocket)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test("shortens a delay by up to half at random", () => {
  Math.random.mockReturnValue(0.5);
  expect(startConnection().dropSocket()).toBe(750);
});

test.each([
  [10_000, 1000],
  [100, 4000],
])(
  "after a connection of %i ms, retries in %i ms",
  (durationMs, expectedDelayMs) => {
    const { sockets, dropSocket } = startConnection();
    dropSocket();
    dropSocket();
    sockets.at(-1).onopen();
    jest.advanceTimersByTime(durationMs);
    expect(dropSocket()).toBe(expectedDelayMs);
  },
);

test("reports each connection and each loss", () => {
  const { sockets, dropSocket, onConnect, onDisconnect } = startConnection();
  sockets[0].onopen();
  dropSocket();
  sockets[1].onopen();
  expect(onConnect).toHaveBeenCalledTimes(2);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test("closes an open socket without retrying", () => {
  const { sockets, disconnect } = startConnection();
  disconnect();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});

test("cancels a scheduled retry", () => {
  const { sockets, disconnect } = startConnection();
  sockets[0].onclose();
  disconnect();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
