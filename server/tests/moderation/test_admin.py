import pytest

from tests.support.crews import (
    ADMIN_HEADERS,
    create_reports,
    get_error_code,
    list_grids,
    read_json,
    send_grid,
    share_grid,
    suspend_user,
)
from tests.support.notes import NOTE


@pytest.fixture
def post(crew, member):
    return crew.create_post(member, "Buy followers", attachmentId=crew.upload_note(member))


def list_reports(client, status="open"):
    return read_json(client.get("/admin/reports", params={"status": status}, headers=ADMIN_HEADERS))


def resolve_report(client, report, verdict):
    url = f"/admin/reports/{report['id']}/{verdict}"
    client.post(url, headers=ADMIN_HEADERS).raise_for_status()


def test_list_shows_content_of_each_target_type(client, owner, member, post):
    create_reports(client, [owner], "post", post["id"])
    create_reports(client, [owner], "user", member.id)
    create_reports(client, [owner], "grid", share_grid(client, member)["id"])
    assert [(report["content"], report["isHidden"]) for report in list_reports(client)] == [
        ("Buy followers", False),
        ("@diego_on2", None),
        ("Video k7Qe2mXb9Lw: 126 BPM, first beat at 400 ms, 3 phrases", False),
    ]


def test_report_keeps_content_of_deleted_post(client, crew, owner, member, post):
    [report] = create_reports(client, [owner], "post", post["id"])
    crew.send(member, "DELETE", f"/posts/{post['id']}")
    resolve_report(client, report, "action")
    assert list_reports(client, "actioned")[0]["content"] == "Buy followers"


def test_moderator_reads_note_only_once_reported(client, owner, post):
    url = f"/admin/attachments/{post['attachment']['id']}"
    assert client.get(url, headers=ADMIN_HEADERS).status_code == 404
    create_reports(client, [owner], "post", post["id"])
    assert read_json(client.get(url, headers=ADMIN_HEADERS)) == NOTE


def test_dismissal_restores_post_and_resolves_all_its_reports(client, crew, owner, post, reporters):
    resolve_report(client, create_reports(client, reporters, "post", post["id"])[0], "dismiss")
    assert crew.list_bodies(owner) == ["Buy followers"]
    assert (len(list_reports(client)), len(list_reports(client, "dismissed"))) == (0, 3)


def test_same_reporters_cannot_hide_restored_post(client, crew, owner, post, reporters):
    resolve_report(client, create_reports(client, reporters, "post", post["id"])[0], "dismiss")
    create_reports(client, reporters, "post", post["id"])
    assert crew.list_bodies(owner) == ["Buy followers"]


def test_user_can_be_reported_again_after_dismissal(client, owner, member):
    resolve_report(client, create_reports(client, [owner], "user", member.id)[0], "dismiss")
    assert create_reports(client, [owner], "user", member.id)[0]["status"] == "open"


def test_action_hides_post_with_one_report(client, crew, owner, post):
    resolve_report(client, create_reports(client, [owner], "post", post["id"])[0], "action")
    assert crew.list_bodies(owner) == []


def test_dismissing_late_report_keeps_actioned_post_hidden(client, crew, owner, post, reporters):
    resolve_report(client, create_reports(client, reporters, "post", post["id"])[0], "action")
    resolve_report(client, create_reports(client, [owner], "post", post["id"])[0], "dismiss")
    assert crew.list_bodies(owner) == []


def test_dismissing_actioned_report_reverses_the_action(client, crew, owner, post, reporters):
    report, *_ = create_reports(client, reporters, "post", post["id"])
    resolve_report(client, report, "action")
    resolve_report(client, report, "dismiss")
    assert crew.list_bodies(owner) == ["Buy followers"]


def test_dismissal_restores_grid(client, owner, member, reporters):
    grid = share_grid(client, member)
    resolve_report(client, create_reports(client, reporters, "grid", grid["id"])[0], "dismiss")
    assert len(list_grids(client, owner)) == 1


def test_suspension_hides_content_until_lifted(client, crew, owner, member, post):
    share_grid(client, member)
    suspend_user(client, member)
    assert (crew.list_bodies(owner), list_grids(client, owner)) == ([], [])
    client.delete(f"/admin/users/{member.id}/suspension", headers=ADMIN_HEADERS)
    assert (len(crew.list_bodies(owner)), len(list_grids(client, owner))) == (1, 1)


def test_suspended_user_cannot_share_grid(client, user):
    suspend_user(client, user)
    assert get_error_code(send_grid(client, user)) == "account_suspended"
