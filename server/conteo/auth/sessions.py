from sqlalchemy import ColumnElement
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.accounts.queries import read_account
from conteo.auth.models import AuthSession
from conteo.auth.schemas import SignInResult
from conteo.auth.tokens import create_auth_session, encode_token
from conteo.config import Settings
from conteo.realtime.notifications import SessionRevoked, publish_notification


async def start_auth_session(session: AsyncSession, settings: Settings, user: User) -> SignInResult:
    auth_session = create_auth_session(user)
    session.add(auth_session)
    return SignInResult(
        token=encode_token(settings, user, auth_session), account=await read_account(session, user)
    )


async def revoke_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Deletes the sessions that match `condition`, and closes their sockets."""
    statement = delete(AuthSession).where(condition).returning(col(AuthSession.id))
    for auth_session_id in (await session.exec(statement)).scalars().all():
        await publish_notification(session, SessionRevoked(auth_session_id=auth_session_id))
