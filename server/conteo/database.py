"""Connection pools and transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
AUTOCOMMIT_POOL_SIZE = 2


def get_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_pooled_engine(url: URL, pool_size: int, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        url,
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        isolation_level=isolation_level,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        url = get_engine_url(settings.database_url.get_secret_value())
        self.engine = create_pooled_engine(url, settings.database_pool_size, "READ COMMITTED")
        # For writes that must survive a rollback. A request that took a second connection from
        # the main pool while holding its first would deadlock once the pool was exhausted.
        self.autocommit_engine = create_pooled_engine(url, AUTOCOMMIT_POOL_SIZE, "AUTOCOMMIT")

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yields a session that commits on success and rolls back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            yield session
            await session.commit()

    async def aclose(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()
