import pytest

from terrafolia.accounts.models import Role
from terrafolia.catalogue.models import (
    CropNutrient,
    DisorderImage,
    ProductNutrient,
    SimilarDisorder,
)
from tests.support.catalogue_factories import (
    build_analysis_type,
    build_crop,
    build_disorder,
    build_document,
    build_product,
    build_recommendation,
    build_recommendation_row,
)
from tests.support.editor_console import connect_as_editor
from tests.support.factories import build_region, build_user


@pytest.fixture
def editor(app, database_url):
    """A connection as the editor role, to empty tables."""
    with connect_as_editor(database_url) as connection:
        yield connection


@pytest.fixture
async def catalogue(insert_rows):
    """One valid record of each kind, with a solid and a liquid product."""
    representative = build_user(email="rui@example.com", role=Role.REP)
    await insert_rows(
        representative,
        build_region(rep_id=representative.id),
        build_crop(),
        build_crop(id="maize"),
        CropNutrient(crop_id="olive", nutrient="N", role={"en": "Shoots"}),
        build_product(physical_form="solid"),
        ProductNutrient(product_id="terra-15", nutrient="K2O", percent=15),
        build_product(id="folia-boron", physical_form="liquid"),
        ProductNutrient(product_id="folia-boron", nutrient="B", percent=11),
        build_recommendation(),
        build_recommendation_row(),
        build_recommendation_row(order=2, product_id="folia-boron", rate=2, unit="L/ha"),
        build_disorder(corrective_product_id="terra-15"),
        build_disorder(
            id="olive-boron", kind="toxicity", nutrient="B", corrective_product_id="terra-15"
        ),
        DisorderImage(disorder_id="olive-potassium", url="/files/leaf.webp"),
        SimilarDisorder(disorder_id="olive-potassium", similar_disorder_id="olive-boron"),
        build_analysis_type(),
        build_document(),
    )
