"""A certificate authority shaped like Apple's, which signs transactions and notifications."""

from base64 import b64encode
from datetime import timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from conteo.clock import get_now

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
OTHER_OID = "1.2.840.113635.100.6.1.2"


def create_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid):
    builder = (
        x509.CertificateBuilder()
        .subject_name(create_name(name))
        .issuer_name(create_name(issuer_name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_now() - timedelta(days=100))
        .not_valid_after(get_now() + timedelta(days=100))
        .add_extension(x509.BasicConstraints(ca=name != "Leaf", path_length=None), critical=True)
        .add_extension(
            x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00"),
            critical=False,
        )
    )
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(serialization.Encoding.DER)


class AppStore:
    """Every `*_day` parameter is a number of days from the moment this object was created."""

    def __init__(self):
        self.created_at = get_now().replace(microsecond=0)
        self._root_key = ec.generate_private_key(ec.SECP384R1())
        self.root = issue_certificate("Root", self._root_key, "Root", self._root_key, OTHER_OID)
        self.issue_chain(LEAF_OID, INTERMEDIATE_OID)

    def issue_chain(self, leaf_oid, intermediate_oid):
        ca_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.chain = [
            issue_certificate("Leaf", self.leaf_key, "Intermediate", ca_key, leaf_oid),
            issue_certificate("Intermediate", ca_key, "Root", self._root_key, intermediate_oid),
            self.root,
        ]

    def get_time(self, day):
        return self.created_at + timedelta(days=day)

    def get_epoch_ms(self, day):
        return int(self.get_time(day).timestamp() * 1000)

    def sign_payload(self, payload, signed_day=0):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        claims = payload | {"signedDate": self.get_epoch_ms(signed_day)}
        return jwt.encode(claims, self.leaf_key, "ES256", headers)

    def sign_transaction(self, purchase_day=-1, expiry_day=29, signed_day=None, **fields):
        payload = {
            "bundleId": "app.conteo.mobile",
            "environment": "Production",
            "productId": "app.conteo.pro.monthly",
            "originalTransactionId": "1000",
            "purchaseDate": self.get_epoch_ms(purchase_day),
            "expiresDate": self.get_epoch_ms(expiry_day),
        }
        return self.sign_payload(
            payload | fields, purchase_day if signed_day is None else signed_day
        )

    def sign_renewal_info(self, grace_end_day, **fields):
        payload = {
            "environment": "Production",
            "originalTransactionId": "1000",
            "gracePeriodExpiresDate": self.get_epoch_ms(grace_end_day),
        }
        return self.sign_payload(payload | fields)

    def sign_notification(self, notification_type, transaction=None, renewal_info=None):
        data = {"signedTransactionInfo": transaction, "signedRenewalInfo": renewal_info}
        return self.sign_payload(
            {"notificationType": notification_type, "notificationUUID": str(uuid4()), "data": data}
        )
