"""Tables of the grids feature."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Integer
from sqlmodel import Field, SQLModel, UniqueConstraint

from conteo.clock import get_now


class CommunityGrid(SQLModel, table=True):
    __tablename__ = "community_grids"
    __table_args__ = (UniqueConstraint("video_id", "author_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    video_id: str
    author_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    bpm: float
    first_beat_ms: int
    beat_count: int
    phrase_starts: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    beat_times_ms: list[int] | None = Field(sa_column=Column(ARRAY(Integer)))
    use_count: int = 0
    created_at: datetime = Field(default_factory=get_now)
    hidden: bool = False


class GridUse(SQLModel, table=True):
    __tablename__ = "grid_uses"

    grid_id: UUID = Field(foreign_key="community_grids.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
