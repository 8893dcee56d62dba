from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import RequestModel, ResponseModel, Slug
from terrafolia.representatives.schemas import GrowerResponse, RepresentativeResponse
from terrafolia.visits.models import VisitStatus

UtcOffsetMinutes = Annotated[
    int, Field(ge=-720, le=840, description="The phone's offset, which decides what today is")
]


class CreateVisitRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing new")
    preferred_date: date
    note: str = ""
    region_id: Slug | None = Field(None, description="Defaults to the grower's current region")
    utc_offset_minutes: UtcOffsetMinutes = 0


class UpdateVisitRequest(RequestModel):
    """A grower can only cancel."""

    status: Literal[VisitStatus.SCHEDULED, VisitStatus.DONE, VisitStatus.CANCELLED]
    scheduled_date: date | None = Field(None, description="Defaults to the preferred date")
    utc_offset_minutes: UtcOffsetMinutes = 0


class VisitResponse(ResponseModel):
    id: UUID
    grower: GrowerResponse
    representative: RepresentativeResponse | None
    region_id: str | None
    region_name: LanguageMap | None
    preferred_date: date
    scheduled_date: date | None
    note: str
    status: VisitStatus
    created_at: datetime
    updated_at: datetime


class VisitUpdateEvent(ResponseModel):
    visit_id: UUID
    status: VisitStatus
