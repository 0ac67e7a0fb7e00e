from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class SubprotocolTokenMiddleware:
    """Turns `new WebSocket(url, ["bearer", token])` into an Authorization header.

    A browser, unlike a phone, cannot set headers on the handshake.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        header = (b"authorization", f"Bearer {subprotocols[1]}".encode())
        scope["headers"] = [*scope["headers"], header]
        await self.app(scope, receive, send_with_subprotocol)
