"""Wire models of reports and blocks."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from conteo.moderation.models import ReportReason, ReportStatus, ReportTargetType
from conteo.schemas import ApiModel


class ReportRequest(ApiModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason


class ReportResponse(ReportRequest):
    id: UUID
    status: ReportStatus


class AdminReport(ReportResponse):
    created_at: datetime
    reporter_id: UUID | None
    reported_user_id: UUID
    reported_handle: str | None
    is_user_suspended: bool
    content: str = Field(description="The target as it was when it was reported.")
    attachment_id: UUID | None
    is_hidden: bool | None = Field(description="Null for a user, and for deleted content.")


class BlockedUser(ApiModel):
    id: UUID
    handle: str
