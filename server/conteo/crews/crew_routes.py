"""Creating, joining, listing and managing crews."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.orm import aliased
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.config import Settings
from conteo.crews.access import MemberCrew, OwnedCrew, get_role
from conteo.crews.invite_codes import generate_invite_code, normalize_invite_code
from conteo.crews.membership import add_membership, count_memberships
from conteo.crews.models import Crew, MemberRemoval, Membership
from conteo.crews.schemas import CrewRequest, CrewResponse, JoinRequest, OwnerRequest
from conteo.dependencies import AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import ActiveUser, require_handle
from conteo.rate_limit import AppRateLimiter, RateLimit
from conteo.realtime.notifications import CrewChanged, publish_notification
from conteo.word_filter import reject_blocked_words

CREW_CREATION_LIMIT = RateLimit("crew_creation", 30, timedelta(days=1))
INVITE_GUESS_LIMIT = RateLimit("invite_guess", 10, timedelta(minutes=15))

router = APIRouter(prefix="/crews")


def create_crew_response(
    settings: Settings, crew: Crew, user: User, member_count: int
) -> CrewResponse:
    return CrewResponse(
        id=crew.id,
        name=crew.name,
        invite_code=crew.invite_code,
        invite_url=f"{settings.public_url}/join/{crew.invite_code}",
        owner_id=crew.owner_id,
        role=get_role(crew.owner_id, user.id),
        member_count=member_count,
    )


async def load_crew_response(
    session: AsyncSession, settings: Settings, crew: Crew, user: User
) -> CrewResponse:
    member_count = await count_memberships(session, col(Membership.crew_id) == crew.id)
    return create_crew_response(settings, crew, user, member_count)


@router.get("")
async def list_crews(
    user: ActiveUser, session: DatabaseSession, settings: AppSettings
) -> list[CrewResponse]:
    """Returns the caller's crews in the order of joining."""
    members = aliased(Membership)
    member_count = select(func.count()).where(members.crew_id == Crew.id).scalar_subquery()
    rows = await session.exec(
        select(Crew, member_count)
        .join(Membership)
        .where(Membership.user_id == user.id)
        .order_by(col(Membership.joined_at))
    )
    return [create_crew_response(settings, crew, user, count) for crew, count in rows]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_crew(
    request: CrewRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> CrewResponse:
    require_handle(user)
    reject_blocked_words(settings, request.name)
    await rate_limiter.consume(CREW_CREATION_LIMIT, user.id)
    crew = Crew(name=request.name, invite_code=generate_invite_code(), owner_id=user.id)
    session.add(crew)
    await session.flush()
    await add_membership(session, crew, user)
    return create_crew_response(settings, crew, user, member_count=1)


@router.post("/join")
async def join_crew(
    request: JoinRequest,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> CrewResponse:
    """Also succeeds for a member. A removed member needs a renewed code."""
    require_handle(user)
    await rate_limiter.consume(INVITE_GUESS_LIMIT, user.id)
    statement = select(Crew).where(Crew.invite_code == normalize_invite_code(request.invite_code))
    crew = (await session.exec(statement.with_for_update(key_share=True))).first()
    if crew is None or await session.get(MemberRemoval, (crew.id, user.id)) is not None:
        raise ApiError(ErrorCode.INVALID_INVITE_CODE, "inviteCode matches no crew.")
    await rate_limiter.refund(INVITE_GUESS_LIMIT, user.id)
    if await session.get(Membership, (crew.id, user.id)) is None:
        await add_membership(session, crew, user)
    return await load_crew_response(session, settings, crew, user)


@router.get("/{crewId}")
async def get_crew(
    crew: MemberCrew, user: ActiveUser, session: DatabaseSession, settings: AppSettings
) -> CrewResponse:
    return await load_crew_response(session, settings, crew, user)


@router.patch("/{crewId}")
async def rename_crew(
    request: CrewRequest,
    crew: OwnedCrew,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> CrewResponse:
    reject_blocked_words(settings, request.name)
    crew.name = request.name
    await publish_notification(session, CrewChanged(crew_id=crew.id))
    return await load_crew_response(session, settings, crew, user)


@router.post("/{crewId}/invite-code")
async def renew_invite_code(
    crew: OwnedCrew, user: ActiveUser, session: DatabaseSession, settings: AppSettings
) -> CrewResponse:
    """Invalidates the old code. A removed member who is given the new one can rejoin."""
    crew.invite_code = generate_invite_code()
    await session.exec(delete(MemberRemoval).where(col(MemberRemoval.crew_id) == crew.id))
    await publish_notification(session, CrewChanged(crew_id=crew.id))
    return await load_crew_response(session, settings, crew, user)


@router.put("/{crewId}/owner")
async def transfer_ownership(
    request: OwnerRequest,
    crew: OwnedCrew,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
) -> CrewResponse:
    if await session.get(Membership, (crew.id, request.user_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, "userId is not a member of the crew.")
    crew.owner_id = request.user_id
    await publish_notification(session, CrewChanged(crew_id=crew.id))
    return await load_crew_response(session, settings, crew, user)


@router.delete("/{crewId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_crew(crew: OwnedCrew, session: DatabaseSession) -> None:
    await session.delete(crew)
    await publish_notification(session, CrewChanged(crew_id=crew.id))
