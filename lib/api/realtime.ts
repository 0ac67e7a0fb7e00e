import type { Schemas } from "./api-types";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** A connection that ends sooner counts as a failure, so that it cannot cause a tight loop. */
const STABLE_CONNECTION_MS = 10_000;

export type SocketMessage = Schemas["CrewSocketMessage"];

type RealtimeOptions = {
  openSocket: () => WebSocket;
  /** Messages sent while disconnected are lost, so this is the moment to refetch. */
  onConnect: () => void;
  onMessage: (message: SocketMessage) => void;
  /** Also called after each failed attempt. */
  onDisconnect: () => void;
};

export function getCrewSocketUrl(apiUrl: string, crewId: string): string {
  return `${apiUrl.replace(/^http/, "ws")}/crews/${crewId}/socket`;
}

/** Doubles with each failure. The jitter spreads the clients of a restarted server. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2);
}

/** Keeps a socket connected until the returned function is called. */
export function connectRealtime(options: RealtimeOptions): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    let connectedAtMs = Infinity;
    socket = options.openSocket();
    socket.onopen = () => {
      connectedAtMs = Date.now();
      options.onConnect();
    };
    socket.onmessage = ({ data }) => options.onMessage(JSON.parse(data));
    socket.onclose = () => {
      if (Date.now() - connectedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      retryTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount++));
      options.onDisconnect();
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
