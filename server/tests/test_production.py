"""Runs the production entry as a process. Its SMTP, S3 and Play addresses refuse connections."""

import json
import re
import shutil
import socket
import sys
from datetime import timedelta

import httpx2
import pytest
from sqlmodel import select

from conteo.accounts.models import User
from conteo.clock import get_now
from conteo.config import ProductionSettings
from conteo.rate_limit import RateLimitWindow
from tests.support.app_store import AppStore
from tests.support.processes import (
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    find_free_port,
    run_process,
    wait_until,
)
from tests.support.store_files import write_store_files

COMMAND = [sys.executable, "-m", "conteo"]
SECRET = "0123456789abcdef" * 2


@pytest.fixture(scope="module")
def environment(database_url, tmp_path_factory):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        closed_port = reserved_socket.getsockname()[1]
        closed_url = f"http://127.0.0.1:{closed_port}"
        files = write_store_files(tmp_path_factory.mktemp("stores"), AppStore().root, closed_url)
        yield {name.upper(): value for name, value in files.items()} | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": SECRET,
            "ADMIN_TOKEN": SECRET,
            "GOOGLE_NOTIFICATION_TOKEN": SECRET,
            "PUBLIC_URL": "https://conteo.example/",
            "OPERATOR_NAME": "Example",
            "OPERATOR_EMAIL": "support@example.com",
            "MODERATOR_EMAILS": "first@example.com, second@example.com",
            "APPLE_TEAM_ID": "TEAMID0000",
            "ANDROID_CERTIFICATE_FINGERPRINTS": ":".join(["ab"] * 32),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": closed_port,
            "MAIL_FROM": "hello@example.com",
            "S3_ENDPOINT_URL": closed_url,
            "S3_BUCKET": "notes",
            "S3_ACCESS_KEY_ID": "conteo",
            "S3_SECRET_ACCESS_KEY": SECRET,
        }


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("production") / "api.log"


@pytest.fixture(scope="module")
def release_directory(tmp_path_factory):
    """Holds the production package alone, without dev/."""
    directory = tmp_path_factory.mktemp("release")
    shutil.copytree(SERVER_DIRECTORY / "conteo", directory / "conteo")
    return directory


@pytest.fixture(scope="module")
def api(environment, log_path, release_directory):
    port = find_free_port()
    variables = environment | {"PORT": port, "WEB_CONCURRENCY": 2}
    with (
        run_process([*COMMAND, "api"], log_path, variables, port, release_directory),
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        yield client


def test_start_is_refused_with_the_name_of_each_bad_secret(environment, tmp_path):
    variables = environment | {"SECRET_KEY": "", "ADMIN_TOKEN": "short-value"}
    with run_process([*COMMAND, "api"], tmp_path / "log", variables) as process:
        assert process.wait(TIMEOUT_SECONDS) == 1
    output = (tmp_path / "log").read_text()
    assert re.findall(r"^  (\w+):", output, re.MULTILINE) == ["SECRET_KEY", "ADMIN_TOKEN"]
    assert "short-value" not in output


def test_start_is_refused_with_the_name_of_each_malformed_file(environment, tmp_path):
    names = ["APPLE_ROOT_CERTIFICATE_FILE", "GOOGLE_SERVICE_ACCOUNT_FILE"]
    (tmp_path / "page.html").write_text("<!doctype html>")
    variables = environment | dict.fromkeys(names, tmp_path / "page.html")
    with run_process([*COMMAND, "api"], tmp_path / "log", variables) as process:
        assert process.wait(TIMEOUT_SECONDS) == 1
    assert re.findall(r"^  (\w+):", (tmp_path / "log").read_text(), re.MULTILINE) == names


def test_api_serves_with_several_workers(api):
    assert api.get("/health").json() == {"status": "ok"}


def test_development_route_does_not_exist(api):
    assert api.get("/dev/mail").json()["errorCode"] == "not_found"


def test_smtp_outage_is_reported(api):
    response = api.post("/auth/code", json={"email": "dancer@example.com"})
    assert response.json()["errorCode"] == "service_unavailable"


def test_logs_are_json_without_tokens_codes_or_addresses(api, log_path):
    api.post("/auth/code", json={"email": "private@example.com"})
    api.get("/account?token=private", headers={"Authorization": "Bearer private"})
    api.get("/join/PRIVATE1")
    wait_until(lambda: "/join/{code}" in log_path.read_text())
    events = [json.loads(line) for line in log_path.read_text().splitlines()]
    assert {"/auth/code", "/account"} <= {event.get("route") for event in events}
    assert not re.search(r"private@|=private|Bearer|PRIVATE1|127\.0\.0\.1", json.dumps(events))


def test_worker_runs_its_jobs_and_stops_on_sigterm(environment, database, tmp_path):
    expires_at = get_now() - timedelta(minutes=1)
    database.add(RateLimitWindow(key_hash="expired", hit_count=1, expires_at=expires_at))
    database.commit()
    with run_process([*COMMAND, "worker"], tmp_path / "log", environment) as process:
        wait_until(lambda: database.exec(select(RateLimitWindow)).first() is None)
    assert process.returncode == 0


def test_operator_can_delete_an_account(environment, user, database, tmp_path):
    command = [*COMMAND, "delete-account", user.email.upper()]
    with run_process(command, tmp_path / "log", environment) as process:
        assert process.wait(TIMEOUT_SECONDS) == 0
    assert database.get(User, user.id) is None


def test_deployment_page_lists_every_setting():
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    names = [name.upper() for name in ProductionSettings.model_fields]
    assert [name for name in names if f"`{name}`" not in page] == []
