"""Stores the reports of the app stores, and derives a user's entitlement from them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.billing.models import Subscription
from conteo.billing.schemas import Entitlement, EntitlementState, Product, Store
from conteo.billing.verifier import VerifiedPurchase
from conteo.clock import get_now
from conteo.errors import ApiError, ErrorCode


def get_entitlement(subscription: Subscription, now: datetime) -> Entitlement:
    state, expires_at = EntitlementState.ACTIVE, subscription.expires_at
    if subscription.is_revoked or subscription.is_replaced:
        expires_at = min(expires_at, now)
    elif expires_at <= now and subscription.grace_expires_at is not None:
        state, expires_at = EntitlementState.GRACE, subscription.grace_expires_at
    return Entitlement(
        store=Store(subscription.store),
        product=Product(subscription.product),
        state=state if expires_at > now else EntitlementState.EXPIRED,
        expires_at=expires_at,
    )


async def read_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement | None:
    """Returns the entitlement that lasts longest: a user can subscribe in both stores."""
    now = get_now()
    subscriptions = await session.exec(
        select(Subscription).where(Subscription.user_id == user_id, ~col(Subscription.is_replaced))
    )
    entitlements = (get_entitlement(subscription, now) for subscription in subscriptions)
    return max(entitlements, key=lambda entitlement: entitlement.expires_at, default=None)


def merge_report(subscription: Subscription, purchase: VerifiedPurchase) -> None:
    """Gives the same result for any order and any repetition of reports."""
    if purchase.transaction_at < subscription.transaction_at:
        return
    is_new_transaction = purchase.transaction_at > subscription.transaction_at
    # A transaction sent without its renewal info says nothing about the grace period.
    known_grace_end = None if is_new_transaction else subscription.grace_expires_at
    subscription.grace_expires_at = max(
        filter(None, (known_grace_end, purchase.grace_expires_at)), default=None
    )
    if is_new_transaction or purchase.verified_at > subscription.verified_at:
        subscription.product = purchase.product
        subscription.expires_at = purchase.expires_at
        subscription.is_revoked = purchase.is_revoked
        subscription.transaction_at = purchase.transaction_at
        subscription.verified_at = purchase.verified_at


async def lock_subscription(
    session: AsyncSession, purchase: VerifiedPurchase, purchase_id: str
) -> Subscription:
    """Locks the row of `purchase_id`, after creating it from `purchase` if it is missing."""
    new_row = Subscription.model_validate(purchase, update={"purchase_id": purchase_id})
    await session.exec(insert(Subscription).values(new_row.model_dump()).on_conflict_do_nothing())
    return await session.get_one(Subscription, (purchase.store, purchase_id), with_for_update=True)


async def record_purchase(session: AsyncSession, purchase: VerifiedPurchase) -> Subscription:
    subscription = await lock_subscription(session, purchase, purchase.purchase_id)
    merge_report(subscription, purchase)
    if purchase.replaced_purchase_id is not None:
        replaced = await lock_subscription(session, purchase, purchase.replaced_purchase_id)
        replaced.is_replaced = True
        subscription.user_id = subscription.user_id or replaced.user_id
    return subscription


def link_subscription(subscription: Subscription, user_id: UUID) -> None:
    """The owner may submit an expired proof, which is how a lapse reaches the server."""
    if subscription.user_id == user_id:
        return
    if subscription.user_id is not None:
        raise ApiError(ErrorCode.PURCHASE_ALREADY_LINKED, "Another account owns this purchase.")
    if get_entitlement(subscription, get_now()).state == EntitlementState.EXPIRED:
        raise ApiError(ErrorCode.PURCHASE_EXPIRED, "The purchase has expired or was refunded.")
    subscription.user_id = user_id
