"""Messages arrive in order, so a later message proves that an earlier one was withheld."""

import asyncio

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlmodel import text
from starlette.testclient import WebSocketDenialResponse

from conteo.main import create_app
from conteo.realtime import subscriptions
from conteo.realtime.lifespan import LISTENER_APPLICATION_NAME
from conteo.realtime.schemas import CloseCode
from tests.support.crews import (
    ADMIN_HEADERS,
    MARKER_TITLE,
    CrewClient,
    block_user,
    create_crew,
    create_reports,
    delete_account,
    suspend_user,
)


def receive_message(socket):
    """Skips the markers of sockets that were opened later."""
    while (message := socket.receive_json()).get("event", {}).get("title") == MARKER_TITLE:
        pass
    return message


def receive_close_code(socket):
    """Fails if any message precedes the close frame."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_message(socket)
    return disconnect.value.code


def connect_through(client, crew):
    return CrewClient(client, crew.id, crew.invite_code, crew.owner)


def stall_posts_to(app, user):
    """Wraps `app` so that sending a post to `user` never ends, as with a full TCP buffer."""
    header = (b"authorization", user.headers["Authorization"].encode())

    async def stalling_app(scope, receive, send):
        async def send_or_stall(message):
            if "post.created" in message.get("text", "") and header in scope["headers"]:
                await asyncio.Event().wait()
            await send(message)

        await app(scope, receive, send_or_stall)

    return stalling_app


def test_post_created_carries_post_larger_than_notify_payload(crew, owner, member):
    with crew.open_socket(member) as socket:
        post = crew.create_post(owner, "💃" * 2000, attachmentId=crew.upload_note(owner))
        assert receive_message(socket) == {"type": "post.created", "post": post}


def test_event_created_carries_event(crew, owner, member):
    with crew.open_socket(member) as socket:
        event = crew.create_event(owner)
        assert receive_message(socket) == {"type": "event.created", "event": event}


def test_third_report_sends_post_hidden(client, crew, owner, member, reporters):
    post = crew.create_post(member, threadKey="song")
    with crew.open_socket(owner) as socket:
        create_reports(client, reporters, "post", post["id"])
        expected = {"type": "post.hidden", "postId": post["id"], "threadKey": "song"}
        assert receive_message(socket) == expected


def test_deletion_sends_post_hidden(crew, owner, member):
    post = crew.create_post(member)
    with crew.open_socket(owner) as socket:
        crew.send(member, "DELETE", f"/posts/{post['id']}")
        expected = {"type": "post.hidden", "postId": post["id"], "threadKey": None}
        assert receive_message(socket) == expected


def test_restored_post_sends_crew_changed(client, crew, owner, member, reporters):
    report, *_ = create_reports(client, reporters, "post", crew.create_post(member)["id"])
    with crew.open_socket(owner) as socket:
        client.post(f"/admin/reports/{report['id']}/dismiss", headers=ADMIN_HEADERS)
        assert receive_message(socket) == {"type": "crew.changed"}


@pytest.mark.parametrize("remove_author", [suspend_user, delete_account])
def test_removal_of_former_members_posts_sends_crew_changed(
    client, crew, owner, member, remove_author
):
    crew.create_post(member)
    crew.send(member, "DELETE", "/membership")
    with crew.open_socket(owner) as socket:
        remove_author(client, member)
        crew.create_post(owner)
        assert receive_message(socket) == {"type": "crew.changed"}


def test_post_reaches_socket_on_another_worker(services, crew, owner, member):
    with (
        TestClient(create_app(services)) as other_worker,
        connect_through(other_worker, crew).open_socket(member) as socket,
    ):
        post = crew.create_post(owner)
        assert receive_message(socket)["post"] == post


def test_socket_gets_nothing_from_another_crew(client, crew, owner):
    other_crew = create_crew(client, owner)
    with crew.open_socket(owner) as socket:
        other_crew.create_post(owner, "elsewhere")
        crew.create_post(owner, "here")
        assert receive_message(socket)["post"]["body"] == "here"


def test_block_applies_to_blockers_open_socket_alone(client, crew, owner, member):
    with crew.open_socket(owner) as blocker_socket, crew.open_socket(member) as other_socket:
        block_user(client, owner, member)
        crew.create_post(member, "blocked")
        crew.create_post(owner, "visible")
        assert receive_message(blocker_socket)["post"]["body"] == "visible"
        assert receive_message(other_socket)["post"]["body"] == "blocked"


@pytest.mark.parametrize("path", ["/members/{member_id}", ""], ids=["removal", "crew_deletion"])
def test_owners_deletion_closes_members_socket(crew, owner, member, path):
    with crew.open_socket(member) as socket:
        crew.send(owner, "DELETE", path.format(member_id=member.id))
        assert receive_close_code(socket) == CloseCode.ACCESS_ENDED


def test_suspension_closes_socket(client, crew, member):
    with crew.open_socket(member) as socket:
        suspend_user(client, member)
        assert receive_close_code(socket) == CloseCode.ACCESS_ENDED


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
def test_revocation_closes_socket(client, crew, member, method, path):
    with crew.open_socket(member) as socket:
        client.request(method, path, headers=member.headers).raise_for_status()
        assert receive_close_code(socket) == CloseCode.SESSION_REVOKED


def test_expired_session_gets_no_further_message(crew, member, clock, create_user):
    with crew.open_socket(member) as socket:
        clock.advance(days=366)
        crew.add_member(create_user())
        assert receive_close_code(socket) == CloseCode.SESSION_REVOKED


def test_token_in_url_is_refused(client, crew, member):
    url = f"/crews/{crew.id}/socket?token={member.token}"
    with pytest.raises(WebSocketDenialResponse) as denial, client.websocket_connect(url):
        pass
    assert denial.value.status_code == 401


def test_slow_client_is_dropped_and_delays_nobody(services, crew, owner, member, monkeypatch):
    monkeypatch.setattr(subscriptions, "MAX_QUEUED_MESSAGE_COUNT", 8)
    with TestClient(stall_posts_to(create_app(services), member)) as worker:
        worker_crew = connect_through(worker, crew)
        with worker_crew.open_socket(member) as slow, worker_crew.open_socket(owner) as fast:
            for _ in range(10):
                post = crew.create_post(owner)
                assert receive_message(fast)["post"] == post
            assert receive_close_code(slow) == CloseCode.CLIENT_TOO_SLOW


def test_open_sockets_hold_no_pooled_connection(services, settings, crew, owner):
    settings.database_pool_size = 1
    with TestClient(create_app(services)) as worker:
        worker_crew = connect_through(worker, crew)
        with worker_crew.open_socket(owner), worker_crew.open_socket(owner):
            assert worker_crew.list_bodies(owner) == []


def test_realtime_recovers_after_losing_listener_connection(crew, owner, database):
    with crew.open_socket(owner) as socket:
        database.exec(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = :name"
            ),
            params={"name": LISTENER_APPLICATION_NAME},
        )
        assert receive_close_code(socket) == CloseCode.SERVICE_RESTART
    with crew.open_socket(owner) as socket:
        post = crew.create_post(owner)
        assert receive_message(socket)["post"] == post
