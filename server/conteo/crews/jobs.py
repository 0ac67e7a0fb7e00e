from datetime import timedelta

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.clock import get_now
from conteo.crews.attachments import IS_POSTED
from conteo.crews.models import Attachment
from conteo.jobs import Job
from conteo.services import Services

UNPOSTED_UPLOAD_LIFETIME = timedelta(days=1)
SWEEP_BATCH_SIZE = 500


async def delete_unused_attachments(session: AsyncSession, services: Services) -> None:
    """Deletes the notes of deleted posts, crews and accounts, and uploads never posted."""
    is_due = or_(
        col(Attachment.crew_id).is_(None),
        col(Attachment.uploader_id).is_(None),
        col(Attachment.created_at) < get_now() - UNPOSTED_UPLOAD_LIFETIME,
    )
    statement = select(Attachment).where(is_due, ~IS_POSTED).limit(SWEEP_BATCH_SIZE)
    for attachment in await session.exec(statement.with_for_update(skip_locked=True)):
        await services.object_store.delete(attachment.object_key)
        await session.delete(attachment)


JOBS = [Job(delete_unused_attachments, timedelta(minutes=1))]
