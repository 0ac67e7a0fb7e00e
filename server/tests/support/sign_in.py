from dev.mail_outbox import find_code
from tests.support.users import create_bearer_headers

EMAIL = "dancer@example.com"


def request_code(client, mail_outbox, email=EMAIL, **fields):
    client.post("/auth/code", json={"email": email, **fields}).raise_for_status()
    return find_code(mail_outbox.mails[-1])


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def sign_in(client, mail_outbox, email=EMAIL):
    """Returns the new session's headers."""
    response = verify_code(client, request_code(client, mail_outbox, email), email)
    return create_bearer_headers(response.json()["token"])
