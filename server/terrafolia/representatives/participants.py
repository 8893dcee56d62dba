"""Describes the two parties of conversations and visit requests in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.favourite_models import FavouriteCrop
from terrafolia.accounts.models import UserAccount
from terrafolia.core.languages import LanguageMap
from terrafolia.core.rows import build_id_array, fetch_rows
from terrafolia.regions.models import Region
from terrafolia.representatives.schemas import GrowerResponse, RepresentativeResponse

CROP_IDS = build_id_array(col(FavouriteCrop.crop_id), col(FavouriteCrop.user_id) == UserAccount.id)
ACCOUNTS_QUERY = select(
    col(UserAccount.id),
    col(UserAccount.name),
    col(UserAccount.job_title),
    col(UserAccount.photo_url),
    CROP_IDS.label("crop_ids"),
).where(col(UserAccount.id).in_(bindparam("ids")))
REGIONS_QUERY = select(col(Region.id), col(Region.name)).where(col(Region.id).in_(bindparam("ids")))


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
    if not records:
        return Participants({}, {}, {})
    grower_ids = {record.user_id for record in records}
    rep_ids = {record.rep_id for record in records}
    accounts = await fetch_rows(session, ACCOUNTS_QUERY, ids=list(grower_ids | rep_ids))
    regions = await fetch_rows(session, REGIONS_QUERY, ids=[record.region_id for record in records])
    return Participants(
        growers={row["id"]: GrowerResponse(**row) for row in accounts if row["id"] in grower_ids},
        representatives={
            row["id"]: RepresentativeResponse(**row) for row in accounts if row["id"] in rep_ids
        },
        region_names={row["id"]: row["name"] for row in regions},
    )
