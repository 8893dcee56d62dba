import pytest

from terrafolia.background import SCHEDULER_JOBS
from terrafolia.regions.cells import get_cell_centre
from terrafolia.weather.jobs import MAX_FAILED_REQUEST_COUNT, refresh_weather
from tests.support.weather_factories import SOURCE_FAILURES, build_location_reply

CELL_IDS = [f"380_{column}" for column in range(60)]
SNAPSHOT_QUERY = """
    SELECT (cell, day)::text FROM weather_cell cell JOIN weather_day day ON region_cell_id = id
    ORDER BY id, date
"""
OUTDATED_CELLS_QUERY = "SELECT id FROM weather_cell WHERE updated_at < now() - interval '1 hour'"


@pytest.fixture
def insert_outdated_cells(run_sql):
    """Each has one day, from a month ago."""

    async def insert(cell_ids):
        await run_sql(
            "INSERT INTO weather_cell (id, timezone, updated_at)"
            " SELECT unnest(CAST(:ids AS text[])), 'Europe/Paris', now() - interval '2 hours'",
            ids=cell_ids,
        )
        await run_sql(
            "INSERT INTO weather_day"
            " SELECT id, current_date - 30, 1, 2, 0, 1, 1, 0, 0, 'observed' FROM weather_cell"
        )

    return insert


def test_the_scheduler_runs_the_job():
    assert refresh_weather in [job.run for job in SCHEDULER_JOBS]


async def test_outdated_cells_are_refreshed_in_batches(
    runtime, insert_outdated_cells, run_sql, weather_service
):
    await insert_outdated_cells(CELL_IDS)

    await refresh_weather(runtime)

    assert await run_sql(OUTDATED_CELLS_QUERY) == []
    assert len(weather_service.requests) == 2


async def test_a_fresh_cell_is_not_requested(runtime, client, weather_service):
    await client.get("/weather", params={"cell": CELL_IDS[0]})

    await refresh_weather(runtime)

    assert len(weather_service.requests) == 1


async def test_a_refresh_drops_old_days(runtime, insert_outdated_cells, run_sql):
    await insert_outdated_cells(CELL_IDS[:1])

    await refresh_weather(runtime)

    assert await run_sql("SELECT min(date) >= current_date - 7 FROM weather_day") == [True]


async def test_only_cells_in_recent_use_are_kept(runtime, client, insert_outdated_cells, run_sql):
    await insert_outdated_cells(CELL_IDS[:2])
    await run_sql("UPDATE weather_cell SET last_requested_at = now() - interval '8 days'")
    await client.get("/weather", params={"cell": CELL_IDS[1]})

    await refresh_weather(runtime)

    assert await run_sql("SELECT DISTINCT region_cell_id FROM weather_day") == [CELL_IDS[1]]


@pytest.mark.parametrize("failure", SOURCE_FAILURES)
async def test_a_failed_request_keeps_the_stored_rows(
    runtime, insert_outdated_cells, run_sql, weather_service, failure
):
    await insert_outdated_cells(CELL_IDS[:2])
    expected_rows = await run_sql(SNAPSHOT_QUERY)
    weather_service.failure = SOURCE_FAILURES[failure]

    await refresh_weather(runtime)

    assert await run_sql(SNAPSHOT_QUERY) == expected_rows


@pytest.mark.parametrize(
    "overrides",
    [{"hourly": None}, build_location_reply(temperature_2m=[None] * 24)],
    ids=["malformed", "every hour null"],
)
async def test_a_cell_with_bad_data_does_not_stop_the_others(
    runtime, insert_outdated_cells, run_sql, weather_service, overrides
):
    await insert_outdated_cells(CELL_IDS[:3])
    weather_service.overrides_by_position[get_cell_centre(CELL_IDS[1])] = overrides

    await refresh_weather(runtime)

    assert await run_sql(OUTDATED_CELLS_QUERY) == [CELL_IDS[1]]


async def test_a_cell_that_fails_its_request_does_not_stop_the_others(
    runtime, insert_outdated_cells, run_sql, weather_service
):
    await insert_outdated_cells(CELL_IDS)
    weather_service.rejected_positions.add(get_cell_centre(CELL_IDS[17]))

    await refresh_weather(runtime)

    assert await run_sql(OUTDATED_CELLS_QUERY) == [CELL_IDS[17]]


@pytest.mark.parametrize(
    ("failure", "expected_request_count"), [("429", 1), ("500", MAX_FAILED_REQUEST_COUNT)]
)
async def test_a_failing_source_gets_a_bounded_number_of_requests(
    runtime, insert_outdated_cells, weather_service, failure, expected_request_count
):
    await insert_outdated_cells(CELL_IDS)
    weather_service.failure = SOURCE_FAILURES[failure]

    await refresh_weather(runtime)

    assert len(weather_service.requests) == expected_request_count
