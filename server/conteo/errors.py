"""Error codes, and the single response shape that carries them."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus
from typing import Self

from conteo.schemas import ApiModel


class ErrorCode(StrEnum):
    """The machine-readable cause of a failed request."""

    status: HTTPStatus

    def __new__(cls, value: str, status: HTTPStatus = HTTPStatus.BAD_REQUEST) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    INVALID_REQUEST = "invalid_request", HTTPStatus.UNPROCESSABLE_ENTITY
    UNAUTHORIZED = "unauthorized", HTTPStatus.UNAUTHORIZED
    FORBIDDEN = "forbidden", HTTPStatus.FORBIDDEN
    NOT_FOUND = "not_found", HTTPStatus.NOT_FOUND
    METHOD_NOT_ALLOWED = "method_not_allowed", HTTPStatus.METHOD_NOT_ALLOWED
    CONFLICT = "conflict", HTTPStatus.CONFLICT
    LIMIT_REACHED = "limit_reached", HTTPStatus.CONFLICT
    REQUEST_TOO_LARGE = "request_too_large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    RATE_LIMITED = "rate_limited", HTTPStatus.TOO_MANY_REQUESTS
    INTERNAL_ERROR = "internal_error", HTTPStatus.INTERNAL_SERVER_ERROR
    SERVICE_UNAVAILABLE = "service_unavailable", HTTPStatus.SERVICE_UNAVAILABLE

    INVALID_CODE = "invalid_code"
    INVALID_PASSKEY = "invalid_passkey"
    HANDLE_TAKEN = "handle_taken", HTTPStatus.CONFLICT
    HANDLE_REQUIRED = "handle_required", HTTPStatus.FORBIDDEN
    BLOCKED_WORD = "blocked_word", HTTPStatus.UNPROCESSABLE_ENTITY
    ACCOUNT_SUSPENDED = "account_suspended", HTTPStatus.FORBIDDEN
    RULES_NOT_ACCEPTED = "rules_not_accepted", HTTPStatus.FORBIDDEN

    INVALID_PURCHASE = "invalid_purchase"
    PURCHASE_EXPIRED = "purchase_expired"
    PURCHASE_PENDING = "purchase_pending", HTTPStatus.CONFLICT
    PURCHASE_ALREADY_LINKED = "purchase_already_linked", HTTPStatus.CONFLICT

    INVALID_INVITE_CODE = "invalid_invite_code", HTTPStatus.NOT_FOUND
    OWNER_REQUIRED = "owner_required", HTTPStatus.FORBIDDEN
    INVALID_NOTE = "invalid_note", HTTPStatus.UNPROCESSABLE_ENTITY


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str


class ApiError(Exception):
    """Rolls back the request's transaction and answers with `code` and its status."""

    def __init__(
        self, code: ErrorCode, message: str, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers
