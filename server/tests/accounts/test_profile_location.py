import pytest
from sqlmodel import delete

from terrafolia.regions.models import Region
from tests.support.account_factories import get_error
from tests.support.factories import build_region, build_square_polygon


@pytest.fixture(autouse=True)
async def regions(insert_rows):
    await insert_rows(
        build_region(), build_region(id="es-an", polygon=build_square_polygon(-5, 37))
    )


async def test_position_resolves_the_region(patch_profile):
    profile = (await patch_profile(lat=38.02, lon=-7.86)).json()

    assert (profile["regionId"], profile["weatherCellId"]) == ("pt-alentejo", "380_-79")
    assert profile["isLocationManual"] is False


async def test_region_alone_saves_a_manual_point_inside_it(patch_profile):
    await patch_profile(lat=38.02, lon=-7.86, placeName="Beja")

    profile = (await patch_profile(regionId="es-an")).json()

    assert (profile["lat"], profile["lon"], profile["placeName"]) == (37.5, -4.5, None)
    assert profile["isLocationManual"] is True


async def test_given_region_and_position_are_kept(patch_profile):
    location = {"lat": 50, "lon": 8, "regionId": "pt-alentejo", "isLocationManual": True}

    assert (await patch_profile(**location)).json().items() >= location.items()


async def test_null_region_is_not_resolved(patch_profile):
    profile = (await patch_profile(lat=38.02, lon=-7.86, regionId=None)).json()

    assert (profile["regionId"], profile["lat"]) == (None, 38.02)


async def test_null_position_clears_the_location(patch_profile):
    await patch_profile(regionId="es-an")

    profile = (await patch_profile(lat=None, lon=None)).json()

    assert (profile["lat"], profile["regionId"], profile["weatherCellId"]) == (None, None, None)


async def test_unknown_region_changes_nothing(user, patch_profile, reload_user):
    response = await patch_profile(regionId="unknown", name="Other")

    assert get_error(response) == (404, "region_not_found")
    assert (await reload_user()).name == user.name


@pytest.mark.parametrize("fields", [{"lat": 38}, {"lat": 91, "lon": 0}, {"lat": "NaN", "lon": 0}])
async def test_invalid_position_is_refused(patch_profile, fields):
    assert get_error(await patch_profile(**fields)) == (422, "invalid_request")


async def test_deleted_region_leaves_the_position(runtime, patch_profile):
    await patch_profile(lat=38.02, lon=-7.86)
    async with runtime.open_transaction() as session:
        await session.exec(delete(Region))

    profile = (await patch_profile()).json()

    assert (profile["regionId"], profile["lat"]) == (None, 38.02)
