import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.factories import build_region, build_square_polygon

BEJA = {"lat": 38.02, "lon": -7.86}
SQUARE = build_square_polygon(0, 0)


async def test_list_has_an_interior_point_and_no_polygon(client, insert_rows):
    await insert_rows(build_region())

    assert (await client.get("/regions")).json() == [
        {
            "id": "pt-alentejo",
            "name": {"en": "Alentejo"},
            "lat": 38,
            "lon": -8,
            "weatherCellId": "380_-80",
        }
    ]


async def test_point_of_a_concave_region_is_inside_it(client, insert_rows):
    ring = [[0, 0], [9, 0], [9, 1], [1, 1], [1, 8], [9, 8], [9, 9], [0, 9], [0, 0]]
    await insert_rows(build_region(polygon={"type": "MultiPolygon", "coordinates": [[ring]]}))
    [region] = (await client.get("/regions")).json()

    position = {"lat": region["lat"], "lon": region["lon"]}
    match = (await client.post("/regions/resolve", json=position)).json()

    assert (match["matchType"], match["distanceKm"]) == ("inside", 0)


async def test_resolve_names_the_region_cell_and_town(client, insert_rows):
    await insert_rows(build_region())

    assert (await client.post("/regions/resolve", json=BEJA)).json() == {
        "regionId": "pt-alentejo",
        "matchType": "inside",
        "distanceKm": 0,
        "weatherCellId": "380_-79",
        "placeName": "Beja",
    }


async def test_new_region_applies_on_the_next_request(client, insert_rows):
    first_match = (await client.post("/regions/resolve", json=BEJA)).json()
    await insert_rows(build_region())

    second_match = (await client.post("/regions/resolve", json=BEJA)).json()

    assert (first_match["regionId"], second_match["regionId"]) == (None, "pt-alentejo")


async def test_place_region_comes_from_the_editors_polygons(client, insert_rows):
    await insert_rows(build_region(id="south"))

    place = (await client.get("/places", params={"query": "beja"})).json()[0]

    assert (place["name"], place["regionId"], place["matchType"]) == ("Beja", "south", "inside")


async def test_long_query_is_refused(client):
    assert (await client.get("/places", params={"query": "a" * 101})).status_code == 422


@pytest.mark.parametrize(
    "polygon",
    [
        {},
        {"type": "Feature", "geometry": SQUARE},
        {"type": "Polygon"},
        {"type": "Polygon", "coordinates": []},
        {"type": "Polygon", "coordinates": SQUARE["coordinates"][0]},
        {"type": "Polygon", "coordinates": [[[0, 0], [1, 1], [0, 0]]]},
        {"type": "Polygon", "coordinates": [[[0, 0], [1, "1"], [1, 0], [0, 0]]]},
        {"type": "MultiPolygon", "coordinates": SQUARE["coordinates"]},
    ],
)
async def test_database_refuses_a_polygon_that_is_not_geojson(insert_rows, polygon):
    with pytest.raises(IntegrityError, match="region_polygon_must_be_geojson"):
        await insert_rows(build_region(polygon=polygon))
