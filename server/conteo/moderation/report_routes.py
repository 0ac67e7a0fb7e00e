"""Reports, and the threshold that hides content until a moderator reviews it."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.crews.models import Membership, Post
from conteo.dependencies import DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.models import Report, ReportStatus
from conteo.moderation.schemas import ReportRequest, ReportResponse
from conteo.moderation.standing import ActiveUser
from conteo.moderation.targets import (
    Target,
    describe_target,
    get_responsible_user_id,
    lock_target,
    set_target_hidden,
)
from conteo.rate_limit import AppRateLimiter, RateLimit

HIDING_REPORT_COUNT = 3
REPORT_LIMIT = RateLimit("report", 30, timedelta(hours=1))

router = APIRouter()


async def lock_reportable_target(
    session: AsyncSession, user: User, request: ReportRequest
) -> Target:
    target = await lock_target(session, request.target_type, request.target_id)
    if isinstance(target, Post) and not await session.get(Membership, (target.crew_id, user.id)):
        target = None
    if target is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"targetId names no {request.target_type}.")
    if get_responsible_user_id(target) == user.id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "targetId belongs to the caller.")
    return target


async def find_earlier_report(session: AsyncSession, user: User, target: Target) -> Report | None:
    statement = select(Report).where(Report.target_id == target.id, Report.reporter_id == user.id)
    # A post cannot change, so the same three users cannot hide it again after a dismissal.
    if not isinstance(target, Post):
        statement = statement.where(Report.status == ReportStatus.OPEN)
    return (await session.exec(statement)).first()


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    request: ReportRequest, user: ActiveUser, session: DatabaseSession, rate_limiter: AppRateLimiter
) -> ReportResponse:
    """Reporting a target again returns the caller's earlier report."""
    await rate_limiter.consume(REPORT_LIMIT, user.id)
    target = await lock_reportable_target(session, user, request)
    if earlier_report := await find_earlier_report(session, user, target):
        return ReportResponse.model_validate(earlier_report)
    report = Report(
        reporter_id=user.id,
        reported_user_id=get_responsible_user_id(target),
        content=describe_target(target),
        **request.model_dump(),
    )
    session.add(report)
    reporter_counts = await session.exec(
        select(func.count(func.distinct(Report.reporter_id))).where(
            Report.target_id == target.id, Report.status == ReportStatus.OPEN
        )
    )
    if reporter_counts.one() >= HIDING_REPORT_COUNT:
        await set_target_hidden(session, target, True)
    return ReportResponse.model_validate(report)
