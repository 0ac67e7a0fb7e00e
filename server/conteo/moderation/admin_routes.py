"""The moderators' endpoints. They take `ADMIN_TOKEN`, and never a user's session token."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.dependencies import create_unauthorized_error
from conteo.clock import get_now
from conteo.crews.attachment_routes import AttachmentId
from conteo.crews.attachments import create_note_response
from conteo.crews.models import Attachment, Post
from conteo.dependencies import AppServices, AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.grids.models import CommunityGrid
from conteo.hashing import matches_secret
from conteo.moderation.block_routes import UserId
from conteo.moderation.models import Report, ReportStatus
from conteo.moderation.schemas import AdminReport
from conteo.moderation.targets import lock_target, set_target_hidden
from conteo.realtime.notifications import publish_user_changed
from conteo.schemas import MAX_INTEGER

REPORT_PAGE_SIZE = 100

ReportId = Annotated[UUID, Path(alias="reportId")]

admin_bearer = HTTPBearer(scheme_name="AdminToken", auto_error=False)


async def require_admin_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(admin_bearer)],
    settings: AppSettings,
) -> None:
    if credentials is None or not matches_secret(credentials.credentials, settings.admin_token):
        raise create_unauthorized_error()


router = APIRouter(prefix="/admin", dependencies=[Depends(require_admin_token)])


async def resolve_reports(session: AsyncSession, report_id: UUID, status: ReportStatus) -> None:
    """Resolves every open report of the target. A resolved report reverses its earlier verdict."""
    report = await session.get(Report, report_id)
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, "reportId names no report.")
    target = await lock_target(session, report.target_type, report.target_id)
    await session.exec(
        update(Report)
        .where(
            col(Report.target_id) == report.target_id,
            col(Report.status).in_([ReportStatus.OPEN, report.status]),
        )
        .values(status=status, resolved_at=get_now())
    )
    upheld_reports = select(Report.id).where(
        Report.target_id == report.target_id, Report.status == ReportStatus.ACTIONED
    )
    is_upheld = (await session.exec(upheld_reports)).first() is not None
    await set_target_hidden(session, target, is_upheld)


async def set_user_suspended(session: AsyncSession, user_id: UUID, is_suspended: bool) -> None:
    user = await session.get(User, user_id)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, "userId names no user.")
    user.suspended_at = get_now() if is_suspended else None
    await publish_user_changed(session, user.id)


@router.get("/reports")
async def list_reports(
    session: DatabaseSession,
    status: ReportStatus = ReportStatus.OPEN,
    offset: Annotated[int, Query(ge=0, le=MAX_INTEGER)] = 0,
) -> list[AdminReport]:
    """Returns up to 100 reports with their content, oldest first."""
    rows = await session.exec(
        select(Report, User, Post.attachment_id, func.coalesce(Post.hidden, CommunityGrid.hidden))
        .join(User, col(User.id) == Report.reported_user_id)
        .outerjoin(Post, col(Post.id) == Report.target_id)
        .outerjoin(CommunityGrid, col(CommunityGrid.id) == Report.target_id)
        .where(Report.status == status)
        .order_by(col(Report.created_at), col(Report.id))
        .offset(offset)
        .limit(REPORT_PAGE_SIZE)
    )
    return [
        AdminReport(
            **dict(report),
            reported_handle=user.handle,
            is_user_suspended=user.suspended_at is not None,
            attachment_id=attachment_id,
            is_hidden=is_hidden,
        )
        for report, user, attachment_id, is_hidden in rows
    ]


@router.post("/reports/{reportId}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_report(report_id: ReportId, session: DatabaseSession) -> None:
    """Dismisses every open report of the target, and restores it unless it was actioned."""
    await resolve_reports(session, report_id, ReportStatus.DISMISSED)


@router.post("/reports/{reportId}/action", status_code=HTTPStatus.NO_CONTENT)
async def action_report(report_id: ReportId, session: DatabaseSession) -> None:
    """Upholds every open report of the target, and hides the content."""
    await resolve_reports(session, report_id, ReportStatus.ACTIONED)


@router.get("/attachments/{attachmentId}")
async def review_attachment(
    attachment_id: AttachmentId, session: DatabaseSession, services: AppServices
) -> Response:
    """Returns the note file of a reported post."""
    attachments = await session.exec(
        select(Attachment)
        .join(Post)
        .join(Report, col(Report.target_id) == Post.id)
        .where(Attachment.id == attachment_id)
    )
    return await create_note_response(services.object_store, attachments.first())


@router.put("/users/{userId}/suspension", status_code=HTTPStatus.NO_CONTENT)
async def suspend_user(user_id: UserId, session: DatabaseSession) -> None:
    """Hides the user's posts and grids, and shuts them out of crews and community grids."""
    await set_user_suspended(session, user_id, True)


@router.delete("/users/{userId}/suspension", status_code=HTTPStatus.NO_CONTENT)
async def reinstate_user(user_id: UserId, session: DatabaseSession) -> None:
    await set_user_suspended(session, user_id, False)
