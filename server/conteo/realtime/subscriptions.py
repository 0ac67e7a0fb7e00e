"""The sockets that one worker process holds."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from conteo.realtime.schemas import CloseCode

MAX_QUEUED_MESSAGE_COUNT = 256


class Subscription:
    """One socket's outgoing queue. Adding to it never waits, so a slow client delays nobody."""

    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self.close_code: CloseCode | None = None
        self.is_closed = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.close(CloseCode.CLIENT_TOO_SLOW)

    def close(self, code: CloseCode) -> None:
        self.close_code = self.close_code or code
        self.is_closed.set()


class SubscriptionRegistry:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions_by_crew_id: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, crew_id: UUID, auth_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(auth_session_id)
        subscriptions = self._subscriptions_by_crew_id.setdefault(crew_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_crew_id[crew_id]

    def get_crew_subscriptions(self, crew_id: UUID) -> list[Subscription]:
        return list(self._subscriptions_by_crew_id.get(crew_id, ()))

    def get_all_subscriptions(self) -> list[Subscription]:
        return [item for items in self._subscriptions_by_crew_id.values() for item in items]
