"""The board and the threads."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.accounts.queries import lock_user
from conteo.crews.access import CrewId, MemberCrew, load_member_crew, require_owner
from conteo.crews.attachments import IS_POSTED
from conteo.crews.models import BOARD_THREAD_KEY, Attachment, Crew, Post
from conteo.crews.post_queries import load_post, load_post_page, load_thread_page
from conteo.crews.schemas import PostPage, PostRequest, PostResponse, ThreadKey, ThreadPage
from conteo.dependencies import AppSettings, DatabaseSession
from conteo.errors import ApiError, ErrorCode
from conteo.moderation.standing import ActiveUser, require_accepted_rules
from conteo.rate_limit import AppRateLimiter, RateLimit
from conteo.realtime.notifications import PostCreated, publish_notification, publish_post_hidden
from conteo.word_filter import filter_song_title, reject_blocked_words

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
POST_LIMIT = RateLimit("post", 120, timedelta(minutes=5))

Cursor = Annotated[
    str | None, Query(pattern=r"^[0-9]{1,18}$", description="The previous page's nextCursor.")
]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

router = APIRouter(prefix="/crews/{crewId}")


@router.get("/posts")
async def list_posts(
    crew_id: CrewId,
    user: ActiveUser,
    session: DatabaseSession,
    thread_key: Annotated[ThreadKey | None, Query(alias="threadKey")] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> PostPage:
    """Returns the board, or the thread that `threadKey` names."""
    thread_key = thread_key or BOARD_THREAD_KEY
    page = await load_post_page(session, crew_id, user.id, thread_key, cursor, limit)
    # The page's query checks membership itself, which saves the busiest route a round trip.
    if not page.items:
        await load_member_crew(session, crew_id, user.id)
    return page


@router.get("/threads")
async def list_threads(
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> ThreadPage:
    return await load_thread_page(session, crew.id, user.id, cursor, limit)


async def find_earlier_attempt(
    session: AsyncSession, crew: Crew, user: User, client_id: UUID | None
) -> Post | None:
    if client_id is None:
        return None
    # With the author locked, a retry waits for an attempt that is still running.
    await lock_user(session, user)
    statement = select(Post).where(Post.author_id == user.id, Post.client_id == client_id)
    post = (await session.exec(statement.with_for_update(read=True))).first()
    if post is not None and post.crew_id != crew.id:
        raise ApiError(ErrorCode.CONFLICT, "clientId belongs to a post in another crew.")
    return post


async def insert_post(session: AsyncSession, crew: Crew, user: User, request: PostRequest) -> Post:
    if request.attachment_id is not None:
        uploads = select(Attachment.id).where(
            Attachment.id == request.attachment_id,
            Attachment.crew_id == crew.id,
            Attachment.uploader_id == user.id,
            ~IS_POSTED,
        )
        if (await session.exec(uploads.with_for_update())).first() is None:
            raise ApiError(ErrorCode.NOT_FOUND, "attachmentId is not an unposted upload.")
    post = Post(
        crew_id=crew.id,
        author_id=user.id,
        client_id=request.client_id,
        thread_key=request.thread_key or BOARD_THREAD_KEY,
        thread_title=request.thread_title,
        body=request.body,
        attachment_id=request.attachment_id,
    )
    session.add(post)
    await publish_notification(session, PostCreated(crew_id=crew.id, post_id=post.id))
    return post


@router.post("/posts", status_code=HTTPStatus.CREATED)
async def create_post(
    request: PostRequest,
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
) -> PostResponse:
    require_accepted_rules(user)
    post = await find_earlier_attempt(session, crew, user, request.client_id)
    if post is None:
        reject_blocked_words(settings, request.body)
        request.thread_title = filter_song_title(settings, request.thread_title)
        await rate_limiter.consume(POST_LIMIT, user.id)
        post = await insert_post(session, crew, user, request)
    return await load_post(session, post.id)


@router.delete("/posts/{postId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_post(
    post_id: Annotated[UUID, Path(alias="postId")],
    crew: MemberCrew,
    user: ActiveUser,
    session: DatabaseSession,
) -> None:
    """For the post's author and the crew's owner."""
    post = await session.get(Post, post_id, with_for_update=True)
    if post is None or post.crew_id != crew.id:
        raise ApiError(ErrorCode.NOT_FOUND, "postId is not a post of the crew.")
    if post.author_id != user.id:
        require_owner(crew, user)
    await session.delete(post)
    # Without a crew, the attachment is due for the worker's next sweep.
    await session.exec(
        update(Attachment).where(col(Attachment.id) == post.attachment_id).values(crew_id=None)
    )
    await publish_post_hidden(session, post)
