from typing import get_args

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from conteo.auth.ip_limit import get_subscriber_address
from conteo.auth.models import SignInCode
from conteo.locales import Locale
from conteo.main import create_app
from conteo.rate_limit import RateLimitWindow
from tests.support.concurrency import run_concurrently
from tests.support.sign_in import EMAIL, request_code, sign_in, verify_code

WRONG_CODE = "0"


def send_wrong_codes(client, try_count):
    return [verify_code(client, WRONG_CODE).status_code for _ in range(try_count)]


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def test_first_sign_in_creates_an_account_without_a_handle(client, mail_outbox):
    code = request_code(client, mail_outbox)
    account = verify_code(client, code, locale="pt-BR").json()["account"]
    assert (account["email"], account["handle"], account["locale"]) == (EMAIL, None, "pt")


def test_second_sign_in_reaches_the_same_account(client, mail_outbox, user):
    headers = sign_in(client, mail_outbox, user.email)
    assert client.get("/account", headers=headers).json()["id"] == str(user.id)


def test_code_keeps_its_leading_zeros(client, mail_outbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)
    assert request_code(client, mail_outbox) == "000042"
    assert verify_code(client, "000042").status_code == 200


def test_database_holds_neither_the_code_nor_the_address(client, mail_outbox, database):
    code = request_code(client, mail_outbox)
    rows = [*database.exec(select(SignInCode)), *database.exec(select(RateLimitWindow))]
    values = [value for row in rows for value in row.model_dump().values()]
    assert code not in values
    assert EMAIL not in str(values)


def test_code_is_single_use_under_concurrent_requests(client, mail_outbox):
    code = request_code(client, mail_outbox)
    statuses = run_concurrently(lambda _: verify_code(client, code).status_code, range(8))
    assert sorted(statuses) == [200] + [400] * 7


@pytest.mark.parametrize(("minutes", "expected_status"), [(8, 200), (10, 400)])
def test_code_lasts_ten_minutes(client, mail_outbox, clock, minutes, expected_status):
    code = request_code(client, mail_outbox)
    clock.advance(minutes=minutes)
    assert verify_code(client, code).status_code == expected_status


def test_code_works_only_for_its_address(client, mail_outbox):
    code = request_code(client, mail_outbox)
    assert verify_code(client, code, "other@example.com").json()["errorCode"] == "invalid_code"


def test_new_code_replaces_the_previous_one(client, mail_outbox, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    codes = [request_code(client, mail_outbox) for _ in range(2)]
    assert [verify_code(client, code).status_code for code in codes] == [400, 200]


@pytest.mark.parametrize(("try_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_tries_end_a_code(client, mail_outbox, try_count, expected_status):
    code = request_code(client, mail_outbox)
    run_concurrently(lambda _: verify_code(client, WRONG_CODE), range(try_count))
    assert verify_code(client, code).status_code == expected_status


def test_new_code_does_not_reset_the_failure_limit(client, mail_outbox):
    for _ in range(2):
        request_code(client, mail_outbox)
        send_wrong_codes(client, 5)
    response = verify_code(client, request_code(client, mail_outbox))
    assert response.json()["errorCode"] == "rate_limited"


def test_hourly_failure_limit_expires(client, mail_outbox, clock):
    send_wrong_codes(client, 11)
    clock.advance(minutes=61)
    assert verify_code(client, request_code(client, mail_outbox)).status_code == 200


def test_failures_are_also_limited_per_day(client, clock):
    for _ in range(3):
        assert send_wrong_codes(client, 10) == [400] * 10
        clock.advance(minutes=61)
    assert send_wrong_codes(client, 1) == [429]


def test_successful_sign_in_is_not_counted_as_a_failure(client, mail_outbox):
    sign_in(client, mail_outbox)
    assert send_wrong_codes(client, 11) == [400] * 10 + [429]


def test_sending_is_limited_per_address_across_workers(client, services):
    with TestClient(create_app(services)) as second_worker:
        responses = run_concurrently(post_code_request, [client, second_worker] * 4)
    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


def test_rate_limited_answer_says_when_to_retry(client, settings):
    settings.sign_in_requests_per_ip_per_hour = 1
    post_code_request(client)
    assert 0 < int(post_code_request(client).headers["Retry-After"]) <= 3600


def test_sending_is_limited_per_ip(client, services):
    services.settings.sign_in_requests_per_ip_per_hour = 2
    statuses = [post_code_request(client, f"{name}@example.com").status_code for name in "abc"]
    with TestClient(create_app(services), client=("192.0.2.1", 50000)) as other_ip_client:
        statuses.append(post_code_request(other_ip_client).status_code)
    assert statuses == [204, 204, 429, 204]


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
    ],
)
def test_ipv6_subscriber_counts_as_one_address(host, expected):
    assert get_subscriber_address(host) == expected


def test_answers_do_not_reveal_whether_an_account_exists(client, user):
    def collect_answers(email):
        responses = [post_code_request(client, email), verify_code(client, WRONG_CODE, email)]
        return [(response.status_code, response.content) for response in responses]

    assert collect_answers(user.email) == collect_answers("unknown@example.com")


@pytest.mark.parametrize(
    "typed_email",
    [
        " Dancer@Example.COM ",
        "dancer@example.com\n",
        "ｄａｎｃｅｒ＠example.com",
        "\u202adancer@example.com\u202c",
    ],
)
def test_address_is_normalized(client, mail_outbox, typed_email):
    code = request_code(client, mail_outbox, typed_email)
    assert verify_code(client, code, EMAIL).status_code == 200


@pytest.mark.parametrize("separator", [" ", "\u00a0", "-", "\u200b"])
def test_separators_in_a_pasted_code_are_ignored(client, mail_outbox, separator):
    code = request_code(client, mail_outbox)
    assert verify_code(client, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize(
    "email", ["", "dancer", "a@example.com\r\nBcc: b@example.com", "a@example.com,b@example.com"]
)
def test_malformed_address_is_refused(client, mail_outbox, email):
    assert post_code_request(client, email).json()["errorCode"] == "invalid_request"
    assert mail_outbox.mails == []


def test_each_locale_has_its_own_mail_with_the_code(client, mail_outbox):
    texts = set()
    for locale in get_args(Locale):
        code = request_code(client, mail_outbox, f"{locale}@example.com", locale=locale)
        body = mail_outbox.mails[-1].body
        assert code in body
        texts.add(body.replace(code, ""))
    assert len(texts) == 10


def test_unsupported_language_gets_english_mail(client, mail_outbox):
    code = request_code(client, mail_outbox, locale="nl-NL")
    assert mail_outbox.mails[-1].subject == f"{code} is your Conteo code"
