from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_timestamp_column


class PasswordReset(SQLModel, table=True):
    """The one reset code that an account may have outstanding."""

    __tablename__ = "password_reset"

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    code_hash: str
    attempt_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    expires_at: datetime = Field(sa_column=build_timestamp_column())
