import cbor2
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from conteo.auth.passkeys.schemas import RegistrationCredential
from conteo.auth.passkeys.webauthn import verify_attestation
from conteo.errors import ApiError
from tests.auth.authenticator import Authenticator, encode_base64url
from tests.support.concurrency import run_concurrently
from tests.support.users import create_bearer_headers

CEREMONY_FAULTS = [
    ("origin", "https://phishing.example"),
    ("origin", "http://localhost:8081.phishing.example"),
    ("origin", f"android:apk-key-hash:{encode_base64url(bytes(32))}"),
    ("rp_id", "phishing.example"),
    ("flags", 0x01),
    ("flags", 0x04),
    ("flags", 0x15),
    ("client_data_overrides", {"type": "payment.get"}),
    ("client_data_overrides", {"crossOrigin": True}),
    ("client_data_overrides", {"challenge": encode_base64url(bytes(32))}),
]


def create_credential(client, user, authenticator):
    options = client.post("/passkeys/options", headers=user.headers).json()
    return authenticator.create_credential(options)


def post_credential(client, user, credential, **fields):
    return client.post("/passkeys", json={"credential": credential, **fields}, headers=user.headers)


def register_passkey(client, user, authenticator, **fields):
    return post_credential(client, user, create_credential(client, user, authenticator), **fields)


def get_assertion(client, authenticator):
    return authenticator.get_assertion(client.post("/auth/passkey/options").json())


def post_assertion(client, credential):
    return client.post("/auth/passkey/verify", json={"credential": credential})


def sign_in_with_passkey(client, authenticator):
    return post_assertion(client, get_assertion(client, authenticator))


def assert_refused(response):
    assert response.json()["errorCode"] == "invalid_passkey"


@pytest.fixture
def authenticator(client, user):
    """Holds a passkey that `user` has registered."""
    authenticator = Authenticator()
    register_passkey(client, user, authenticator, name="Phone").raise_for_status()
    return authenticator


def test_passkey_signs_in_its_owner(client, user, authenticator):
    token = sign_in_with_passkey(client, authenticator).json()["token"]
    assert client.get("/account", headers=create_bearer_headers(token)).json()["id"] == str(user.id)


@pytest.mark.parametrize(("key_size", "expected_status"), [(2048, 200), (1024, 400)])
def test_rsa_key_needs_2048_bits(client, user, key_size, expected_status):
    authenticator = Authenticator(rsa.generate_private_key(65537, key_size))
    register_passkey(client, user, authenticator)
    assert sign_in_with_passkey(client, authenticator).status_code == expected_status


@pytest.mark.parametrize(
    "origin",
    [f"android:apk-key-hash:{encode_base64url(bytes([0xAB]) * 32)}", "http://localhost:19006"],
)
def test_configured_origins_are_accepted(client, authenticator, origin):
    authenticator.origin = origin
    assert sign_in_with_passkey(client, authenticator).status_code == 200


def test_browser_origin_is_refused_by_default(client, settings, authenticator):
    settings.passkey_origin_pattern = None
    authenticator.origin = "http://localhost:19006"
    assert_refused(sign_in_with_passkey(client, authenticator))


@pytest.mark.parametrize(("attribute", "value"), CEREMONY_FAULTS)
def test_registration_refuses_a_faulty_ceremony(client, user, attribute, value):
    authenticator = Authenticator()
    setattr(authenticator, attribute, value)
    assert_refused(register_passkey(client, user, authenticator))


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        *CEREMONY_FAULTS,
        ("private_key", ec.derive_private_key(1, ec.SECP256R1())),
        ("credential_id", b"unknown"),
        ("user_handle", None),
    ],
)
def test_sign_in_refuses_a_faulty_ceremony(client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)
    assert_refused(sign_in_with_passkey(client, authenticator))


def test_assertion_cannot_be_replayed(client, authenticator):
    assertion = get_assertion(client, authenticator)
    statuses = run_concurrently(lambda _: post_assertion(client, assertion).status_code, range(4))
    assert sorted(statuses) == [200, 400, 400, 400]


def test_registration_challenge_is_single_use(client, user):
    options = client.post("/passkeys/options", headers=user.headers).json()
    post_credential(client, user, Authenticator().create_credential(options)).raise_for_status()
    assert_refused(post_credential(client, user, Authenticator().create_credential(options)))


def test_challenge_expires(client, authenticator, clock):
    assertion = get_assertion(client, authenticator)
    clock.advance(minutes=6)
    assert_refused(post_assertion(client, assertion))


def test_registration_challenge_cannot_sign_in(client, user, authenticator):
    options = client.post("/passkeys/options", headers=user.headers).json()
    assert_refused(post_assertion(client, authenticator.get_assertion(options)))


def test_registration_challenge_belongs_to_one_user(client, user, create_user):
    credential = create_credential(client, user, Authenticator())
    assert_refused(post_credential(client, create_user(), credential))


def test_credential_cannot_sign_in_as_another_user(client, authenticator, create_user):
    authenticator.user_handle = encode_base64url(create_user().id.bytes)
    assert_refused(sign_in_with_passkey(client, authenticator))


def test_another_users_credential_cannot_be_registered(client, authenticator, create_user):
    assert_refused(register_passkey(client, create_user(), authenticator))


def test_credential_id_must_be_the_attested_one(client, user):
    credential = create_credential(client, user, Authenticator()) | {
        "id": encode_base64url(b"other")
    }
    assert_refused(post_credential(client, user, credential))


@pytest.mark.parametrize(
    ("sign_counts", "expected_status"),
    [((0, 0), 200), ((1, 2**32 - 1), 200), ((5, 5), 400), ((5, 0), 400)],
)
def test_nonzero_signature_counter_must_rise(client, authenticator, sign_counts, expected_status):
    for sign_count in sign_counts:
        authenticator.sign_count = sign_count
        response = sign_in_with_passkey(client, authenticator)
    assert response.status_code == expected_status


def test_corrupted_attestation_raises_only_api_errors(settings):
    authenticator = Authenticator(ec.derive_private_key(2, ec.SECP256R1()))
    authenticator.credential_id = bytes(16)
    credential = RegistrationCredential.model_validate(
        authenticator.create_credential({"challenge": "", "user": {"id": ""}})
    )
    original = credential.response.attestation_object
    candidates = [cbor2.dumps(value) for value in (None, [], {"authData": "text"}, {"authData": 1})]
    for index in range(len(original)):
        candidates.append(original[:index])
        candidates += [
            original[:index] + bytes([byte]) + original[index + 1 :] for byte in range(256)
        ]
    error_codes = set()
    for candidate in candidates:
        credential.response.attestation_object = candidate
        try:
            verify_attestation(settings, credential)
        except ApiError as error:
            error_codes.add(error.code)
    assert error_codes == {"invalid_passkey"}


def test_options_exclude_registered_credentials(client, user, authenticator):
    options = client.post("/passkeys/options", headers=user.headers).json()
    expected_id = encode_base64url(authenticator.credential_id)
    assert options["excludeCredentials"] == [{"type": "public-key", "id": expected_id}]


def test_passkey_count_is_limited(client, user):
    for _ in range(20):
        register_passkey(client, user, Authenticator()).raise_for_status()
    response = client.post("/passkeys/options", headers=user.headers)
    assert response.json()["errorCode"] == "limit_reached"


def test_list_shows_name_and_last_use(client, user, authenticator):
    sign_in_with_passkey(client, authenticator)
    [passkey] = client.get("/passkeys", headers=user.headers).json()
    assert passkey["name"] == "Phone"
    assert passkey["lastUsedAt"] is not None


def test_removed_passkey_no_longer_signs_in(client, user, authenticator):
    [passkey] = client.get("/passkeys", headers=user.headers).json()
    client.delete(f"/passkeys/{passkey['id']}", headers=user.headers)
    assert_refused(sign_in_with_passkey(client, authenticator))


@pytest.mark.usefixtures("authenticator")
def test_another_user_can_neither_list_nor_remove_a_passkey(client, user, create_user):
    [passkey] = client.get("/passkeys", headers=user.headers).json()
    headers = create_user().headers
    assert client.get("/passkeys", headers=headers).json() == []
    assert client.delete(f"/passkeys/{passkey['id']}", headers=headers).status_code == 404


def test_account_deletion_removes_passkeys(client, user, authenticator):
    client.delete("/account", headers=user.headers)
    assert_refused(sign_in_with_passkey(client, authenticator))
