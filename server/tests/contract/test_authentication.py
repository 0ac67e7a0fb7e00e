import pytest

from conteo.main import create_api
from tests.contract.operations import DOCUMENT, OPERATIONS
from tests.support.crews import ADMIN_HEADERS

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/passkey/options",
    "POST /auth/passkey/verify",
    "POST /notifications/apple",
}
PROTECTED_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]


def find_unprotected(client, operations, **request):
    """Returns the operations that answer anything but a 401 with its error code."""
    assert operations
    unprotected = []
    for operation in operations:
        response = client.request(operation.method, operation.create_url(), **request)
        if response.status_code != 401 or response.json()["errorCode"] != "unauthorized":
            unprotected.append(str(operation))
    return unprotected


def test_openapi_file_is_current():
    assert create_api().openapi() == DOCUMENT, "run `npm run api:generate`"


def test_only_the_listed_operations_are_public():
    assert {str(item) for item in OPERATIONS if item.security_scheme is None} == PUBLIC_OPERATIONS


def test_every_other_operation_answers_401_without_a_token(client):
    assert find_unprotected(client, PROTECTED_OPERATIONS) == []


def test_every_other_operation_answers_401_with_a_wrong_token(client):
    request = {"headers": {"Authorization": b"Bearer wr\xf6ng"}, "params": {"token": "wröng"}}
    assert find_unprotected(client, PROTECTED_OPERATIONS, **request) == []


def test_every_other_operation_answers_401_with_a_revoked_token(client, user):
    client.post("/auth/sign-out", headers=user.headers)
    assert find_unprotected(client, PROTECTED_OPERATIONS, headers=user.headers) == []


@pytest.mark.parametrize("scheme", ["SessionToken", "AdminToken"])
def test_credential_opens_only_its_own_scheme(client, user, scheme):
    headers = user.headers if scheme == "SessionToken" else ADMIN_HEADERS
    others = [item for item in PROTECTED_OPERATIONS if item.security_scheme != scheme]
    assert find_unprotected(client, others, headers=headers) == []
