"""Joining and leaving. The caller holds the lock on the crew's row."""

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.accounts.queries import lock_user
from conteo.crews.access import SELECT_USER_CREWS
from conteo.crews.models import Crew, Membership
from conteo.errors import ApiError, ErrorCode
from conteo.realtime.notifications import CrewChanged, publish_notification

MAX_MEMBER_COUNT = 500
MAX_CREWS_PER_USER = 20


async def count_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.exec(select(func.count()).select_from(Membership).where(condition))).one()


async def add_membership(session: AsyncSession, crew: Crew, user: User) -> None:
    # Simultaneous joins of different crews must count each other.
    await lock_user(session, user)
    if await count_memberships(session, col(Membership.user_id) == user.id) >= MAX_CREWS_PER_USER:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"The user is in {MAX_CREWS_PER_USER} crews.")
    if await count_memberships(session, col(Membership.crew_id) == crew.id) >= MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"The crew has {MAX_MEMBER_COUNT} members.")
    session.add(Membership(crew_id=crew.id, user_id=user.id))
    await publish_notification(session, CrewChanged(crew_id=crew.id))


async def end_membership(session: AsyncSession, crew: Crew, user: User) -> None:
    """An owner hands over to the longest-standing member. The last member deletes the crew."""
    await session.exec(
        delete(Membership).where(
            col(Membership.crew_id) == crew.id, col(Membership.user_id) == user.id
        )
    )
    if crew.owner_id == user.id:
        successors = (
            select(Membership.user_id)
            .join(User)
            .where(Membership.crew_id == crew.id)
            .order_by(col(User.suspended_at).is_not(None), col(Membership.joined_at))
        )
        successor_id = (await session.exec(successors.limit(1))).first()
        if successor_id is None:
            await session.delete(crew)
        else:
            crew.owner_id = successor_id
        await session.flush()
    await publish_notification(session, CrewChanged(crew_id=crew.id))


async def leave_all_crews(session: AsyncSession, user: User) -> None:
    """Takes the crews' locks itself, in a fixed order so that two callers cannot deadlock."""
    crews = SELECT_USER_CREWS.order_by(col(Crew.id)).with_for_update(of=Crew, key_share=True)
    for crew in await session.exec(crews, params={"user_id": user.id}):
        await end_membership(session, crew, user)
