import asyncio

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from terrafolia import application
from tests.support.account_factories import get_error, sign_in
from tests.support.tcp_proxy import TcpProxy

# A request that outlasts this has hung.
HANG_TIMEOUT_SECONDS = 30
UNAVAILABLE = (503, "service_unavailable")
PATHS = ("/crops", "/news", "/users/me", "/conversations", "/health/ready")


@pytest.fixture
async def proxy(database_url):
    url = make_url(database_url)
    proxy = TcpProxy(url.host, url.port or 5432)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def settings(settings, proxy, monkeypatch):
    monkeypatch.setattr(application, "REQUEST_QUERY_TIMEOUT_SECONDS", 2)
    return settings.model_copy(update={"database_url": proxy.rewrite_url(settings.database_url)})


@pytest.fixture
def send_requests(client, grower, build_auth_headers):
    async def send():
        requests = (client.get(path, headers=build_auth_headers(grower)) for path in PATHS)
        async with asyncio.timeout(HANG_TIMEOUT_SECONDS):
            return await asyncio.gather(*requests, sign_in(client))

    return send


@pytest.mark.parametrize("start_outage", [TcpProxy.stop, TcpProxy.pause])
async def test_requests_get_503_until_the_database_returns(
    client, proxy, send_requests, start_outage
):
    expected_statuses = [200] * len(PATHS) + [401]
    assert [response.status_code for response in await send_requests()] == expected_statuses

    start_outage(proxy)
    responses = await send_requests()
    assert {get_error(response) for response in responses} == {UNAVAILABLE}
    assert all("Retry-After" in response.headers for response in responses)
    assert (await client.get("/health")).status_code == 200

    await proxy.restart()
    assert [response.status_code for response in await send_requests()] == expected_statuses


async def test_first_request_after_a_restart_succeeds(client, proxy):
    await client.get("/news")

    await proxy.restart()

    assert (await client.get("/news")).status_code == 200


async def test_open_transaction_fails_and_releases_its_connection(runtime, proxy):
    with pytest.raises(OperationalError):
        async with asyncio.timeout(HANG_TIMEOUT_SECONDS), runtime.open_transaction() as session:
            await session.exec(text("SELECT 1"))
            proxy.pause()
            await session.exec(text("SELECT 2"))

    assert runtime.engine.pool.checkedout() == 0
