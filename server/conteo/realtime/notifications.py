"""Messages between workers, over PostgreSQL's NOTIFY.

They carry IDs, because a payload is limited to 8,000 bytes, and are delivered only on commit.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlmodel import func, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.crews.models import Membership, Post

CHANNEL = "realtime"


class PostCreated(BaseModel):
    kind: Literal["post_created"] = "post_created"
    crew_id: UUID
    post_id: UUID


class PostHidden(BaseModel):
    kind: Literal["post_hidden"] = "post_hidden"
    crew_id: UUID
    post_id: UUID
    author_id: UUID
    thread_key: str


class EventCreated(BaseModel):
    kind: Literal["event_created"] = "event_created"
    crew_id: UUID
    event_id: UUID


class CrewChanged(BaseModel):
    kind: Literal["crew_changed"] = "crew_changed"
    crew_id: UUID


class SessionRevoked(BaseModel):
    kind: Literal["session_revoked"] = "session_revoked"
    auth_session_id: UUID


CrewNotification = PostCreated | PostHidden | EventCreated | CrewChanged
Notification = CrewNotification | SessionRevoked

NOTIFICATION_ADAPTER: TypeAdapter[Notification] = TypeAdapter(
    Annotated[Notification, Field(discriminator="kind")]
)


async def publish_notification(session: AsyncSession, notification: Notification) -> None:
    await session.exec(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


async def publish_post_hidden(session: AsyncSession, post: Post) -> None:
    notification = PostHidden(
        crew_id=post.crew_id, post_id=post.id, author_id=post.author_id, thread_key=post.thread_key
    )
    await publish_notification(session, notification)


async def publish_user_changed(session: AsyncSession, user_id: UUID) -> None:
    """Notifies every crew that shows the user: as a member, or by the posts that they left."""
    crews = union(
        select(Membership.crew_id).where(Membership.user_id == user_id),
        select(Post.crew_id).where(Post.author_id == user_id),
    ).subquery()
    for crew_id in await session.exec(select(crews.c.crew_id)):
        await publish_notification(session, CrewChanged(crew_id=crew_id))
