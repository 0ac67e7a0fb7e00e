from datetime import datetime
from itertools import permutations

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from tests.billing.api import get_entitlement, submit_transaction
from tests.support.app_store import INTERMEDIATE_OID, LEAF_OID, OTHER_OID, AppStore


def post_notification(client, signed_payload):
    return client.post("/notifications/apple", json={"signedPayload": signed_payload})


def send_notification(client, app_store, *arguments):
    post_notification(client, app_store.sign_notification(*arguments)).raise_for_status()


def get_state_and_expiry(client, user):
    entitlement = get_entitlement(client, user)
    return entitlement["state"], datetime.fromisoformat(entitlement["expiresAt"])


def assert_refused(client, user, transaction, renewal_info=None, error_code="invalid_purchase"):
    response = submit_transaction(client, user, transaction, renewal_info)
    assert response.json()["errorCode"] == error_code
    assert get_entitlement(client, user) is None


def test_signed_transaction_grants_pro_until_it_expires(client, user, app_store):
    submit_transaction(client, user, app_store.sign_transaction(expiry_day=29))
    assert get_state_and_expiry(client, user) == ("active", app_store.get_time(29))


def test_sandbox_transaction_of_app_review_is_accepted(client, user, app_store):
    transaction = app_store.sign_transaction(environment="Sandbox")
    assert submit_transaction(client, user, transaction).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"productId": "app.conteo.coins"},
        {"expiresDate": None},
    ],
)
def test_transaction_for_something_else_is_refused(client, user, app_store, fields):
    assert_refused(client, user, app_store.sign_transaction(**fields))


def test_expired_transaction_is_refused(client, user, app_store):
    transaction = app_store.sign_transaction(purchase_day=-31, expiry_day=-1)
    assert_refused(client, user, transaction, error_code="purchase_expired")


def test_chain_to_another_root_is_refused(client, user):
    assert_refused(client, user, AppStore().sign_transaction())


def test_forged_chain_that_ends_with_the_real_root_is_refused(client, user, app_store):
    forger = AppStore()
    forger.chain[1:] = app_store.chain[1:]
    assert_refused(client, user, forger.sign_transaction())


def test_signature_by_another_key_is_refused(client, user, app_store):
    app_store.leaf_key = ec.generate_private_key(ec.SECP256R1())
    assert_refused(client, user, app_store.sign_transaction())


def test_altered_payload_is_refused(client, user, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, payload, _ = app_store.sign_transaction(expiry_day=3650).split(".")
    assert_refused(client, user, f"{header}.{payload}.{signature}")


@pytest.mark.parametrize("oids", [(OTHER_OID, INTERMEDIATE_OID), (LEAF_OID, OTHER_OID)])
def test_apple_certificate_for_another_purpose_is_refused(client, user, app_store, oids):
    app_store.issue_chain(*oids)
    assert_refused(client, user, app_store.sign_transaction())


def test_signature_after_the_certificate_expired_is_refused(client, user, app_store):
    assert_refused(client, user, app_store.sign_transaction(signed_day=101))


def test_transaction_outlasts_the_certificate_that_signed_it(client, user, app_store, clock):
    transaction = app_store.sign_transaction(expiry_day=364)
    clock.advance(days=200)
    assert submit_transaction(client, user, transaction).status_code == 200


def test_unsigned_transaction_is_refused(client, user, app_store):
    decoded = jwt.decode_complete(app_store.sign_transaction(), options={"verify_signature": False})
    headers = {"x5c": decoded["header"]["x5c"]}
    assert_refused(client, user, jwt.encode(decoded["payload"], None, "none", headers))


@pytest.mark.parametrize("x5c", [None, 5, [], ["AAAA"] * 3, [1, 2, 3], "abc"])
def test_malformed_chain_is_refused(client, user, app_store, x5c):
    payload = jwt.decode(app_store.sign_transaction(), options={"verify_signature": False})
    assert_refused(client, user, jwt.encode(payload, app_store.leaf_key, "ES256", {"x5c": x5c}))


def test_renewal_info_grants_the_grace_period(client, user, app_store):
    transaction = app_store.sign_transaction(purchase_day=-31, expiry_day=-1)
    submit_transaction(client, user, transaction, app_store.sign_renewal_info(15))
    assert get_state_and_expiry(client, user) == ("grace", app_store.get_time(15))


def test_renewal_info_of_another_subscription_is_refused(client, user, app_store):
    renewal_info = app_store.sign_renewal_info(15, originalTransactionId="2000")
    assert_refused(client, user, app_store.sign_transaction(), renewal_info)


def test_transaction_without_renewal_info_keeps_the_grace_period(client, user, app_store):
    transaction = app_store.sign_transaction(purchase_day=-31, expiry_day=-1)
    send_notification(
        client, app_store, "DID_FAIL_TO_RENEW", transaction, app_store.sign_renewal_info(15)
    )
    signed_later = app_store.sign_transaction(purchase_day=-31, expiry_day=-1, signed_day=0)
    submit_transaction(client, user, signed_later)
    assert get_state_and_expiry(client, user) == ("grace", app_store.get_time(15))


def test_notifications_agree_in_any_order_and_when_repeated(client, create_user, app_store):
    first_period = {"purchase_day": -40, "expiry_day": -10}
    refund = {"signed_day": 0, "revocationDate": app_store.get_epoch_ms(0)}
    events = [
        ("DID_FAIL_TO_RENEW", first_period | {"signed_day": -10}, 50),
        ("DID_RENEW", {"purchase_day": -8, "expiry_day": 22}, None),
        ("REFUND", first_period | refund, None),
    ]
    for index, ordered_events in enumerate(permutations(events)):
        user, purchase = create_user(), {"originalTransactionId": str(index)}
        submit_transaction(client, user, app_store.sign_transaction(-50, 1, **purchase))
        for notification_type, fields, grace_end_day in ordered_events * 2:
            renewal_info = grace_end_day and app_store.sign_renewal_info(grace_end_day, **purchase)
            transaction = app_store.sign_transaction(**fields, **purchase)
            send_notification(client, app_store, notification_type, transaction, renewal_info)
        assert get_state_and_expiry(client, user) == ("active", app_store.get_time(22))


def test_renewal_ends_the_previous_grace_period(client, user, app_store, clock):
    lapsed = app_store.sign_transaction(purchase_day=-31, expiry_day=-1)
    submit_transaction(client, user, lapsed, app_store.sign_renewal_info(15))
    send_notification(client, app_store, "DID_RENEW", app_store.sign_transaction(0, 7))
    clock.advance(days=8)
    assert get_entitlement(client, user)["state"] == "expired"


def notify_refund(client, app_store):
    refunded = app_store.sign_transaction(signed_day=0, revocationDate=app_store.get_epoch_ms(0))
    send_notification(client, app_store, "REFUND", refunded)


def test_older_proof_does_not_undo_a_refund(client, user, app_store):
    submit_transaction(client, user, app_store.sign_transaction())
    notify_refund(client, app_store)
    submit_transaction(client, user, app_store.sign_transaction())
    assert get_entitlement(client, user)["state"] == "expired"


def test_refund_that_arrives_before_the_proof_is_remembered(client, user, app_store):
    notify_refund(client, app_store)
    assert_refused(client, user, app_store.sign_transaction(), error_code="purchase_expired")


def test_reversed_refund_restores_access(client, user, app_store):
    submit_transaction(client, user, app_store.sign_transaction())
    notify_refund(client, app_store)
    send_notification(
        client, app_store, "REFUND_REVERSED", app_store.sign_transaction(signed_day=1)
    )
    assert get_entitlement(client, user)["state"] == "active"


def test_forged_notification_is_refused(client, app_store):
    forged = AppStore().sign_notification("DID_RENEW", app_store.sign_transaction())
    assert post_notification(client, forged).json()["errorCode"] == "invalid_purchase"


def test_notification_without_a_transaction_is_acknowledged(client, app_store):
    assert post_notification(client, app_store.sign_notification("TEST")).status_code == 204
