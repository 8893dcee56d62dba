"""The format of the document, analysis, library and news files."""

from typing import Self

from pydantic import Field, model_validator

from dev.server.sample_catalogue.catalogue_content import Translations
from terrafolia.catalogue.enums import AnalysisKind, ApplicationMethod, DocumentKind
from terrafolia.core.schemas import RequestModel, Slug
from terrafolia.library.models import LibraryItemType


class Section(RequestModel):
    """A part of a PDF. The first row of `table` is its header; `fields` are blanks to fill in."""

    heading: str
    text: str = ""
    steps: list[str] = Field(default_factory=list)
    table: list[list[str]] = Field(default_factory=list)
    bars: dict[str, float] = Field(default_factory=dict)
    fields: list[str] = Field(default_factory=list)
    options: list[str] = Field(default_factory=list)


class Slide(RequestModel):
    image: str
    text: str


class Panel(Slide):
    heading: str


class DocumentTemplates(RequestModel):
    titles: dict[DocumentKind, Translations]
    directions: dict[ApplicationMethod, list[str]]
    safety_sections: list[Section]


class AnalysisContent(RequestModel):
    kind: AnalysisKind
    description: Translations
    documents: dict[DocumentKind, list[Section]]


class LibraryItemContent(RequestModel):
    id: Slug
    type: LibraryItemType
    age_days: float
    image: str
    title: Translations
    panels: list[Panel] = Field(default_factory=list)
    slides: list[Slide] = Field(default_factory=list)
    sections: list[Section] = Field(default_factory=list)

    @model_validator(mode="after")
    def require_one_format(self) -> Self:
        if sum(map(bool, (self.panels, self.slides, self.sections))) != 1:
            raise ValueError(f"{self.id} needs exactly one of panels, slides and sections")
        return self


class NewsItemContent(RequestModel):
    id: Slug
    age_days: float
    image: str
    crop_ids: list[Slug] = Field(default_factory=list)
    product_ids: list[Slug] = Field(default_factory=list)
    is_recommendation_alert: bool = False
    is_marketing: bool = False
    title: Translations
    body: Translations
