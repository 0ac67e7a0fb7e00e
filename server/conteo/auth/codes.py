"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.auth.models import SignInCode
from conteo.clock import get_now
from conteo.config import Settings
from conteo.hashing import hash_with_secret

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5


def hash_email(settings: Settings, email: str) -> str:
    return hash_with_secret(settings, "email", email)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return hash_with_secret(settings, "code", email, code)


async def issue_code(session: AsyncSession, settings: Settings, email: str) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(settings, email, code),
        "failure_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.exec(
        insert(SignInCode)
        .values(email_hash=hash_email(settings, email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    return code


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> bool:
    """Deletes a matching code, or counts a failure. The row lock serializes concurrent tries."""
    stored = await session.get(SignInCode, hash_email(settings, email), with_for_update=True)
    if stored is None or stored.expires_at <= get_now():
        return False
    is_match = secrets.compare_digest(stored.code_hash, hash_code(settings, email, code))
    stored.failure_count += 0 if is_match else 1
    if is_match or stored.failure_count >= MAX_FAILURES_PER_CODE:
        await session.delete(stored)
    return is_match
