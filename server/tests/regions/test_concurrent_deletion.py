import asyncio
from datetime import timedelta

import pytest

from terrafolia.core.columns import get_current_time
from tests.support.account_factories import get_error
from tests.support.conversation_factories import WAIT_TIMEOUT_SECONDS, execute_sql

SELECT_BLOCKED_SESSIONS = """
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def send_during_deletion(runtime, client, grower, build_auth_headers):
    """Commit the deletion of every region while the request waits for one of its locks."""

    async def send(method, path, body):
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), runtime.engine.begin() as connection:
            await connection.exec_driver_sql("DELETE FROM region")
            request = asyncio.create_task(
                client.request(method, path, json=body, headers=build_auth_headers(grower))
            )
            while not (await execute_sql(runtime, SELECT_BLOCKED_SESSIONS)).first():
                continue
        return await request

    return send


async def test_profile_refuses_a_region_that_is_being_deleted(send_during_deletion):
    response = await send_during_deletion("PATCH", "/users/me", {"regionId": "pt-alentejo"})

    assert get_error(response) == (404, "region_not_found")


async def test_visit_request_is_stored_without_the_deleted_region(send_during_deletion):
    body = {"preferredDate": str(get_current_time().date() + timedelta(days=7))}

    response = await send_during_deletion("POST", "/visit-requests", body)

    assert (response.status_code, response.json()["regionId"]) == (201, None)
