from datetime import UTC, date, datetime

import pytest

from terrafolia.adapters.open_meteo import HOURLY_VARIABLES, parse_location
from terrafolia.weather.aggregation import aggregate_days
from tests.support.weather_factories import build_location_reply

CURRENT_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)


def calculate_days(current_time=CURRENT_TIME, **fields):
    return aggregate_days("380_-79", parse_location(build_location_reply(**fields)), current_time)


def test_a_day_has_extremes_a_sum_and_means():
    [day] = calculate_days(
        temperature_2m=[-1.5, *[8] * 22, 16.2],
        precipitation=[0.1] * 24,
        wind_speed_10m=[1, 4] * 12,
        cloud_cover=[20, 60] * 12,
    )

    assert (day.t_min, day.t_max, day.precip_mm) == (-1.5, 16.2, 2.4)
    assert (day.wind_ms, day.cloud_cover_percent) == (2.5, 40)


def test_350_and_10_degrees_average_to_north():
    [day] = calculate_days(wind_direction_10m=[350, 10] * 12)

    assert day.wind_dir_deg == 0


def test_direction_is_weighted_by_speed():
    [day] = calculate_days(wind_direction_10m=[0, 90] * 12, wind_speed_10m=[1, 3] * 12)

    assert day.wind_dir_deg == 72


def test_daytime_wind_is_the_mean_from_8_to_20():
    [day] = calculate_days(wind_speed_10m=[0] * 8 + [13] + [0] * 11 + [26] + [9] * 3)

    assert day.daytime_wind_ms == 3


def test_wind_in_km_per_hour_is_converted():
    [day] = calculate_days(wind_unit="km/h", wind_speed_10m=[18] * 24)

    assert (day.wind_ms, day.daytime_wind_ms) == (5, 5)


@pytest.mark.parametrize(
    ("timezone", "first_date", "day_length"),
    [
        ("Europe/Lisbon", "2027-03-28", 23),
        ("Europe/Lisbon", "2026-10-25", 25),
        # The clocks change at midnight here.
        ("Atlantic/Azores", "2027-03-28", 23),
        ("Atlantic/Azores", "2026-10-25", 25),
    ],
)
def test_a_clock_change_day_has_its_own_hour_count(timezone, first_date, day_length):
    hour_count = day_length + 24

    days = calculate_days(
        timezone=timezone,
        first_date=first_date,
        hour_count=hour_count,
        precipitation=[1] * hour_count,
    )

    assert [day.precip_mm for day in days] == [day_length, 24]


def test_24_hours_of_a_25_hour_day_are_incomplete():
    assert calculate_days(first_date="2026-10-25", hour_count=24) == []


@pytest.mark.parametrize("variable", HOURLY_VARIABLES)
def test_a_null_hour_makes_only_its_day_missing(variable):
    days = calculate_days(hour_count=48, **{variable: [1] * 5 + [None] + [1] * 42})

    assert [day.date for day in days] == [date(2027, 1, 12)]


def test_a_repeated_hour_does_not_replace_a_missing_one():
    times = build_location_reply()["hourly"]["time"]

    assert calculate_days(time=[times[0], *times[:-1]]) == []


def test_days_before_the_local_date_are_observed():
    days = calculate_days(timezone="Pacific/Auckland", hour_count=48)

    assert [day.source for day in days] == ["observed", "forecast"]


@pytest.mark.parametrize(
    "location",
    [
        None,
        build_location_reply(wind_unit="kn"),
        build_location_reply(precipitation=[0] * 23),
        build_location_reply(temperature_2m=[float("nan")] * 24),
        build_location_reply(temperature_2m=[-999] * 24),
        build_location_reply(time=[10**18] * 24),
        build_location_reply() | {"timezone": "Mars/Olympus"},
        build_location_reply() | {"timezone": "Europe"},
    ],
)
def test_a_malformed_location_has_no_forecast(location):
    assert parse_location(location) is None
