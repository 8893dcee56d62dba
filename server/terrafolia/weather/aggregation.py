"""Turns hourly readings into daily values."""

import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from statistics import fmean
from zoneinfo import ZoneInfo

from terrafolia.adapters.open_meteo import HourlyForecast, HourlyReading
from terrafolia.weather.models import WeatherDaySource
from terrafolia.weather.schemas import WeatherDayResponse

# Wind readings are instantaneous, so both 08:00 and 20:00 count.
DAYTIME_HOURS = range(8, 21)
SECONDS_PER_HOUR = 3600


def count_hours(local_date: date, timezone: ZoneInfo) -> int:
    """Return 24, or 23 or 25 when the clocks change on `local_date`."""
    start, end = (
        datetime.combine(local_date + timedelta(days=offset), time(), timezone).timestamp()
        for offset in (0, 1)
    )
    return int((end - start) // SECONDS_PER_HOUR)


def calculate_wind_direction(readings: Sequence[HourlyReading]) -> int:
    """Return the speed-weighted vector mean, from 0 to 359 degrees."""
    east = sum(hour.wind_ms * math.sin(math.radians(hour.wind_dir_deg)) for hour in readings)
    north = sum(hour.wind_ms * math.cos(math.radians(hour.wind_dir_deg)) for hour in readings)
    return round(math.degrees(math.atan2(east, north))) % 360


def aggregate_days(
    cell_id: str, forecast: HourlyForecast, current_time: datetime
) -> list[WeatherDayResponse]:
    """Return the local days for which `forecast` has every hour, in order."""
    # Keyed by instant, so that a repeated stamp cannot stand in for a missing hour.
    readings_by_date: dict[date, dict[float, HourlyReading]] = defaultdict(dict)
    for reading in forecast.readings:
        readings_by_date[reading.time.date()][reading.time.timestamp()] = reading
    today = current_time.astimezone(forecast.timezone).date()
    return [
        aggregate_day(cell_id, list(readings.values()), today)
        for local_date, readings in sorted(readings_by_date.items())
        if len(readings) >= count_hours(local_date, forecast.timezone)
    ]


def aggregate_day(
    cell_id: str, readings: Sequence[HourlyReading], today: date
) -> WeatherDayResponse:
    local_date = readings[0].time.date()
    daytime_readings = [hour for hour in readings if hour.time.hour in DAYTIME_HOURS]
    return WeatherDayResponse(
        region_cell_id=cell_id,
        date=local_date,
        t_min=min(hour.temperature_c for hour in readings),
        t_max=max(hour.temperature_c for hour in readings),
        precip_mm=round(math.fsum(hour.precip_mm for hour in readings), 1),
        wind_ms=round(fmean(hour.wind_ms for hour in readings), 1),
        daytime_wind_ms=round(fmean(hour.wind_ms for hour in daytime_readings), 1),
        wind_dir_deg=calculate_wind_direction(readings),
        cloud_cover_percent=round(fmean(hour.cloud_cover_percent for hour in readings)),
        source=WeatherDaySource.OBSERVED if local_date < today else WeatherDaySource.FORECAST,
    )
