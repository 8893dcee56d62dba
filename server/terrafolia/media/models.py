from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_enum_column, build_timestamp_column, get_current_time


class MediaType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class Media(SQLModel, table=True):
    """An uploaded photo or video. It belongs to its owner alone until a message uses it."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    message_id: UUID | None = Field(
        default=None, foreign_key="message.id", ondelete="CASCADE", index=True
    )
    position: int = 0
    type: MediaType = Field(sa_column=build_enum_column(MediaType, "media_type_is_unknown"))
    content_type: str
    duration_seconds: float | None = None
    created_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
