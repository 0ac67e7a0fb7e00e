"""Reads posts and threads, each page in one query. The statements are built once."""

from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import BigInteger, bindparam
from sqlalchemy.orm import Bundle, aliased
from sqlmodel import and_, col, exists, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.accounts.models import User
from conteo.crews.access import get_role
from conteo.crews.models import BOARD_THREAD_KEY, Attachment, Crew, Membership, Post
from conteo.crews.schemas import PostPage, PostResponse, ThreadPage, ThreadResponse
from conteo.moderation.visibility import match_visible_author

MAX_SEQUENCE_NUMBER = 2**63 - 1


class PostRow(Protocol):
    id: UUID
    sequence_number: int
    thread_key: str
    body: str
    created_at: datetime
    author_id: UUID
    handle: str
    owner_id: UUID
    summary: dict[str, object] | None


# Columns and not entities: loading ORM objects would take longer than the query.
POST_ROW: Bundle[Any] = Bundle(
    "post",
    col(Post.id),
    col(Post.sequence_number),
    col(Post.thread_key),
    col(Post.body),
    col(Post.created_at),
    col(Post.author_id),
    col(User.handle),
    col(Crew.owner_id),
    col(Attachment.summary),
)
IS_AUTHOR = col(User.id) == Post.author_id
IS_CREW = col(Crew.id) == Post.crew_id
IS_ATTACHMENT = col(Attachment.id) == Post.attachment_id
IS_VISIBLE = and_(
    col(Post.crew_id) == bindparam("crew_id"),
    exists().where(
        col(Membership.crew_id) == bindparam("crew_id"),
        col(Membership.user_id) == bindparam("viewer_id"),
    ),
    ~col(Post.hidden),
    match_visible_author(bindparam("viewer_id")),
)
CURSOR = bindparam("cursor", type_=BigInteger)

SELECT_POSTS = (
    select(POST_ROW)
    .select_from(Post)
    .join(User, IS_AUTHOR)
    .join(Crew, IS_CREW)
    .outerjoin(Attachment, IS_ATTACHMENT)
)
SELECT_POST = SELECT_POSTS.where(col(Post.id) == bindparam("post_id"))
SELECT_UNHIDDEN_POST = SELECT_POST.where(~col(Post.hidden))
SELECT_POST_PAGE = (
    SELECT_POSTS.where(
        IS_VISIBLE,
        col(Post.thread_key) == bindparam("thread_key"),
        col(Post.sequence_number) < CURSOR,
    )
    .order_by(col(Post.sequence_number).desc())
    .limit(bindparam("row_count"))
)

LAST_SEQUENCE_NUMBER = func.max(Post.sequence_number)
THREADS = (
    select(
        col(Post.thread_key),
        func.count().label("post_count"),
        func.min(Post.sequence_number).filter(col(Post.thread_title).is_not(None)).label("titled"),
        LAST_SEQUENCE_NUMBER.label("latest"),
    )
    .join(User, IS_AUTHOR)
    # A range, unlike `!=`, lets the index skip the board.
    .where(IS_VISIBLE, col(Post.thread_key) > BOARD_THREAD_KEY)
    .group_by(col(Post.thread_key))
    .having(LAST_SEQUENCE_NUMBER < CURSOR)
    .order_by(LAST_SEQUENCE_NUMBER.desc())
    .limit(bindparam("row_count"))
    .subquery()
)
TITLED_POST = aliased(Post)
THREAD_TITLE = select(TITLED_POST.thread_title).where(
    TITLED_POST.crew_id == bindparam("crew_id"),
    TITLED_POST.thread_key == THREADS.c.thread_key,
    TITLED_POST.sequence_number == THREADS.c.titled,
)
SELECT_THREAD_PAGE = (
    select(POST_ROW, THREAD_TITLE.scalar_subquery(), THREADS.c.post_count)
    .select_from(THREADS)
    .join(
        Post,
        and_(
            Post.crew_id == bindparam("crew_id"),
            Post.thread_key == THREADS.c.thread_key,
            Post.sequence_number == THREADS.c.latest,
        ),
    )
    .join(User, IS_AUTHOR)
    .join(Crew, IS_CREW)
    .outerjoin(Attachment, IS_ATTACHMENT)
    .order_by(THREADS.c.latest.desc())
)


def create_post_response(row: PostRow) -> PostResponse:
    author_id = row.author_id
    return PostResponse(
        id=row.id,
        thread_key=row.thread_key or None,
        author={"id": author_id, "handle": row.handle, "role": get_role(row.owner_id, author_id)},
        body=row.body,
        attachment=row.summary,
        created_at=row.created_at,
    )


def create_page_parameters(
    crew_id: UUID, viewer_id: UUID, cursor: str | None, limit: int
) -> dict[str, object]:
    """Asks for one row more than `limit`, which shows whether another page follows."""
    return {
        "crew_id": crew_id,
        "viewer_id": viewer_id,
        "cursor": int(cursor) if cursor else MAX_SEQUENCE_NUMBER,
        "row_count": limit + 1,
    }


def get_next_cursor(rows: list[PostRow], limit: int) -> str | None:
    return str(rows[limit - 1].sequence_number) if len(rows) > limit else None


async def load_post(session: AsyncSession, post_id: UUID) -> PostResponse:
    """The caller checks visibility, and holds a lock that keeps the post from being deleted."""
    row = (await session.exec(SELECT_POST, params={"post_id": post_id})).one()
    return create_post_response(row)


async def find_unhidden_post(session: AsyncSession, post_id: UUID) -> PostResponse | None:
    row = (await session.exec(SELECT_UNHIDDEN_POST, params={"post_id": post_id})).first()
    return create_post_response(row) if row else None


async def load_post_page(
    session: AsyncSession,
    crew_id: UUID,
    viewer_id: UUID,
    thread_key: str,
    cursor: str | None,
    limit: int,
) -> PostPage:
    parameters = create_page_parameters(crew_id, viewer_id, cursor, limit) | {
        "thread_key": thread_key
    }
    rows = list((await session.exec(SELECT_POST_PAGE, params=parameters)).all())
    return PostPage(
        items=[create_post_response(row) for row in rows[:limit]],
        next_cursor=get_next_cursor(rows, limit),
    )


async def load_thread_page(
    session: AsyncSession, crew_id: UUID, viewer_id: UUID, cursor: str | None, limit: int
) -> ThreadPage:
    parameters = create_page_parameters(crew_id, viewer_id, cursor, limit)
    rows = (await session.exec(SELECT_THREAD_PAGE, params=parameters)).all()
    return ThreadPage(
        items=[
            ThreadResponse(
                thread_key=post.thread_key,
                title=title,
                post_count=post_count,
                last_activity_at=post.created_at,
                last_post=create_post_response(post),
            )
            for post, title, post_count in rows[:limit]
        ],
        next_cursor=get_next_cursor([post for post, _, _ in rows], limit),
    )
