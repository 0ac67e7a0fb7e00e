"""Tables of the moderation feature."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import AutoString, Field, Index, SQLModel

from conteo.clock import get_now


class ReportTargetType(StrEnum):
    POST = "post"
    USER = "user"
    GRID = "grid"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(SQLModel, table=True):
    __tablename__ = "reports"
    __table_args__ = (Index("ix_reports_queue", "status", "created_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A report outlives its reporter, or hidden content could leave the review queue.
    reporter_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    target_type: ReportTargetType = Field(sa_type=AutoString)
    target_id: UUID = Field(index=True)
    reported_user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # A copy, so that deleting or editing the target does not erase the evidence.
    content: str
    reason: ReportReason = Field(sa_type=AutoString)
    status: ReportStatus = Field(default=ReportStatus.OPEN, sa_type=AutoString)
    created_at: datetime = Field(default_factory=get_now)
    mailed_at: datetime | None = None
    resolved_at: datetime | None = None


class Block(SQLModel, table=True):
    __tablename__ = "blocks"

    blocker_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    blocked_id: UUID = Field(
        foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True
    )
    created_at: datetime = Field(default_factory=get_now)
