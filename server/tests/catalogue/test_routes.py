import pytest

from terrafolia.catalogue.models import (
    CropNutrient,
    DisorderImage,
    ProductCrop,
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
from tests.support.factories import build_region

CONTENT_PATHS = [
    "/crops",
    "/products",
    "/disorders",
    "/recommendations",
    "/documents",
    "/analysis-types",
]


async def get_ids(client, path):
    return [item["id"] for item in (await client.get(path)).json()]


@pytest.mark.parametrize("path", CONTENT_PATHS)
async def test_guest_reads_an_empty_array_from_an_empty_database(client, path):
    response = await client.get(path)

    assert (response.status_code, response.json()) == (200, [])


async def test_nutrients_name_each_form_and_its_element(client):
    nutrients = {item["code"]: item for item in (await client.get("/nutrients")).json()}

    assert nutrients["P2O5"] == {
        "code": "P2O5",
        "element": "P",
        "elementFactor": 0.4364,
        "name": {"en": "Phosphorus", "es": "Fósforo", "pt": "Fósforo", "fr": "Phosphore"},
    }
    assert nutrients["salinity"]["name"]["pt"] == "Salinidade"


async def test_crop_lists_its_nutrients_in_label_order(client, insert_rows):
    await insert_rows(
        build_crop(),
        CropNutrient(crop_id="olive", nutrient="B", role={"en": "Fruit set"}),
        CropNutrient(crop_id="olive", nutrient="N", role={"en": "Shoots"}, extraction_kg_per_t=15),
    )

    [crop] = (await client.get("/crops")).json()

    assert crop["nutrients"] == [
        {"nutrient": "N", "role": {"en": "Shoots"}, "extractionKgPerT": 15},
        {"nutrient": "B", "role": {"en": "Fruit set"}, "extractionKgPerT": None},
    ]


async def test_product_composition_is_in_label_order(client, insert_rows):
    await insert_rows(
        build_product(),
        *(
            ProductNutrient(product_id="terra-15", nutrient=code, percent=5)
            for code in ("Fe", "K2O", "N", "P2O5")
        ),
    )

    [product] = (await client.get("/products")).json()

    assert [line["nutrient"] for line in product["composition"]] == ["N", "P2O5", "K2O", "Fe"]


async def test_product_lists_its_crops(client, insert_rows):
    await insert_rows(
        build_crop(),
        build_crop(id="maize"),
        build_product(),
        ProductCrop(product_id="terra-15", crop_id="olive"),
    )

    [product] = (await client.get("/products")).json()

    assert product["cropIds"] == ["olive"]


async def test_owners_with_the_same_id_keep_their_own_documents(client, insert_rows):
    await insert_rows(
        build_product(id="soil"),
        build_analysis_type(id="soil"),
        build_document(id="sheet", owner_id="soil"),
        build_document(id="form", kind="sampleForm", owner_type="analysis", owner_id="soil"),
    )

    [product] = (await client.get("/products")).json()
    [analysis_type] = (await client.get("/analysis-types")).json()

    assert (product["documentIds"], analysis_type["documentIds"]) == (["sheet"], ["form"])


async def test_analysis_types_come_as_soil_plant_water(client, insert_rows):
    await insert_rows(
        *(build_analysis_type(id=kind, kind=kind) for kind in ("water", "plant", "soil"))
    )

    assert await get_ids(client, "/analysis-types") == ["soil", "plant", "water"]


async def test_disorders_filter_by_crop(client, insert_rows):
    await insert_rows(
        build_crop(),
        build_crop(id="maize"),
        build_disorder(),
        build_disorder(id="maize-potassium", crop_id="maize"),
    )

    assert await get_ids(client, "/disorders?cropId=maize") == ["maize-potassium"]
    assert await get_ids(client, "/disorders") == ["maize-potassium", "olive-potassium"]


async def test_disorder_images_are_ordered_by_position(client, insert_rows):
    await insert_rows(
        build_crop(),
        build_disorder(),
        DisorderImage(disorder_id="olive-potassium", position=2, url="/files/late.webp"),
        DisorderImage(disorder_id="olive-potassium", position=1, url="/files/early.webp"),
    )

    [disorder] = (await client.get("/disorders?cropId=olive")).json()

    assert [image["url"] for image in disorder["images"]] == [
        "/files/early.webp",
        "/files/late.webp",
    ]


async def test_disorder_lists_similar_disorders(client, insert_rows):
    await insert_rows(
        build_crop(),
        build_disorder(),
        build_disorder(id="olive-salinity", kind="toxicity", nutrient="salinity"),
        SimilarDisorder(disorder_id="olive-potassium", similar_disorder_id="olive-salinity"),
    )

    deficiency, _toxicity = (await client.get("/disorders")).json()

    assert deficiency["similarDisorderIds"] == ["olive-salinity"]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("regionId=pt-alentejo", ["maize-alentejo", "olive-alentejo"]),
        ("regionId=pt-alentejo&cropId=olive", ["olive-alentejo"]),
        ("cropId=olive", ["olive-alentejo", "olive-norte"]),
        ("regionId=pt-norte&cropId=maize", []),
        ("regionId=unknown", []),
    ],
)
async def test_recommendations_filter_by_region_and_crop(client, insert_rows, query, expected_ids):
    await insert_rows(
        build_region(),
        build_region(id="pt-norte"),
        build_crop(),
        build_crop(id="maize"),
        build_recommendation(),
        build_recommendation(id="olive-norte", region_id="pt-norte"),
        build_recommendation(id="maize-alentejo", crop_id="maize"),
    )

    assert await get_ids(client, f"/recommendations?{query}") == expected_ids


async def test_rows_follow_the_calendar_from_the_first_season(client, insert_rows):
    await insert_rows(
        build_region(),
        build_crop(),
        build_product(),
        build_recommendation(first_season="spring"),
        build_recommendation_row(season="winter", order=1),
        build_recommendation_row(season="spring", order=3),
        build_recommendation_row(season="autumn", order=4),
        build_recommendation_row(season="spring", order=2),
    )

    [recommendation] = (await client.get("/recommendations")).json()

    assert [(row["season"], row["order"]) for row in recommendation["rows"]] == [
        ("spring", 2),
        ("spring", 3),
        ("autumn", 4),
        ("winter", 1),
    ]


@pytest.mark.parametrize("crop_id", ["", "Olive", "a\x00b", "x" * 101, "' OR 1=1 --"])
async def test_malformed_crop_id_is_refused(client, crop_id):
    response = await client.get("/disorders", params={"cropId": crop_id})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
