from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import event

from conteo.crews import post_routes
from tests.support.concurrency import run_concurrently
from tests.support.crews import VIDEO_ID, block_user, create_crew, get_error_code, read_json


def test_feed_lists_newest_first_with_author_and_role(crew, owner, member):
    posts = [crew.create_post(owner), crew.create_post(member)]
    assert crew.read(member, "/posts") == {"items": posts[::-1], "nextCursor": None}
    assert [post["author"] for post in posts] == [
        {"id": str(owner.id), "handle": "marisol", "role": "owner"},
        {"id": str(member.id), "handle": "diego_on2", "role": "member"},
    ]


def test_cursor_is_stable_when_posts_arrive_between_pages(crew, owner):
    for body in "abcd":
        crew.create_post(owner, body)
    cursor = crew.read(owner, "/posts", limit=2)["nextCursor"]
    crew.create_post(owner, "e")
    page = crew.read(owner, "/posts", limit=2, cursor=cursor)
    assert ([post["body"] for post in page["items"]], page["nextCursor"]) == (["b", "a"], None)


@pytest.mark.parametrize(
    "parameters", [{"cursor": "abc"}, {"cursor": "9" * 30}, {"limit": 0}, {"threadKey": "a\0"}]
)
def test_feed_rejects_bad_parameters(crew, owner, parameters):
    assert crew.send(owner, "GET", "/posts", params=parameters).status_code == 422


def test_feed_query_count_does_not_grow_with_posts(client, crew, owner, reporters):
    for author in reporters:
        crew.create_note_post(author)
    statements = []
    engine = client.app.state.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))
    crew.read(owner, "/posts")
    assert len(statements) == 2


def test_body_limit_counts_characters_not_bytes(crew, owner):
    assert crew.create_post(owner, "💃" * 2000)["body"] == "💃" * 2000


@pytest.mark.parametrize("body", ["", " \n ", "a" * 2001, "a\0b"], ids=range(4))
def test_post_rejects_bad_body(crew, owner, body):
    assert get_error_code(crew.send_post(owner, body)) == "invalid_request"


def test_word_filter_applies_to_body(crew, owner, settings):
    settings.blocked_words = ["reggaeton"]
    assert get_error_code(crew.send_post(owner, "¡REGGAETÓN!")) == "blocked_word"


@pytest.mark.parametrize(
    ("song_title", "expected_title"), [("Kurwa (Remix)", None), ("Luna\x7fLlena", "Luna Llena")]
)
def test_song_title_does_not_prevent_a_post(crew, owner, song_title, expected_title):
    crew.create_post(owner, threadKey="song", threadTitle=song_title)
    assert crew.read(owner, "/threads")["items"][0]["title"] == expected_title


def test_first_post_requires_accepted_rules(client, crew, create_user):
    newcomer = crew.add_member(create_user(rules_accepted_at=None))
    assert get_error_code(crew.send_post(newcomer)) == "rules_not_accepted"
    client.post("/account/rules", headers=newcomer.headers)
    assert crew.send_post(newcomer).is_success


def test_simultaneous_retries_create_one_post(crew, owner):
    fields = {"clientId": str(uuid4()), "attachmentId": crew.upload_note(owner)}
    posts = run_concurrently(lambda _: crew.create_post(owner, **fields), range(8))
    assert crew.read(owner, "/posts")["items"] * 8 == posts


def test_client_id_is_scoped_to_author(crew, owner, member):
    client_id = str(uuid4())
    crew.create_post(owner, "first", clientId=client_id)
    assert crew.create_post(member, "second", clientId=client_id)["body"] == "second"


def test_client_id_from_another_crew_conflicts(client, crew, owner):
    client_id = str(uuid4())
    create_crew(client, owner).create_post(owner, clientId=client_id)
    assert get_error_code(crew.send_post(owner, clientId=client_id)) == "conflict"


def test_rate_limit_refuses_new_post_but_not_retry(crew, owner, monkeypatch):
    monkeypatch.setattr(post_routes, "POST_LIMIT", replace(post_routes.POST_LIMIT, max_count=1))
    client_id = str(uuid4())
    post = crew.create_post(owner, clientId=client_id)
    assert get_error_code(crew.send_post(owner)) == "rate_limited"
    assert read_json(crew.send_post(owner, clientId=client_id)) == post


@pytest.mark.parametrize("deleter", ["member", "owner"])
def test_author_and_owner_delete_post(crew, member, deleter, request):
    post = crew.create_post(member)
    crew.send(request.getfixturevalue(deleter), "DELETE", f"/posts/{post['id']}")
    assert crew.list_bodies(member) == []


def test_member_cannot_delete_others_post(crew, owner, member):
    post = crew.create_post(owner)
    assert get_error_code(crew.send(member, "DELETE", f"/posts/{post['id']}")) == "owner_required"


def test_board_and_threads_are_separate(crew, owner):
    crew.create_post(owner, "board")
    crew.create_post(owner, "video", threadKey=VIDEO_ID)
    crew.create_post(owner, "song", threadKey="ab" * 32)
    assert crew.list_bodies(owner) == ["board"]
    assert crew.list_bodies(owner, threadKey=VIDEO_ID) == ["video"]


def test_threads_show_first_title_count_and_last_activity(crew, owner, member):
    crew.create_post(owner, "board")
    crew.create_post(owner, threadKey="song", threadTitle="Dímelo Bajito")
    crew.create_post(owner, threadKey=VIDEO_ID, threadTitle="Turn combo")
    reply = crew.create_post(member, threadKey="song", threadTitle="track01")
    threads = crew.read(owner, "/threads")["items"]
    assert [thread["title"] for thread in threads] == ["Dímelo Bajito", "Turn combo"]
    assert threads[0] == {
        "threadKey": "song",
        "title": "Dímelo Bajito",
        "postCount": 2,
        "lastActivityAt": reply["createdAt"],
        "lastPost": reply,
    }


def test_threads_page_by_cursor(crew, owner):
    for thread_key in "abc":
        crew.create_post(owner, threadKey=thread_key)
    cursor = crew.read(owner, "/threads", limit=2)["nextCursor"]
    page = crew.read(owner, "/threads", limit=2, cursor=cursor)
    assert ([thread["threadKey"] for thread in page["items"]], page["nextCursor"]) == (["a"], None)


def test_threads_carry_nothing_from_blocked_author(client, crew, owner, member):
    crew.create_post(member, threadKey="song", threadTitle="Rude title")
    post = crew.create_post(owner, threadKey="song", threadTitle="Luna de Papel")
    crew.create_post(member, threadKey="song")
    crew.create_post(member, threadKey="other")
    block_user(client, owner, member)
    [thread] = crew.read(owner, "/threads")["items"]
    assert (thread["title"], thread["postCount"], thread["lastPost"]) == ("Luna de Papel", 1, post)
