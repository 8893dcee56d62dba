from datetime import datetime

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import (
    build_identity_column,
    build_range_check,
    build_reference_column,
)
from terrafolia.catalogue.enums import FertilisationType, IrrigationMode, RateUnit, Season
from terrafolia.core.columns import (
    build_enum_column,
    build_language_map_checks,
    build_language_map_column,
    build_slug_check,
    build_slug_column,
    build_timestamp_checks,
    build_timestamp_column,
    get_current_time,
)
from terrafolia.core.languages import LanguageMap


class Recommendation(SQLModel, table=True):
    __table_args__ = (
        build_slug_check("recommendation"),
        UniqueConstraint(
            "region_id",
            "crop_id",
            "irrigation_mode",
            name="recommendation_exists_for_this_region_crop_and_irrigation_mode",
        ),
        *build_timestamp_checks("recommendation", "updated_at"),
    )

    id: str = Field(sa_column=build_slug_column())
    crop_id: str = Field(
        sa_column=build_reference_column("crop.id", "recommendation_crop_must_exist")
    )
    region_id: str = Field(
        sa_column=build_reference_column("region.id", "recommendation_region_must_exist")
    )
    irrigation_mode: IrrigationMode = Field(
        default=IrrigationMode.ANY,
        sa_column=build_enum_column(
            IrrigationMode, "recommendation_irrigation_mode_is_unknown", default=IrrigationMode.ANY
        ),
    )
    first_season: Season = Field(
        default=Season.AUTUMN,
        sa_column=build_enum_column(
            Season, "recommendation_first_season_is_unknown", default=Season.AUTUMN
        ),
    )
    updated_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )


class RecommendationRow(SQLModel, table=True):
    """`rate` is product per application."""

    __tablename__ = "recommendation_row"
    __table_args__ = (
        CheckConstraint(
            "start_month BETWEEN 1 AND 12 AND end_month BETWEEN 1 AND 12",
            name="recommendation_row_months_must_be_1_to_12",
        ),
        CheckConstraint(
            "(start_month IS NULL) = (end_month IS NULL)",
            name="recommendation_row_months_must_be_set_together",
        ),
        build_range_check("recommendation_row", "rate", 0.001, 100_000),
        build_range_check("recommendation_row", "application_count", 1, 365),
        build_range_check("recommendation_row", "spray_volume_l_per_ha", 1, 10_000),
        *build_language_map_checks("recommendation_row", "timing", "note"),
    )

    id: int | None = Field(default=None, sa_column=build_identity_column())
    recommendation_id: str = Field(
        sa_column=build_reference_column(
            "recommendation.id", "recommendation_row_recommendation_must_exist"
        )
    )
    order: int = Field(default=1, sa_column_kwargs={"server_default": "1"})
    season: Season = Field(
        sa_column=build_enum_column(Season, "recommendation_row_season_is_unknown")
    )
    fert_type: FertilisationType = Field(
        sa_column=build_enum_column(FertilisationType, "recommendation_row_fert_type_is_unknown")
    )
    product_id: str = Field(
        sa_column=build_reference_column(
            "product.id", "product_used_by_a_recommendation_must_exist", on_delete=None
        )
    )
    rate: float
    unit: RateUnit = Field(
        sa_column=build_enum_column(RateUnit, "recommendation_row_unit_is_unknown")
    )
    note: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    timing: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    start_month: int | None = None
    end_month: int | None = None
    application_count: int = Field(default=1, sa_column_kwargs={"server_default": "1"})
    is_conditional: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    spray_volume_l_per_ha: float | None = None
