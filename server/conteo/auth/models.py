from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from conteo.clock import get_now


class AuthSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_now)
    expires_at: datetime = Field(index=True)


class SignInCode(SQLModel, table=True):
    """The current code of one address. Requesting another replaces it."""

    __tablename__ = "sign_in_codes"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    failure_count: int
    expires_at: datetime = Field(index=True)
