"""Builds the real services from the environment."""

import sys

from fastapi import FastAPI
from pydantic import ValidationError

from conteo.billing.store_verifier import StorePurchaseVerifier
from conteo.config import ProductionSettings
from conteo.logs import configure_logging
from conteo.mailer import SmtpMailer
from conteo.main import create_app
from conteo.object_store import S3ObjectStore
from conteo.services import Services


def load_settings() -> ProductionSettings:
    """Exits with the name of every missing or invalid variable, and none of the values."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = (f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(["Invalid settings (see docs/deployment.md):", *lines]))


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(
        settings=settings,
        mailer=SmtpMailer(settings),
        object_store=S3ObjectStore(settings),
        purchase_verifier=StorePurchaseVerifier(settings, settings.app_id),
    )


def create_production_app() -> FastAPI:
    """Uvicorn calls this once in each of its processes."""
    configure_logging()
    return create_app(create_production_services(load_settings()))
