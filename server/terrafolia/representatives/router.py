from typing import Annotated

from fastapi import APIRouter, Query

from terrafolia.core.dependencies import SessionDependency
from terrafolia.core.schemas import Slug
from terrafolia.representatives.schemas import RegionContactResponse
from terrafolia.representatives.service import get_region_contact

router = APIRouter(tags=["representatives"])


@router.get("/representative")
async def get_representative(
    session: SessionDependency, region_id: Annotated[Slug | None, Query(alias="regionId")] = None
) -> RegionContactResponse:
    return await get_region_contact(session, region_id)
