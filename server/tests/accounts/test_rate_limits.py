import pytest
from httpx import ASGITransport, AsyncClient
from limits import RateLimitItemPerHour

from terrafolia.accounts import limits, password_reset, service
from tests.support.account_factories import EMAIL, get_error, register, sign_in

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def lower_limit(monkeypatch):
    return lambda module, name: monkeypatch.setattr(
        module, name, RateLimitItemPerHour(2, namespace=name)
    )


async def request_reset(client):
    return await client.post("/auth/password-reset", json={"email": EMAIL})


@pytest.mark.parametrize(
    ("module", "name", "send_request"),
    [
        (limits, "SIGN_INS_PER_ADDRESS", sign_in),
        (limits, "REGISTRATIONS_PER_ADDRESS", register),
        (limits, "RESET_CALLS_PER_ADDRESS", request_reset),
        (service, "PASSWORD_ATTEMPTS_PER_EMAIL", sign_in),
        (password_reset, "RESET_CODES_PER_EMAIL", request_reset),
    ],
)
async def test_request_over_the_limit_is_refused(client, lower_limit, module, name, send_request):
    lower_limit(module, name)
    await send_request(client)

    assert (await send_request(client)).status_code != 429
    response = await send_request(client)
    assert get_error(response) == RATE_LIMITED
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_correct_password_clears_the_failure_count(client, user, lower_limit):
    lower_limit(service, "PASSWORD_ATTEMPTS_PER_EMAIL")
    await sign_in(client, password="wrong-1")
    await sign_in(client)

    assert (await sign_in(client)).status_code == 200


async def test_addresses_are_counted_separately(app, client, lower_limit):
    lower_limit(limits, "RESET_CALLS_PER_ADDRESS")
    await request_reset(client)
    await request_reset(client)

    transport = ASGITransport(app, client=("192.0.2.7", 1))
    async with AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        assert (await request_reset(other_client)).status_code == 204
