from uuid import uuid4

import pytest
from sqlmodel import select

from conteo.errors import ApiError, ErrorCode
from conteo.moderation.jobs import delete_old_reports, mail_new_reports
from conteo.moderation.models import Report
from tests.support.concurrency import run_concurrently
from tests.support.crews import ADMIN_HEADERS, create_reports, send_report

SMTP_ERROR = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "SMTP delivery failed.")


@pytest.fixture
def post(crew, member):
    return crew.create_post(member, "Buy followers")


def test_three_reports_hide_post_and_stay_open(client, crew, owner, post, reporters, database):
    create_reports(client, reporters[:2], "post", post["id"])
    assert crew.list_bodies(owner) == ["Buy followers"]
    create_reports(client, reporters[2:], "post", post["id"])
    assert crew.list_bodies(owner) == []
    assert database.exec(select(Report.status)).all() == ["open"] * 3


def test_three_simultaneous_reports_hide_post(client, crew, owner, member, reporters):
    for _ in range(10):
        post_id = crew.create_post(member)["id"]
        run_concurrently(
            lambda user, post_id=post_id: send_report(client, user, "post", post_id), reporters
        )
    assert crew.list_bodies(owner) == []


def test_one_users_repeated_reports_count_once(client, crew, owner, post):
    responses = run_concurrently(lambda _: send_report(client, owner, "post", post["id"]), range(4))
    assert len({response.json()["id"] for response in responses}) == 1
    assert crew.list_bodies(owner) == ["Buy followers"]


def test_reports_of_user_hide_nothing(client, crew, owner, member, post, reporters):
    create_reports(client, reporters, "user", member.id)
    assert crew.list_bodies(owner) == ["Buy followers"]


def test_author_cannot_report_own_post(client, member, post):
    assert send_report(client, member, "post", post["id"]).status_code == 422


@pytest.mark.parametrize("target_type", ["post", "user", "grid"])
def test_report_rejects_unknown_target(client, user, target_type):
    assert send_report(client, user, target_type, uuid4()).status_code == 404


def test_worker_mails_each_moderator_once(client, post, reporters, settings, mail_outbox, run_job):
    settings.moderator_emails = ["first@example.com", "second@example.com"]
    create_reports(client, reporters, "post", post["id"])
    run_job(mail_new_reports)
    run_job(mail_new_reports)
    assert [mail.recipient for mail in mail_outbox.mails] == settings.moderator_emails
    assert f"post {post['id']}: 3 open" in mail_outbox.mails[0].body


def test_worker_mails_again_after_failed_delivery(
    client, owner, post, mail_outbox, run_job, monkeypatch
):
    async def refuse_mail(_):
        raise SMTP_ERROR

    create_reports(client, [owner], "post", post["id"])
    with monkeypatch.context() as patch:
        patch.setattr(mail_outbox, "send", refuse_mail)
        with pytest.raises(ApiError):
            run_job(mail_new_reports)
    run_job(mail_new_reports)
    assert len(mail_outbox.mails) == 1


def test_refused_address_neither_stops_nor_repeats_other_mail(
    client, owner, post, settings, mail_outbox, run_job, monkeypatch
):
    send_mail = mail_outbox.send

    async def refuse_one_address(mail):
        if mail.recipient == "gone@example.com":
            raise SMTP_ERROR
        await send_mail(mail)

    monkeypatch.setattr(mail_outbox, "send", refuse_one_address)
    settings.moderator_emails = ["first@example.com", "gone@example.com", "last@example.com"]
    create_reports(client, [owner], "post", post["id"])
    run_job(mail_new_reports)
    run_job(mail_new_reports)
    assert [mail.recipient for mail in mail_outbox.mails] == [
        "first@example.com",
        "last@example.com",
    ]


def test_worker_deletes_only_resolved_old_reports(
    client, owner, member, post, database, run_job, clock
):
    [resolved] = create_reports(client, [owner], "post", post["id"])
    create_reports(client, [owner], "user", member.id)
    client.post(f"/admin/reports/{resolved['id']}/dismiss", headers=ADMIN_HEADERS)
    clock.advance(days=181)
    run_job(delete_old_reports)
    assert database.exec(select(Report.target_type)).all() == ["user"]
