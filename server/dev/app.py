"""The application with stand-ins for mail, storage and the stores."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from conteo.config import Settings
from conteo.main import create_app
from conteo.services import Services
from dev.browser_middleware import SubprotocolTokenMiddleware
from dev.directory_store import DirectoryObjectStore
from dev.fake_verifier import FakePurchaseVerifier
from dev.mail_outbox import MailOutbox, create_mail_router


def create_dev_services(settings: Settings, outbox: MailOutbox, object_directory: Path) -> Services:
    return Services(
        settings=settings,
        mailer=outbox,
        object_store=DirectoryObjectStore(object_directory),
        purchase_verifier=FakePurchaseVerifier(),
    )


def create_dev_app(services: Services, outbox: MailOutbox) -> FastAPI:
    app = create_app(services)
    app.include_router(create_mail_router(outbox))
    app.add_middleware(SubprotocolTokenMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
