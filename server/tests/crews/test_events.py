from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.crews import EVENT, get_error_code


def test_start_is_stored_as_an_instant(crew, owner, member):
    crew.create_event(member, startsAt="2027-01-14T19:30:00-05:00")
    assert crew.read(owner, "/events")[0]["startsAt"] == "2027-01-15T00:30:00Z"


def test_list_is_ordered_and_limited_to_range(crew, owner):
    for day in (30, 7, 14, 21):
        crew.create_event(owner, title=str(day), startsAt=f"2027-01-{day:02}T19:00:00Z")
    time_range = {"from": "2027-01-14T19:00:00Z", "to": "2027-01-30T19:00:00Z"}
    assert [event["title"] for event in crew.read(owner, "/events", **time_range)] == ["14", "21"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"title": " "}, "invalid_request"),
        ({"startsAt": "2027-01-14T19:30:00"}, "invalid_request"),
        ({"startsAt": "0001-01-01T00:00:00+14:00"}, "invalid_request"),
        ({"startsAt": "9999-12-31T23:59:59-12:00"}, "invalid_request"),
        ({"place": "Kurwa club"}, "blocked_word"),
    ],
)
def test_create_rejects_bad_event(crew, owner, fields, expected_code):
    assert get_error_code(crew.send(owner, "POST", "/events", json=EVENT | fields)) == expected_code


def test_simultaneous_retries_create_one_event(crew, owner):
    client_id = str(uuid4())
    events = run_concurrently(lambda _: crew.create_event(owner, clientId=client_id), range(5))
    assert crew.read(owner, "/events") * 5 == events


def test_retry_with_corrected_fields_updates_the_event(crew, owner):
    client_id = str(uuid4())
    event = crew.create_event(owner, clientId=client_id)
    crew.create_event(owner, clientId=client_id, title="Full run")
    assert crew.read(owner, "/events") == [event | {"title": "Full run"}]


def test_client_id_is_scoped_to_creator(crew, owner, member):
    client_id = str(uuid4())
    for creator in (owner, member):
        crew.create_event(creator, clientId=client_id)
    assert len(crew.read(owner, "/events")) == 2


@pytest.mark.parametrize("editor", ["member", "owner"])
def test_creator_and_owner_edit_event(crew, member, editor, request):
    event = crew.create_event(member)
    edited = EVENT | {"title": "Full run", "place": ""}
    crew.send(request.getfixturevalue(editor), "PUT", f"/events/{event['id']}", json=edited)
    assert crew.read(member, "/events") == [event | {"title": "Full run", "place": None}]


def test_creator_deletes_event(crew, member):
    crew.send(member, "DELETE", f"/events/{crew.create_event(member)['id']}")
    assert crew.read(member, "/events") == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_member_cannot_change_others_event(crew, owner, member, method):
    response = crew.send(member, method, f"/events/{crew.create_event(owner)['id']}", json=EVENT)
    assert get_error_code(response) == "owner_required"


def test_ics_has_utc_start_and_escaped_text(crew, owner, member):
    event = crew.create_event(owner, title="Run; twice, a\\b\nEND:VEVENT")
    response = crew.send(member, "GET", f"/events/{event['id']}/ics")
    lines = response.text.split("\r\n")
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert {"DTSTART:20270114T193000Z", r"SUMMARY:Run\; twice\, a\\b END:VEVENT"} < set(lines)


def test_ics_folds_long_lines_between_characters(crew, owner):
    event = crew.create_event(owner, place="연습실" * 40)
    text = crew.send(owner, "GET", f"/events/{event['id']}/ics").text
    assert max(len(line.encode()) for line in text.split("\r\n")) <= 75
    assert f"LOCATION:{'연습실' * 40}\r\n" in text.replace("\r\n ", "")
