"""Fixed-window rate limits, counted in the database so that they hold across workers."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, col, update

from conteo.clock import get_now
from conteo.config import Settings
from conteo.database import Database
from conteo.dependencies import AppDatabase, AppSettings
from conteo.errors import ApiError, ErrorCode
from conteo.hashing import hash_with_secret


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    key_hash: str = Field(primary_key=True)
    hit_count: int
    expires_at: datetime = Field(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    database: Database
    settings: Settings

    async def consume(self, limit: RateLimit, subject: object) -> None:
        """Counts one hit for `subject`, even if the request later fails, or raises a 429."""
        now = get_now()
        window_end = now + limit.window
        hit_count, expires_at = col(RateLimitWindow.hit_count), col(RateLimitWindow.expires_at)
        is_expired = expires_at <= now
        statement = (
            insert(RateLimitWindow)
            .values(key_hash=self._hash_key(limit, subject), hit_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key_hash],
                set_={
                    "hit_count": case((is_expired, 1), else_=hit_count + 1),
                    "expires_at": case((is_expired, window_end), else_=expires_at),
                },
            )
            .returning(hit_count, expires_at)
        )
        async with self.database.autocommit_engine.connect() as connection:
            window = (await connection.execute(statement)).one()
        if window.hit_count > limit.max_count:
            retry_seconds = math.ceil((window.expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Rate limit {limit.name} exceeded; retry in {retry_seconds} s.",
                headers={"Retry-After": str(retry_seconds)},
            )

    async def refund(self, limit: RateLimit, subject: object) -> None:
        """Takes back one hit. A limit on failures consumes first and refunds on success."""
        statement = (
            update(RateLimitWindow)
            .where(col(RateLimitWindow.key_hash) == self._hash_key(limit, subject))
            .values(hit_count=RateLimitWindow.hit_count - 1)
        )
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(statement)

    def _hash_key(self, limit: RateLimit, subject: object) -> str:
        return hash_with_secret(self.settings, "rate_limit", limit.name, str(subject))


async def get_rate_limiter(database: AppDatabase, settings: AppSettings) -> RateLimiter:
    return RateLimiter(database, settings)


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
