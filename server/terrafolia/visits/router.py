from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from limits import RateLimitItemPerHour

from terrafolia.accounts.dependencies import CurrentUser
from terrafolia.core.dependencies import RuntimeDependency, SessionDependency
from terrafolia.visits.queries import describe_visits, list_visits
from terrafolia.visits.schemas import CreateVisitRequest, UpdateVisitRequest, VisitResponse
from terrafolia.visits.service import create_visit, update_visit

VISIT_RATE_LIMIT = RateLimitItemPerHour(20, namespace="visit")

router = APIRouter(prefix="/visit-requests", tags=["visits"])


@router.get("")
async def list_visit_requests(session: SessionDependency, user: CurrentUser) -> list[VisitResponse]:
    """Open and scheduled requests by date, then the 100 most recently finished."""
    return await list_visits(session, user)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_visit_request(
    runtime: RuntimeDependency,
    session: SessionDependency,
    user: CurrentUser,
    request: CreateVisitRequest,
) -> VisitResponse:
    await runtime.rate_limiter.enforce_limit(VISIT_RATE_LIMIT, user.id)
    visit = await create_visit(session, runtime.realtime, user, request)
    return (await describe_visits(session, [visit]))[0]


@router.patch("/{visitId}")
async def update_visit_request(
    runtime: RuntimeDependency,
    session: SessionDependency,
    user: CurrentUser,
    visit_id: Annotated[UUID, Path(alias="visitId")],
    request: UpdateVisitRequest,
) -> VisitResponse:
    visit = await update_visit(session, runtime.realtime, user, visit_id, request)
    return (await describe_visits(session, [visit]))[0]
