"""The three report target types: a post, a user and a community grid."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.crews.models import Post
from conteo.grids.models import CommunityGrid
from conteo.moderation.models import ReportTargetType
from conteo.realtime.notifications import CrewChanged, publish_notification, publish_post_hidden

Target = Post | User | CommunityGrid

TARGET_TABLES: dict[ReportTargetType, type[Target]] = {
    ReportTargetType.POST: Post,
    ReportTargetType.USER: User,
    ReportTargetType.GRID: CommunityGrid,
}


async def lock_target(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> Target | None:
    """The lock serializes a target's reports, so that simultaneous ones count each other."""
    table = TARGET_TABLES[target_type]
    return await session.get(table, target_id, with_for_update={"key_share": True})


def get_responsible_user_id(target: Target) -> UUID:
    return target.id if isinstance(target, User) else target.author_id


def describe_target(target: Target) -> str:
    match target:
        case Post(thread_title=None):
            return target.body
        case Post():
            return f"[{target.thread_title}] {target.body}"
        case User():
            return f"@{target.handle}"
        case CommunityGrid():
            return (
                f"Video {target.video_id}: {target.bpm:g} BPM, "
                f"first beat at {target.first_beat_ms} ms, {len(target.phrase_starts)} phrases"
            )


async def set_target_hidden(session: AsyncSession, target: Target | None, hidden: bool) -> None:
    """Does nothing to a user, whom only a moderator's suspension hides, or to a deleted target."""
    if target is None or isinstance(target, User) or target.hidden == hidden:
        return
    target.hidden = hidden
    if isinstance(target, Post):
        if hidden:
            await publish_post_hidden(session, target)
        else:
            await publish_notification(session, CrewChanged(crew_id=target.crew_id))
