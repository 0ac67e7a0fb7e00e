import pytest

from conteo.clock import get_now
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import sign_in


def set_handle(client, user, handle):
    return client.patch("/account", json={"handle": handle}, headers=user.headers)


@pytest.mark.parametrize(
    ("typed_handle", "expected_handle"),
    [
        ("ana", "ana"),
        ("x" * 24, "x" * 24),
        (" @Ana.Salsa_2 ", "Ana.Salsa_2"),
        ("Jose\u0301", "José"),
        ("바차타", "바차타"),
        ("ａｎａ", "ana"),
    ],
)
def test_handle_is_normalized_and_stored(client, user, typed_handle, expected_handle):
    set_handle(client, user, typed_handle)
    assert client.get("/account", headers=user.headers).json()["handle"] == expected_handle


@pytest.mark.parametrize(
    "handle", ["", "ab", "x" * 25, "ana maria", "<b>ana", "an\u200ba", "\u3164" * 3]
)
def test_malformed_handle_is_refused(client, user, handle):
    assert set_handle(client, user, handle).json()["errorCode"] == "invalid_request"


def test_handle_is_unique_ignoring_case(client, user, create_user):
    create_user(handle="Marta")
    assert set_handle(client, user, "marta").json()["errorCode"] == "handle_taken"


def test_user_can_change_the_case_of_their_handle(client, user):
    assert set_handle(client, user, user.handle.upper()).json()["handle"] == user.handle.upper()


def test_concurrent_claims_of_a_handle_have_one_winner(client, create_user):
    users = [create_user() for _ in range(4)]
    statuses = run_concurrently(lambda user: set_handle(client, user, "marta").status_code, users)
    assert sorted(statuses) == [200, 409, 409, 409]


def test_handle_cannot_impersonate_the_operator(client, user):
    assert set_handle(client, user, "Moderator").json()["errorCode"] == "handle_taken"


def test_word_filter_applies_to_handles(client, user, settings):
    settings.blocked_words = ["spam"]
    assert set_handle(client, user, "Spam_king").json()["errorCode"] == "blocked_word"


def test_suspended_user_cannot_change_handle(client, create_user):
    user = create_user(suspended_at=get_now())
    assert set_handle(client, user, "new.name").json()["errorCode"] == "account_suspended"


def test_changing_the_locale_keeps_the_handle(client, user):
    account = client.patch("/account", json={"locale": "zh-Hans-CN"}, headers=user.headers).json()
    assert (account["locale"], account["handle"]) == ("zh-Hans", user.handle)


def test_accepting_the_rules_is_recorded(client, create_user):
    headers = create_user(rules_accepted_at=None).headers
    assert client.get("/account", headers=headers).json()["hasAcceptedRules"] is False
    client.post("/account/rules", headers=headers)
    assert client.get("/account", headers=headers).json()["hasAcceptedRules"] is True


def test_deletion_revokes_every_session(client, user, mail_outbox):
    other_device_headers = sign_in(client, mail_outbox, user.email)
    assert client.delete("/account", headers=user.headers).status_code == 204
    assert client.get("/account", headers=other_device_headers).status_code == 401


def test_signing_in_after_deletion_creates_an_empty_account(client, create_user, mail_outbox):
    user = create_user(analyses_used=4)
    client.delete("/account", headers=user.headers)
    account = client.get("/account", headers=sign_in(client, mail_outbox, user.email)).json()
    assert (account["handle"], account["analysesUsed"]) == (None, 0)


def test_deletion_keeps_other_accounts(client, user, create_user):
    client.delete("/account", headers=create_user().headers)
    assert client.get("/account", headers=user.headers).status_code == 200


def test_suspended_user_can_delete_their_account(client, create_user):
    user = create_user(suspended_at=get_now())
    assert client.delete("/account", headers=user.headers).status_code == 204
