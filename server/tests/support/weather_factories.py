"""Replies of the weather source, for tests that need exact hourly values."""

from datetime import datetime
from zoneinfo import ZoneInfo

import httpx

from dev.server.fakes.weather import UNITS, build_error_response

DEFAULT_VALUES = {
    "temperature_2m": 10,
    "precipitation": 0,
    "wind_speed_10m": 2,
    "wind_direction_10m": 180,
    "cloud_cover": 50,
}
SOURCE_FAILURES = {
    "timeout": httpx.ReadTimeout("timed out"),
    "connection error": httpx.ConnectError("refused"),
    "429": build_error_response(429, "Minutely API request limit exceeded"),
    "500": httpx.Response(500, text="Internal Server Error"),
    "invalid JSON": httpx.Response(200, text="<html>"),
    "no locations": httpx.Response(200, json=[]),
    "no hourly data": httpx.Response(200, json={"timezone": "Europe/Lisbon"}),
}


def build_location_reply(
    first_date="2027-01-11", hour_count=24, timezone="Europe/Lisbon", wind_unit="m/s", **series
):
    """Hours from local midnight on `first_date`. `series` replaces whole hourly arrays."""
    start = int(datetime.fromisoformat(first_date).replace(tzinfo=ZoneInfo(timezone)).timestamp())
    hourly = {name: [value] * hour_count for name, value in DEFAULT_VALUES.items()}
    return {
        "timezone": timezone,
        "hourly_units": UNITS | {"wind_speed_10m": wind_unit},
        "hourly": {"time": [start + 3600 * hour for hour in range(hour_count)]} | hourly | series,
    }
