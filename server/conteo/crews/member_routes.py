"""Listing, removing and leaving."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlmodel import col, select

from conteo.accounts.models import User
from conteo.crews.access import LockedCrew, MemberCrew, OwnedCrew, get_role
from conteo.crews.membership import end_membership
from conteo.crews.models import MemberRemoval, Membership
from conteo.crews.schemas import MemberResponse
from conteo.dependencies import DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import ActiveUser
from conteo.moderation.visibility import match_block
from conteo.realtime.notifications import CrewChanged, publish_notification

router = APIRouter(prefix="/crews/{crewId}")


@router.get("/members")
async def list_members(
    crew: MemberCrew, user: ActiveUser, session: DatabaseSession
) -> list[MemberResponse]:
    """Returns the owner, then the other members in the order of joining."""
    rows = await session.exec(
        select(User.id, User.handle, Membership.joined_at, match_block(user.id, col(User.id)))
        .join(Membership)
        .where(Membership.crew_id == crew.id)
        .order_by(col(User.id) != crew.owner_id, col(Membership.joined_at))
    )
    return [
        MemberResponse(
            id=member_id,
            handle=handle,
            role=get_role(crew.owner_id, member_id),
            joined_at=joined_at,
            is_blocked=is_blocked,
        )
        for member_id, handle, joined_at, is_blocked in rows
    ]


@router.delete("/members/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    user_id: Annotated[UUID, Path(alias="userId")], crew: OwnedCrew, session: DatabaseSession
) -> None:
    if user_id == crew.owner_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "userId is the owner, who can leave instead.")
    membership = await session.get(Membership, (crew.id, user_id))
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND, "userId is not a member of the crew.")
    await session.delete(membership)
    session.add(MemberRemoval(crew_id=crew.id, user_id=user_id))
    await publish_notification(session, CrewChanged(crew_id=crew.id))


@router.delete("/membership", status_code=HTTPStatus.NO_CONTENT)
async def leave_crew(crew: LockedCrew, user: ActiveUser, session: DatabaseSession) -> None:
    """An owner hands over to the longest-standing member. The last member deletes the crew."""
    await end_membership(session, crew, user)
