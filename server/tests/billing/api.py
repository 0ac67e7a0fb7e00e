def submit_transaction(client, user, transaction, renewal_info=None):
    proof = {"store": "apple", "signedTransaction": transaction, "signedRenewalInfo": renewal_info}
    return client.post("/entitlement", json={"proof": proof}, headers=user.headers)


def submit_token(client, user, token):
    proof = {"store": "google", "purchaseToken": token}
    return client.post("/entitlement", json={"proof": proof}, headers=user.headers)


def get_entitlement(client, user):
    return client.get("/entitlement", headers=user.headers).json()["entitlement"]
