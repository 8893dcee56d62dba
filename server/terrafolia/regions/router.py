from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from terrafolia.core.dependencies import RuntimeDependency
from terrafolia.regions import service
from terrafolia.regions.schemas import (
    PlaceResponse,
    RegionResponse,
    ResolveRegionRequest,
    ResolveRegionResponse,
)

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["regions"])


@router.get("/regions", response_model=list[RegionResponse])
async def list_regions(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(request, "regions", service.load_regions)


@router.post("/regions/resolve")
async def resolve_region(
    body: ResolveRegionRequest, runtime: RuntimeDependency
) -> ResolveRegionResponse:
    """A POST, so that coordinates stay out of access logs."""
    return await service.resolve_position(runtime, body.lat, body.lon)


@router.get("/places")
async def search_places(
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)], runtime: RuntimeDependency
) -> list[PlaceResponse]:
    """Exact names come first, then the most populous."""
    return await service.find_places(runtime, query)
