"""A software authenticator that builds WebAuthn responses byte by byte."""

import json
import struct
from hashlib import sha256
from uuid import uuid4

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, padding, rsa
from jwt.utils import base64url_encode

PRESENT_AND_VERIFIED = 0x05
HAS_CREDENTIAL_DATA = 0x40
HAS_EXTENSIONS = 0x80


def encode_base64url(data):
    return base64url_encode(data).decode()


class Authenticator:
    """Tests assign the attributes to make a response that is wrong in one way."""

    def __init__(self, private_key=None):
        self.private_key = private_key or ec.generate_private_key(ec.SECP256R1())
        self.credential_id = uuid4().bytes
        self.user_handle = None
        self.origin = "https://localhost"
        self.rp_id = "localhost"
        self.flags = PRESENT_AND_VERIFIED
        self.sign_count = 0
        self.client_data_overrides = {}

    def create_credential(self, options):
        self.user_handle = options["user"]["id"]
        auth_data = (
            self._create_header(self.flags | HAS_CREDENTIAL_DATA | HAS_EXTENSIONS)
            + struct.pack(">16xH", len(self.credential_id))
            + self.credential_id
            + cbor2.dumps(self._create_cose_key())
            + cbor2.dumps({"credProtect": 2})
        )
        attestation = cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": auth_data})
        return self._wrap_response(
            clientDataJSON=encode_base64url(self._create_client_data("webauthn.create", options)),
            attestationObject=encode_base64url(attestation),
        )

    def get_assertion(self, options):
        client_data = self._create_client_data("webauthn.get", options)
        auth_data = self._create_header(self.flags)
        return self._wrap_response(
            clientDataJSON=encode_base64url(client_data),
            authenticatorData=encode_base64url(auth_data),
            signature=encode_base64url(self._sign(auth_data + sha256(client_data).digest())),
            userHandle=self.user_handle,
        )

    def _wrap_response(self, **response):
        credential_id = encode_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": response,
        }

    def _create_header(self, flags):
        return sha256(self.rp_id.encode()).digest() + struct.pack(">BI", flags, self.sign_count)

    def _create_client_data(self, ceremony_type, options):
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields | self.client_data_overrides).encode()

    def _create_cose_key(self):
        numbers = self.private_key.public_key().public_numbers()
        if isinstance(self.private_key, rsa.RSAPrivateKey):
            return {1: 3, 3: -257, -1: numbers.n.to_bytes(256), -2: numbers.e.to_bytes(3)}
        return {1: 2, 3: -7, -1: 1, -2: numbers.x.to_bytes(32), -3: numbers.y.to_bytes(32)}

    def _sign(self, data):
        if isinstance(self.private_key, rsa.RSAPrivateKey):
            return self.private_key.sign(data, padding.PKCS1v15(), hashes.SHA256())
        return self.private_key.sign(data, ec.ECDSA(hashes.SHA256()))
