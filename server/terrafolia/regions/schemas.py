from typing import Annotated

from pydantic import Field

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import RequestModel, ResponseModel
from terrafolia.regions.region_index import MatchType

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class RegionResponse(ResponseModel):
    """`lat` and `lon` are a point inside the region."""

    id: str
    name: LanguageMap
    lat: float
    lon: float
    weather_cell_id: str


class ResolveRegionRequest(RequestModel):
    lat: Latitude
    lon: Longitude


class RegionMatchResponse(ResponseModel):
    """`matchType` is "none", and `regionId` null, only when no region exists.

    For a "nearest" match, `distanceKm` is measured to the region's centroid.
    """

    region_id: str | None
    match_type: MatchType
    distance_km: float
    weather_cell_id: str


class ResolveRegionResponse(RegionMatchResponse):
    place_name: str | None = Field(description="The nearest town, when one is close by")


class PlaceResponse(RegionMatchResponse):
    name: str
    lat: float
    lon: float
