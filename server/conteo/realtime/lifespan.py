from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from conteo.config import Settings
from conteo.database import Database


@asynccontextmanager
async def run_realtime(app: FastAPI, settings: Settings, database: Database) -> AsyncIterator[None]:
    yield
