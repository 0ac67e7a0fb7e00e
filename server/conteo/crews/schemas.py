"""Wire models of crews, posts and calendar events."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from conteo.crews.notes import DanceStyle
from conteo.schemas import ApiModel, Line, SanitizedLine, Text

MAX_CREW_NAME_LENGTH = 40
MAX_POST_LENGTH = 2000
MAX_THREAD_TITLE_LENGTH = 120
MAX_EVENT_TITLE_LENGTH = 80
MAX_EVENT_PLACE_LENGTH = 120
EARLIEST_EVENT_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_EVENT_TIME = datetime(2200, 1, 1, tzinfo=UTC)


def validate_event_time(time: datetime) -> datetime:
    if not EARLIEST_EVENT_TIME <= time < LATEST_EVENT_TIME:
        raise ValueError(
            f"year must be at least {EARLIEST_EVENT_TIME.year} and below {LATEST_EVENT_TIME.year}"
        )
    return time.astimezone(UTC)


EventTime = Annotated[AwareDatetime, AfterValidator(validate_event_time)]

ThreadKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
"""A song's fingerprint, which for an embedded video is its ID."""


class CrewRole(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class CrewRequest(ApiModel):
    name: Annotated[Line, Field(min_length=1, max_length=MAX_CREW_NAME_LENGTH)]


class JoinRequest(ApiModel):
    invite_code: Annotated[Line, Field(max_length=64)]


class OwnerRequest(ApiModel):
    user_id: UUID


class CrewResponse(ApiModel):
    id: UUID
    name: str
    invite_code: str
    invite_url: str
    owner_id: UUID
    role: CrewRole = Field(description="The caller's role.")
    member_count: int


class Author(ApiModel):
    id: UUID
    handle: str
    role: CrewRole


class MemberResponse(Author):
    joined_at: datetime
    is_blocked: bool = Field(description="Whether the caller has blocked this member.")


class AttachmentResponse(ApiModel):
    id: UUID
    slot_name: str
    song_title: str
    fingerprint: str
    style: DanceStyle
    bpm: float
    phrase_beat_counts: list[int]


class PostRequest(ApiModel):
    client_id: UUID | None = Field(
        default=None, description="An idempotency key: a retry returns the first post."
    )
    body: Annotated[Text, Field(max_length=MAX_POST_LENGTH)]
    thread_key: ThreadKey | None = Field(default=None, description="Null for the board.")
    thread_title: Annotated[SanitizedLine, Field(max_length=MAX_THREAD_TITLE_LENGTH)] | None = None
    attachment_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and self.attachment_id is None:
            raise ValueError("body must not be empty unless attachmentId is set")
        return self


class PostResponse(ApiModel):
    id: UUID
    thread_key: str | None
    author: Author
    body: str
    attachment: AttachmentResponse | None
    created_at: datetime


class PostPage(ApiModel):
    items: list[PostResponse] = Field(description="Newest first.")
    next_cursor: str | None


class ThreadResponse(ApiModel):
    thread_key: str
    title: str | None = Field(description="From the earliest post that the caller can see.")
    post_count: int
    last_activity_at: datetime
    last_post: PostResponse


class ThreadPage(ApiModel):
    items: list[ThreadResponse] = Field(description="Most recently active first.")
    next_cursor: str | None


class EventRequest(ApiModel):
    title: Annotated[Line, Field(min_length=1, max_length=MAX_EVENT_TITLE_LENGTH)]
    starts_at: EventTime
    place: Annotated[Line, Field(max_length=MAX_EVENT_PLACE_LENGTH)] | None = None


class EventCreationRequest(EventRequest):
    client_id: UUID | None = Field(
        default=None, description="An idempotency key: a retry updates the first event."
    )


class EventResponse(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    place: str | None
    creator_id: UUID | None = Field(description="The creator and the owner can edit the event.")
