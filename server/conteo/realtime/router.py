"""One WebSocket per crew. It only sends; clients write over HTTP."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from conteo.auth.dependencies import SocketCaller
from conteo.crews.access import CrewId, load_member_crew
from conteo.dependencies import AppDatabase
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import reject_suspended_user
from conteo.realtime.schemas import CrewSocketMessage
from conteo.realtime.subscriptions import Subscription, SubscriptionRegistry

LISTENER_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter(tags=["realtime"])
webhooks = APIRouter()


async def wait_for_listener(registry: SubscriptionRegistry) -> None:
    try:
        async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
            await registry.is_listening.wait()
    except TimeoutError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.") from error


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    # Uvicorn raises RuntimeError for a send that follows the client's close frame.
    with suppress(WebSocketDisconnect, RuntimeError):
        while True:
            await websocket.send_text(await subscription.messages.get())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def relay_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Returns when the client has gone or the subscription is closed."""
    tasks = [
        asyncio.create_task(send_messages(websocket, subscription)),
        asyncio.create_task(wait_for_disconnect(websocket)),
        asyncio.create_task(subscription.is_closed.wait()),
    ]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    if subscription.close_code is not None:
        # A client that has stopped reading never takes the close frame.
        with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
            async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
                await websocket.close(subscription.close_code)


@router.websocket("/crews/{crewId}/socket")
async def open_crew_socket(
    websocket: WebSocket, crew_id: CrewId, caller: SocketCaller, database: AppDatabase
) -> None:
    reject_suspended_user(caller.user)
    registry: SubscriptionRegistry = websocket.app.state.subscription_registry
    await wait_for_listener(registry)
    # Subscribing before the handshake ends leaves no gap after the client's refetch.
    with registry.subscribe(crew_id, caller.auth_session_id) as subscription:
        async with database.begin() as session:
            await load_member_crew(session, crew_id, caller.user.id)
        await websocket.accept()
        await relay_messages(websocket, subscription)


@webhooks.post("crewSocketMessage")
def describe_socket_message(message: CrewSocketMessage) -> None:
    """A text frame of the WebSocket at `/crews/{crewId}/socket`, which takes a bearer header."""
