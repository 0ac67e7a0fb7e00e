"""Stores, reads and deletes attached note files."""

from uuid import UUID, uuid4

from fastapi import Response
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.crews.models import Attachment, Post
from conteo.crews.notes import Note
from conteo.crews.schemas import AttachmentResponse
from conteo.errors import ApiError, ErrorCode
from conteo.grids.beats import get_phrase_beat_counts
from conteo.object_store import ObjectStore

MAX_SUMMARY_PHRASE_COUNT = 64
"""A phrase strip cannot show more, and every feed page carries the summary."""

IS_POSTED = exists().where(col(Post.attachment_id) == Attachment.id)


def summarize_note(note: Note) -> AttachmentResponse:
    beat_counts = get_phrase_beat_counts(note.grid.phrase_starts, len(note.grid.beat_times_ms))
    return AttachmentResponse(
        id=uuid4(),
        slot_name=note.slot_name,
        song_title=note.title,
        fingerprint=note.fingerprint,
        style=note.style,
        bpm=note.grid.bpm,
        phrase_beat_counts=beat_counts[:MAX_SUMMARY_PHRASE_COUNT],
    )


async def store_attachment(
    session: AsyncSession, object_store: ObjectStore, crew_id: UUID, uploader_id: UUID, note: Note
) -> AttachmentResponse:
    summary = summarize_note(note)
    attachment = Attachment(
        id=summary.id,
        crew_id=crew_id,
        uploader_id=uploader_id,
        summary=summary.model_dump(mode="json", by_alias=True),
    )
    session.add(attachment)
    # The row goes first: a file without a row would never be deleted.
    await session.flush()
    await object_store.put(attachment.object_key, note.model_dump_json(by_alias=True).encode())
    return summary


async def create_note_response(
    object_store: ObjectStore, attachment: Attachment | None
) -> Response:
    content = await object_store.get(attachment.object_key) if attachment else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "attachmentId names no attached note.")
    return Response(content, media_type="application/json")
