import pytest

pytestmark = pytest.mark.usefixtures("catalogue")

PATHS = [
    "/regions",
    "/nutrients",
    "/crops",
    "/products",
    "/disorders",
    "/recommendations",
    "/documents",
    "/analysis-types",
    "/places?query=evora",
    "/representative?regionId=pt-alentejo",
]
SELF_INTERSECTING_RING = "[[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]]"
UNUSUAL_EDITS = [
    """UPDATE crop SET name = '{"en": "🫒 <b>\\u202e\\u0001\\"", "pt": ""}'""",
    "UPDATE crop SET name = jsonb_build_object('en', repeat('é', 500000))",
    "UPDATE crop SET image_url = 'https://a/%zz?<>'",
    "UPDATE crop_nutrient SET extraction_kg_per_t = 0.0001",
    """UPDATE product SET line = '', advantages = '{"en": [], "fr": [""]}'""",
    "UPDATE product SET updated_at = '2200-01-01Z'",
    """UPDATE recommendation_row SET "order" = -2147483648, start_month = 12, end_month = 1""",
    "DELETE FROM recommendation_row",
    "UPDATE disorder SET symptoms = '{}', organs = '[0:1]={root,fruit}'",
    "UPDATE disorder_image SET credit = '', position = 2147483647",
    *(
        f"""UPDATE region SET polygon = '{{"type": "Polygon", "coordinates": [{ring}]}}'"""
        for ring in (
            SELF_INTERSECTING_RING,
            "[[0, 0], [0, 0], [0, 0], [0, 0]]",
            "[[0, 0, 5], [1, 0], [1, 1, 1e15], [0, 0]]",
            "[[-180, -90], [180, -90], [180, 90], [-180, 1e-400]]",
        )
    ),
]


@pytest.mark.parametrize("statement", UNUSUAL_EDITS)
async def test_every_endpoint_serves_an_unusual_row(editor, client, statement):
    editor.execute(statement)

    statuses = {path: (await client.get(path)).status_code for path in PATHS}

    assert statuses == dict.fromkeys(PATHS, 200)


@pytest.mark.parametrize(
    ("path", "statement"),
    [
        ("/recommendations", "UPDATE recommendation SET first_season = 'winter'"),
        ("/recommendations", "UPDATE recommendation_row SET rate = 3"),
        ("/recommendations", "DELETE FROM recommendation_row"),
        ("/products", "UPDATE product_nutrient SET percent = 3"),
    ],
)
async def test_edit_advances_updated_at(editor, client, path, statement):
    editor.execute("UPDATE recommendation SET updated_at = '2020-01-01Z'")
    editor.execute("UPDATE product SET updated_at = '2020-01-01Z'")
    assert (await client.get(path)).json()[0]["updatedAt"] == "2020-01-01T00:00:00Z"

    editor.execute(statement)

    assert (await client.get(path)).json()[0]["updatedAt"] > "2021"


async def test_row_ids_survive_edits(editor, client):
    [before] = (await client.get("/recommendations")).json()

    editor.execute('UPDATE recommendation_row SET "order" = -"order"')

    [after] = (await client.get("/recommendations")).json()
    assert [row["id"] for row in after["rows"]] == [row["id"] for row in before["rows"]][::-1]


async def test_renamed_product_keeps_its_references(editor, client):
    editor.execute("UPDATE product SET id = 'terra-new' WHERE id = 'terra-15'")

    assert (await client.get("/documents")).json()[0]["ownerId"] == "terra-new"
    assert (await client.get("/recommendations")).json()[0]["rows"][0]["productId"] == "terra-new"


async def test_deleted_product_leaves_no_reference(editor, client):
    editor.execute("DELETE FROM recommendation; DELETE FROM product")

    assert (await client.get("/documents")).json() == []
    assert (await client.get("/disorders")).json()[0]["correctiveProductId"] is None


async def test_rainfed_and_irrigated_recommendations_coexist(editor, client):
    editor.execute("UPDATE recommendation SET irrigation_mode = 'rainfed'")
    editor.execute(
        "INSERT INTO recommendation VALUES ('second', 'olive', 'pt-alentejo', 'irrigated')"
    )

    recommendations = (await client.get("/recommendations")).json()

    assert [item["irrigationMode"] for item in recommendations] == ["rainfed", "irrigated"]
