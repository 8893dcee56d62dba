"""Describes the two parties of conversations and visit requests in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.favourite_models import FavouriteCrop
from terrafolia.accounts.models import UserAccount
from terrafolia.core.languages import LanguageMap
from terrafolia.regions.models import Region
from terrafolia.representatives.schemas import GrowerResponse, RepresentativeResponse


class AssignedRecord(Protocol):
    @property
    def user_id(self) -> UUID | None: ...
    @property
    def rep_id(self) -> UUID | None: ...
    @property
    def region_id(self) -> str | None: ...


@dataclass(frozen=True)
class Participants:
    growers: dict[UUID | None, GrowerResponse]
    representatives: dict[UUID | None, RepresentativeResponse]
    region_names: dict[str | None, LanguageMap]


async def load_participants(
    session: AsyncSession, records: Sequence[AssignedRecord]
) -> Participants:
    crop_ids = (
        select(FavouriteCrop.crop_id)
        .where(FavouriteCrop.user_id == UserAccount.id)
        .order_by(FavouriteCrop.crop_id)
        .scalar_subquery()
    )
    growers = await session.exec(
        select(UserAccount.id, UserAccount.name, func.array(crop_ids)).where(
            col(UserAccount.id).in_({record.user_id for record in records})
        )
    )
    representatives = await session.exec(
        select(UserAccount).where(col(UserAccount.id).in_({record.rep_id for record in records}))
    )
    regions = await session.exec(
        select(Region.id, col(Region.name)).where(
            col(Region.id).in_({record.region_id for record in records})
        )
    )
    return Participants(
        growers={
            grower_id: GrowerResponse(id=grower_id, name=name, crop_ids=favourite_crop_ids)
            for grower_id, name, favourite_crop_ids in growers
        },
        representatives={
            account.id: RepresentativeResponse.model_validate(account)
            for account in representatives
        },
        region_names=dict(regions.all()),
    )
