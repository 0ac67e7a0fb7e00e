"""The user's entitlement, and the stores' renewal notifications."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import APIKeyQuery

from conteo.auth.dependencies import CurrentUser
from conteo.billing.entitlements import link_subscription, read_entitlement, record_purchase
from conteo.billing.google import read_notified_proof
from conteo.billing.schemas import (
    AppleNotification,
    EntitlementResult,
    GoogleNotification,
    PurchaseSubmission,
)
from conteo.dependencies import AppServices, AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.hashing import matches_secret
from conteo.rate_limit import AppRateLimiter, RateLimit

PROOFS_PER_USER = RateLimit("proofs_per_user", 60, timedelta(hours=1))

router = APIRouter(tags=["billing"])
notification_token = APIKeyQuery(name="token", scheme_name="NotificationToken", auto_error=False)


async def require_notification_token(
    token: Annotated[str | None, Depends(notification_token)], settings: AppSettings
) -> None:
    if token is None or not matches_secret(token, settings.google_notification_token):
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token parameter is missing or wrong.")


@router.get("/entitlement")
async def get_entitlement(user: CurrentUser, session: DatabaseSession) -> EntitlementResult:
    return EntitlementResult(entitlement=await read_entitlement(session, user.id))


@router.post("/entitlement")
async def submit_purchase(
    body: PurchaseSubmission,
    user: CurrentUser,
    session: DatabaseSession,
    services: AppServices,
    rate_limiter: AppRateLimiter,
) -> EntitlementResult:
    """Verifies a proof with its store and links the purchase to the caller's account."""
    await rate_limiter.consume(PROOFS_PER_USER, user.id)
    # Returns the connection to the pool, so that a slow store cannot exhaust it.
    await session.commit()
    purchase = await services.purchase_verifier.verify_proof(body.proof)
    link_subscription(await record_purchase(session, purchase), user.id)
    return EntitlementResult(entitlement=await read_entitlement(session, user.id))


@router.post("/notifications/apple", status_code=HTTPStatus.NO_CONTENT)
async def receive_apple_notification(
    body: AppleNotification, session: DatabaseSession, services: AppServices
) -> None:
    """App Store Server Notifications, version 2. Apple's signature is the credential."""
    purchase = await services.purchase_verifier.verify_apple_notification(body.signed_payload)
    if purchase is not None:
        await record_purchase(session, purchase)


@router.post(
    "/notifications/google",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(require_notification_token)],
)
async def receive_google_notification(
    body: GoogleNotification, session: DatabaseSession, services: AppServices
) -> None:
    """A Pub/Sub push. It only names a purchase token, whose state comes from the Play API."""
    proof = read_notified_proof(body.message.data, services.settings.app_id)
    if proof is None:
        return
    try:
        purchase = await services.purchase_verifier.verify_proof(proof)
    except ApiError as error:
        # Pub/Sub redelivers after any error, which helps only when the failure is temporary.
        if error.code == ErrorCode.SERVICE_UNAVAILABLE:
            raise
        return
    await record_purchase(session, purchase)
