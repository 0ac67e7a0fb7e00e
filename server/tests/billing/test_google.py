import json
from base64 import b64encode

import pytest

from tests.billing.api import get_entitlement, submit_token

TOKEN = "purchase.token-1"


@pytest.fixture
def send_notification(client, settings):
    def post_notification(package_name="app.conteo.mobile", **event):
        data = b64encode(json.dumps({"packageName": package_name, **event}).encode()).decode()
        return client.post(
            "/notifications/google",
            params={"token": settings.google_notification_token.get_secret_value()},
            json={"message": {"data": data, "messageId": "1"}},
        )

    return post_notification


def create_event(token=TOKEN):
    return {"subscriptionNotification": {"notificationType": 2, "purchaseToken": token}}


@pytest.fixture
def subscriber(client, user, play):
    play.set_subscription(TOKEN)
    submit_token(client, user, TOKEN).raise_for_status()
    return user


@pytest.mark.parametrize(
    ("store_state", "expiry_day", "expected_state"),
    [
        ("ACTIVE", 30, "active"),
        ("CANCELED", 30, "active"),
        ("CANCELED", -1, "expired"),
        ("IN_GRACE_PERIOD", 3, "grace"),
        ("ON_HOLD", 3, "expired"),
        ("PAUSED", 3, "expired"),
        ("EXPIRED", -1, "expired"),
    ],
)
def test_notification_applies_the_play_state(
    client, subscriber, play, send_notification, store_state, expiry_day, expected_state
):
    play.set_subscription(TOKEN, store_state, expiry_day)
    assert send_notification(**create_event()).status_code == 204
    assert get_entitlement(client, subscriber)["state"] == expected_state


def test_late_notification_cannot_restore_an_old_state(client, subscriber, play, send_notification):
    play.set_subscription(TOKEN, "EXPIRED", -1)
    send_notification(voidedPurchaseNotification={"purchaseToken": TOKEN})
    send_notification(**create_event())
    assert get_entitlement(client, subscriber)["state"] == "expired"


@pytest.mark.parametrize(
    ("subscription", "expected_code"),
    [
        ({"token": "another-token"}, "invalid_purchase"),
        ({"token": TOKEN, "product_id": "com.example.other.pro"}, "invalid_purchase"),
        ({"token": TOKEN, "state": "PENDING_PURCHASE_CANCELED"}, "invalid_purchase"),
        ({"token": TOKEN, "state": "PENDING"}, "purchase_pending"),
        ({"token": TOKEN, "state": "EXPIRED", "expiry_day": -1}, "purchase_expired"),
    ],
)
def test_token_without_a_paid_subscription_is_refused(
    client, user, play, subscription, expected_code
):
    play.set_subscription(**subscription)
    assert submit_token(client, user, TOKEN).json()["errorCode"] == expected_code
    assert get_entitlement(client, user) is None


@pytest.mark.parametrize("suffix", ["?alias=2", "#2", "/../purchase.token-1"])
def test_token_cannot_alter_the_request_url(client, user, play, suffix):
    play.set_subscription(TOKEN)
    assert submit_token(client, user, TOKEN + suffix).json()["errorCode"] == "invalid_purchase"


def test_only_a_new_purchase_is_acknowledged(client, subscriber, play):
    play.set_subscription("new", acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")
    submit_token(client, subscriber, "new").raise_for_status()
    assert play.acknowledged_tokens == ["new"]


def test_plan_change_moves_to_the_owner_and_retires_the_old_token(
    client, subscriber, play, send_notification
):
    play.set_subscription("new", "ACTIVE", 5, "app.conteo.pro.annual", linkedPurchaseToken=TOKEN)
    send_notification(**create_event("new"))
    assert get_entitlement(client, subscriber)["product"] == "annual"


def test_retired_token_cannot_serve_a_second_account(client, user, create_user, play):
    play.set_subscription(TOKEN)
    play.set_subscription("new", linkedPurchaseToken=TOKEN)
    submit_token(client, user, "new").raise_for_status()
    assert submit_token(client, create_user(), TOKEN).json()["errorCode"] == "purchase_expired"


def test_play_outage_is_reported_as_temporary(client, subscriber, play):
    play.failure_status = 500
    assert submit_token(client, subscriber, TOKEN).json()["errorCode"] == "service_unavailable"
    assert get_entitlement(client, subscriber)["state"] == "active"


def test_play_outage_makes_pubsub_redeliver(play, send_notification):
    play.failure_status = 503
    assert send_notification(**create_event()).status_code == 503


@pytest.mark.parametrize("event", [{"testNotification": {}}, create_event("unknown")])
def test_notification_that_cannot_apply_is_acknowledged(send_notification, event):
    assert send_notification(**event).status_code == 204


def test_notification_about_another_app_is_ignored(client, subscriber, play, send_notification):
    play.set_subscription(TOKEN, "EXPIRED", -1)
    send_notification("com.example.other", **create_event())
    assert get_entitlement(client, subscriber)["state"] == "active"
