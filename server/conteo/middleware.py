"""ASGI middleware: the access log, unexpected errors, the size limit and caching."""

import time
from http import HTTPStatus

import structlog
from sqlalchemy import exc
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from conteo.error_handlers import create_error_response
from conteo.errors import ApiError, ErrorCode

logger = structlog.get_logger()


def convert_unexpected_error(error: Exception) -> ApiError:
    if isinstance(error, exc.OperationalError | exc.TimeoutError):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    if isinstance(error, exc.IntegrityError):
        return ApiError(ErrorCode.CONFLICT, "A concurrent request changed the same data.")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly.")


class RequestLogMiddleware:
    """Logs the route's template and never the URL, which can hold an invite code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.exception("request_failed")
            if status is None:
                response = create_error_response(convert_unexpected_error(error))
                await response(scope, receive, send_and_record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class RequestSizeLimitMiddleware:
    """Unlike Starlette's, refuses with an `ErrorResponse` and not with plain text."""

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            self._check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            self._check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

    def _check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            # FastAPI turns any other exception from reading the body into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body exceeds {self.max_bytes} bytes."
            )


class NoStoreMiddleware:
    """Keeps a user's responses out of the phone's HTTP cache, which outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start" and "Authorization" in Headers(scope=scope):
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_cache_control)
