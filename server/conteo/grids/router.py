"""Community grids: the beat grids that users share for embedded videos."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, cast
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import QueryableAttribute, defer
from sqlmodel import col, delete, select
from sqlmodel.sql.expression import Select

from conteo.accounts.models import User
from conteo.dependencies import DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.grids.beats import get_phrase_beat_counts
from conteo.grids.models import CommunityGrid, GridUse
from conteo.grids.schemas import GridRequest, GridResponse, GridSummary, VideoId
from conteo.moderation.standing import ActiveUser, require_handle
from conteo.moderation.visibility import match_visible_author
from conteo.rate_limit import AppRateLimiter, RateLimit

MAX_LISTED_GRID_COUNT = 50
SHARE_LIMIT = RateLimit("grid_share", 30, timedelta(hours=1))
USE_LIMIT = RateLimit("grid_use", 120, timedelta(hours=1))

GridId = Annotated[UUID, Path(alias="gridId")]

router = APIRouter(prefix="/grids", tags=["grids"])


def select_visible_grids(viewer: User) -> Select[tuple[CommunityGrid, str | None]]:
    return (
        select(CommunityGrid, col(User.handle))
        .join(User, col(User.id) == CommunityGrid.author_id)
        .where(~col(CommunityGrid.hidden), match_visible_author(viewer.id))
    )


def create_grid_summary(grid: CommunityGrid, handle: str | None, viewer: User) -> GridSummary:
    return GridSummary(
        id=grid.id,
        video_id=grid.video_id,
        author_id=grid.author_id,
        author_handle=handle,
        is_own=grid.author_id == viewer.id,
        bpm=grid.bpm,
        first_beat_ms=grid.first_beat_ms,
        beat_count=grid.beat_count,
        phrase_starts=grid.phrase_starts,
        phrase_beat_counts=get_phrase_beat_counts(grid.phrase_starts, grid.beat_count),
        use_count=grid.use_count,
        created_at=grid.created_at,
    )


@router.get("")
async def list_grids(
    video_id: Annotated[VideoId, Query(alias="videoId")], user: ActiveUser, session: DatabaseSession
) -> list[GridSummary]:
    """Returns up to 50 grids, most used first. The caller's own is always among them."""
    rows = await session.exec(
        select_visible_grids(user)
        .where(CommunityGrid.video_id == video_id)
        .options(defer(cast(QueryableAttribute[object], CommunityGrid.beat_times_ms)))
        .order_by(col(CommunityGrid.author_id) != user.id, col(CommunityGrid.use_count).desc())
        .order_by(col(CommunityGrid.created_at))
        .limit(MAX_LISTED_GRID_COUNT)
    )
    grids = [create_grid_summary(grid, handle, user) for grid, handle in rows]
    return sorted(grids, key=lambda grid: (-grid.use_count, grid.created_at))


@router.post("", status_code=HTTPStatus.CREATED)
async def share_grid(
    request: GridRequest, user: ActiveUser, session: DatabaseSession, rate_limiter: AppRateLimiter
) -> GridSummary:
    """Updates the caller's earlier grid for the video, unless moderation has hidden it."""
    require_handle(user)
    await rate_limiter.consume(SHARE_LIMIT, user.id)
    columns = request.model_dump() | {"beat_count": request.get_beat_count()}
    result = await session.exec(
        insert(CommunityGrid)
        .values(CommunityGrid(author_id=user.id, **columns).model_dump())
        .on_conflict_do_update(
            index_elements=["video_id", "author_id"], set_=columns, where=~col(CommunityGrid.hidden)
        )
        .returning(CommunityGrid)
    )
    grid = result.scalar()
    if grid is None:
        raise ApiError(ErrorCode.FORBIDDEN, "Moderation has hidden the caller's grid for videoId.")
    return create_grid_summary(grid, user.handle, user)


@router.post("/{gridId}/use")
async def use_grid(
    grid_id: GridId, user: ActiveUser, session: DatabaseSession, rate_limiter: AppRateLimiter
) -> GridResponse:
    """Returns the whole grid. Each user but its author adds to `useCount` once."""
    await rate_limiter.consume(USE_LIMIT, user.id)
    statement = select_visible_grids(user).where(CommunityGrid.id == grid_id)
    row = (await session.exec(statement.with_for_update(of=CommunityGrid))).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, "gridId names no visible grid.")
    grid, handle = row
    if grid.author_id != user.id and await session.get(GridUse, (grid.id, user.id)) is None:
        session.add(GridUse(grid_id=grid.id, user_id=user.id))
        grid.use_count += 1
    summary = create_grid_summary(grid, handle, user)
    return GridResponse(**dict(summary), beat_times_ms=grid.beat_times_ms)


@router.delete("/{gridId}", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_grid(grid_id: GridId, user: ActiveUser, session: DatabaseSession) -> None:
    """A hidden grid stays, so that withdrawing and sharing again cannot undo moderation."""
    result = await session.exec(
        delete(CommunityGrid).where(
            col(CommunityGrid.id) == grid_id,
            col(CommunityGrid.author_id) == user.id,
            ~col(CommunityGrid.hidden),
        )
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.NOT_FOUND, "gridId names no visible grid of the caller.")
