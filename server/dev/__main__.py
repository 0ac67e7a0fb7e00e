"""The development server: prepares the database, seeds it, and runs the API and the worker."""

import argparse
import asyncio
import logging
import os
import signal
import sys
from contextlib import ExitStack, aclosing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import email_validator
import psycopg
import structlog
import uvicorn
from sqlalchemy import make_url

from conteo.database import Database
from conteo.worker import run_scheduler
from dev.app import create_dev_app, create_dev_services
from dev.databases import create_throwaway_database, get_configured_database_url, prepare_database
from dev.demo_crew import seed_demo_crew
from dev.mail_outbox import MailOutbox
from dev.settings import create_settings

OBJECT_DIRECTORY = Path(__file__).parent / ".objects"
SHUTDOWN_TIMEOUT_SECONDS = 2


async def run_server(database_url: str, object_directory: Path) -> None:
    # Every interface by default, so that a phone on the same network can connect.
    host = os.environ.get("HOST") or "0.0.0.0"
    port = int(os.environ.get("PORT") or 8000)
    outbox = MailOutbox()
    services = create_dev_services(create_settings(database_url, port), outbox, object_directory)
    async with aclosing(Database(services.settings)) as database, database.begin() as session:
        await seed_demo_crew(session, services)
    config = uvicorn.Config(
        create_dev_app(services, outbox),
        host=host,
        port=port,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    async with run_scheduler(services):
        await uvicorn.Server(config).serve()


def prepare_storage(stack: ExitStack, is_throwaway: bool) -> tuple[str, Path]:
    """Returns the database URL and the object directory."""
    if is_throwaway:
        database_url = stack.enter_context(create_throwaway_database())
        return database_url, Path(stack.enter_context(TemporaryDirectory()))
    prepare_database(get_configured_database_url())
    return get_configured_database_url(), OBJECT_DIRECTORY


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--throwaway-database", action="store_true", help="use a new database and drop it on exit"
    )
    arguments = parser.parse_args()
    # The request log would bury the sign-in codes and Expo's output in the shared terminal.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    # Accepts addresses in the reserved .test domain.
    email_validator.TEST_ENVIRONMENT = True
    # Uvicorn raises the signal again after its shutdown. As an exception, it runs the clean-up.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack:
        try:
            database_url, object_directory = prepare_storage(stack, arguments.throwaway_database)
        except psycopg.OperationalError:
            sys.exit(
                f"Cannot connect to PostgreSQL at {make_url(get_configured_database_url())}.\n"
                "Start PostgreSQL or set DATABASE_URL, then run `npm run dev:server`. "
                "The app works meanwhile, without sign-in, crews and shared grids."
            )
        with suppress(KeyboardInterrupt):
            asyncio.run(run_server(database_url, object_directory))


if __name__ == "__main__":
    main()
