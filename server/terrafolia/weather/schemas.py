import datetime

from pydantic import Field

from terrafolia.core.schemas import ResponseModel
from terrafolia.weather.models import WeatherDaySource


class WeatherDayResponse(ResponseModel):
    region_cell_id: str
    date: datetime.date
    t_min: float
    t_max: float
    precip_mm: float
    wind_ms: float
    daytime_wind_ms: float = Field(description="Mean from 08:00 to 20:00 local time")
    wind_dir_deg: int = Field(description="Where the wind comes from, clockwise from north")
    cloud_cover_percent: int
    source: WeatherDaySource


class WeatherResponse(ResponseModel):
    updated_at: datetime.datetime
    timezone: str = Field(description="The IANA time zone in which `days` are dated")
    days: list[WeatherDayResponse] = Field(
        description="5 past days, today and 6 more, in order. A day with missing hours is absent."
    )
