"""Reads and validates the files of dev/catalogue."""

import json
from pathlib import Path
from typing import Any

import yaml
from pydantic import BaseModel

from dev.server.sample_catalogue.catalogue_content import (
    CropContent,
    DisorderContent,
    ProductContent,
    RecommendationContent,
    RegionContent,
)
from dev.server.sample_catalogue.publication_content import (
    AnalysisContent,
    DocumentTemplates,
    LibraryItemContent,
    NewsItemContent,
)

CONTENT_DIRECTORY = Path(__file__).parents[2] / "catalogue"
IMAGE_DIRECTORY = CONTENT_DIRECTORY / "images"


class SampleCatalogue(BaseModel):
    """Each field is named after its file or directory, so validation errors locate the mistake."""

    regions: list[RegionContent]
    polygons: dict[str, dict[str, Any]]
    crops: list[CropContent]
    products: list[ProductContent]
    recommendations: dict[str, list[RecommendationContent]]
    disorders: dict[str, list[DisorderContent]]
    documents: DocumentTemplates
    analyses: list[AnalysisContent]
    library: list[LibraryItemContent]
    news: list[NewsItemContent]


def read_sample_catalogue() -> SampleCatalogue:
    features = json.loads((CONTENT_DIRECTORY / "regions.geojson").read_bytes())["features"]
    return SampleCatalogue.model_validate(
        {
            **read_yaml_files(CONTENT_DIRECTORY),
            "polygons": {feature["id"]: feature["geometry"] for feature in features},
            "recommendations": read_yaml_files(CONTENT_DIRECTORY / "recommendations"),
            "disorders": read_yaml_files(CONTENT_DIRECTORY / "disorders"),
        }
    )


def read_yaml_files(directory: Path) -> dict[str, object]:
    """Return the content of each YAML file in `directory`, keyed by the file's stem."""
    return {
        path.stem: yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
        for path in sorted(directory.glob("*.yaml"))
    }
