"""Walks every route under /crews/{crewId} in the OpenAPI file, so a new one is covered at once."""

from uuid import uuid4

import pytest
from starlette.testclient import WebSocketDenialResponse

from conteo.main import create_api
from tests.support.crews import EVENT, create_crew, get_error_code, send_report, suspend_user
from tests.support.notes import encode_note

CREW_ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    if path.startswith("/crews/{crewId}")
    for method in operations
]
CHILD_ROUTES = [(method, path) for method, path in CREW_ROUTES if path.count("{") > 1]


@pytest.fixture
def ids(crew, member):
    post = crew.create_note_post(member)
    return {
        "crewId": crew.id,
        "userId": str(member.id),
        "postId": post["id"],
        "attachmentId": post["attachment"]["id"],
        "eventId": crew.create_event(member)["id"],
    }


@pytest.fixture(params=["stranger", "removed_member", "former_member"])
def outsider(request, client, crew, owner, user):
    create_crew(client, user, "A crew of their own")
    if request.param == "removed_member":
        crew.send(owner, "DELETE", f"/members/{crew.add_member(user).id}").raise_for_status()
    if request.param == "former_member":
        crew.send(crew.add_member(user), "DELETE", "/membership").raise_for_status()
    return user


def send_valid_request(client, user, method, path, ids):
    if path.endswith("/attachments"):
        body = {"files": {"file": ("a.dancenote", encode_note())}}
    else:
        body = {"json": EVENT | {"name": "Renamed", "body": "Hello", "userId": ids["userId"]}}
    return client.request(method, path.format(**ids), headers=user.headers, **body)


def get_socket_denial_code(crew, user):
    with pytest.raises(WebSocketDenialResponse) as denial, crew.open_socket(user):
        pass
    return get_error_code(denial.value)


@pytest.mark.parametrize(("method", "path"), CREW_ROUTES)
def test_owner_succeeds_with_the_request_that_outsiders_send(client, owner, ids, method, path):
    assert send_valid_request(client, owner, method, path, ids).is_success


def test_outsider_cannot_tell_crew_from_missing_one(client, outsider, ids):
    for method, path in CREW_ROUTES:
        response = send_valid_request(client, outsider, method, path, ids)
        missing = send_valid_request(client, outsider, method, path, ids | {"crewId": uuid4()})
        assert (response.status_code, response.json()) == (404, missing.json()), (method, path)


def test_own_crew_gives_no_access_to_children_of_another(client, user, ids):
    mixed_ids = ids | {"crewId": create_crew(client, user).id}
    for method, path in CHILD_ROUTES:
        response = send_valid_request(client, user, method, path, mixed_ids)
        assert response.status_code == 404, (method, path)


def test_own_crew_lists_nothing_of_another(client, crew, member, user, ids):
    crew.create_post(member, threadKey="song")
    own_crew = create_crew(client, user)
    assert own_crew.list_bodies(user) == own_crew.list_bodies(user, threadKey="song") == []
    assert own_crew.read(user, "/threads")["items"] == own_crew.read(user, "/events") == []


def test_outsider_cannot_report_post(client, outsider, ids):
    assert send_report(client, outsider, "post", ids["postId"]).status_code == 404


def test_outsider_cannot_open_socket(crew, outsider):
    assert get_socket_denial_code(crew, outsider) == "not_found"


def test_suspended_owner_gets_nothing(client, crew, owner, ids):
    suspend_user(client, owner)
    codes = {
        get_error_code(send_valid_request(client, owner, *route, ids)) for route in CREW_ROUTES
    }
    assert codes == {get_socket_denial_code(crew, owner)} == {"account_suspended"}
