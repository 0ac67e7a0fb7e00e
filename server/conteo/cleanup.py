from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.auth.models import AuthSession, SignInCode
from conteo.auth.passkeys.models import PasskeyChallenge
from conteo.billing.models import Subscription
from conteo.clock import get_now
from conteo.jobs import Job
from conteo.rate_limit import RateLimitWindow
from conteo.services import Services

# Longer than the annual plan, so that a refund is remembered while an older proof looks valid.
UNLINKED_SUBSCRIPTION_RETENTION = timedelta(days=400)


async def delete_expired_rows(session: AsyncSession, _services: Services) -> None:
    now = get_now()
    for table in (AuthSession, PasskeyChallenge, RateLimitWindow, SignInCode):
        await session.exec(delete(table).where(col(table.expires_at) < now))
    await session.exec(
        delete(Subscription).where(
            col(Subscription.user_id).is_(None),
            col(Subscription.expires_at) < now - UNLINKED_SUBSCRIPTION_RETENTION,
        )
    )


JOBS = [Job(delete_expired_rows, timedelta(minutes=15))]
