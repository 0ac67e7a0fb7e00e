"""The JSON forms of WebAuthn's options and credentials, reduced to the members that are used."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from jwt.utils import base64url_decode, base64url_encode
from pydantic import Field, PlainSerializer, PlainValidator, WithJsonSchema

from conteo.schemas import ApiModel, Line

MAX_ENCODED_LENGTH = 16_384


def decode_base64url(value: object) -> bytes:
    if isinstance(value, bytes):
        return value
    if not isinstance(value, str) or not value.isascii() or len(value) > MAX_ENCODED_LENGTH:
        raise ValueError(f"must be base64url text of at most {MAX_ENCODED_LENGTH} characters")
    return base64url_decode(value)


# WebAuthn omits the padding that pydantic's Base64UrlBytes requires.
Base64Url = Annotated[
    bytes,
    PlainValidator(decode_base64url),
    PlainSerializer(lambda value: base64url_encode(value).decode(), when_used="json"),
    WithJsonSchema({"type": "string", "contentEncoding": "base64url"}),
]


class RelyingParty(ApiModel):
    id: str
    name: str


class PasskeyUser(ApiModel):
    id: Base64Url
    name: str
    display_name: str


class CredentialParameters(ApiModel):
    type: Literal["public-key"] = "public-key"
    alg: int


class CredentialDescriptor(ApiModel):
    type: Literal["public-key"] = "public-key"
    id: Base64Url


class AuthenticatorSelection(ApiModel):
    resident_key: Literal["required"] = "required"
    require_resident_key: bool = True
    user_verification: Literal["required"] = "required"


class PasskeyCreationOptions(ApiModel):
    challenge: Base64Url
    rp: RelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[CredentialParameters]
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"] = "none"
    timeout: int


class PasskeyRequestOptions(ApiModel):
    challenge: Base64Url
    rp_id: str
    user_verification: Literal["required"] = "required"
    timeout: int


class AuthenticatorResponse(ApiModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class RegistrationCredential(ApiModel):
    id: Base64Url
    type: Literal["public-key"]
    response: AttestationResponse


class AuthenticationCredential(ApiModel):
    id: Base64Url
    type: Literal["public-key"]
    response: AssertionResponse


class PasskeyRegistration(ApiModel):
    credential: RegistrationCredential
    name: Annotated[Line, Field(max_length=100)] | None = None


class PasskeyVerification(ApiModel):
    credential: AuthenticationCredential


class PasskeySummary(ApiModel):
    id: UUID
    name: str | None
    created_at: datetime
    last_used_at: datetime | None
