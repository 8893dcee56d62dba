from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_enum_column, build_timestamp_column, get_current_time


class MailKind(StrEnum):
    WELCOME = "welcome"
    PASSWORD_RESET = "password_reset"


class PendingMail(SQLModel, table=True):
    """A mail that is still to be sent. The row is deleted on delivery or at `expires_at`."""

    __tablename__ = "pending_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    kind: MailKind = Field(sa_column=build_enum_column(MailKind, "pending_mail_kind_is_unknown"))
    code: str | None = None
    next_attempt_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
    expires_at: datetime = Field(sa_column=build_timestamp_column())
