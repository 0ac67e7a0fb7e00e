import asyncio

from cryptography import x509

from conteo.billing.apple import AppleVerifier
from conteo.billing.google import GoogleVerifier
from conteo.billing.schemas import GoogleProof, PurchaseProof
from conteo.billing.verifier import VerifiedPurchase, create_purchase_error
from conteo.config import StoreSettings


class StorePurchaseVerifier:
    """The production `PurchaseVerifier`."""

    def __init__(self, settings: StoreSettings, app_id: str) -> None:
        root = x509.load_der_x509_certificate(settings.apple_root_certificate_file.read_bytes())
        self._apple = AppleVerifier(root, app_id, settings.apple_environments)
        self._google = GoogleVerifier(settings, app_id)

    async def verify_proof(self, proof: PurchaseProof) -> VerifiedPurchase:
        if isinstance(proof, GoogleProof):
            return await asyncio.to_thread(self._google.verify_token, proof.purchase_token)
        purchase = self._apple.verify_transaction(
            proof.signed_transaction, proof.signed_renewal_info
        )
        if purchase is None:
            raise create_purchase_error("productId is not a Pro subscription")
        return purchase

    async def verify_apple_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        return self._apple.verify_notification(signed_payload)
