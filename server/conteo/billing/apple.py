"""Verifies the App Store's signed transactions and version 2 server notifications, offline."""

from base64 import b64decode
from collections.abc import Collection
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    VerificationError,
)
from cryptography.x509.verification import Store as TrustStore
from pydantic import AwareDatetime

from conteo.billing.schemas import Store
from conteo.billing.verifier import PRODUCTS_BY_STORE_ID, VerifiedPurchase, create_purchase_error
from conteo.schemas import ApiModel

# Apple's root also signs developers' certificates. Only the App Store's carry these extensions.
LEAF_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

INVALID_JWS_ERRORS = (
    jwt.PyJWTError,
    VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OverflowError,
    TypeError,
    ValueError,
)


class SignedPayload(ApiModel):
    """Apple's dates are in epoch milliseconds, which pydantic recognizes by their size."""

    signed_date: AwareDatetime


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    environment: str
    original_transaction_id: str
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData | None = None


Payload = TypeVar("Payload", bound=SignedPayload)


class AppleVerifier:
    def __init__(
        self, root_certificate: x509.Certificate, bundle_id: str, environments: Collection[str]
    ) -> None:
        self._bundle_id = bundle_id
        self._environments = environments
        # The default policies are for TLS: they demand a subject alternative name.
        ca_policy = ExtensionPolicy.permit_all().require_present(
            x509.BasicConstraints, Criticality.AGNOSTIC, None
        )
        self._policy = (
            PolicyBuilder()
            .store(TrustStore([root_certificate]))
            .extension_policies(ca_policy=ca_policy, ee_policy=ExtensionPolicy.permit_all())
        )

    def verify_transaction(
        self, signed_transaction: str, signed_renewal_info: str | None
    ) -> VerifiedPurchase | None:
        """Returns None for a genuine transaction of this app that is not a Pro subscription."""
        transaction = self._decode(signed_transaction, Transaction)
        if transaction.bundle_id != self._bundle_id:
            raise create_purchase_error("bundleId belongs to another app")
        if transaction.environment not in self._environments:
            raise create_purchase_error("environment is not accepted")
        product = PRODUCTS_BY_STORE_ID.get(transaction.product_id)
        if product is None or transaction.expires_date is None:
            return None
        return VerifiedPurchase(
            store=Store.APPLE,
            purchase_id=transaction.original_transaction_id,
            product=product,
            expires_at=min(filter(None, (transaction.expires_date, transaction.revocation_date))),
            grace_expires_at=self._read_grace_end(transaction, signed_renewal_info),
            is_revoked=transaction.revocation_date is not None,
            transaction_at=transaction.purchase_date,
            verified_at=transaction.signed_date,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        data = self._decode(signed_payload, Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        return self.verify_transaction(data.signed_transaction_info, data.signed_renewal_info)

    def _read_grace_end(
        self, transaction: Transaction, signed_renewal_info: str | None
    ) -> datetime | None:
        if signed_renewal_info is None:
            return None
        renewal = self._decode(signed_renewal_info, RenewalInfo)
        if (
            renewal.original_transaction_id != transaction.original_transaction_id
            or renewal.environment != transaction.environment
        ):
            raise create_purchase_error("signedRenewalInfo belongs to another subscription")
        return renewal.grace_period_expires_date

    def _decode(self, signed_data: str, payload_type: type[Payload]) -> Payload:
        try:
            unverified = jwt.decode_complete(signed_data, options={"verify_signature": False})
            payload = payload_type.model_validate(unverified["payload"])
            key = self._verify_chain(unverified["header"]["x5c"], payload.signed_date)
            jwt.decode(signed_data, key, algorithms=["ES256"])
        except INVALID_JWS_ERRORS as error:
            raise create_purchase_error("the JWS is malformed or not signed by Apple") from error
        return payload

    def _verify_chain(self, x5c: list[str], signed_at: datetime) -> ec.EllipticCurvePublicKey:
        """Checks validity at `signed_at`, since a subscription can outlast the leaf certificate."""
        leaf, intermediate, _ = (x509.load_der_x509_certificate(b64decode(der)) for der in x5c)
        verifier = self._policy.time(signed_at).build_client_verifier()
        _, issuer, _ = verifier.verify(leaf, [intermediate]).chain
        leaf.extensions.get_extension_for_oid(LEAF_MARKER)
        issuer.extensions.get_extension_for_oid(INTERMEDIATE_MARKER)
        key = leaf.public_key()
        if not isinstance(key, ec.EllipticCurvePublicKey):
            raise ValueError("the leaf certificate has no elliptic curve key")
        return key
