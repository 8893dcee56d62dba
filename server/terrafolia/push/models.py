from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_enum_column, build_timestamp_column


class PushChannel(StrEnum):
    """The Android notification channels that the app creates."""

    ALERTS = "alerts"
    MESSAGES = "messages"


class PushNotification(SQLModel, table=True):
    """Pending until `sent_at` is set; then kept for its receipt and for the alert limit.

    A pending row names a user and no token: the token is read at delivery, so the push never
    reaches a phone on which another account has since signed in.
    """

    __tablename__ = "push_notification"
    __table_args__ = (
        Index(
            "ix_push_notification_pending",
            "is_bulk",
            "id",
            postgresql_where=text("sent_at IS NULL"),
        ),
        Index(
            "ix_push_notification_sent_at", "sent_at", postgresql_where=text("sent_at IS NOT NULL")
        ),
    )

    id: int | None = Field(default=None, sa_column=Column(BigInteger, primary_key=True))
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    # SET NULL: a push that was sent still counts toward the limit after its item is deleted.
    news_item_id: str | None = Field(
        default=None,
        sa_column=Column(Text, ForeignKey("news_item.id", ondelete="SET NULL", onupdate="CASCADE")),
    )
    channel: PushChannel = Field(
        sa_column=build_enum_column(PushChannel, "push_notification_channel_is_unknown")
    )
    title: str
    body: str
    data: dict[str, str] = Field(sa_column=Column(JSONB, nullable=False))
    # Bulk rows are delivered last, so that a large audience does not delay a message.
    is_bulk: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    expires_at: datetime = Field(sa_column=build_timestamp_column())
    attempt_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    retry_at: datetime | None = Field(default=None, sa_column=build_timestamp_column(nullable=True))
    sent_at: datetime | None = Field(default=None, sa_column=build_timestamp_column(nullable=True))
    # Both are set from delivery until the receipt is read.
    ticket_id: str | None = None
    push_token: str | None = None
