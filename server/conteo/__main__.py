"""The production entry: the API, the worker, and account deletion for the operator."""

import argparse
import asyncio
import signal
import sys
from contextlib import aclosing

import uvicorn
from sqlmodel import select

from conteo.accounts.deletion import commit_user_deletion
from conteo.accounts.models import User
from conteo.auth.schemas import normalize_email
from conteo.config import ProductionSettings
from conteo.database import Database
from conteo.logs import configure_logging
from conteo.production import create_production_services, load_settings
from conteo.services import Services
from conteo.worker import run_scheduler

SHUTDOWN_TIMEOUT_SECONDS = 10
# Sockets only push events, so a client has nothing large to send.
MAX_SOCKET_MESSAGE_BYTES = 4096


def run_api(settings: ProductionSettings) -> None:
    uvicorn.run(
        "conteo.production:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.web_concurrency,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


async def run_worker(services: Services) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with run_scheduler(services):
        await stop_event.wait()


async def delete_account(services: Services, email: str) -> None:
    async with aclosing(Database(services.settings)) as database, database.begin() as session:
        user = (await session.exec(select(User).where(User.email == email))).first()
        if user is None:
            sys.exit(f"No account has the address {email}.")
        await commit_user_deletion(session, services.object_store, user)
    print(f"Deleted the account of {email}.")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m conteo", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("api", help="serve HTTP and WebSockets")
    commands.add_parser("worker", help="run the background jobs")
    deletion = commands.add_parser("delete-account", help="delete an account and its content")
    deletion.add_argument("email", type=normalize_email)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings()
    # Built for the API too, so that an unreadable key file stops the start before Uvicorn forks.
    services = create_production_services(settings)
    configure_logging()
    if arguments.command == "api":
        run_api(settings)
    elif arguments.command == "worker":
        asyncio.run(run_worker(services))
    else:
        asyncio.run(delete_account(services, arguments.email))


if __name__ == "__main__":
    main()
