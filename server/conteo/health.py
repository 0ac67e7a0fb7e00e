from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from conteo.dependencies import DatabaseSession
from conteo.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while the database is unreachable."""
    await session.exec(select(1))
    return Health(status="ok")
