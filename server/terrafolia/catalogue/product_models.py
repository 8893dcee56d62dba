from datetime import datetime

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import build_range_check, build_reference_column
from terrafolia.catalogue.enums import ApplicationMethod, PackUnit, PhysicalForm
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


class Product(SQLModel, table=True):
    __table_args__ = (
        build_slug_check("product"),
        CheckConstraint(r"name ~ '\S'", name="product_name_must_not_be_blank"),
        CheckConstraint("advantages ? 'en'", name="product_advantages_needs_english"),
        CheckConstraint(
            "has_known_languages(advantages)", name="product_advantages_has_unknown_language"
        ),
        CheckConstraint(
            "has_text_list_values(advantages)", name="product_advantages_must_map_to_lists_of_text"
        ),
        CheckConstraint(
            "(pack_size IS NULL) = (pack_unit IS NULL)",
            name="product_pack_size_and_pack_unit_must_be_set_together",
        ),
        CheckConstraint(
            "NOT (physical_form = 'solid' AND pack_unit = 'L')",
            name="product_pack_unit_cannot_be_litres_for_a_solid",
        ),
        build_range_check("product", "density_kg_per_l", 0.1, 3),
        build_range_check("product", "pack_size", 0.001, 100_000),
        *build_language_map_checks("product", "characteristics"),
        *build_link_checks("product", "image_url"),
        *build_timestamp_checks("product", "updated_at"),
    )

    id: str = Field(sa_column=build_slug_column())
    name: str
    line: str
    application_method: ApplicationMethod = Field(
        sa_column=build_enum_column(ApplicationMethod, "product_application_method_is_unknown")
    )
    characteristics: LanguageMap = Field(sa_column=build_language_map_column())
    advantages: dict[str, list[str]] = Field(sa_column=build_language_map_column())
    physical_form: PhysicalForm | None = Field(
        default=None,
        sa_column=build_enum_column(
            PhysicalForm, "product_physical_form_is_unknown", nullable=True
        ),
    )
    density_kg_per_l: float | None = None
    pack_size: float | None = None
    pack_unit: PackUnit | None = Field(
        default=None,
        sa_column=build_enum_column(PackUnit, "product_pack_unit_is_unknown", nullable=True),
    )
    image_url: str | None = None
    updated_at: datetime = Field(
        default_factory=get_current_time, sa_column=build_timestamp_column()
    )


class ProductNutrient(SQLModel, table=True):
    """One line of a product's composition, in % w/w."""

    __tablename__ = "product_nutrient"
    __table_args__ = (
        CheckConstraint("nutrient <> 'salinity'", name="product_nutrient_cannot_be_salinity"),
        build_range_check("product_nutrient", "percent", 0.0001, 100),
    )

    product_id: str = Field(
        sa_column=build_reference_column(
            "product.id", "product_nutrient_product_must_exist", primary_key=True
        )
    )
    nutrient: str = Field(
        sa_column=build_reference_column(
            "nutrient.code",
            "product_nutrient_must_be_a_known_nutrient_code",
            on_delete=None,
            primary_key=True,
        )
    )
    percent: float


class ProductCrop(SQLModel, table=True):
    __tablename__ = "product_crop"

    product_id: str = Field(
        sa_column=build_reference_column(
            "product.id", "product_crop_product_must_exist", primary_key=True
        )
    )
    crop_id: str = Field(
        sa_column=build_reference_column(
            "crop.id", "product_crop_crop_must_exist", primary_key=True
        )
    )
