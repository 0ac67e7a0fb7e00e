"""Verifies purchase tokens through the Google Play Developer API."""

from base64 import b64decode
from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2 import service_account
from pydantic import AwareDatetime, Field

from conteo.billing.schemas import GoogleProof, PurchaseToken, Store
from conteo.billing.verifier import PRODUCTS_BY_STORE_ID, VerifiedPurchase, create_purchase_error
from conteo.clock import get_now
from conteo.config import StoreSettings
from conteo.errors import ApiError, ErrorCode
from conteo.schemas import ApiModel

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 4
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
ABANDONED_STATE = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
GRACE_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
# A canceled subscription only stops renewing: it stays paid until its expiry time.
PAID_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED")


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    line_items: list[LineItem] = Field(default_factory=list)


class PurchaseEvent(ApiModel):
    purchase_token: PurchaseToken


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None


def read_notified_proof(encoded_data: str, package_name: str) -> GoogleProof | None:
    """Returns None for a test notification, or one about another app."""
    try:
        notification = DeveloperNotification.model_validate_json(b64decode(encoded_data))
    except ValueError as error:
        message = "message.data is not a base64-encoded DeveloperNotification."
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error
    event = notification.subscription_notification or notification.voided_purchase_notification
    if event is None or notification.package_name != package_name:
        return None
    return GoogleProof(store="google", purchase_token=event.purchase_token)


def find_latest_item(subscription: SubscriptionPurchase) -> tuple[datetime, str]:
    """Returns the expiry time and product ID. A deferred plan change lists two items."""
    if subscription.subscription_state == PENDING_STATE:
        raise ApiError(ErrorCode.PURCHASE_PENDING, "The payment is not complete.")
    items = [
        (item.expiry_time, item.product_id)
        for item in subscription.line_items
        if item.expiry_time is not None and item.product_id in PRODUCTS_BY_STORE_ID
    ]
    if not items or subscription.subscription_state == ABANDONED_STATE:
        raise create_purchase_error("purchaseToken is not a paid Pro subscription")
    return max(items)


class GoogleVerifier:
    def __init__(self, settings: StoreSettings, package_name: str) -> None:
        credentials = service_account.Credentials.from_service_account_file(
            settings.google_service_account_file, scopes=[SCOPE]
        )
        self._session = AuthorizedSession(credentials)
        self._purchases_url = (
            f"{settings.google_play_api_url}/androidpublisher/v3"
            f"/applications/{package_name}/purchases"
        )

    def verify_token(self, purchase_token: str) -> VerifiedPurchase:
        """Blocks on the network. Acknowledges a new purchase, which Google would else refund."""
        # Taken before the request, so that a slow answer never overrides a later one.
        now = get_now()
        token_path = f"tokens/{quote(purchase_token, safe='')}"
        subscription = self._fetch_subscription(token_path)
        expiry_time, product_id = find_latest_item(subscription)
        is_paid = subscription.subscription_state in PAID_STATES
        is_in_grace = subscription.subscription_state == GRACE_STATE
        if is_paid and subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            self._send_request("POST", f"subscriptions/{product_id}/{token_path}:acknowledge")
        return VerifiedPurchase(
            store=Store.GOOGLE,
            purchase_id=purchase_token,
            product=PRODUCTS_BY_STORE_ID[product_id],
            expires_at=expiry_time if is_paid else min(expiry_time, now),
            grace_expires_at=expiry_time if is_in_grace else None,
            replaced_purchase_id=subscription.linked_purchase_token,
            # Every answer is the complete current state, so each one supersedes all earlier ones.
            transaction_at=now,
            verified_at=now,
        )

    def _fetch_subscription(self, token_path: str) -> SubscriptionPurchase:
        content = self._send_request("GET", f"subscriptionsv2/{token_path}")
        return SubscriptionPurchase.model_validate_json(content)

    def _send_request(self, method: str, path: str) -> bytes:
        url = f"{self._purchases_url}/{path}"
        try:
            response = self._session.request(method, url, timeout=TIMEOUT_SECONDS)
            if method == "GET" and response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise create_purchase_error("Google Play does not know purchaseToken")
            response.raise_for_status()
        except (OSError, GoogleAuthError) as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The Play API request failed.") from error
        return bytes(response.content)
