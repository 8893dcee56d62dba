from datetime import datetime
from enum import StrEnum

from sqlmodel import Field, SQLModel

from terrafolia.core.columns import (
    build_enum_column,
    build_language_map_checks,
    build_language_map_column,
    build_link_checks,
    build_slug_check,
    build_slug_column,
    build_timestamp_checks,
    build_timestamp_column,
    get_current_time,
)
from terrafolia.core.languages import LanguageMap


class LibraryItemType(StrEnum):
    INFOGRAPHIC = "infographic"
    TESTIMONIAL = "testimonial"
    VIDEO = "video"
    TECHNICAL = "technical"
    TRIAL = "trial"


class LibraryItem(SQLModel, table=True):
    __tablename__ = "library_item"
    __table_args__ = (
        build_slug_check("library_item"),
        *build_language_map_checks("library_item", "title"),
        *build_link_checks("library_item", "url", "thumb_url"),
        *build_timestamp_checks("library_item", "published_at"),
    )

    id: str = Field(sa_column=build_slug_column())
    type: LibraryItemType = Field(
        sa_column=build_enum_column(LibraryItemType, "library_item_type_is_unknown")
    )
    title: LanguageMap = Field(sa_column=build_language_map_column())
    url: str
    thumb_url: str | None = None
    published_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
