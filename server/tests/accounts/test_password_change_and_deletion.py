import pytest
from sqlmodel import select

from terrafolia.accounts.favourite_models import FavouriteCrop
from tests.support.account_factories import (
    NEW_PASSWORD,
    PASSWORD,
    build_session_headers,
    get_error,
    register,
    sign_in,
)
from tests.support.catalogue_factories import build_crop


@pytest.fixture
def change_password(client, headers):
    return lambda password=PASSWORD: client.post(
        "/users/me/password",
        json={"currentPassword": password, "newPassword": NEW_PASSWORD},
        headers=headers,
    )


@pytest.fixture
def delete_account(client, headers):
    return lambda password=PASSWORD: client.request(
        "DELETE", "/users/me", json={"password": password}, headers=headers
    )


async def test_only_the_new_password_signs_in(client, change_password):
    await change_password()

    assert (await sign_in(client)).status_code == 401
    assert (await sign_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_password_change_replaces_the_token(client, headers, change_password):
    new_headers = build_session_headers(await change_password())

    assert (await client.get("/users/me", headers=headers)).status_code == 401
    assert (await client.get("/users/me", headers=new_headers)).status_code == 200


async def test_password_change_detaches_devices(
    user, change_password, reload_user, disconnect_user
):
    await change_password()

    assert (await reload_user()).push_token is None
    disconnect_user.assert_awaited_once_with(user.id)


async def test_wrong_current_password_keeps_the_session(client, headers, change_password):
    assert get_error(await change_password("wrong-1")) == (403, "wrong_password")
    assert (await client.get("/users/me", headers=headers)).status_code == 200


async def test_deleted_account_cannot_sign_in(client, delete_account):
    assert (await delete_account()).status_code == 204
    assert get_error(await sign_in(client)) == (401, "invalid_credentials")


async def test_deletion_ends_sessions(client, user, headers, delete_account, disconnect_user):
    await delete_account()

    assert (await client.get("/users/me", headers=headers)).status_code == 401
    disconnect_user.assert_awaited_once_with(user.id)


async def test_deletion_requires_the_password(delete_account, reload_user):
    assert get_error(await delete_account("wrong-1")) == (403, "wrong_password")
    assert await reload_user() is not None


async def test_deletion_removes_favourites(runtime, user, insert_rows, delete_account):
    await insert_rows(build_crop(id="olive"), FavouriteCrop(user_id=user.id, crop_id="olive"))

    await delete_account()

    async with runtime.open_transaction() as session:
        assert (await session.exec(select(FavouriteCrop))).all() == []


async def test_email_of_a_deleted_account_can_register_again(client, delete_account):
    await delete_account()

    assert (await register(client)).status_code == 201
