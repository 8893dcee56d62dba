from datetime import datetime
from typing import Any

from sqlalchemy import Column, Index
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import build_reference_column
from terrafolia.core.columns import (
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


class NewsItem(SQLModel, table=True):
    __tablename__ = "news_item"
    __table_args__ = (
        build_slug_check("news_item"),
        *build_language_map_checks("news_item", "title", "body"),
        *build_link_checks("news_item", "image_url"),
        *build_timestamp_checks("news_item", "published_at"),
        Index("ix_news_item_published_at_id", "published_at", "id"),
    )

    id: str = Field(sa_column=build_slug_column())
    title: LanguageMap = Field(sa_column=build_language_map_column())
    body: LanguageMap = Field(sa_column=build_language_map_column())
    image_url: str | None = None
    published_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )
    is_recommendation_alert: bool = Field(
        default=False, sa_column_kwargs={"server_default": "false"}
    )
    is_marketing: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})


def build_parent_key_column(table: str, parent_table: str) -> Column[Any]:
    """Part of the primary key of `table`; it follows renames and deletes in `parent_table`."""
    constraint_name = f"{table}_{parent_table}_must_exist"
    return build_reference_column(f"{parent_table}.id", constraint_name, primary_key=True)


class NewsItemCrop(SQLModel, table=True):
    __tablename__ = "news_item_crop"

    news_item_id: str = Field(sa_column=build_parent_key_column("news_item_crop", "news_item"))
    crop_id: str = Field(sa_column=build_parent_key_column("news_item_crop", "crop"))


class NewsItemProduct(SQLModel, table=True):
    __tablename__ = "news_item_product"

    news_item_id: str = Field(sa_column=build_parent_key_column("news_item_product", "news_item"))
    product_id: str = Field(sa_column=build_parent_key_column("news_item_product", "product"))
