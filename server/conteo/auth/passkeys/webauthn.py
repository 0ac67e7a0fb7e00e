"""The relying party's checks, from sections 7.1 and 7.2 of Web Authentication Level 3.

The options ask for no attestation, so the attestation statement is not evaluated.
"""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import IntFlag
from hashlib import sha256
from io import BytesIO
from typing import Literal
from urllib.parse import urlsplit

import cbor2
from cryptography.exceptions import InvalidSignature
from jwt.utils import base64url_encode

from conteo.auth.passkeys.models import Passkey
from conteo.auth.passkeys.public_keys import convert_cose_key_to_der, verify_signature
from conteo.auth.passkeys.schemas import (
    AssertionResponse,
    AuthenticatorResponse,
    Base64Url,
    RegistrationCredential,
)
from conteo.config import Settings
from conteo.errors import ApiError, ErrorCode
from conteo.schemas import ApiModel

AUTHENTICATOR_DATA_HEADER = struct.Struct(">32sBI")  # RP ID hash, flags, signature counter
CREDENTIAL_DATA_HEADER = struct.Struct(">16xH")  # AAGUID (skipped), credential ID length
MAX_CREDENTIAL_ID_BYTES = 1023

CeremonyType = Literal["webauthn.create", "webauthn.get"]


class AuthenticatorFlag(IntFlag):
    USER_PRESENT = 0x01
    USER_VERIFIED = 0x04
    BACKUP_ELIGIBLE = 0x08
    BACKED_UP = 0x10
    HAS_CREDENTIAL_DATA = 0x40


class ClientData(ApiModel):
    type: str
    challenge: Base64Url
    origin: str
    cross_origin: bool = False


@dataclass(frozen=True)
class AuthenticatorData:
    flags: AuthenticatorFlag
    sign_count: int
    credential_data: bytes


@dataclass(frozen=True)
class RegisteredKey:
    public_key: bytes
    sign_count: int


def create_passkey_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_PASSKEY, f"The credential was refused: {reason}.")


def require_condition(condition: bool, reason: str) -> None:
    if not condition:
        raise create_passkey_error(reason)


@contextmanager
def reject_malformed(name: str) -> Iterator[None]:
    try:
        yield
    except (ValueError, TypeError, LookupError, struct.error, cbor2.CBORDecodeError) as error:
        raise create_passkey_error(f"{name} is malformed or unsupported") from error


def get_relying_party_id(settings: Settings) -> str:
    return str(urlsplit(settings.public_url).hostname)


def create_android_origin(certificate_fingerprint: str) -> str:
    digest = bytes.fromhex(certificate_fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{base64url_encode(digest).decode()}"


def is_allowed_origin(settings: Settings, origin: str) -> bool:
    ios_origin = f"https://{get_relying_party_id(settings)}"
    android_origins = map(create_android_origin, settings.android_certificate_fingerprints)
    if origin in (ios_origin, *android_origins):
        return True
    pattern = settings.passkey_origin_pattern
    return pattern is not None and pattern.fullmatch(origin) is not None


def verify_client_data(
    settings: Settings, response: AuthenticatorResponse, expected_type: CeremonyType
) -> bytes:
    """Returns the challenge, which the caller must match against one that it issued."""
    with reject_malformed("clientDataJSON"):
        client_data = ClientData.model_validate_json(response.client_data_json)
    require_condition(client_data.type == expected_type, f"type is not {expected_type}")
    require_condition(is_allowed_origin(settings, client_data.origin), "origin is not allowed")
    require_condition(not client_data.cross_origin, "crossOrigin is true")
    return client_data.challenge


def verify_authenticator_data(settings: Settings, data: bytes) -> AuthenticatorData:
    with reject_malformed("authenticatorData"):
        rp_id_hash, flag_bits, sign_count = AUTHENTICATOR_DATA_HEADER.unpack_from(data)
    flags = AuthenticatorFlag(flag_bits)
    expected_hash = sha256(get_relying_party_id(settings).encode()).digest()
    require_condition(rp_id_hash == expected_hash, "rpIdHash belongs to another relying party")
    require_condition(AuthenticatorFlag.USER_PRESENT in flags, "the user was not present")
    require_condition(AuthenticatorFlag.USER_VERIFIED in flags, "the user was not verified")
    if AuthenticatorFlag.BACKED_UP in flags:
        require_condition(
            AuthenticatorFlag.BACKUP_ELIGIBLE in flags, "the backup flags are inconsistent"
        )
    return AuthenticatorData(flags, sign_count, data[AUTHENTICATOR_DATA_HEADER.size :])


def verify_attestation(settings: Settings, credential: RegistrationCredential) -> RegisteredKey:
    with reject_malformed("attestationObject"):
        attestation = cbor2.loads(credential.response.attestation_object)
        data = verify_authenticator_data(settings, attestation["authData"])
        require_condition(
            AuthenticatorFlag.HAS_CREDENTIAL_DATA in data.flags, "there is no credential data"
        )
        stream = BytesIO(data.credential_data)
        (id_length,) = CREDENTIAL_DATA_HEADER.unpack(stream.read(CREDENTIAL_DATA_HEADER.size))
        require_condition(
            0 < id_length <= MAX_CREDENTIAL_ID_BYTES, "the ID's length is out of range"
        )
        require_condition(
            stream.read(id_length) == credential.id, "id differs from the attested ID"
        )
        return RegisteredKey(convert_cose_key_to_der(dict(cbor2.load(stream))), data.sign_count)


def verify_assertion(settings: Settings, response: AssertionResponse, passkey: Passkey) -> int:
    """Returns the new signature counter."""
    require_condition(
        response.user_handle == passkey.user_id.bytes, "userHandle is not the key's owner"
    )
    data = verify_authenticator_data(settings, response.authenticator_data)
    signed_data = response.authenticator_data + sha256(response.client_data_json).digest()
    try:
        verify_signature(passkey.public_key, response.signature, signed_data)
    except InvalidSignature as error:
        raise create_passkey_error("the signature does not match") from error
    # Synced passkeys always report 0. Any other counter that fails to rise indicates a clone.
    if data.sign_count or passkey.sign_count:
        require_condition(
            data.sign_count > passkey.sign_count, "the signature counter did not increase"
        )
    return data.sign_count
