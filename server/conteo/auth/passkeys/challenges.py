"""Single-use challenges. `user_id` is the registering user, or None for sign-in."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.auth.passkeys.models import PasskeyChallenge
from conteo.auth.passkeys.webauthn import require_condition
from conteo.clock import get_now

CHALLENGE_BYTES = 32
CHALLENGE_LIFETIME_MS = 5 * 60 * 1000


def issue_challenge(session: AsyncSession, user_id: UUID | None) -> bytes:
    challenge = secrets.token_bytes(CHALLENGE_BYTES)
    expires_at = get_now() + timedelta(milliseconds=CHALLENGE_LIFETIME_MS)
    session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


async def redeem_challenge(session: AsyncSession, challenge: bytes, user_id: UUID | None) -> None:
    result = await session.exec(
        delete(PasskeyChallenge).where(
            col(PasskeyChallenge.challenge) == challenge,
            col(PasskeyChallenge.user_id) == user_id,
            col(PasskeyChallenge.expires_at) > get_now(),
        )
    )
    require_condition(result.rowcount == 1, "the challenge is unknown, expired or already used")
