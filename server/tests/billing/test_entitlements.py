from tests.billing.api import get_entitlement, submit_token, submit_transaction
from tests.support.concurrency import run_concurrently


def test_account_is_pro_only_until_the_entitlement_expires(client, user, app_store, clock):
    submit_transaction(client, user, app_store.sign_transaction(expiry_day=29))
    assert client.get("/account", headers=user.headers).json()["isPro"] is True
    clock.advance(days=30)
    account = client.get("/account", headers=user.headers).json()
    assert (account["isPro"], account["proUntil"]) == (False, None)


def test_purchase_belongs_to_one_account_under_concurrent_requests(client, create_user, app_store):
    transaction = app_store.sign_transaction()
    users = [create_user() for _ in range(4)]
    responses = run_concurrently(lambda user: submit_transaction(client, user, transaction), users)
    error_codes = sorted(response.json().get("errorCode", "") for response in responses)
    assert error_codes == [""] + ["purchase_already_linked"] * 3


def test_purchase_can_be_restored_after_account_deletion(client, user, create_user, app_store):
    submit_transaction(client, user, app_store.sign_transaction())
    client.delete("/account", headers=user.headers)
    response = submit_transaction(client, create_user(), app_store.sign_transaction())
    assert response.json()["entitlement"]["state"] == "active"


def test_longest_subscription_wins_across_stores(client, user, app_store, play):
    play.set_subscription("token", expiry_day=300, product_id="app.conteo.pro.annual")
    submit_token(client, user, "token")
    submit_transaction(client, user, app_store.sign_transaction(expiry_day=29))
    entitlement = get_entitlement(client, user)
    assert (entitlement["store"], entitlement["product"]) == ("google", "annual")
