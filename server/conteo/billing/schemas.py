from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from conteo.schemas import ApiModel, Line

SignedData = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9_.=-]+$", max_length=65_536, description="A compact JWS")
]
# The bound keeps a token within the size of a PostgreSQL index entry.
PurchaseToken = Annotated[Line, Field(min_length=1, max_length=2000)]


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Product(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


class EntitlementState(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class AppleProof(ApiModel):
    store: Literal["apple"]
    signed_transaction: SignedData
    signed_renewal_info: SignedData | None = None


class GoogleProof(ApiModel):
    store: Literal["google"]
    purchase_token: PurchaseToken


PurchaseProof = Annotated[AppleProof | GoogleProof, Field(discriminator="store")]


class PurchaseSubmission(ApiModel):
    proof: PurchaseProof


class Entitlement(ApiModel):
    store: Store
    product: Product
    state: EntitlementState
    expires_at: datetime = Field(description="When access ends, a grace period included")


class EntitlementResult(ApiModel):
    entitlement: Entitlement | None


class AppleNotification(ApiModel):
    signed_payload: SignedData


class PubSubMessage(ApiModel):
    data: Annotated[Line, Field(description="A base64-encoded DeveloperNotification")]


class GoogleNotification(ApiModel):
    message: PubSubMessage
