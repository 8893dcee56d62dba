from datetime import datetime

from pydantic import Field

from terrafolia.catalogue.enums import (
    AnalysisKind,
    ApplicationMethod,
    DisorderKind,
    DocumentKind,
    DocumentOwnerType,
    ExtractionBasis,
    FertilisationType,
    IrrigationMode,
    Organ,
    PackUnit,
    PhysicalForm,
    RateUnit,
    Season,
    Symptom,
)
from terrafolia.core.languages import LanguageListMap, LanguageMap
from terrafolia.core.schemas import ResponseModel


class NutrientResponse(ResponseModel):
    code: str = Field(description="The form that compositions and extractions use, such as P2O5")
    element: str = Field(description="The symbol that disorders use, such as P, or `salinity`")
    name: LanguageMap
    element_factor: float = Field(description="Kilograms of `element` in a kilogram of `code`")


class CropNutrientResponse(ResponseModel):
    nutrient: str
    role: LanguageMap
    extraction_kg_per_t: float | None


class CropResponse(ResponseModel):
    id: str
    name: LanguageMap
    image_url: str | None
    tint_colour: str | None
    extraction_basis: ExtractionBasis | None
    yield_name: LanguageMap | None = Field(description="What a tonne of yield consists of")
    nutrients: list[CropNutrientResponse]


class ProductNutrientResponse(ResponseModel):
    nutrient: str
    percent: float = Field(description="% w/w")


class ProductResponse(ResponseModel):
    id: str
    name: str
    line: str
    application_method: ApplicationMethod
    composition: list[ProductNutrientResponse]
    characteristics: LanguageMap
    advantages: LanguageListMap
    crop_ids: list[str]
    document_ids: list[str]
    physical_form: PhysicalForm | None
    density_kg_per_l: float | None
    pack_size: float | None
    pack_unit: PackUnit | None
    image_url: str | None
    updated_at: datetime


class DisorderImageResponse(ResponseModel):
    url: str
    thumb_url: str | None
    caption: LanguageMap | None
    credit: str | None


class DisorderResponse(ResponseModel):
    id: str
    crop_id: str
    kind: DisorderKind
    nutrient: str = Field(description="A nutrient's `element`")
    organs: list[Organ]
    symptoms: list[Symptom]
    images: list[DisorderImageResponse]
    description: LanguageMap
    corrective_product_id: str | None
    favouring_conditions: LanguageMap | None
    diagnostic_check: LanguageMap | None
    disease_warning: LanguageMap | None
    management_advice: LanguageMap | None
    similar_disorder_ids: list[str]


class RecommendationRowResponse(ResponseModel):
    id: int
    order: int
    season: Season
    fert_type: FertilisationType
    product_id: str
    rate: float = Field(description="Product per application")
    unit: RateUnit
    note: LanguageMap | None
    timing: LanguageMap | None
    start_month: int | None
    end_month: int | None
    application_count: int
    is_conditional: bool
    spray_volume_l_per_ha: float | None


class RecommendationResponse(ResponseModel):
    id: str
    crop_id: str
    region_id: str
    irrigation_mode: IrrigationMode
    first_season: Season
    rows: list[RecommendationRowResponse]
    updated_at: datetime


class DocumentResponse(ResponseModel):
    id: str
    title: LanguageMap
    kind: DocumentKind
    file_url: str
    size_kb: int
    owner_type: DocumentOwnerType
    owner_id: str


class AnalysisTypeResponse(ResponseModel):
    id: str
    kind: AnalysisKind
    description: LanguageMap
    document_ids: list[str]
