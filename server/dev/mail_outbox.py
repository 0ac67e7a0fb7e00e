"""A mailer that keeps mail in memory, and the route that reads it."""

import re

from fastapi import APIRouter

from conteo.errors import ApiError, ErrorCode
from conteo.mailer import Mail

SIGN_IN_CODE = re.compile(r"\b\d{6}\b")


class MailOutbox:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def find_latest_mail(self, recipient: str) -> Mail | None:
        address = recipient.strip().lower()
        return next((mail for mail in reversed(self.mails) if mail.recipient == address), None)


def find_code(mail: Mail) -> str | None:
    match = SIGN_IN_CODE.search(mail.subject)
    return match.group() if match else None


def create_mail_router(outbox: MailOutbox) -> APIRouter:
    router = APIRouter()

    @router.get("/dev/mail")
    async def get_latest_mail(email: str) -> dict[str, str | None]:
        mail = outbox.find_latest_mail(email)
        if mail is None:
            raise ApiError(ErrorCode.NOT_FOUND, "No mail was sent to this address.")
        return {"code": find_code(mail), "subject": mail.subject, "body": mail.body}

    return router
