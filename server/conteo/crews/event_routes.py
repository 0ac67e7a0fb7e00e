"""The crew calendar."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from conteo.clock import get_now
from conteo.config import Settings
from conteo.crews.access import MemberCrew, require_owner
from conteo.crews.icalendar import format_icalendar
from conteo.crews.models import CalendarEvent
from conteo.crews.schemas import (
    EARLIEST_EVENT_TIME,
    LATEST_EVENT_TIME,
    EventCreationRequest,
    EventRequest,
    EventResponse,
    EventTime,
)
from conteo.dependencies import AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import ActiveUser
from conteo.rate_limit import AppRateLimiter, RateLimit
from conteo.realtime.notifications import CrewChanged, EventCreated, publish_notification
from conteo.word_filter import reject_blocked_words

MAX_LISTED_EVENT_COUNT = 1000
EVENT_CREATION_LIMIT = RateLimit("event_creation", 100, timedelta(hours=1))

router = APIRouter(prefix="/crews/{crewId}/events")


class CalendarResponse(Response):
    media_type = "text/calendar"


async def get_crew_event(
    event_id: Annotated[UUID, Path(alias="eventId")], crew: MemberCrew, session: DatabaseSession
) -> CalendarEvent:
    event = await session.get(CalendarEvent, event_id, with_for_update=True)
    if event is None or event.crew_id != crew.id:
        raise ApiError(ErrorCode.NOT_FOUND, "eventId is not an event of the crew.")
    return event


CrewEvent = Annotated[CalendarEvent, Depends(get_crew_event)]


async def get_editable_event(event: CrewEvent, crew: MemberCrew, user: ActiveUser) -> CalendarEvent:
    if event.creator_id != user.id:
        require_owner(crew, user)
    return event


EditableEvent = Annotated[CalendarEvent, Depends(get_editable_event)]


def create_event_columns(settings: Settings, request: EventRequest) -> dict[str, Any]:
    reject_blocked_words(settings, f"{request.title}\n{request.place or ''}")
    return request.model_dump() | {"place": request.place or None, "updated_at": get_now()}


@router.get("")
async def list_events(
    crew: MemberCrew,
    session: DatabaseSession,
    start: Annotated[EventTime | None, Query(alias="from", description="Inclusive.")] = None,
    end: Annotated[EventTime | None, Query(alias="to", description="Exclusive.")] = None,
) -> list[EventResponse]:
    """Returns the first 1,000 events of the range, earliest first."""
    events = await session.exec(
        select(CalendarEvent)
        .where(
            CalendarEvent.crew_id == crew.id,
            CalendarEvent.starts_at >= (start or EARLIEST_EVENT_TIME),
            CalendarEvent.starts_at < (end or LATEST_EVENT_TIME),
        )
        .order_by(col(CalendarEvent.starts_at), col(CalendarEvent.id))
        .limit(MAX_LISTED_EVENT_COUNT)
    )
    return [EventResponse.model_validate(event) for event in events]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_event(
    request: EventCreationRequest,
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> EventResponse:
    columns = create_event_columns(settings, request)
    await rate_limiter.consume(EVENT_CREATION_LIMIT, user.id)
    result = await session.exec(
        insert(CalendarEvent)
        .values(CalendarEvent(crew_id=crew.id, creator_id=user.id, **columns).model_dump())
        .on_conflict_do_update(index_elements=["crew_id", "creator_id", "client_id"], set_=columns)
        .returning(CalendarEvent)
    )
    event = result.scalar_one()
    await publish_notification(session, EventCreated(crew_id=crew.id, event_id=event.id))
    return EventResponse.model_validate(event)


@router.put("/{eventId}")
async def update_event(
    request: EventRequest, event: EditableEvent, session: DatabaseSession, settings: AppSettings
) -> EventResponse:
    event.sqlmodel_update(create_event_columns(settings, request))
    await publish_notification(session, CrewChanged(crew_id=event.crew_id))
    return EventResponse.model_validate(event)


@router.delete("/{eventId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_event(event: EditableEvent, session: DatabaseSession) -> None:
    await session.delete(event)
    await publish_notification(session, CrewChanged(crew_id=event.crew_id))


@router.get("/{eventId}/ics", response_class=CalendarResponse)
async def export_event(event: CrewEvent, crew: MemberCrew) -> str:
    return format_icalendar(event, crew.name)
