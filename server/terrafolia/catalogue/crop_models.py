from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import build_range_check, build_reference_column
from terrafolia.catalogue.enums import ExtractionBasis
from terrafolia.core.columns import (
    build_enum_column,
    build_language_map_checks,
    build_language_map_column,
    build_link_checks,
    build_slug_check,
    build_slug_column,
)
from terrafolia.core.languages import LanguageMap


class Nutrient(SQLModel, table=True):
    """`code` is the form on labels (P2O5); `element_factor` converts it to `element` (P)."""

    __table_args__ = (
        CheckConstraint(
            "code ~ '^[A-Za-z][A-Za-z0-9]*$' AND element ~ '^[A-Za-z]+$'",
            name="nutrient_code_and_element_must_be_chemical_symbols",
        ),
        UniqueConstraint("element", name="nutrient_element_already_has_a_form"),
        build_range_check("nutrient", "element_factor", 0.01, 1),
        *build_language_map_checks("nutrient", "name"),
    )

    code: str = Field(sa_column=build_slug_column())
    element: str
    name: LanguageMap = Field(sa_column=build_language_map_column())
    element_factor: float = Field(default=1, sa_column_kwargs={"server_default": "1"})
    position: int = Field(default=100, sa_column_kwargs={"server_default": "100"})


class Crop(SQLModel, table=True):
    __table_args__ = (
        build_slug_check("crop"),
        CheckConstraint(
            "tint_colour ~ '^#[0-9A-Fa-f]{6}$'", name="crop_tint_colour_must_be_six_digit_hex"
        ),
        *build_language_map_checks("crop", "name", "yield_name"),
        *build_link_checks("crop", "image_url"),
    )

    id: str = Field(sa_column=build_slug_column())
    name: LanguageMap = Field(sa_column=build_language_map_column())
    image_url: str | None = None
    tint_colour: str | None = None
    extraction_basis: ExtractionBasis | None = Field(
        default=None,
        sa_column=build_enum_column(
            ExtractionBasis, "crop_extraction_basis_is_unknown", nullable=True
        ),
    )
    yield_name: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )


class CropNutrient(SQLModel, table=True):
    __tablename__ = "crop_nutrient"
    __table_args__ = (
        CheckConstraint("nutrient <> 'salinity'", name="crop_nutrient_cannot_be_salinity"),
        build_range_check("crop_nutrient", "extraction_kg_per_t", 0.0001, 1000),
        *build_language_map_checks("crop_nutrient", "role"),
    )

    crop_id: str = Field(
        sa_column=build_reference_column(
            "crop.id", "crop_nutrient_crop_must_exist", primary_key=True
        )
    )
    nutrient: str = Field(
        sa_column=build_reference_column(
            "nutrient.code",
            "crop_nutrient_must_be_a_known_nutrient_code",
            on_delete=None,
            primary_key=True,
        )
    )
    role: LanguageMap = Field(sa_column=build_language_map_column())
    extraction_kg_per_t: float | None = None
