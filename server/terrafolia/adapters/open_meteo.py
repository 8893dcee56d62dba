"""Client of a server that speaks Open-Meteo's forecast API: https://open-meteo.com/en/docs"""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

import httpx
from pydantic import BaseModel, Field, HttpUrl, SecretStr, ValidationError

from terrafolia.core.settings import Settings

# One spare day at each end: the source cuts days at a fixed UTC offset, ignoring daylight saving.
REQUESTED_PAST_DAYS = 6
REQUESTED_FORECAST_DAYS = 8
MAX_UNIX_TIME = 2**32
MS_PER_WIND_UNIT = {"m/s": 1, "km/h": 1 / 3.6}


class WeatherSourceError(Exception):
    """The request failed as a whole."""


class WeatherSourceThrottledError(WeatherSourceError):
    """The source answered 429."""


@dataclass(frozen=True)
class HourlyReading:
    time: datetime
    temperature_c: float
    precip_mm: float
    wind_ms: float
    wind_dir_deg: float
    cloud_cover_percent: float


@dataclass(frozen=True)
class HourlyForecast:
    """`readings` omits every hour in which a value is null."""

    timezone: ZoneInfo
    readings: list[HourlyReading]


class HourlyUnits(BaseModel):
    temperature_2m: Literal["°C"]
    precipitation: Literal["mm"]
    wind_speed_10m: Literal["m/s", "km/h"]


class HourlySeries(BaseModel):
    """Parallel arrays. The bounds exclude NaN and sentinels such as -999."""

    time: list[Annotated[int, Field(ge=0, le=MAX_UNIX_TIME)]]
    temperature_2m: list[Annotated[float, Field(ge=-100, le=70)] | None]
    precipitation: list[Annotated[float, Field(ge=0, le=500)] | None]
    wind_speed_10m: list[Annotated[float, Field(ge=0, le=500)] | None]
    wind_direction_10m: list[Annotated[float, Field(ge=0, le=360)] | None]
    cloud_cover: list[Annotated[float, Field(ge=0, le=100)] | None]


class LocationReply(BaseModel):
    timezone: ZoneInfo
    hourly_units: HourlyUnits
    hourly: HourlySeries


HOURLY_VARIABLES = [name for name in HourlySeries.model_fields if name != "time"]


def parse_location(location: object) -> HourlyForecast | None:
    """Return None when `location`, one element of a reply, is malformed."""
    try:
        reply = LocationReply.model_validate(location)
    except (ValidationError, OSError):
        # ZoneInfo raises OSError for a key that names a directory, such as "Europe".
        return None
    columns = [getattr(reply.hourly, name) for name in HourlySeries.model_fields]
    if len(set(map(len, columns))) != 1:
        return None
    wind_factor = MS_PER_WIND_UNIT[reply.hourly_units.wind_speed_10m]
    complete_rows = (row for row in zip(*columns, strict=True) if None not in row)
    readings = [
        HourlyReading(
            time=datetime.fromtimestamp(unix_time, reply.timezone),
            temperature_c=temperature,
            precip_mm=precipitation,
            wind_ms=speed * wind_factor,
            wind_dir_deg=direction,
            cloud_cover_percent=cloud_cover,
        )
        for unix_time, temperature, precipitation, speed, direction, cloud_cover in complete_rows
    ]
    return HourlyForecast(reply.timezone, readings)


def parse_reply(response: httpx.Response, position_count: int) -> list[HourlyForecast | None]:
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise WeatherSourceThrottledError("the source returned 429")
    if not response.is_success:
        raise WeatherSourceError(f"the source returned {response.status_code}")
    try:
        body = response.json()
    except ValueError:
        raise WeatherSourceError("the source returned invalid JSON") from None
    locations = body if isinstance(body, list) else [body]
    if len(locations) != position_count:
        raise WeatherSourceError(f"{len(locations)} locations for {position_count} positions")
    return [parse_location(location) for location in locations]


class OpenMeteoClient:
    def __init__(
        self,
        base_url: HttpUrl | str,
        api_key: SecretStr | None = None,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.key_parameters = {"apikey": api_key.get_secret_value()} if api_key else {}
        # `fetch_forecasts` limits the whole exchange; httpx would limit each read separately.
        self.http_client = httpx.AsyncClient(
            base_url=str(base_url), timeout=None, transport=transport
        )

    async def fetch_forecasts(
        self, positions: Sequence[tuple[float, float]], timeout_seconds: float
    ) -> list[HourlyForecast | None]:
        """Return a forecast for each (lat, lon), in order, or None where its part is malformed.

        Errors omit the URL, which holds the positions and the API key.
        """
        parameters = {
            "latitude": ",".join(str(lat) for lat, _ in positions),
            "longitude": ",".join(str(lon) for _, lon in positions),
            "hourly": ",".join(HOURLY_VARIABLES),
            "wind_speed_unit": "ms",
            "timeformat": "unixtime",
            "timezone": "auto",
            "past_days": str(REQUESTED_PAST_DAYS),
            "forecast_days": str(REQUESTED_FORECAST_DAYS),
            **self.key_parameters,
        }
        try:
            async with asyncio.timeout(timeout_seconds):
                response = await self.http_client.get("/v1/forecast", params=parameters)
        except (httpx.HTTPError, TimeoutError) as error:
            raise WeatherSourceError(f"the request raised {type(error).__name__}") from None
        return await asyncio.to_thread(parse_reply, response, len(positions))


def create_weather_client(settings: Settings) -> OpenMeteoClient | None:
    if settings.weather_source_url is None:
        return None
    return OpenMeteoClient(settings.weather_source_url, settings.weather_source_api_key)
