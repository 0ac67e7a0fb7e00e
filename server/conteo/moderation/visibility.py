"""SQL conditions that decide whose content a user sees."""

from uuid import UUID

from sqlalchemy import ColumnElement, Exists, SQLColumnExpression
from sqlmodel import and_, col, exists

from conteo.accounts.models import User
from conteo.moderation.models import Block

UserIdExpression = UUID | SQLColumnExpression[UUID]


def match_block(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> Exists:
    return exists().where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id)


def match_visible_author(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """For a query that joins `User` as the author: neither suspended nor blocked by the viewer."""
    return and_(col(User.suspended_at).is_(None), ~match_block(viewer_id, col(User.id)))
