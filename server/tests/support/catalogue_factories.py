"""Catalogue rows with only the required fields. The default ids refer to each other."""

from terrafolia.catalogue.models import (
    AnalysisType,
    Crop,
    Disorder,
    Document,
    Product,
    Recommendation,
    RecommendationRow,
)


def build_crop(**fields):
    return Crop(**{"id": "olive", "name": {"en": "Olive"}} | fields)


def build_product(**fields):
    defaults = {
        "id": "terra-15",
        "name": "Terra 15",
        "line": "Terra",
        "application_method": "soil",
        "characteristics": {"en": "Granules"},
        "advantages": {"en": ["Spreads evenly"]},
    }
    return Product(**defaults | fields)


def build_recommendation(**fields):
    defaults = {"id": "olive-alentejo", "crop_id": "olive", "region_id": "pt-alentejo"}
    return Recommendation(**defaults | fields)


def build_recommendation_row(**fields):
    defaults = {
        "recommendation_id": "olive-alentejo",
        "season": "spring",
        "fert_type": "base",
        "product_id": "terra-15",
        "rate": 250,
        "unit": "kg/ha",
    }
    return RecommendationRow(**defaults | fields)


def build_disorder(**fields):
    defaults = {
        "id": "olive-potassium",
        "crop_id": "olive",
        "kind": "deficiency",
        "nutrient": "K",
        "organs": ["old_leaf"],
        "symptoms": ["necrosis"],
        "description": {"en": "Leaf tips die back."},
    }
    return Disorder(**defaults | fields)


def build_analysis_type(**fields):
    defaults = {"id": "soil", "kind": "soil", "description": {"en": "Texture, pH and nutrients"}}
    return AnalysisType(**defaults | fields)


def build_document(**fields):
    defaults = {
        "id": "terra-15-safety",
        "title": {"en": "Safety sheet"},
        "kind": "safety",
        "file_url": "https://example.com/safety.pdf",
        "size_kb": 120,
        "owner_type": "product",
        "owner_id": "terra-15",
    }
    return Document(**defaults | fields)
