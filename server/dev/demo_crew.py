from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.services import Services


async def seed_demo_crew(session: AsyncSession, services: Services) -> None:
    """Runs at every start of the development server, so it is idempotent."""
