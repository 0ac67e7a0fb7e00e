"""Session tokens: JWTs whose subject is `User.auth_subject` and whose ID is the session's."""

from datetime import timedelta
from uuid import UUID

import jwt

from conteo.accounts.models import User
from conteo.auth.models import AuthSession
from conteo.clock import get_now
from conteo.config import Settings

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)


def create_auth_session(user: User) -> AuthSession:
    return AuthSession(user_id=user.id, expires_at=get_now() + SESSION_LIFETIME)


def encode_token(settings: Settings, user: User, auth_session: AuthSession) -> str:
    claims = {"sub": user.auth_subject, "jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID | None:
    """Returns the session's ID, or None when `token` is malformed, forged or expired."""
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["jti"])
