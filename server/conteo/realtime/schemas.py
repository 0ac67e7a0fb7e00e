"""The messages that a crew's socket sends, and the codes that it closes with."""

from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from conteo.crews.schemas import EventResponse, PostResponse
from conteo.schemas import ApiModel


class CloseCode(IntEnum):
    SERVICE_RESTART = 1012
    CLIENT_TOO_SLOW = 1013
    SESSION_REVOKED = 4401
    ACCESS_ENDED = 4403


class PostCreatedMessage(ApiModel):
    type: Literal["post.created"]
    post: PostResponse


class PostHiddenMessage(ApiModel):
    """The post was hidden by moderation, or deleted."""

    type: Literal["post.hidden"]
    post_id: UUID
    thread_key: str | None


class EventCreatedMessage(ApiModel):
    type: Literal["event.created"]
    event: EventResponse


class CrewChangedMessage(ApiModel):
    """Anything else changed, such as a member, an event or a restored post: refetch the crew."""

    type: Literal["crew.changed"]


Message = PostCreatedMessage | PostHiddenMessage | EventCreatedMessage | CrewChangedMessage


class CrewSocketMessage(RootModel[Annotated[Message, Field(discriminator="type")]]):
    pass
