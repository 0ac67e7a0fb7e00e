"""Each worker process listens for notifications on one connection of its own."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog
from fastapi import FastAPI

from conteo.config import Settings
from conteo.database import CONNECT_TIMEOUT_SECONDS, Database, get_engine_url
from conteo.realtime.dispatch import dispatch_notification
from conteo.realtime.notifications import CHANNEL, NOTIFICATION_ADAPTER
from conteo.realtime.schemas import CloseCode
from conteo.realtime.subscriptions import SubscriptionRegistry

LISTENER_APPLICATION_NAME = "conteo-realtime"
RECONNECT_DELAY_SECONDS = 0.5
CANCELLATION_TIMEOUT_SECONDS = 1
# The connection only ever receives, so without keepalives a dead peer would go unnoticed.
KEEPALIVE_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


async def listen_for_notifications(
    settings: Settings, database: Database, registry: SubscriptionRegistry
) -> None:
    url = get_engine_url(settings.database_url.get_secret_value()).set(drivername="postgresql")
    async with await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        registry.is_listening.set()
        async for notify in connection.notifies():
            notification = NOTIFICATION_ADAPTER.validate_json(notify.payload)
            await dispatch_notification(database, registry, notification)


async def supervise_listener(
    settings: Settings, database: Database, registry: SubscriptionRegistry
) -> None:
    while True:
        try:
            await listen_for_notifications(settings, database, registry)
        except Exception:
            logger.exception("realtime_listener_failed")
        # Notifications are lost until the next LISTEN. A client refetches when it reconnects.
        registry.is_listening.clear()
        for subscription in registry.get_all_subscriptions():
            subscription.close(CloseCode.SERVICE_RESTART)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_realtime(app: FastAPI, settings: Settings, database: Database) -> AsyncIterator[None]:
    registry = app.state.subscription_registry = SubscriptionRegistry()
    listener = asyncio.create_task(supervise_listener(settings, database, registry))
    try:
        yield
    finally:
        # Python 3.11's wait_for, which psycopg uses, can swallow a cancellation.
        while listener.cancel():
            await asyncio.wait([listener], timeout=CANCELLATION_TIMEOUT_SECONDS)
