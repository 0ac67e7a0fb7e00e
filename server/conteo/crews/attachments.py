"""The row that describes an attached note, and the response that carries its file."""

from uuid import UUID, uuid4

from fastapi import Response
from sqlmodel import col, exists

from conteo.config import Settings
from conteo.crews.models import Attachment, Post
from conteo.crews.notes import Note
from conteo.crews.schemas import AttachmentResponse
from conteo.errors import ApiError, ErrorCode
from conteo.grids.beats import get_phrase_beat_counts
from conteo.object_store import ObjectStore
from conteo.word_filter import filter_song_title

MAX_SUMMARY_PHRASE_COUNT = 64
"""A phrase strip cannot show more, and every feed page carries the summary."""

MISSING_TITLE = "…"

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


def create_attachment(
    settings: Settings, crew_id: UUID, uploader_id: UUID, note: Note
) -> Attachment:
    summary = summarize_note(note)
    summary.song_title = filter_song_title(settings, note.title) or MISSING_TITLE
    return Attachment(
        id=summary.id,
        crew_id=crew_id,
        uploader_id=uploader_id,
        summary=summary.model_dump(mode="json", by_alias=True),
    )


async def create_note_response(
    object_store: ObjectStore, attachment: Attachment | None
) -> Response:
    content = await object_store.get(attachment.object_key) if attachment else None
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, "attachmentId names no attached note.")
    return Response(content, media_type="application/json")
