import json

import pytest

from conteo.accounts.models import User
from conteo.dependencies import DatabaseSession
from conteo.logs import redact_exception
from conteo.main import create_app

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BYTES = 3 * 1024 * 1024 + 1


@pytest.fixture
def app(services):
    """Not the shared app, because tests here add routes."""
    return create_app(services)


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/missing", "not_found"), ("PUT", "/health", "method_not_allowed")],
)
def test_routing_errors_have_codes(client, method, path, expected_code):
    assert client.request(method, path).json()["errorCode"] == expected_code


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"email": ' + b"9" * 5000 + b"}"],
    ids=["empty", "truncated", "binary", "deep", "long_integer"],
)
def test_malformed_json_is_an_invalid_request(client, content):
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)
    assert response.json()["errorCode"] == "invalid_request"


def test_validation_error_names_the_field_and_not_its_value(client):
    message = client.post("/auth/code", json={"email": "private\0"}).json()["message"]
    assert "body.email" in message
    assert "private" not in message


def test_overlong_text_is_refused_before_it_is_normalized(client):
    response = client.post("/auth/code", json={"email": "a" + "\u0301\u0316" * 5000})
    assert "at most 4096 characters" in response.json()["message"]


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client, is_chunked):
    body = b" " * OVERSIZED_BYTES
    content = iter([body]) if is_chunked else body
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)
    assert (response.status_code, response.json()["errorCode"]) == (413, "request_too_large")


def test_unexpected_exception_is_an_internal_error_without_details(client):
    @client.app.get("/failing")
    async def raise_error():
        raise RuntimeError("private")

    response = client.get("/failing")
    assert (response.status_code, response.json()["errorCode"]) == (500, "internal_error")
    assert "private" not in response.text


def test_failed_commit_is_not_answered_with_success(client, user):
    @client.app.post("/duplicate")
    async def add_duplicate_user(session: DatabaseSession):
        session.add(User(email=user.email))

    assert client.post("/duplicate").json()["errorCode"] == "conflict"


def test_logged_exception_has_its_types_and_no_message():
    error = RuntimeError("dancer@example.com")
    error.__cause__ = KeyError("dancer@example.com")
    logged = json.dumps(redact_exception(None, "error", {"exc_info": error}))
    assert "builtins.KeyError" in logged
    assert "dancer" not in logged
