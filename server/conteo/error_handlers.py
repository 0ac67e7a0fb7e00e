"""Turns every failure into an `ErrorResponse`, except a browser's request for a missing page."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection

from conteo.dependencies import get_settings
from conteo.errors import ApiError, ErrorCode, ErrorResponse
from conteo.site.pages import render_page

MAX_REPORTED_FIELD_COUNT = 5
MAX_MESSAGE_LENGTH = 500
CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def create_error_response(error: ApiError) -> JSONResponse:
    # A validation message can quote a JSON key, which may be long or hold a lone surrogate.
    message = error.message[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode()
    body = ErrorResponse(error_code=error.code, message=message)
    return JSONResponse(body.model_dump(by_alias=True), error.code.status, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: HTTPConnection, error: ApiError) -> JSONResponse:
        if error.code.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
            logger.error("service_failed", reason=error.message, exc_info=error)
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(connection: HTTPConnection, error: HTTPException) -> Response:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        if code == ErrorCode.NOT_FOUND and "text/html" in connection.headers.get("Accept", ""):
            return render_page("not-found.html", await get_settings(connection), code.status)
        return create_error_response(ApiError(code, error.detail, headers=error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        )
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))
