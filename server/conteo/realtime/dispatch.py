"""Turns a notification into a message for the sockets that may see it."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.models import AuthSession
from conteo.clock import get_now
from conteo.crews.models import CalendarEvent, Membership
from conteo.crews.post_queries import find_unhidden_post
from conteo.database import Database
from conteo.moderation.visibility import match_block
from conteo.realtime.notifications import (
    CrewChanged,
    CrewNotification,
    EventCreated,
    Notification,
    PostCreated,
    PostHidden,
    SessionRevoked,
)
from conteo.realtime.schemas import (
    CloseCode,
    CrewChangedMessage,
    EventCreatedMessage,
    Message,
    PostCreatedMessage,
    PostHiddenMessage,
)
from conteo.realtime.subscriptions import Subscription, SubscriptionRegistry

SELECT_RECIPIENTS = (
    select(
        AuthSession.id,
        and_(col(Membership.user_id).is_not(None), col(User.suspended_at).is_(None)),
        match_block(col(User.id), bindparam("author_id")),
    )
    .select_from(AuthSession)
    .join(User)
    .outerjoin(
        Membership, and_(Membership.user_id == User.id, Membership.crew_id == bindparam("crew_id"))
    )
    .where(
        col(AuthSession.id) == any_(bindparam("auth_session_ids", type_=ARRAY(Uuid))),
        col(AuthSession.expires_at) > bindparam("now"),
    )
)


async def load_message(
    session: AsyncSession, notification: CrewNotification
) -> tuple[Message | None, UUID | None]:
    """Returns the message, or None when its subject is gone, and the ID of a post's author."""
    match notification:
        case PostCreated():
            post = await find_unhidden_post(session, notification.post_id)
            if post is None:
                return None, None
            return PostCreatedMessage(type="post.created", post=post), post.author.id
        case PostHidden():
            message = PostHiddenMessage(
                type="post.hidden",
                post_id=notification.post_id,
                thread_key=notification.thread_key or None,
            )
            return message, notification.author_id
        case EventCreated():
            event = await session.get(CalendarEvent, notification.event_id)
            return EventCreatedMessage(type="event.created", event=event) if event else None, None
        case CrewChanged():
            return CrewChangedMessage(type="crew.changed"), None


async def deliver_notification(
    session: AsyncSession, notification: CrewNotification, subscriptions: list[Subscription]
) -> None:
    """Checks access afresh for every message, so that no change of access can be missed."""
    message, author_id = await load_message(session, notification)
    if message is None:
        return
    parameters = {
        "auth_session_ids": [subscription.auth_session_id for subscription in subscriptions],
        "crew_id": notification.crew_id,
        "author_id": author_id,
        "now": get_now(),
    }
    rows = await session.exec(SELECT_RECIPIENTS, params=parameters)
    access = {session_id: (is_member, is_blocker) for session_id, is_member, is_blocker in rows}
    text = message.model_dump_json(by_alias=True)
    for subscription in subscriptions:
        if subscription.auth_session_id not in access:
            subscription.close(CloseCode.SESSION_REVOKED)
            continue
        is_member, is_blocker = access[subscription.auth_session_id]
        if not is_member:
            subscription.close(CloseCode.ACCESS_ENDED)
        elif not is_blocker:
            subscription.enqueue_message(text)


async def dispatch_notification(
    database: Database, registry: SubscriptionRegistry, notification: Notification
) -> None:
    if isinstance(notification, SessionRevoked):
        for subscription in registry.get_all_subscriptions():
            if subscription.auth_session_id == notification.auth_session_id:
                subscription.close(CloseCode.SESSION_REVOKED)
    elif subscriptions := registry.get_crew_subscriptions(notification.crew_id):
        async with database.begin() as session:
            await deliver_notification(session, notification, subscriptions)
