import type { SocketFactory } from "@/lib/services/socket-factory";

/** React Native's constructor takes a third argument, which the DOM's type omits. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const deviceSocketFactory: SocketFactory = {
  openSocket(url, token) {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
    return new NativeWebSocket(url, undefined, {
      headers: { Authorization: `Bearer ${token}` },
    });
  },
};
