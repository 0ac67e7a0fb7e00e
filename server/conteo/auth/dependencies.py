"""Dependencies that identify the caller from the bearer token."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, WebSocket
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.models import AuthSession
from conteo.auth.tokens import decode_token
from conteo.config import Settings
from conteo.dependencies import AppDatabase, AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode

session_bearer = HTTPBearer(scheme_name="SessionToken", bearerFormat="JWT", auto_error=False)

# Built once, since it runs on every request.
SELECT_SESSION_USER = (
    select(User).join(AuthSession).where(col(AuthSession.id) == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Caller:
    user: User
    auth_session_id: UUID


def create_unauthorized_error() -> ApiError:
    return ApiError(
        ErrorCode.UNAUTHORIZED,
        "The bearer token is missing, invalid or revoked.",
        headers={"WWW-Authenticate": "Bearer"},
    )


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Caller:
    auth_session_id = decode_token(settings, token)
    if auth_session_id is None:
        raise create_unauthorized_error()
    result = await session.exec(SELECT_SESSION_USER, params={"auth_session_id": auth_session_id})
    user = result.first()
    if user is None:
        raise create_unauthorized_error()
    return Caller(user, auth_session_id)


async def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_bearer)],
    session: DatabaseSession,
    settings: AppSettings,
) -> Caller:
    if credentials is None:
        raise create_unauthorized_error()
    return await authenticate_token(session, settings, credentials.credentials)


async def get_socket_caller(
    websocket: WebSocket, database: AppDatabase, settings: AppSettings
) -> Caller:
    """Authenticates in a transaction of its own, so that an open socket holds no connection."""
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise create_unauthorized_error()
    async with database.begin() as session:
        return await authenticate_token(session, settings, token)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
SocketCaller = Annotated[Caller, Depends(get_socket_caller)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]
"""Includes suspended users, who keep their subscription and can delete their account."""
