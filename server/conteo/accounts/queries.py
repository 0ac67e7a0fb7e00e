from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.accounts.schemas import Account
from conteo.billing.entitlements import read_entitlement
from conteo.billing.schemas import EntitlementState
from conteo.locales import Locale, resolve_locale


async def get_or_create_user(session: AsyncSession, email: str, locale: Locale) -> User:
    columns = User(email=email, locale=locale).model_dump()
    await session.exec(insert(User).values(columns).on_conflict_do_nothing())
    return (await session.exec(select(User).where(User.email == email))).one()


async def lock_user(session: AsyncSession, user: User) -> None:
    """Serializes the user's requests until the commit. Rows that refer to the user do not wait."""
    await session.exec(select(User.id).where(User.id == user.id).with_for_update(key_share=True))


async def read_account(session: AsyncSession, user: User) -> Account:
    entitlement = await read_entitlement(session, user.id)
    pro_until = None
    if entitlement is not None and entitlement.state != EntitlementState.EXPIRED:
        pro_until = entitlement.expires_at
    return Account(
        id=user.id,
        email=user.email,
        handle=user.handle,
        locale=resolve_locale(user.locale),
        created_at=user.created_at,
        analyses_used=user.analyses_used,
        is_pro=pro_until is not None,
        pro_until=pro_until,
        has_accepted_rules=user.rules_accepted_at is not None,
        is_suspended=user.suspended_at is not None,
    )
