from sqlalchemy import ARRAY, CheckConstraint, Column, Text
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.columns import (
    build_enum_array_checks,
    build_identity_column,
    build_reference_column,
)
from terrafolia.catalogue.enums import DisorderKind, Organ, Symptom
from terrafolia.core.columns import (
    build_enum_column,
    build_language_map_checks,
    build_language_map_column,
    build_link_checks,
    build_slug_check,
    build_slug_column,
)
from terrafolia.core.languages import LanguageMap


class Disorder(SQLModel, table=True):
    """`nutrient` is an element symbol or `salinity`. The first of `organs` shows it first."""

    __table_args__ = (
        build_slug_check("disorder"),
        CheckConstraint("cardinality(organs) > 0", name="disorder_needs_at_least_one_organ"),
        *build_enum_array_checks("disorder", "organs", Organ),
        *build_enum_array_checks("disorder", "symptoms", Symptom),
        *build_language_map_checks(
            "disorder",
            "description",
            "favouring_conditions",
            "diagnostic_check",
            "disease_warning",
            "management_advice",
        ),
    )

    id: str = Field(sa_column=build_slug_column())
    crop_id: str = Field(sa_column=build_reference_column("crop.id", "disorder_crop_must_exist"))
    kind: DisorderKind = Field(
        sa_column=build_enum_column(DisorderKind, "disorder_kind_is_unknown")
    )
    nutrient: str = Field(
        sa_column=build_reference_column(
            "nutrient.element", "disorder_nutrient_must_be_a_known_element", on_delete=None
        )
    )
    organs: list[Organ] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    symptoms: list[Symptom] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    description: LanguageMap = Field(sa_column=build_language_map_column())
    corrective_product_id: str | None = Field(
        default=None,
        sa_column=build_reference_column(
            "product.id",
            "disorder_corrective_product_must_exist",
            on_delete="SET NULL",
            nullable=True,
        ),
    )
    favouring_conditions: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    diagnostic_check: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    disease_warning: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    management_advice: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )


class DisorderImage(SQLModel, table=True):
    """Images are listed by `position`, then in the order of insertion."""

    __tablename__ = "disorder_image"
    __table_args__ = (
        *build_language_map_checks("disorder_image", "caption"),
        *build_link_checks("disorder_image", "url", "thumb_url"),
    )

    id: int | None = Field(default=None, sa_column=build_identity_column())
    disorder_id: str = Field(
        sa_column=build_reference_column("disorder.id", "disorder_image_disorder_must_exist")
    )
    position: int = Field(default=1, sa_column_kwargs={"server_default": "1"})
    url: str
    thumb_url: str | None = None
    caption: LanguageMap | None = Field(
        default=None, sa_column=build_language_map_column(nullable=True)
    )
    credit: str | None = None


class SimilarDisorder(SQLModel, table=True):
    __tablename__ = "similar_disorder"
    __table_args__ = (
        CheckConstraint(
            "disorder_id <> similar_disorder_id", name="disorder_cannot_be_similar_to_itself"
        ),
    )

    disorder_id: str = Field(
        sa_column=build_reference_column(
            "disorder.id", "similar_disorder_source_must_exist", primary_key=True
        )
    )
    similar_disorder_id: str = Field(
        sa_column=build_reference_column(
            "disorder.id", "similar_disorder_must_exist", primary_key=True
        )
    )
