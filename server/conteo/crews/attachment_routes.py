"""Uploading a note for a post, and downloading it."""

import asyncio
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile
from sqlmodel import col, select

from conteo.accounts.models import User
from conteo.crews.access import MemberCrew
from conteo.crews.attachments import create_attachment, create_note_response
from conteo.crews.models import Attachment, Post
from conteo.crews.notes import parse_note, serialize_note
from conteo.crews.post_queries import IS_AUTHOR, IS_VISIBLE
from conteo.crews.schemas import AttachmentResponse
from conteo.dependencies import AppServices, DatabaseSession
from conteo.moderation.standing import ActiveUser, require_accepted_rules
from conteo.rate_limit import AppRateLimiter, RateLimit
from conteo.word_filter import reject_blocked_words

UPLOAD_LIMIT = RateLimit("note_upload", 60, timedelta(hours=1))

AttachmentId = Annotated[UUID, Path(alias="attachmentId")]

router = APIRouter(prefix="/crews/{crewId}/attachments")


@router.post("", status_code=HTTPStatus.CREATED)
async def upload_attachment(
    file: UploadFile,
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
    services: AppServices,
    rate_limiter: AppRateLimiter,
) -> AttachmentResponse:
    """Takes a note file. Its `id` can be one post's `attachmentId` for a day."""
    require_accepted_rules(user)
    await rate_limiter.consume(UPLOAD_LIMIT, user.id)
    note = await asyncio.to_thread(parse_note, await file.read())
    reject_blocked_words(services.settings, note.slot_name)
    attachment = create_attachment(services.settings, crew.id, user.id, note)
    session.add(attachment)
    # A put that times out can still store the file, and a file without a row is never deleted.
    await session.commit()
    await services.object_store.put(attachment.object_key, serialize_note(note))
    return AttachmentResponse.model_validate(attachment.summary)


@router.get("/{attachmentId}")
async def download_attachment(
    attachment_id: AttachmentId,
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
    services: AppServices,
) -> Response:
    """Returns the note file of a post that the caller can see."""
    result = await session.exec(
        select(Attachment)
        .join(Post)
        .join(User, IS_AUTHOR)
        .where(col(Attachment.id) == attachment_id, IS_VISIBLE),
        params={"crew_id": crew.id, "viewer_id": user.id},
    )
    # Returns the connection to the pool, so that a slow object store cannot exhaust it.
    await session.commit()
    return await create_note_response(services.object_store, result.first())
