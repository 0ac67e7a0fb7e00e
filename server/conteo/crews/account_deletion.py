import structlog
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.crews.access import SELECT_USER_CREWS
from conteo.crews.membership import end_membership
from conteo.crews.models import Attachment, Crew
from conteo.errors import ApiError
from conteo.services import Services

logger = structlog.get_logger()


async def remove_user_content(session: AsyncSession, services: Services, user: User) -> None:
    """Runs in the transaction that deletes `user`, before foreign keys cascade."""
    # A fixed lock order keeps two simultaneous deletions from deadlocking.
    crews = SELECT_USER_CREWS.order_by(col(Crew.id)).with_for_update(of=Crew, key_share=True)
    for crew in await session.exec(crews, params={"user_id": user.id}):
        await end_membership(session, crew, user)
    attachments = await session.exec(select(Attachment).where(Attachment.uploader_id == user.id))
    try:
        for attachment in attachments:
            await services.object_store.delete(attachment.object_key)
    except ApiError:
        # The rows remain, so the worker deletes the files once the store is back.
        logger.exception("attachment_deletion_deferred")
