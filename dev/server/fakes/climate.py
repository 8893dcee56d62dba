"""Plausible weather as a pure function of position and date."""

import math
from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from random import Random
from zoneinfo import ZoneInfo

# A front passes once per cycle, so every seven-day forecast has a windy day and a wet one.
FRONT_CYCLE_DAYS = 7
# (precipitation in mm, mean wind in m/s, cloud cover in %) for each day of the cycle.
FRONT_CYCLE = [
    (0, 1.6, 5),
    (0, 1.8, 30),
    (0, 2.0, 12),
    (2, 5.0, 65),
    (26, 2.3, 98),
    (5, 2.2, 70),
    (0, 1.7, 50),
]
COLDEST_DAY_OF_YEAR = 15
WARMEST_HOUR = 15


@dataclass(frozen=True)
class DayPattern:
    mean_temperature_c: float
    temperature_amplitude_c: float
    precip_mm: float
    wind_ms: float
    wind_dir_deg: float
    cloud_cover_percent: int


def get_timezone(lat: float, lon: float) -> ZoneInfo:
    """Western Europe's zones by rough longitude, and a whole-hour offset elsewhere."""
    if 27 < lat < 52 and -19 < lon < 10:
        return ZoneInfo("Europe/Lisbon" if lon < -7 and lat < 42 else "Europe/Paris")
    return ZoneInfo(f"Etc/GMT{-round(lon / 15):+d}")


@lru_cache(maxsize=64)
def generate_day_pattern(lat: float, lon: float, local_date: date) -> DayPattern:
    random = Random(f"{lat} {lon} {local_date}")
    year_angle = 2 * math.pi * (local_date.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365
    # -1 in midwinter and 1 in midsummer, in either hemisphere.
    season = -math.cos(year_angle) * math.copysign(1, lat)
    # Fronts move east by 6° a day, so neighbouring cells agree.
    cycle_index = (local_date.toordinal() - math.floor(lon / 6) + 5) % FRONT_CYCLE_DAYS
    precip_mm, wind_ms, cloud_cover_percent = FRONT_CYCLE[cycle_index]
    annual_mean_c = 27 - 0.0072 * lat**2
    return DayPattern(
        mean_temperature_c=annual_mean_c + 0.18 * abs(lat) * season + random.uniform(-2, 2),
        temperature_amplitude_c=6.5 + 1.5 * season - cloud_cover_percent / 35,
        precip_mm=precip_mm * (0.6 - 0.4 * season) * random.uniform(0.8, 1.2),
        wind_ms=wind_ms * random.uniform(0.85, 1.15),
        wind_dir_deg=(60 + 45 * cycle_index + random.uniform(-20, 20)) % 360,
        cloud_cover_percent=cloud_cover_percent,
    )


def generate_hour(lat: float, lon: float, local_time: datetime) -> dict[str, float]:
    """Return Open-Meteo's hourly variables, with wind in m/s."""
    day = generate_day_pattern(lat, lon, local_time.date())
    daily_cycle = math.cos(2 * math.pi * (local_time.hour - WARMEST_HOUR) / 24)
    temperature_c = day.mean_temperature_c + day.temperature_amplitude_c * daily_cycle
    return {
        "temperature_2m": round(temperature_c, 1),
        "precipitation": round(day.precip_mm * (1 - daily_cycle) / 24, 1),
        "wind_speed_10m": round(day.wind_ms * (1 + 0.35 * daily_cycle), 2),
        "wind_direction_10m": round(day.wind_dir_deg + 15 * daily_cycle) % 360,
        "cloud_cover": day.cloud_cover_percent,
    }
