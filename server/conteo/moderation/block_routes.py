"""Blocks, which hide a user's posts and grids from the blocker alone."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from conteo.accounts.models import User
from conteo.auth.dependencies import CurrentUser
from conteo.dependencies import DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.models import Block
from conteo.moderation.schemas import BlockedUser
from conteo.rate_limit import AppRateLimiter, RateLimit

BLOCK_LIMIT = RateLimit("block", 100, timedelta(hours=1))

UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(prefix="/blocks")


@router.get("")
async def list_blocked_users(user: CurrentUser, session: DatabaseSession) -> list[BlockedUser]:
    """Returns the most recently blocked first."""
    rows = await session.exec(
        select(User.id, User.handle)
        .join(Block, col(Block.blocked_id) == User.id)
        .where(Block.blocker_id == user.id)
        .order_by(col(Block.created_at).desc())
    )
    return [BlockedUser.model_validate(row) for row in rows]


@router.put("/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    user_id: UserId, user: CurrentUser, session: DatabaseSession, rate_limiter: AppRateLimiter
) -> None:
    if user_id == user.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "userId is the caller.")
    await rate_limiter.consume(BLOCK_LIMIT, user.id)
    blocked_user = await session.get(User, user_id)
    if blocked_user is None or blocked_user.handle is None:
        raise ApiError(ErrorCode.NOT_FOUND, "userId names no user.")
    block = Block(blocker_id=user.id, blocked_id=user_id)
    await session.exec(insert(Block).values(block.model_dump()).on_conflict_do_nothing())


@router.delete("/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(user_id: UserId, user: CurrentUser, session: DatabaseSession) -> None:
    await session.exec(
        delete(Block).where(col(Block.blocker_id) == user.id, col(Block.blocked_id) == user_id)
    )
