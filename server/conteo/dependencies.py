"""Dependencies that every feature shares. They are async so that FastAPI needs no thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import HTTPConnection

from conteo.config import Settings
from conteo.database import Database
from conteo.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_services(connection)).settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_database(connection)).begin() as session:
        yield session


AppServices = Annotated[Services, Depends(get_services)]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]

# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
"""The request's transaction. A WebSocket opens short ones with `AppDatabase.begin()` instead."""
