from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.services import Services


async def remove_user_content(session: AsyncSession, services: Services, user: User) -> None:
    """Runs in the transaction that deletes `user`, before foreign keys cascade."""
