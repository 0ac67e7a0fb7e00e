import { TurboModuleRegistry } from "react-native";
import NativeWebSocket from "react-native/Libraries/WebSocket/WebSocket";

import { deviceSocketFactory } from "./socket-factory";

test("passes the token to the native module as a header, and not in the URL", () => {
  const { connect } = TurboModuleRegistry.getEnforcing("WebSocketModule");
  global.WebSocket = NativeWebSocket;
  deviceSocketFactory.openSocket("wss://example.com/socket", "secret");
  expect(connect).toHaveBeenCalledWith(
    "wss://example.com/socket",
    null,
    { headers: { Authorization: "Bearer secret" } },
    expect.any(Number),
  );
});
