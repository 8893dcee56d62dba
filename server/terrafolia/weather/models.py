import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from terrafolia.core.columns import (
    build_enum_column,
    build_timestamp_checks,
    build_timestamp_column,
)
from terrafolia.regions.cells import CELL_ID_PATTERN

RANGES_BY_COLUMN = {
    "date": ("'1969-01-01'", "'2200-01-01'"),
    "t_min": (-100, 70),
    "t_max": (-100, 70),
    "precip_mm": (0, 15_000),
    "wind_ms": (0, 500),
    "daytime_wind_ms": (0, 500),
    "wind_dir_deg": (0, 359),
    "cloud_cover_percent": (0, 100),
}


class WeatherDaySource(StrEnum):
    """`observed` marks a day that had ended when it was fetched. It is still a model estimate."""

    OBSERVED = "observed"
    FORECAST = "forecast"


class WeatherCell(SQLModel, table=True):
    """A cell in recent use. `timezone` and `updated_at` are NULL during its first fetch."""

    __tablename__ = "weather_cell"
    __table_args__ = (
        CheckConstraint(f"id ~ '{CELL_ID_PATTERN}'", name="weather_cell_id_is_malformed"),
        *build_timestamp_checks("weather_cell", "updated_at", "last_requested_at"),
    )

    id: str = Field(primary_key=True)
    timezone: str | None = None
    updated_at: datetime.datetime | None = Field(
        default=None, sa_column=build_timestamp_column(nullable=True)
    )
    last_requested_at: datetime.datetime = Field(sa_column=build_timestamp_column())


class WeatherDay(SQLModel, table=True):
    """One local day. A day with missing hours has no row."""

    __tablename__ = "weather_day"
    __table_args__ = tuple(
        CheckConstraint(
            f"{column} BETWEEN {minimum} AND {maximum}",
            name=f"weather_day_{column}_is_out_of_range",
        )
        for column, (minimum, maximum) in RANGES_BY_COLUMN.items()
    )

    region_cell_id: str = Field(foreign_key="weather_cell.id", ondelete="CASCADE", primary_key=True)
    date: datetime.date = Field(primary_key=True)
    t_min: float
    t_max: float
    precip_mm: float
    wind_ms: float
    daytime_wind_ms: float
    wind_dir_deg: int
    cloud_cover_percent: int
    source: WeatherDaySource = Field(
        sa_column=build_enum_column(WeatherDaySource, "weather_day_source_is_unknown")
    )
