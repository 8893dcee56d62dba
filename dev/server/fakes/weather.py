"""Open-Meteo's forecast API as an httpx transport, built from its documentation."""

import asyncio
from datetime import UTC, datetime, time, timedelta, timezone
from typing import Any

import httpx

from dev.server.fakes.climate import generate_hour, get_timezone

BASE_URL = "http://weather.invalid"
UNITS = {
    "temperature_2m": "°C",
    "precipitation": "mm",
    "wind_speed_10m": "km/h",
    "wind_direction_10m": "°",
    "cloud_cover": "%",
}
KMH_PER_MS = 3.6

Position = tuple[float, float]


def build_error_response(status: int, reason: str) -> httpx.Response:
    return httpx.Response(status, json={"error": True, "reason": reason})


def build_location(
    position: Position, parameters: httpx.QueryParams, current_time: datetime
) -> dict[str, Any]:
    """Like the real source, cut the range at today's UTC offset, whatever the clocks do later."""
    zone = get_timezone(*position)
    utc_offset = current_time.astimezone(zone).utcoffset() or timedelta()
    midnight = datetime.combine(current_time.astimezone(zone), time(), timezone(utc_offset))
    hour_offsets = range(
        -24 * int(parameters.get("past_days", 0)), 24 * int(parameters.get("forecast_days", 7))
    )
    times = [(midnight + timedelta(hours=offset)).astimezone(zone) for offset in hour_offsets]
    hours = [generate_hour(*position, local_time) for local_time in times]
    is_wind_in_ms = parameters.get("wind_speed_unit") == "ms"
    if not is_wind_in_ms:
        for hour in hours:
            hour["wind_speed_10m"] = round(hour["wind_speed_10m"] * KMH_PER_MS, 1)
    units = UNITS | ({"wind_speed_10m": "m/s"} if is_wind_in_ms else {})
    variables = parameters["hourly"].split(",")
    return {
        "latitude": position[0],
        "longitude": position[1],
        "utc_offset_seconds": int(utc_offset.total_seconds()),
        "timezone": zone.key,
        "hourly_units": {"time": "unixtime"} | {name: units[name] for name in variables},
        "hourly": {"time": [int(local_time.timestamp()) for local_time in times]}
        | {name: [hour[name] for hour in hours] for name in variables},
    }


class FakeOpenMeteoService(httpx.AsyncBaseTransport):
    """Serves `timeformat=unixtime&timezone=auto` only. The attributes inject failures."""

    def __init__(self) -> None:
        self.requests: list[httpx.Request] = []
        # While set, it replaces every reply.
        self.failure: httpx.Response | httpx.HTTPError | None = None
        # A request that includes one of these fails with 400.
        self.rejected_positions: set[Position] = set()
        # Top-level fields that replace the generated ones.
        self.overrides_by_position: dict[Position, dict[str, Any]] = {}
        # Replies wait while it is clear.
        self.reply_gate = asyncio.Event()
        self.reply_gate.set()

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        await self.reply_gate.wait()
        if isinstance(self.failure, httpx.HTTPError):
            raise self.failure
        return self.failure or self.build_response(request.url)

    def build_response(self, url: httpx.URL) -> httpx.Response:
        parameters = url.params
        if url.path != "/v1/forecast":
            return build_error_response(404, "Not Found")
        if (parameters.get("timeformat"), parameters.get("timezone")) != ("unixtime", "auto"):
            return build_error_response(400, "Unsupported timeformat or timezone")
        lats, lons = (map(float, parameters[name].split(",")) for name in ("latitude", "longitude"))
        positions = list(zip(lats, lons, strict=True))
        if self.rejected_positions.intersection(positions):
            return build_error_response(400, "No data is available for this location")
        locations = [
            build_location(position, parameters, datetime.now(UTC))
            | self.overrides_by_position.get(position, {})
            for position in positions
        ]
        return httpx.Response(200, json=locations if len(locations) > 1 else locations[0])
