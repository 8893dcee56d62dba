"""Limits by address, behind uvicorn's proxy header handling with its default trusted proxy."""

from itertools import count

import pytest
from httpx import ASGITransport, AsyncClient
from limits import RateLimitItemPerHour
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from terrafolia.accounts import limits
from terrafolia.weather import service as weather_service
from tests.support.account_factories import EMAIL, register, sign_in

PROXY_ADDRESS = "127.0.0.1"
cell_rows = count(380)


def request_reset(client):
    return client.post("/auth/password-reset", json={"email": EMAIL})


def request_new_cell(client):
    return client.get("/weather", params={"cell": f"{next(cell_rows)}_-79"})


@pytest.fixture
def is_limited(app, monkeypatch):
    """Send one request under limits of one an hour, and return whether it got 429."""
    for module, name in (
        (limits, "SIGN_INS_PER_ADDRESS"),
        (limits, "REGISTRATIONS_PER_ADDRESS"),
        (limits, "RESET_CALLS_PER_ADDRESS"),
        (weather_service, "NEW_CELL_LIMIT"),
    ):
        monkeypatch.setattr(module, name, RateLimitItemPerHour(1, namespace=name))

    async def send(forwarded_for, send_request=request_reset, peer_address=PROXY_ADDRESS):
        async with AsyncClient(
            transport=ASGITransport(ProxyHeadersMiddleware(app), client=(peer_address, 1)),
            base_url="http://test/api/v1",
            headers={"X-Forwarded-For": forwarded_for},
        ) as client:
            return (await send_request(client)).status_code == 429

    return send


@pytest.mark.parametrize("send_request", [sign_in, register, request_reset, request_new_cell])
async def test_clients_of_one_proxy_are_counted_separately(is_limited, send_request):
    addresses = ("192.0.2.1", "192.0.2.2", "192.0.2.1")

    assert [await is_limited(address, send_request) for address in addresses] == [
        False,
        False,
        True,
    ]


async def test_address_that_the_client_prepends_is_ignored(is_limited):
    await is_limited("198.51.100.1, 192.0.2.1")

    assert await is_limited("198.51.100.2, 192.0.2.1")


async def test_header_from_an_untrusted_peer_is_ignored(is_limited):
    await is_limited("198.51.100.1", peer_address="192.0.2.1")

    assert await is_limited("198.51.100.2", peer_address="192.0.2.1")


async def test_ipv6_network_counts_as_one_client(is_limited):
    await is_limited("2001:db8:0:1::1")

    assert await is_limited("2001:db8:0:1::2")
    assert not await is_limited("2001:db8:0:2::1")


async def test_ipv4_mapped_addresses_are_counted_separately(is_limited):
    await is_limited("::ffff:192.0.2.1")

    assert not await is_limited("::ffff:192.0.2.2")
