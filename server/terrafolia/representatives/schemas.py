from uuid import UUID

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import ResponseModel


class RepresentativeResponse(ResponseModel):
    """What anyone may know about a representative."""

    id: UUID
    name: str
    job_title: str | None
    photo_url: str | None


class RegionContactResponse(ResponseModel):
    """`representative` is null when none covers the region: messages go to the default inbox."""

    region_id: str | None
    region_name: LanguageMap | None
    representative: RepresentativeResponse | None


class GrowerResponse(ResponseModel):
    """What a representative may know about a grower who contacted them."""

    id: UUID
    name: str
    crop_ids: list[str]
