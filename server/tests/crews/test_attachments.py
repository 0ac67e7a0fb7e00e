import json
from codecs import BOM_UTF8

import pytest
from sqlalchemy import event
from sqlmodel import select

from conteo.crews.jobs import delete_unused_attachments
from conteo.crews.models import Post
from conteo.crews.notes import MAX_NOTE_BYTES
from conteo.errors import ApiError, ErrorCode
from tests.support.crews import block_user, create_crew, create_reports, get_error_code, read_json
from tests.support.notes import FORMATION, NOTE, NOTE_GRID, encode_note
from tests.support.processes import SERVER_DIRECTORY

APP_FIXTURE_PATH = SERVER_DIRECTORY.parent / "test-support" / "fixtures" / "version-1.dancenote"
INVALID_NOTES = {
    "audio": b"ID3\x04\x00\x00\xff\xfb\x90\x00" * 100,
    "empty": b"",
    "truncated": encode_note()[:-20],
    "deep_nesting": b"[" * 100_000,
    "newer_version": encode_note(version=2),
    "memo_outside_grid": encode_note(memos=[{"beatIndex": 100, "text": "Turn"}]),
    "repeated_memo": encode_note(memos=NOTE["memos"] * 2),
    "long_memo": encode_note(memos=[{"beatIndex": 0, "text": "a" * 201}]),
    "unordered_phrases": encode_note(grid=NOTE_GRID | {"phraseStarts": [32, 0, 68]}),
    "missing_phrase_name": encode_note(grid=NOTE_GRID | {"phraseNames": [None]}),
    "dense_beats": encode_note(grid=NOTE_GRID | {"beatTimesMs": list(range(100))}),
    "repeated_keyframe": encode_note(
        formation=FORMATION | {"keyframes": FORMATION["keyframes"] * 2}
    ),
    "misordered_dancers": encode_note(
        formation=FORMATION | {"dancers": FORMATION["dancers"][::-1]}
    ),
}


def count_files(services):
    return len(list(services.object_store.directory.iterdir()))


async def fail_as_unreachable(*_):
    raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The S3 request failed.")


def post_and_download(crew, user, content):
    attachment_id = read_json(crew.send_upload(user, content))["id"]
    crew.create_post(user, attachmentId=attachment_id)
    return crew.send(user, "GET", f"/attachments/{attachment_id}")


def test_feed_carries_summary_of_attached_note(crew, owner, member):
    attachment_id = crew.upload_note(owner)
    crew.create_post(owner, "", attachmentId=attachment_id)
    assert crew.read(member, "/posts")["items"][0]["attachment"] == {
        "id": attachment_id,
        "slotName": "Footwork drill",
        "songTitle": "Dímelo Bajito",
        "fingerprint": NOTE["fingerprint"],
        "style": "bachata",
        "bpm": 120,
        "phraseBeatCounts": [32, 36, 32],
    }


def test_each_post_carries_only_its_own_note(crew, owner):
    posts = [crew.create_note_post(owner), crew.create_post(owner), crew.create_note_post(owner)]
    assert crew.read(owner, "/posts")["items"] == posts[::-1]
    assert posts[1]["attachment"] is None


@pytest.mark.parametrize(
    "content",
    [encode_note(), BOM_UTF8 + encode_note(), encode_note(audio="SUQzBAAA" * 1000)],
    ids=["plain", "byte_order_mark", "unknown_key"],
)
def test_member_downloads_the_note_and_nothing_else(crew, owner, member, content):
    attachment_id = read_json(crew.send_upload(owner, content))["id"]
    crew.create_post(owner, attachmentId=attachment_id)
    assert crew.read(member, f"/attachments/{attachment_id}") == NOTE


def test_apps_example_note_is_returned_unchanged(crew, owner):
    content = APP_FIXTURE_PATH.read_bytes()
    assert post_and_download(crew, owner, content).json() == json.loads(content)


@pytest.mark.parametrize("field", ["title", "slotName"])
def test_control_character_in_a_name_becomes_a_space_as_in_the_app(crew, owner, field):
    content = encode_note(**{field: "Luna\0de\x7fPapel"})
    assert post_and_download(crew, owner, content).json()[field] == "Luna de Papel"


def test_half_of_an_emoji_does_not_invalidate_the_note(crew, owner):
    content = encode_note(memos=[{"beatIndex": 0, "text": "Turn \ud83d"}])
    assert post_and_download(crew, owner, content).json()["memos"][0]["text"] == "Turn ?"


def test_stored_note_is_no_larger_than_the_upload(crew, owner):
    positions = [{"dancerId": dancer["id"], "x": 0, "y": 1} for dancer in FORMATION["dancers"]]
    formation = FORMATION | {"keyframes": [{"beatIndex": 0, "positions": positions}]}
    note = NOTE | {"formation": formation}
    content = json.dumps(note, ensure_ascii=False, separators=(",", ":")).encode()
    assert len(post_and_download(crew, owner, content).content) <= len(content)


@pytest.mark.parametrize("content", INVALID_NOTES.values(), ids=INVALID_NOTES)
def test_invalid_note_is_not_stored(crew, owner, services, content):
    assert get_error_code(crew.send_upload(owner, content)) == "invalid_note"
    assert count_files(services) == 0


def test_note_size_is_limited(crew, owner):
    content = encode_note().ljust(MAX_NOTE_BYTES)
    assert crew.send_upload(owner, content).is_success
    assert get_error_code(crew.send_upload(owner, content + b" ")) == "request_too_large"


def test_word_filter_applies_to_slot_name(crew, owner):
    assert get_error_code(crew.send_upload(owner, encode_note(slotName="kurwa"))) == "blocked_word"


def test_feed_omits_song_title_with_blocked_word(crew, owner):
    attachment_id = read_json(crew.send_upload(owner, encode_note(title="Kurwa (Remix)")))["id"]
    assert crew.create_post(owner, attachmentId=attachment_id)["attachment"]["songTitle"] == "…"


def test_worker_deletes_file_of_upload_that_timed_out(
    crew, owner, services, run_job, clock, monkeypatch
):
    put_object = services.object_store.put

    async def put_then_fail(key, content):
        await put_object(key, content)
        await fail_as_unreachable()

    monkeypatch.setattr(services.object_store, "put", put_then_fail)
    crew.send_upload(owner, encode_note())
    clock.advance(hours=25)
    run_job(delete_unused_attachments)
    assert count_files(services) == 0


@pytest.mark.parametrize("method_name", ["put", "get", "delete"])
def test_request_holds_no_connection_while_it_waits_for_the_store(
    client, crew, member, services, monkeypatch, method_name
):
    pool = client.app.state.database.engine.pool
    store_method = getattr(services.object_store, method_name)
    connection_counts = []

    async def count_connections(*arguments):
        connection_counts.append(pool.checkedout())
        return await store_method(*arguments)

    monkeypatch.setattr(services.object_store, method_name, count_connections)
    post_and_download(crew, member, encode_note())
    client.delete("/account", headers=member.headers)
    assert connection_counts == [0]


def test_upload_reports_unreachable_store(crew, owner, services, monkeypatch):
    monkeypatch.setattr(services.object_store, "put", fail_as_unreachable)
    assert get_error_code(crew.send_upload(owner, encode_note())) == "service_unavailable"


def test_post_cannot_take_another_users_upload(crew, owner, member):
    assert crew.send_post(member, attachmentId=crew.upload_note(owner)).status_code == 404


def test_post_cannot_take_upload_from_another_crew(client, crew, owner):
    attachment_id = create_crew(client, owner).upload_note(owner)
    assert crew.send_post(owner, attachmentId=attachment_id).status_code == 404


def test_upload_serves_one_post(crew, owner):
    attachment_id = crew.create_note_post(owner)["attachment"]["id"]
    assert crew.send_post(owner, attachmentId=attachment_id).status_code == 404


def test_note_of_hidden_post_is_unavailable(client, crew, owner, member, reporters):
    post = crew.create_note_post(member)
    create_reports(client, reporters, "post", post["id"])
    assert crew.send(owner, "GET", f"/attachments/{post['attachment']['id']}").status_code == 404


def test_note_of_blocked_author_is_unavailable(client, crew, owner, member):
    post = crew.create_note_post(member)
    block_user(client, owner, member)
    assert crew.send(owner, "GET", f"/attachments/{post['attachment']['id']}").status_code == 404


@pytest.mark.parametrize("path", ["/posts/{post_id}", ""], ids=["post", "crew"])
def test_worker_deletes_note_of_deleted_parent(crew, owner, services, run_job, path):
    crew.send(owner, "DELETE", path.format(post_id=crew.create_note_post(owner)["id"]))
    run_job(delete_unused_attachments)
    assert count_files(services) == 0


def test_worker_keeps_unposted_upload_for_a_day(crew, owner, services, run_job, clock):
    crew.create_note_post(owner)
    crew.upload_note(owner)
    run_job(delete_unused_attachments)
    assert count_files(services) == 2
    clock.advance(hours=25)
    run_job(delete_unused_attachments)
    assert count_files(services) == 1


def test_account_deletion_deletes_notes_at_once(client, crew, owner, member, services):
    crew.create_note_post(owner)
    crew.create_note_post(member)
    client.delete("/account", headers=member.headers).raise_for_status()
    assert count_files(services) == 1


def test_failed_account_deletion_keeps_notes(client, crew, member, services, database):
    def fail_commit(_connection):
        raise ConnectionError

    crew.create_note_post(member)
    event.listen(client.app.state.database.engine.sync_engine, "commit", fail_commit)
    client.delete("/account", headers=member.headers)
    assert (len(database.exec(select(Post)).all()), count_files(services)) == (1, 1)


def test_worker_finishes_account_deletion_after_store_outage(
    client, crew, member, services, run_job, monkeypatch
):
    crew.create_note_post(member)
    with monkeypatch.context() as patch:
        patch.setattr(services.object_store, "delete", fail_as_unreachable)
        client.delete("/account", headers=member.headers).raise_for_status()
    run_job(delete_unused_attachments)
    assert count_files(services) == 0
