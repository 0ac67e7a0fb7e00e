import re

from pydantic import SecretStr

from conteo.config import Settings

ADMIN_TOKEN = "development-admin-token-0123456789"


def create_settings(database_url: str, port: int = 8000) -> Settings:
    return Settings(
        database_url=SecretStr(database_url),
        secret_key=SecretStr("development-secret-key-0123456789"),
        admin_token=SecretStr(ADMIN_TOKEN),
        google_notification_token=SecretStr("development-notification-token-0123456789"),
        public_url=f"http://localhost:{port}",
        operator_name="Conteo Development",
        operator_email="support@example.com",
        moderator_emails=["moderator@example.com"],
        extra_app_ids=["app.conteo.mobile.dev"],
        apple_team_id="TEAMID0000",
        android_certificate_fingerprints=[":".join(["AB"] * 32)],
        passkey_origin_pattern=re.compile(r"http://localhost:\d+"),
        # End-to-end tests sign in hundreds of users from one address.
        sign_in_requests_per_ip_per_hour=100_000,
    )
