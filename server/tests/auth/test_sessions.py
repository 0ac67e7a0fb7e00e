import jwt
import pytest

from conteo.accounts.models import User
from tests.support.sign_in import sign_in
from tests.support.users import create_bearer_headers


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_token_subject_is_the_auth_subject(user, database):
    assert read_claims(user.token)["sub"] == database.get(User, user.id).auth_subject


def test_sign_out_revokes_only_that_token(client, mail_outbox, user):
    other_device_headers = sign_in(client, mail_outbox, user.email)
    client.post("/auth/sign-out", headers=user.headers)
    assert client.get("/account", headers=user.headers).status_code == 401
    assert client.get("/account", headers=other_device_headers).status_code == 200


def test_expired_token_is_refused(client, user, clock):
    clock.advance(days=366)
    assert client.get("/account", headers=user.headers).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("another-key-" * 4, "HS256"), (None, "none")])
def test_token_not_signed_by_the_server_is_refused(client, user, key, algorithm):
    token = jwt.encode(read_claims(user.token), key, algorithm)
    assert client.get("/account", headers=create_bearer_headers(token)).status_code == 401


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Basic abc", b"Bearer \xff\xfe"])
def test_malformed_authorization_header_is_refused(client, header):
    assert client.get("/account", headers={"Authorization": header}).status_code == 401


def test_authenticated_response_is_kept_out_of_http_caches(client, user):
    assert client.get("/account", headers=user.headers).headers["Cache-Control"] == "no-store"
