"""Accepts the proofs of the app's dev/fakeBilling.ts: unsigned JSON as a Google purchase token."""

from pydantic import AwareDatetime, ValidationError

from conteo.billing.schemas import GoogleProof, Product, PurchaseProof, PurchaseToken, Store
from conteo.billing.verifier import VerifiedPurchase, create_purchase_error
from conteo.clock import get_now
from conteo.schemas import ApiModel


class FakeToken(ApiModel):
    purchase_id: PurchaseToken
    product: Product
    expires_at: AwareDatetime
    grace_expires_at: AwareDatetime | None = None


class FakePurchaseVerifier:
    async def verify_proof(self, proof: PurchaseProof) -> VerifiedPurchase:
        if not isinstance(proof, GoogleProof):
            raise create_purchase_error("the development server takes only fake Google tokens")
        try:
            token = FakeToken.model_validate_json(proof.purchase_token)
        except ValidationError as error:
            raise create_purchase_error("purchaseToken is not a FakeToken") from error
        now = get_now()
        return VerifiedPurchase(
            store=Store.GOOGLE, transaction_at=now, verified_at=now, **token.model_dump()
        )

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        raise create_purchase_error("the development server takes no Apple notifications")
