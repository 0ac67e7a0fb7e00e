"""The signed-in user's profile and analysis counter."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, update
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.deletion import commit_user_deletion
from conteo.accounts.models import User
from conteo.accounts.queries import read_account
from conteo.accounts.schemas import Account, AccountUpdate, Counter
from conteo.auth.dependencies import CurrentUser, create_unauthorized_error
from conteo.clock import get_now
from conteo.config import Settings
from conteo.dependencies import AppServices, AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.locales import resolve_locale
from conteo.moderation.standing import reject_suspended_user
from conteo.word_filter import reject_blocked_words

FREE_ANALYSIS_LIMIT = 10
RESERVED_HANDLES = ("admin", "conteo", "moderator", "support")

router = APIRouter(tags=["account"])


async def set_handle(session: AsyncSession, settings: Settings, user: User, handle: str) -> None:
    reject_suspended_user(user)
    reject_blocked_words(settings, handle)
    if handle.lower() in RESERVED_HANDLES:
        raise ApiError(ErrorCode.HANDLE_TAKEN, "handle is reserved.")
    user.handle = handle
    try:
        await session.flush()
    except IntegrityError as error:
        raise ApiError(ErrorCode.HANDLE_TAKEN, "handle belongs to another user.") from error


@router.get("/account")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return await read_account(session, user)


@router.patch("/account")
async def update_account(
    body: AccountUpdate, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> Account:
    """Changes the fields that are present. Handles are unique, ignoring case."""
    if body.handle is not None:
        await set_handle(session, settings, user, body.handle)
    if body.locale is not None:
        user.locale = resolve_locale(body.locale)
    return await read_account(session, user)


@router.post("/account/rules")
async def accept_rules(user: CurrentUser, session: DatabaseSession) -> Account:
    """Records that the user accepted the community rules."""
    user.rules_accepted_at = user.rules_accepted_at or get_now()
    return await read_account(session, user)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, services: AppServices
) -> None:
    """Removes the profile, sessions, passkeys, posts, grids and stored files."""
    await commit_user_deletion(session, services.object_store, user)


@router.get("/counter")
async def get_counter(user: CurrentUser) -> Counter:
    return Counter(analyses_used=user.analyses_used)


@router.put("/counter")
async def merge_counter(body: Counter, user: CurrentUser, session: DatabaseSession) -> Counter:
    """Stores the maximum of the stored and the given count, capped at the free plan's 10."""
    capped_count = min(body.analyses_used, FREE_ANALYSIS_LIMIT)
    result = await session.exec(
        update(User)
        .where(col(User.id) == user.id)
        .values(analyses_used=func.greatest(User.analyses_used, capped_count))
        .returning(col(User.analyses_used))
    )
    merged_count = result.scalar()
    if merged_count is None:
        raise create_unauthorized_error()
    return Counter(analyses_used=merged_count)
