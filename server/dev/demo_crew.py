"""A crew with posts, notes, threads, events and grids, for trying the app by hand.

Sign in as marisol@example.com (the owner) or any other `<name>@example.com` below, or join with
the invite code.
"""

import json
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.clock import get_now
from conteo.crews.attachments import create_attachment
from conteo.crews.models import CalendarEvent, Crew, Membership, Post
from conteo.crews.notes import Note, serialize_note
from conteo.grids.models import CommunityGrid
from conteo.services import Services

INVITE_CODE = "SABRDANZ"
VIDEO_ID = "k7Qe2mXb9Lw"
SAMPLE_DIRECTORY = Path(__file__).parents[2] / "assets" / "samples"
HANDLES_BY_NAME = {
    "marisol": "marisol",
    "diego": "diego_on2",
    "nuria": "nuria.baila",
    "andres": "andres",
    "teresa": "teresa_salsera",
    "lucia": "lucia",
}
# Days from today, hour and minute in the server's time zone, title, place.
EVENTS = (
    (-4, 19, 30, "Footwork class", "Studio Azul"),
    (3, 19, 30, "Showcase rehearsal", "Studio Azul"),
    (5, 22, 0, "Bachata social", "La Terraza"),
    (10, 19, 30, "Full run with costumes", "Studio Azul"),
    (19, 20, 0, "Winter showcase", "Teatro del Puerto"),
)
# Author, BPM, use count, phrase starts.
GRIDS = (
    ("marisol", 126, 214, list(range(0, 448, 32))),
    ("diego", 126, 58, [0, 16, 64, 112, 192, 240, 288, 336, 400]),
    ("nuria", 125, 12, [0, 32, 64, 96, 168, 200, 248, 280, 312, 368, 416]),
)
GRID_BEAT_COUNT = 448


def load_sample_note(sample_id: str, slot_name: str) -> Note:
    sample = json.loads((SAMPLE_DIRECTORY / f"{sample_id}.json").read_bytes())
    return Note.model_validate(
        sample | {"format": "dancenote", "version": 1, "slotName": slot_name}
    )


async def add_posts(
    session: AsyncSession, services: Services, crew: Crew, user_ids: dict[str, UUID]
) -> None:
    async def add_post(
        name: str, age_hours: float, body: str, thread: Note | None = None, note: Note | None = None
    ) -> None:
        post = Post(
            crew_id=crew.id,
            author_id=user_ids[name],
            body=body,
            created_at=get_now() - timedelta(hours=age_hours),
        )
        if thread:
            post.thread_key, post.thread_title = thread.fingerprint, thread.title
        if note:
            attachment = create_attachment(services.settings, crew.id, post.author_id, note)
            session.add(attachment)
            await session.flush()
            await services.object_store.put(attachment.object_key, serialize_note(note))
            post.attachment_id = attachment.id
        session.add(post)
        await session.flush()

    bachata = load_sample_note("luna-de-papel", "Footwork drill")
    salsa = load_sample_note("fuego-en-el-malecon", "Warm-up")
    await add_post("marisol", 50, "Warm-up note for everyone.", note=salsa)
    await add_post("teresa", 30, "Where does everyone hear the 1 after the break?", thread=salsa)
    await add_post("diego", 29, "Right on the horn hit. Loop it at 0.80×.", thread=salsa)
    await add_post("nuria", 24, "New V shape for the showcase is ready.")
    await add_post("lucia", 6, "Could we start the body roll one bar earlier?", thread=bachata)
    await add_post("diego", 2, "Looped the turn at 0.70× all evening and it finally clicked.")
    await add_post("marisol", 0.3, "Footwork for rehearsal. Stay low in the mambo.", note=bachata)


def add_events(session: AsyncSession, crew: Crew) -> None:
    today = get_now().astimezone().replace(hour=0, minute=0, second=0, microsecond=0)
    session.add_all(
        CalendarEvent(
            crew_id=crew.id,
            creator_id=crew.owner_id,
            title=title,
            starts_at=today + timedelta(days=days, hours=hour, minutes=minute),
            place=place,
        )
        for days, hour, minute, title, place in EVENTS
    )


def add_grids(session: AsyncSession, user_ids: dict[str, UUID]) -> None:
    session.add_all(
        CommunityGrid(
            video_id=VIDEO_ID,
            author_id=user_ids[name],
            bpm=bpm,
            first_beat_ms=400,
            beat_count=GRID_BEAT_COUNT,
            phrase_starts=phrase_starts,
            beat_times_ms=None,
            use_count=use_count,
        )
        for name, bpm, use_count, phrase_starts in GRIDS
    )


async def seed_demo_crew(session: AsyncSession, services: Services) -> None:
    """Runs at every start of the development server, and seeds only a database without users."""
    if (await session.exec(select(func.count(col(User.id))))).one():
        return
    users = {
        name: User(email=f"{name}@example.com", handle=handle, rules_accepted_at=get_now())
        for name, handle in HANDLES_BY_NAME.items()
    }
    user_ids = {name: user.id for name, user in users.items()}
    session.add_all(users.values())
    await session.flush()
    crew = Crew(name="Sabor del Norte", invite_code=INVITE_CODE, owner_id=user_ids["marisol"])
    session.add(crew)
    await session.flush()
    session.add_all(Membership(crew_id=crew.id, user_id=user_id) for user_id in user_ids.values())
    add_events(session, crew)
    add_grids(session, user_ids)
    await add_posts(session, services, crew, user_ids)
