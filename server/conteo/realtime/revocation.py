from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession


async def disconnect_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    """Closes the sockets of a revoked session once the transaction commits."""
