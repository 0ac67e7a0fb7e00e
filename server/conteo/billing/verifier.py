"""The interface between entitlements and the app stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from conteo.billing.schemas import Product, PurchaseProof, Store
from conteo.errors import ApiError, ErrorCode

PRODUCTS_BY_STORE_ID = {
    "app.conteo.pro.monthly": Product.MONTHLY,
    "app.conteo.pro.annual": Product.ANNUAL,
}


@dataclass(frozen=True)
class VerifiedPurchase:
    """One report of a subscription's state. `(transaction_at, verified_at)` orders reports."""

    store: Store
    purchase_id: str
    """Apple's original transaction ID or Google's purchase token: constant across renewals."""
    product: Product
    expires_at: datetime
    transaction_at: datetime
    verified_at: datetime
    grace_expires_at: datetime | None = None
    is_revoked: bool = False
    replaced_purchase_id: str | None = None


class PurchaseVerifier(Protocol):
    """Both methods raise `ApiError` unless the store vouches for the input."""

    async def verify_proof(self, proof: PurchaseProof) -> VerifiedPurchase: ...

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Returns None for a genuine notification that is not about a Pro subscription."""


def create_purchase_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_PURCHASE, f"The proof was refused: {reason}.")
