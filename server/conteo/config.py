"""Settings, read from environment variables. docs/deployment.md describes each one."""

import json
import re
from pathlib import Path
from typing import Annotated, Literal, TypeVar
from urllib.parse import urlsplit

from cryptography import x509
from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
DEFAULT_BLOCKED_WORDS = [
    *("cunt", "faggot", "fuck", "fucker", "fucking", "motherfucker", "nigger", "whore"),
    *("hijueputa", "maricon", "puta", "caralho", "encule", "salope", "fotze", "hurensohn"),
    *("puttana", "vaffanculo", "kurwa", "씨발", "死ね", "操你妈"),
]


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def validate_origin(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("http", "https") or not parts.hostname or parts.path.strip("/"):
        raise ValueError("must be an http or https URL without a path")
    return f"{parts.scheme}://{parts.netloc.lower()}"


def validate_database_url(url: SecretStr) -> SecretStr:
    if not url.get_secret_value().startswith("postgres"):
        raise ValueError("must be a postgresql:// URL")
    return url


def validate_certificate_file(path: Path) -> Path:
    try:
        x509.load_der_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise ValueError("must be a DER-encoded certificate") from error
    return path


def validate_service_account_file(path: Path) -> Path:
    try:
        json.loads(path.read_bytes())["private_key"]
    except (ValueError, KeyError, TypeError) as error:
        raise ValueError("must be the JSON key of a service account") from error
    return path


Item = TypeVar("Item")
CommaSeparated = Annotated[list[Item], NoDecode, BeforeValidator(split_commas)]
Secret = Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
CertificateFingerprint = Annotated[str, Field(pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[SecretStr, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: Secret
    admin_token: Secret
    google_notification_token: Secret
    public_url: Annotated[str, AfterValidator(validate_origin)]

    operator_name: str
    operator_email: EmailStr
    moderator_emails: CommaSeparated[EmailStr] = Field(min_length=1)
    blocked_words: CommaSeparated[str] = DEFAULT_BLOCKED_WORDS

    app_id: str = "app.conteo.mobile"
    extra_app_ids: CommaSeparated[str] = []
    apple_team_id: str = Field(pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: CommaSeparated[CertificateFingerprint] = Field(min_length=1)
    passkey_origin_pattern: re.Pattern[str] | None = None
    app_store_url: str | None = None

    max_request_bytes: int = Field(default=3 * 1024 * 1024, ge=1)
    sign_in_requests_per_ip_per_hour: int = Field(default=60, ge=1)


class ProcessSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    web_concurrency: int = Field(default=2, ge=1)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str


class S3Settings(EnvironmentSettings):
    s3_endpoint_url: str
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr


class StoreSettings(EnvironmentSettings):
    apple_root_certificate_file: Annotated[FilePath, AfterValidator(validate_certificate_file)]
    apple_environments: CommaSeparated[Literal["Production", "Sandbox"]] = ["Production", "Sandbox"]
    google_service_account_file: Annotated[FilePath, AfterValidator(validate_service_account_file)]
    google_play_api_url: str = "https://androidpublisher.googleapis.com"


class ProductionSettings(Settings, ProcessSettings, SmtpSettings, S3Settings, StoreSettings):
    """Every setting at once, so that one start-up error names all that are missing."""
