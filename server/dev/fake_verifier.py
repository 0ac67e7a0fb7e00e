"""Accepts the unsigned JSON proofs that the app's dev/fakeBilling.ts makes."""

from pydantic import AwareDatetime, ValidationError

from conteo.billing.verifier import Product, Store, VerifiedPurchase
from conteo.clock import get_now
from conteo.errors import ApiError, ErrorCode
from conteo.schemas import ApiModel, Line


class FakeProof(ApiModel):
    purchase_id: Line
    product: Product
    expires_at: AwareDatetime
    grace_expires_at: AwareDatetime | None = None


class FakePurchaseVerifier:
    async def verify_proof(self, store: Store, proof: str) -> VerifiedPurchase:
        try:
            fake_proof = FakeProof.model_validate_json(proof)
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_PURCHASE, "proof is not a FakeProof.") from error
        return VerifiedPurchase(store=store, verified_at=get_now(), **fake_proof.model_dump())
