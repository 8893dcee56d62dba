from typing import Any

from sqlalchemy import Column, Computed, ForeignKey, Text
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import build_range_check
from terrafolia.catalogue.enums import AnalysisKind, DocumentKind, DocumentOwnerType
from terrafolia.core.columns import (
    build_enum_column,
    build_language_map_checks,
    build_language_map_column,
    build_link_checks,
    build_slug_check,
    build_slug_column,
)
from terrafolia.core.languages import LanguageMap


def build_owner_column(owner_type: DocumentOwnerType, table: str) -> Column[Any]:
    """A generated copy of `owner_id` for one `owner_type`, which carries the foreign key.

    A generated column cannot have ON UPDATE CASCADE. The key is deferred so that a trigger on
    `table` can follow a renamed id instead.
    """
    return Column(
        Text,
        Computed(f"CASE WHEN owner_type = '{owner_type}' THEN owner_id END", persisted=True),
        ForeignKey(
            f"{table}.id",
            name=f"document_owner_{table}_must_exist",
            ondelete="CASCADE",
            deferrable=True,
            initially="DEFERRED",
        ),
        index=True,
    )


class AnalysisType(SQLModel, table=True):
    __tablename__ = "analysis_type"
    __table_args__ = (
        build_slug_check("analysis_type"),
        *build_language_map_checks("analysis_type", "description"),
    )

    id: str = Field(sa_column=build_slug_column())
    kind: AnalysisKind = Field(
        sa_column=build_enum_column(AnalysisKind, "analysis_type_kind_is_unknown")
    )
    description: LanguageMap = Field(sa_column=build_language_map_column())


class Document(SQLModel, table=True):
    __table_args__ = (
        build_slug_check("document"),
        build_range_check("document", "size_kb", 1, 1_000_000),
        *build_language_map_checks("document", "title"),
        *build_link_checks("document", "file_url"),
    )

    id: str = Field(sa_column=build_slug_column())
    title: LanguageMap = Field(sa_column=build_language_map_column())
    kind: DocumentKind = Field(
        sa_column=build_enum_column(DocumentKind, "document_kind_is_unknown")
    )
    file_url: str
    size_kb: int
    owner_type: DocumentOwnerType = Field(
        sa_column=build_enum_column(DocumentOwnerType, "document_owner_type_is_unknown")
    )
    owner_id: str
    product_id: str | None = Field(
        default=None, sa_column=build_owner_column(DocumentOwnerType.PRODUCT, "product")
    )
    analysis_type_id: str | None = Field(
        default=None, sa_column=build_owner_column(DocumentOwnerType.ANALYSIS, "analysis_type")
    )
