"""Creates visit requests and changes their status. Visit dates are calendar dates, never times."""

from datetime import date, timedelta
from functools import partial
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.core.columns import get_current_time
from terrafolia.core.database import run_after_commit
from terrafolia.core.errors import ApiError
from terrafolia.realtime.server import Realtime, get_user_room
from terrafolia.representatives.service import resolve_assignment
from terrafolia.visits.models import VisitRequest, VisitStatus
from terrafolia.visits.queries import ACTIVE_STATUSES, build_participant_filter
from terrafolia.visits.schemas import CreateVisitRequest, UpdateVisitRequest, VisitUpdateEvent

MAX_NOTE_LENGTH = 2000
MAX_DAYS_AHEAD = 366


def validate_visit_date(visit_date: date, utc_offset_minutes: int) -> None:
    today = (get_current_time() + timedelta(minutes=utc_offset_minutes)).date()
    if visit_date < today:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "visit_date_in_past",
            f"The date {visit_date} is before today, {today}",
        )
    if visit_date > today + timedelta(days=MAX_DAYS_AHEAD):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "visit_date_too_far",
            f"The date {visit_date} is more than {MAX_DAYS_AHEAD} days ahead",
        )


def emit_update_after_commit(
    session: AsyncSession, realtime: Realtime, visit: VisitRequest
) -> None:
    event = VisitUpdateEvent(visit_id=visit.id, status=visit.status)
    rooms = [get_user_room(user_id) for user_id in (visit.user_id, visit.rep_id) if user_id]
    run_after_commit(session, partial(realtime.emit_event, "visit:update", event, *rooms))


async def lock_visit(session: AsyncSession, user: UserAccount, visit_id: UUID) -> VisitRequest:
    statement = select(VisitRequest).where(
        VisitRequest.id == visit_id, build_participant_filter(user)
    )
    visit = (await session.exec(statement.with_for_update())).first()
    if visit is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND, "visit_not_found", f"Visit request {visit_id} does not exist"
        )
    return visit


async def create_visit(
    session: AsyncSession, realtime: Realtime, grower: UserAccount, request: CreateVisitRequest
) -> VisitRequest:
    note = request.note.strip()
    if len(note) > MAX_NOTE_LENGTH:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "visit_note_too_long",
            f"note has {len(note)} characters; the limit is {MAX_NOTE_LENGTH}",
        )
    validate_visit_date(request.preferred_date, request.utc_offset_minutes)
    assignment = await resolve_assignment(session, grower, request.region_id)
    await session.exec(
        insert(VisitRequest)
        .values(
            id=request.id,
            user_id=grower.id,
            rep_id=assignment.rep_id,
            region_id=assignment.region_id,
            preferred_date=request.preferred_date,
            note=note,
        )
        .on_conflict_do_nothing()
    )
    visit = await lock_visit(session, grower, request.id)
    emit_update_after_commit(session, realtime, visit)
    return visit


async def update_visit(
    session: AsyncSession,
    realtime: Realtime,
    user: UserAccount,
    visit_id: UUID,
    request: UpdateVisitRequest,
) -> VisitRequest:
    visit = await lock_visit(session, user, visit_id)
    if user.role is not Role.REP and request.status is not VisitStatus.CANCELLED:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "representatives_only",
            f"Only the representative can set status to {request.status}",
        )
    if visit.status not in ACTIVE_STATUSES and visit.status is not request.status:
        raise ApiError(
            HTTPStatus.CONFLICT, "visit_finished", f"The visit request is already {visit.status}"
        )
    if request.status is VisitStatus.SCHEDULED:
        scheduled_date = request.scheduled_date or visit.preferred_date
        validate_visit_date(scheduled_date, request.utc_offset_minutes)
        visit.scheduled_date = scheduled_date
    visit.status = request.status
    visit.updated_at = get_current_time()
    emit_update_after_commit(session, realtime, visit)
    return visit
