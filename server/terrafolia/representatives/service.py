"""Who receives a grower's messages and visit requests."""

from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, func
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import Role, UserAccount
from terrafolia.core.errors import ApiError
from terrafolia.regions.locks import lock_region
from terrafolia.regions.models import Region
from terrafolia.representatives.schemas import RegionContactResponse, RepresentativeResponse


class Assignment(NamedTuple):
    region_id: str | None
    rep_id: UUID | None


def build_assigned_rep_id(region_id: Mapped[str | None] | str | None) -> ColumnElement[UUID]:
    """SQL for the region's representative, else the default inbox, else NULL."""
    return func.get_assigned_rep_id(region_id, type_=Uuid)


async def resolve_assignment(
    session: AsyncSession, grower: UserAccount, region_id: str | None
) -> Assignment:
    """Resolve `region_id`, or the grower's current region when it is None or was deleted."""
    if grower.role is Role.REP:
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "growers_only",
            "A representative cannot start a conversation or request a visit",
        )
    if not await lock_region(session, region_id):
        region_id = grower.region_id if await lock_region(session, grower.region_id) else None
    rep_id = (await session.exec(select(build_assigned_rep_id(region_id)))).one()
    return Assignment(region_id, rep_id)


async def get_region_contact(session: AsyncSession, region_id: str | None) -> RegionContactResponse:
    is_representative = and_(UserAccount.id == Region.rep_id, UserAccount.role == Role.REP)
    statement = (
        select(col(Region.name), UserAccount)
        .outerjoin(UserAccount, is_representative)
        .where(Region.id == region_id)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return RegionContactResponse(region_id=None, region_name=None, representative=None)
    region_name, account = row
    return RegionContactResponse(
        region_id=region_id,
        region_name=region_name,
        representative=account and RepresentativeResponse.model_validate(account),
    )
