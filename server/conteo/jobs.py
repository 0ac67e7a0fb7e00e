from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.services import Services


@dataclass(frozen=True)
class Job:
    """An idempotent sweep of the database. Each run is one transaction."""

    run: Callable[[AsyncSession, Services], Awaitable[None]]
    interval: timedelta
