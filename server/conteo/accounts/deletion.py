import structlog
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.auth.models import AuthSession
from conteo.auth.sessions import revoke_auth_sessions
from conteo.crews.membership import leave_all_crews
from conteo.crews.models import Attachment
from conteo.errors import ApiError
from conteo.object_store import ObjectStore
from conteo.realtime.notifications import publish_user_changed

logger = structlog.get_logger()


async def commit_user_deletion(
    session: AsyncSession, object_store: ObjectStore, user: User
) -> None:
    """Foreign keys cascade to the rest: passkeys, posts, grids and blocks."""
    await leave_all_crews(session, user)
    await publish_user_changed(session, user.id)
    await revoke_auth_sessions(session, col(AuthSession.user_id) == user.id)
    attachments = await session.exec(select(Attachment).where(Attachment.uploader_id == user.id))
    await session.exec(delete(User).where(col(User.id) == user.id))
    # Deleting a file cannot be rolled back, so it follows the commit.
    await session.commit()
    try:
        for attachment in attachments:
            await object_store.delete(attachment.object_key)
    except ApiError:
        # The rows remain, so the worker deletes the files once the store is back.
        logger.exception("attachment_deletion_deferred")
