"""Region list, position lookup and place search."""

import asyncio

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.core.runtime import Runtime
from terrafolia.regions.cells import get_cell_id
from terrafolia.regions.models import Region
from terrafolia.regions.place_index import load_place_index
from terrafolia.regions.region_index import IndexedRegion, RegionIndex
from terrafolia.regions.schemas import PlaceResponse, RegionResponse, ResolveRegionResponse

MAX_PLACE_RESULT_COUNT = 15


async def load_region_index(session: AsyncSession) -> RegionIndex:
    regions = (await session.exec(select(Region))).all()
    return await asyncio.to_thread(RegionIndex, regions)


async def get_region_index(runtime: Runtime) -> RegionIndex:
    """The cache takes its own connection, so call this before the caller's first query."""
    return await runtime.catalogue_cache.get_value("region-index", load_region_index)


def build_region_response(region: IndexedRegion) -> RegionResponse:
    lat, lon = region.interior_point.y, region.interior_point.x
    return RegionResponse(
        id=region.id, name=region.name, lat=lat, lon=lon, weather_cell_id=get_cell_id(lat, lon)
    )


async def load_regions(session: AsyncSession) -> list[RegionResponse]:
    region_index = await load_region_index(session)
    return sorted(map(build_region_response, region_index.regions), key=lambda region: region.id)


async def resolve_position(runtime: Runtime, lat: float, lon: float) -> ResolveRegionResponse:
    match = (await get_region_index(runtime)).match_position(lat, lon)
    place = load_place_index().find_nearest(lat, lon)
    return ResolveRegionResponse(
        **vars(match),
        weather_cell_id=get_cell_id(lat, lon),
        place_name=place.name if place else None,
    )


async def find_places(runtime: Runtime, query: str) -> list[PlaceResponse]:
    region_index = await get_region_index(runtime)
    return [
        PlaceResponse(
            **vars(region_index.match_position(place.lat, place.lon)),
            weather_cell_id=get_cell_id(place.lat, place.lon),
            name=place.name,
            lat=place.lat,
            lon=place.lon,
        )
        for place in load_place_index().search_by_name(query, MAX_PLACE_RESULT_COUNT)
    ]
