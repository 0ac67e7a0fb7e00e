"""Tables of the crews feature."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel, UniqueConstraint

from conteo.clock import get_now

BOARD_THREAD_KEY = ""
"""Not NULL, which PostgreSQL would not treat as an equality when it orders by an index."""


class Crew(SQLModel, table=True):
    __tablename__ = "crews"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    invite_code: str = Field(unique=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime = Field(default_factory=get_now)


class Membership(SQLModel, table=True):
    """A member's role derives from `Crew.owner_id`, so a crew always has exactly one owner."""

    __tablename__ = "memberships"

    crew_id: UUID = Field(foreign_key="crews.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    joined_at: datetime = Field(default_factory=get_now)


class MemberRemoval(SQLModel, table=True):
    """Stops a removed member from rejoining with the invite code that they already know."""

    __tablename__ = "member_removals"

    crew_id: UUID = Field(foreign_key="crews.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)


class Attachment(SQLModel, table=True):
    """A note file in the object store. The row outlives its parents until the file is deleted."""

    __tablename__ = "attachments"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    crew_id: UUID | None = Field(foreign_key="crews.id", ondelete="SET NULL", index=True)
    uploader_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    summary: dict[str, object] = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_now)

    @property
    def object_key(self) -> str:
        return f"notes/{self.id}.dancenote"


class Post(SQLModel, table=True):
    __tablename__ = "posts"
    __table_args__ = (
        # The included columns let the thread list count posts without reading the table.
        Index(
            "ix_posts_feed",
            "crew_id",
            "thread_key",
            "sequence_number",
            postgresql_include=["author_id", "hidden", "thread_title"],
        ),
        UniqueConstraint("author_id", "client_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    sequence_number: int = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    crew_id: UUID = Field(foreign_key="crews.id", ondelete="CASCADE")
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    client_id: UUID | None = None
    thread_key: str = BOARD_THREAD_KEY
    # Kept on each post, so that a title disappears with a hidden post or a blocked author.
    thread_title: str | None = None
    body: str
    attachment_id: UUID | None = Field(default=None, foreign_key="attachments.id", unique=True)
    created_at: datetime = Field(default_factory=get_now)
    hidden: bool = False


class CalendarEvent(SQLModel, table=True):
    __tablename__ = "calendar_events"
    __table_args__ = (
        Index("ix_calendar_events_agenda", "crew_id", "starts_at"),
        UniqueConstraint("crew_id", "creator_id", "client_id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    crew_id: UUID = Field(foreign_key="crews.id", ondelete="CASCADE")
    creator_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    client_id: UUID | None = None
    title: str
    starts_at: datetime
    place: str | None
    updated_at: datetime = Field(default_factory=get_now)
