from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Subscription(SQLModel, table=True):
    """The latest known state of one store subscription, from which an entitlement derives."""

    __tablename__ = "subscriptions"

    store: str = Field(primary_key=True)
    purchase_id: str = Field(primary_key=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    """None until an account submits a proof. The row outlives its account, so that a refund
    still overrides an older proof."""
    product: str
    expires_at: datetime
    grace_expires_at: datetime | None = None
    is_revoked: bool = False
    is_replaced: bool = False
    transaction_at: datetime
    verified_at: datetime
