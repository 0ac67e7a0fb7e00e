import json
from functools import cache

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa


@cache
def generate_private_key_pem():
    key = rsa.generate_private_key(65537, 2048)
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def write_store_files(directory, apple_root, play_url):
    """Returns the store settings that point at the test's own authority and Play mock."""
    account = {
        "client_email": "server@example.com",
        "private_key": generate_private_key_pem(),
        "token_uri": f"{play_url}/token",
        # In its default universe, google-auth also calls Google's IAM service in the background.
        # In any other it signs its own access token, so that nothing leaves loopback.
        "universe_domain": "play.invalid",
    }
    (directory / "root.cer").write_bytes(apple_root)
    (directory / "account.json").write_text(json.dumps(account))
    return {
        "apple_root_certificate_file": directory / "root.cer",
        "google_service_account_file": directory / "account.json",
        "google_play_api_url": play_url,
    }
