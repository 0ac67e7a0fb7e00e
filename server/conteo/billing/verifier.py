"""The interface between entitlements and the app stores."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Product(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


PRODUCTS_BY_STORE_ID = {
    "app.conteo.pro.monthly": Product.MONTHLY,
    "app.conteo.pro.annual": Product.ANNUAL,
}


@dataclass(frozen=True)
class VerifiedPurchase:
    """A subscription's state, as its store reported it at `verified_at`."""

    store: Store
    purchase_id: str
    """Apple's original transaction ID or Google's purchase token: constant across renewals."""
    product: Product
    expires_at: datetime
    verified_at: datetime
    grace_expires_at: datetime | None = None
    replaced_purchase_id: str | None = None


class PurchaseVerifier(Protocol):
    async def verify_proof(self, store: Store, proof: str) -> VerifiedPurchase:
        """Raises `ApiError` unless the store vouches for `proof`."""
