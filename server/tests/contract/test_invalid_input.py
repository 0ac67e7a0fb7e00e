"""No body, query or uploaded note causes a server error, on any operation."""

import json
from urllib.parse import urlencode

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlmodel import delete

from conteo.rate_limit import RateLimitWindow
from tests.contract.operations import OPERATIONS
from tests.contract.samples import create_samples, list_node_paths, replace_node
from tests.support.crews import ADMIN_HEADERS, EVENT
from tests.support.notes import NOTE

EDGE_VALUES = [
    *("", " ", "a\0b", "\ud800", "\U0001f483" * 3000, "\u0661" * 6, "%s'\"{}\\\r\n"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *(-1, 2**31, 2**63, 10**400, 1e308, float("nan"), float("inf")),
    *(None, True, [], {"\ud800": "\0"}),
]
ANY_TEXT = st.text(st.characters() | st.characters(categories=["Cs", "Cc"]))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda children: st.lists(children) | st.dictionaries(ANY_TEXT, children),
    max_leaves=5,
)


def create_request_samples(operation):
    """Returns valid requests, each with the parts `query`, `body` and `note` that it takes."""
    parts = {}
    if query_schemas := operation.get_parameter_schemas("query"):
        parts["query"] = {"type": "object", "properties": query_schemas}
    if operation.body_schema:
        parts["body"] = operation.body_schema
    elif "requestBody" in operation.definition:
        return [{"note": NOTE}]
    return create_samples({"type": "object", "properties": parts}) if parts else []


def list_mutable_paths(sample):
    return [path for path in list_node_paths(sample) if path != ("query",)]


CASES = [
    pytest.param(operation, sample, id=str(operation))
    for operation in OPERATIONS
    for sample in create_request_samples(operation)
]


@pytest.fixture
def send_request(client, database, settings, owner, crew):
    """Sends as the crew's owner and resets the rate limits, so that input reaches the handler."""
    events_url = f"/crews/{crew.id}/events"
    event_id = client.post(events_url, json=EVENT, headers=owner.headers).json()["id"]

    def send(operation, parts):
        database.exec(delete(RateLimitWindow))
        query = {"token": settings.google_notification_token.get_secret_value()}
        url = operation.create_url({"crewId": crew.id, "eventId": event_id})
        url += "?" + urlencode(query | parts.get("query", {}), errors="surrogatepass")
        headers = ADMIN_HEADERS if operation.security_scheme == "AdminToken" else owner.headers
        if "note" in parts:
            files = {"file": ("note.dancenote", json.dumps(parts["note"]).encode())}
            return client.request(operation.method, url, headers=headers, files=files)
        return client.request(
            operation.method,
            url,
            headers=headers | {"Content-Type": "application/json"},
            content=json.dumps(parts["body"]) if "body" in parts else None,
        )

    return send


@pytest.mark.parametrize(("operation", "sample"), CASES)
def test_edge_value_in_any_field_causes_no_server_error(send_request, operation, sample):
    baseline = send_request(operation, sample)
    assert baseline.status_code not in (401, 403, 422), f"fix the sample: {baseline.text}"
    failures = [
        (path, ascii(value)[:40])
        for path in list_mutable_paths(sample)
        for value in EDGE_VALUES
        if send_request(operation, replace_node(sample, path, value)).status_code >= 500
    ]
    assert failures == []


@pytest.mark.parametrize(("operation", "sample"), CASES)
@hypothesis_settings(
    derandomize=True, max_examples=20, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(data=st.data())
def test_arbitrary_json_causes_no_server_error(send_request, operation, sample, data):
    path = data.draw(st.sampled_from(list_mutable_paths(sample)))
    request = replace_node(sample, path, data.draw(ANY_JSON))
    assert send_request(operation, request).status_code < 500
