import asyncio
from dataclasses import replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from limits import RateLimitItemPerHour

from terrafolia.weather import service
from tests.support.conversation_factories import wait_until
from tests.support.weather_factories import SOURCE_FAILURES

CELL_ID = "380_-79"


@pytest.fixture
def get_weather(client):
    return lambda cell_id=CELL_ID: client.get("/weather", params={"cell": cell_id})


async def test_a_guest_gets_5_past_and_7_forecast_days(get_weather):
    weather = (await get_weather()).json()

    today = datetime.now(ZoneInfo("Europe/Lisbon")).date()
    assert weather["timezone"] == "Europe/Lisbon"
    assert [(day["date"], day["source"]) for day in weather["days"]] == [
        (str(today + timedelta(days=offset)), "observed" if offset < 0 else "forecast")
        for offset in range(-5, 7)
    ]


async def test_only_the_cell_centre_goes_to_the_source(get_weather, weather_service):
    await get_weather()

    parameters = weather_service.requests[0].url.params
    assert (parameters["latitude"], parameters["longitude"]) == ("38.05", "-7.85")


async def test_a_stored_cell_is_not_fetched_again(get_weather, weather_service):
    first, second = await get_weather(), await get_weather()

    assert first.json() == second.json()
    assert len(weather_service.requests) == 1


async def test_concurrent_requests_fetch_a_new_cell_once(get_weather, weather_service):
    responses = await asyncio.gather(*(get_weather() for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
    assert len(weather_service.requests) == 1


async def test_no_connection_is_held_during_the_fetch(get_weather, weather_service, runtime):
    weather_service.reply_gate.clear()
    request = asyncio.create_task(get_weather())
    await wait_until(lambda: len(weather_service.requests) == 1)

    connection_count = runtime.engine.pool.checkedout()
    weather_service.reply_gate.set()
    await request

    assert connection_count == 0


async def test_the_claim_of_a_dead_process_is_taken_over(get_weather, run_sql):
    await run_sql(
        "INSERT INTO weather_cell (id, last_requested_at) VALUES (:id, now() - interval '1 min')",
        id=CELL_ID,
    )

    assert (await get_weather()).status_code == 200


@pytest.mark.parametrize("failure", SOURCE_FAILURES)
async def test_a_failed_first_fetch_is_reported_and_can_be_retried(
    get_weather, weather_service, failure
):
    weather_service.failure = SOURCE_FAILURES[failure]
    response = await get_weather()
    weather_service.failure = None

    assert (response.status_code, response.json()["code"]) == (503, "weather_unavailable")
    assert (await get_weather()).status_code == 200


async def test_only_new_cells_are_rate_limited(get_weather, weather_service, monkeypatch):
    monkeypatch.setattr(service, "NEW_CELL_LIMIT", RateLimitItemPerHour(1))

    responses = [await get_weather(cell_id) for cell_id in (CELL_ID, "381_-79", CELL_ID)]

    assert [response.status_code for response in responses] == [200, 429, 200]
    assert len(weather_service.requests) == 1


async def test_without_a_source_the_error_names_the_cause(get_weather, runtime):
    runtime.adapters = replace(runtime.adapters, weather=None)

    response = await get_weather()

    assert (response.status_code, response.json()["code"]) == (503, "weather_not_configured")


@pytest.mark.parametrize("cell_id", ["", "38.0,-7.9", "900_0", "0_1800", "0380_-79", "1_1\x00"])
async def test_an_invalid_cell_is_refused(get_weather, cell_id):
    response = await get_weather(cell_id)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
