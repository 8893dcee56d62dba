"""The format of the region, crop, product, recommendation and disorder files."""

from typing_extensions import TypedDict

from terrafolia.catalogue import enums
from terrafolia.core.languages import Language
from terrafolia.core.schemas import RequestModel, Slug


class Translations(TypedDict):
    """A language map in which every language is required."""

    en: str
    es: str
    pt: str
    fr: str


class RegionContent(RequestModel):
    id: Slug
    name: Translations


class CropNutrientContent(RequestModel):
    nutrient: str
    extraction_kg_per_t: float | None = None
    role: Translations


class CropContent(RequestModel):
    id: Slug
    name: Translations
    tint_colour: str
    extraction_basis: enums.ExtractionBasis
    yield_name: Translations
    nutrients: list[CropNutrientContent]


class ProductContent(RequestModel):
    id: Slug
    name: str
    line: str
    application_method: enums.ApplicationMethod
    physical_form: enums.PhysicalForm
    density_kg_per_l: float | None = None
    pack_size: float
    pack_unit: enums.PackUnit
    composition: dict[str, float]
    crop_ids: list[Slug]
    characteristics: Translations
    advantages: dict[Language, list[str]]


class RecommendationRowContent(RequestModel):
    season: enums.Season
    fert_type: enums.FertilisationType
    product_id: Slug
    rate: float
    unit: enums.RateUnit
    spray_volume_l_per_ha: float | None = None
    application_count: int = 1
    start_month: int
    end_month: int
    is_conditional: bool = False
    timing: Translations
    note: Translations | None = None


class RecommendationContent(RequestModel):
    crop_id: Slug
    irrigation_mode: enums.IrrigationMode
    first_season: enums.Season
    rows: list[RecommendationRowContent]


class DisorderContent(RequestModel):
    id: Slug
    kind: enums.DisorderKind
    nutrient: str
    organs: list[enums.Organ]
    symptoms: list[enums.Symptom]
    corrective_product_id: Slug | None = None
    similar_disorder_ids: list[Slug]
    description: Translations
    favouring_conditions: Translations
    diagnostic_check: Translations
    disease_warning: Translations | None = None
    management_advice: Translations | None = None
