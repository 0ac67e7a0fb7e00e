import secrets
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from conteo.clock import get_now


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = (Index("ix_users_lower_handle", text("lower(handle)"), unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_subject: str = Field(default_factory=lambda: secrets.token_hex(16), unique=True)
    email: str = Field(unique=True)
    handle: str | None = None
    locale: str = "en"
    analyses_used: int = 0
    created_at: datetime = Field(default_factory=get_now)
    rules_accepted_at: datetime | None = None
    suspended_at: datetime | None = None
