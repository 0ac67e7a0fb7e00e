from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.realtime.notifications import SessionRevoked, publish_notification


async def disconnect_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    """Closes the sockets of a revoked session once the transaction commits."""
    await publish_notification(session, SessionRevoked(auth_session_id=auth_session_id))
