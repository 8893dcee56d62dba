from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from terrafolia.core.columns import (
    build_language_map_checks,
    build_language_map_column,
    build_slug_check,
    build_slug_column,
)
from terrafolia.core.languages import LanguageMap


class Region(SQLModel, table=True):
    __table_args__ = (
        build_slug_check("region"),
        *build_language_map_checks("region", "name"),
        CheckConstraint(
            "is_geojson_polygon(polygon)",
            name="region_polygon_must_be_geojson_polygon_or_multipolygon",
        ),
    )

    id: str = Field(sa_column=build_slug_column())
    name: LanguageMap = Field(sa_column=build_language_map_column())
    polygon: dict[str, Any] = Field(sa_column=Column(JSONB, nullable=False))
    rep_id: UUID | None = Field(
        default=None,
        sa_column=Column(
            Uuid,
            ForeignKey(
                "user_account.id", name="region_rep_id_fkey", ondelete="SET NULL", use_alter=True
            ),
            index=True,
        ),
    )
