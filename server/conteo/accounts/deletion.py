from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.models import AuthSession
from conteo.auth.sessions import revoke_auth_sessions
from conteo.crews.account_deletion import remove_user_content
from conteo.services import Services


async def delete_user(session: AsyncSession, services: Services, user: User) -> None:
    """Foreign keys cascade to the rest: passkeys, posts, grids, memberships and blocks."""
    await remove_user_content(session, services, user)
    await revoke_auth_sessions(session, col(AuthSession.user_id) == user.id)
    await session.exec(delete(User).where(col(User.id) == user.id))
