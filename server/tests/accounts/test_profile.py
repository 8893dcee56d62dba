import pytest
from sqlmodel import delete

from terrafolia.catalogue.crop_models import Crop
from tests.support.account_factories import get_error
from tests.support.catalogue_factories import build_crop, build_product
from tests.support.factories import build_user


@pytest.fixture
async def catalogue(insert_rows):
    await insert_rows(build_crop(id="olive"), build_crop(id="wheat"), build_product(id="nitro-26"))


async def test_update_changes_only_the_given_fields(client, headers, patch_profile):
    profile = (await client.get("/users/me", headers=headers)).json()
    changes = {"name": "Ana Sofia", "language": "pt", "profession": "distributor"}

    await patch_profile(**changes)

    assert (await client.get("/users/me", headers=headers)).json() == profile | changes


@pytest.mark.parametrize("fields", [{"role": "editor"}, {"email": "other@example.com"}])
async def test_protected_field_cannot_be_set(patch_profile, fields):
    assert get_error(await patch_profile(**fields)) == (422, "invalid_request")


async def test_consent_change_is_timestamped(user, patch_profile, reload_user):
    await patch_profile(marketingConsent=True)

    assert (await reload_user()).marketing_consent_changed_at > user.marketing_consent_changed_at


async def test_unchanged_consent_keeps_its_timestamp(user, patch_profile, reload_user):
    await patch_profile(marketingConsent=False)

    assert (await reload_user()).marketing_consent_changed_at == user.marketing_consent_changed_at


async def test_favourites_keep_their_order(catalogue, patch_profile):
    await patch_profile(favouriteCropIds=["olive"])

    response = await patch_profile(favouriteCropIds=["wheat", "olive", "wheat"])

    assert response.json()["favouriteCropIds"] == ["wheat", "olive"]


async def test_withdrawn_favourite_ids_are_dropped(catalogue, patch_profile):
    response = await patch_profile(favouriteProductIds=["withdrawn", "nitro-26"])

    assert response.json()["favouriteProductIds"] == ["nitro-26"]


async def test_deleted_crop_leaves_the_favourites(catalogue, runtime, patch_profile):
    await patch_profile(favouriteCropIds=["olive", "wheat"])
    async with runtime.open_transaction() as session:
        await session.exec(delete(Crop).where(Crop.id == "olive"))

    assert (await patch_profile()).json()["favouriteCropIds"] == ["wheat"]


async def test_push_token_moves_to_the_latest_account(
    client, user, insert_rows, build_auth_headers, reload_user
):
    other_headers = build_auth_headers(await insert_rows(build_user()))

    response = await client.patch(
        "/users/me", json={"pushToken": user.push_token}, headers=other_headers
    )

    assert response.status_code == 200
    assert (await reload_user()).push_token is None


async def test_push_token_is_stored(patch_profile, reload_user):
    await patch_profile(pushToken="ExponentPushToken[new]")

    assert (await reload_user()).push_token == "ExponentPushToken[new]"


async def test_null_clears_the_push_token(patch_profile, reload_user):
    await patch_profile(pushToken=None)

    assert (await reload_user()).push_token is None
