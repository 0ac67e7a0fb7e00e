from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import BigInteger, Field, SQLModel

from conteo.clock import get_now


class Passkey(SQLModel, table=True):
    __tablename__ = "passkeys"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    credential_id: bytes = Field(unique=True)
    public_key: bytes
    """DER-encoded SubjectPublicKeyInfo."""
    sign_count: int = Field(sa_type=BigInteger)
    name: str | None
    created_at: datetime = Field(default_factory=get_now)
    last_used_at: datetime | None = None


class PasskeyChallenge(SQLModel, table=True):
    __tablename__ = "passkey_challenges"

    challenge: bytes = Field(primary_key=True)
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    """The registering user, or None for a sign-in challenge."""
    expires_at: datetime = Field(index=True)
