import asyncio
import subprocess
from contextlib import contextmanager
from types import SimpleNamespace

import httpx2
import pytest

from conteo.auth.code_mail import TEXTS, create_code_mail
from conteo.config import SmtpSettings
from conteo.errors import ApiError
from conteo.mailer import Mail, SmtpMailer
from tests.support.processes import find_free_port, is_listening, run_process, wait_until

pytestmark = pytest.mark.adapters

MAIL = Mail("dancer@example.com", "Subject", "Body")
CERTIFICATE_ARGUMENTS = [
    *("req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=Mailpit"),
    *("-addext", "subjectAltName=IP:127.0.0.1"),
]


@contextmanager
def run_mailpit(directory, *arguments):
    smtp_port, http_port = find_free_port(), find_free_port()
    command = [
        *("mailpit", "--smtp", f"127.0.0.1:{smtp_port}", "--listen", f"127.0.0.1:{http_port}"),
        *("--database", directory / "mail.db", "--disable-version-check", "--smtp-disable-rdns"),
        *arguments,
    ]
    environment = {"MP_SMTP_AUTH": "conteo:password"}
    with run_process(command, directory / "mailpit.log", environment, http_port):
        wait_until(lambda: is_listening(smtp_port))
        yield SimpleNamespace(
            smtp_port=smtp_port, latest_url=f"http://127.0.0.1:{http_port}/api/v1/message/latest"
        )


@pytest.fixture(scope="module")
def certificate(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    path, key_path = directory / "certificate.pem", directory / "key.pem"
    command = ["openssl", *CERTIFICATE_ARGUMENTS, "-out", path, "-keyout", key_path]
    subprocess.run(command, check=True, capture_output=True)
    return SimpleNamespace(
        path=path, mailpit_arguments=("--smtp-tls-cert", path, "--smtp-tls-key", key_path)
    )


@pytest.fixture(autouse=True)
def trust_certificate(certificate, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))


@pytest.fixture(scope="module")
def mailpit(tmp_path_factory, certificate):
    arguments = (*certificate.mailpit_arguments, "--smtp-require-starttls")
    with run_mailpit(tmp_path_factory.mktemp("mailpit"), *arguments) as server:
        yield server


def send_mail(server, mail=MAIL, **overrides):
    values = {
        "smtp_host": "127.0.0.1",
        "smtp_port": server.smtp_port,
        "smtp_username": "conteo",
        "smtp_password": "password",
        "mail_from": "Conteo <hello@example.com>",
    }
    asyncio.run(SmtpMailer(SmtpSettings(**values | overrides)).send(mail))
    return httpx2.get(server.latest_url).json()


@pytest.mark.parametrize("locale", TEXTS)
def test_mail_arrives_intact_over_starttls(mailpit, locale):
    mail = create_code_mail("dancer@example.com", "012345", locale, 10)
    received = send_mail(mailpit, mail)
    assert [recipient["Address"] for recipient in received["To"]] == [mail.recipient]
    assert received["Subject"] == mail.subject
    assert received["Text"].splitlines() == mail.body.splitlines()


@pytest.mark.parametrize(
    ("security", "argument"),
    [("tls", "--smtp-require-tls"), ("none", "--smtp-auth-allow-insecure")],
)
def test_other_security_modes_deliver(tmp_path, certificate, security, argument):
    with run_mailpit(tmp_path, *certificate.mailpit_arguments, argument) as server:
        assert send_mail(server, smtp_security=security)["Subject"] == MAIL.subject


def test_wrong_password_is_reported(mailpit):
    with pytest.raises(ApiError, match="SMTP delivery failed"):
        send_mail(mailpit, smtp_password="wrong")


def test_untrusted_certificate_is_refused(mailpit, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    with pytest.raises(ApiError, match="SMTP delivery failed"):
        send_mail(mailpit)
