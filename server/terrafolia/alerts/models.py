from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from terrafolia.core.columns import build_timestamp_column
from terrafolia.news.models import build_parent_key_column


class Alert(SQLModel, table=True):
    """The primary key is what limits a news item to one alert per user."""

    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    news_item_id: str = Field(sa_column=build_parent_key_column("alert", "news_item"))
    read_at: datetime | None = Field(default=None, sa_column=build_timestamp_column(nullable=True))
