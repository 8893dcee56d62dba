from unittest.mock import AsyncMock

import pytest

from terrafolia.accounts.models import UserAccount
from tests.support.account_factories import build_user_with_password


@pytest.fixture
async def user(insert_rows):
    return await insert_rows(build_user_with_password(push_token="ExponentPushToken[ana]"))


@pytest.fixture
def headers(user, build_auth_headers):
    return build_auth_headers(user)


@pytest.fixture
def reload_user(runtime, user):
    async def reload():
        async with runtime.open_transaction() as session:
            return await session.get(UserAccount, user.id)

    return reload


@pytest.fixture
def patch_profile(client, headers):
    return lambda **fields: client.patch("/users/me", json=fields, headers=headers)


@pytest.fixture
def disconnect_user(runtime, monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(runtime.realtime, "disconnect_user", mock)
    return mock
