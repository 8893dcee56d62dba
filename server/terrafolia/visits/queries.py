"""Reads visit requests."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.representatives.participants import load_participants
from terrafolia.visits.models import VisitRequest, VisitStatus
from terrafolia.visits.schemas import VisitResponse

ACTIVE_STATUSES = (VisitStatus.OPEN, VisitStatus.SCHEDULED)
MAX_FINISHED_VISIT_COUNT = 100


def build_participant_filter(user: UserAccount) -> ColumnElement[bool]:
    return col(VisitRequest.rep_id if user.role is Role.REP else VisitRequest.user_id) == user.id


async def describe_visits(
    session: AsyncSession, visits: Sequence[VisitRequest]
) -> list[VisitResponse]:
    participants = await load_participants(session, visits)
    return [
        VisitResponse(
            **visit.model_dump(exclude={"user_id", "rep_id"}),
            grower=participants.growers[visit.user_id],
            representative=participants.representatives.get(visit.rep_id),
            region_name=participants.region_names.get(visit.region_id),
        )
        for visit in visits
        # The grower's account can be deleted between the two queries.
        if visit.user_id in participants.growers
    ]


async def list_visits(session: AsyncSession, user: UserAccount) -> list[VisitResponse]:
    own_visits = select(VisitRequest).where(build_participant_filter(user))
    is_active = col(VisitRequest.status).in_(ACTIVE_STATUSES)
    visit_date = func.coalesce(VisitRequest.scheduled_date, VisitRequest.preferred_date)
    active_visits = await session.exec(
        own_visits.where(is_active).order_by(visit_date, col(VisitRequest.created_at))
    )
    finished_visits = await session.exec(
        own_visits.where(~is_active)
        .order_by(col(VisitRequest.updated_at).desc())
        .limit(MAX_FINISHED_VISIT_COUNT)
    )
    return await describe_visits(session, [*active_visits, *finished_visits])
