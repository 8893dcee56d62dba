from datetime import timedelta

import jwt
import pytest

from terrafolia.accounts import service, tokens
from terrafolia.core.columns import get_current_time
from tests.support.account_factories import (
    EMAIL,
    PASSWORD,
    build_session_headers,
    get_error,
    sign_in,
)


async def test_sign_in_ignores_case_and_spaces_in_the_email(client, user):
    response = await sign_in(client, email=" ANA@example.com ")

    assert response.json()["token_type"] == "bearer"
    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("email", "password"),
    [
        (EMAIL, "wrong-password-1"),
        ("unknown@example.com", PASSWORD),
        ("ana\x00@example.com", PASSWORD),
        (EMAIL, "a1" * 100),
    ],
)
async def test_refused_credentials_share_one_error(client, user, email, password):
    assert get_error(await sign_in(client, email, password)) == (401, "invalid_credentials")


async def test_no_database_connection_is_held_during_hashing(client, user, runtime, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(runtime.engine.pool.checkedout())
        return True

    monkeypatch.setattr(service, "verify_password", record_connection_count)
    headers = build_session_headers(await sign_in(client))
    await client.request("DELETE", "/users/me", json={"password": PASSWORD}, headers=headers)

    assert connection_counts == [0, 0]


async def test_renewed_token_lasts_90_days(client, headers):
    token = (await client.post("/auth/renew", headers=headers)).json()["access_token"]

    expiry = jwt.decode(token, options={"verify_signature": False})["exp"]
    assert round((expiry - get_current_time().timestamp()) / 86400) == 90


async def test_expired_token_is_refused(client, user, build_auth_headers, monkeypatch):
    monkeypatch.setattr(tokens, "SESSION_LIFETIME", timedelta(seconds=-1))

    response = await client.post("/auth/renew", headers=build_auth_headers(user))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("auth_headers", [{}, {"Authorization": "Bearer not-a-token"}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/renew"),
        ("GET", "/users/me"),
        ("PATCH", "/users/me"),
        ("DELETE", "/users/me"),
        ("POST", "/users/me/password"),
    ],
)
async def test_route_requires_a_valid_token(client, method, path, auth_headers):
    response = await client.request(method, path, json={}, headers=auth_headers)

    assert get_error(response) == (401, "unauthorized")
