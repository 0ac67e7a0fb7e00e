"""Dependencies that guard every crew route. To an outsider, a crew does not exist."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.crews.models import Crew, Membership
from conteo.crews.schemas import CrewRole
from conteo.dependencies import DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import ActiveUser

CrewId = Annotated[UUID, Path(alias="crewId")]

SELECT_USER_CREWS = (
    select(Crew).join(Membership).where(col(Membership.user_id) == bindparam("user_id"))
)
SELECT_MEMBER_CREW = SELECT_USER_CREWS.where(col(Crew.id) == bindparam("crew_id"))


def get_role(owner_id: UUID, user_id: UUID) -> CrewRole:
    return CrewRole.OWNER if user_id == owner_id else CrewRole.MEMBER


def require_owner(crew: Crew, user: User) -> None:
    if user.id != crew.owner_id:
        raise ApiError(ErrorCode.OWNER_REQUIRED, "The caller is not the crew's owner.")


async def load_member_crew(
    session: AsyncSession, crew_id: UUID, user_id: UUID, *, lock: bool = False
) -> Crew:
    statement = SELECT_MEMBER_CREW
    if lock:
        statement = statement.with_for_update(of=Crew, key_share=True)
    result = await session.exec(statement, params={"crew_id": crew_id, "user_id": user_id})
    crew = result.first()
    if crew is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The caller is in no crew with this crewId.")
    return crew


async def get_member_crew(crew_id: CrewId, user: ActiveUser, session: DatabaseSession) -> Crew:
    return await load_member_crew(session, crew_id, user.id)


async def get_locked_crew(crew_id: CrewId, user: ActiveUser, session: DatabaseSession) -> Crew:
    return await load_member_crew(session, crew_id, user.id, lock=True)


MemberCrew = Annotated[Crew, Depends(get_member_crew)]

LockedCrew = Annotated[Crew, Depends(get_locked_crew)]
"""Serializes changes of membership and ownership, so that the owner is always a member."""


async def get_owned_crew(crew: LockedCrew, user: ActiveUser) -> Crew:
    require_owner(crew, user)
    return crew


OwnedCrew = Annotated[Crew, Depends(get_owned_crew)]
