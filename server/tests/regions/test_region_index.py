import pytest

from terrafolia.regions.region_index import RegionIndex
from tests.support.factories import build_region, build_square_polygon

# At latitude 60 a degree of longitude is 55.6 km.
LARGE = build_region(id="large", polygon=build_square_polygon(0, 55, size=10))
SMALL = build_region(id="small", polygon=build_square_polygon(11, 59.5))


def match_position(lat, lon, regions=(LARGE, SMALL)):
    match = RegionIndex(regions).match_position(lat, lon)
    return match.region_id, match.match_type


def test_containing_polygon_precedes_a_nearer_centroid():
    assert match_position(60, 9.9) == ("large", "inside")


def test_edge_within_5_km_counts_as_containing():
    assert match_position(60, 10.088) == ("large", "inside")


def test_nearest_centroid_applies_beyond_5_km():
    assert match_position(60, 10.092) == ("small", "nearest")


def test_nearest_match_reports_the_distance_to_the_centroid():
    assert RegionIndex([SMALL]).match_position(61, 11.5).distance_km == 111.2


def test_smallest_of_overlapping_regions_matches():
    enclave = build_region(id="small", polygon=build_square_polygon(2, 58))

    assert match_position(58.5, 2.5, [LARGE, enclave]) == ("small", "inside")


def test_no_regions_give_no_match():
    assert match_position(60, 10, []) == (None, "none")


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180), (-60, -168.5)])
def test_extreme_position_has_a_nearest_match(lat, lon):
    assert match_position(lat, lon)[1] == "nearest"


@pytest.mark.parametrize(
    "ring",
    [
        [[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]],
        [[0, 0], [500000, 0], [0, 4200000], [0, 0]],
        [[0, 0], [1, 0, 5], [0, 1], [0, 0]],
        [[0, 0], [10**400, 0], [0, 1], [0, 0]],
    ],
    ids=["self-intersecting", "metres", "mixed dimensions", "overflow"],
)
def test_invalid_geometry_is_skipped_and_logged(ring, caplog):
    invalid = build_region(id="invalid", polygon={"type": "Polygon", "coordinates": [ring]})

    assert list(RegionIndex([invalid, SMALL]).regions_by_id) == ["small"]
    assert "Skipped region invalid" in caplog.text
