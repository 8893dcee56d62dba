"""Reads and updates the profile."""

from http import HTTPStatus
from typing import NamedTuple

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts import favourites
from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.schemas import UpdateProfileRequest, UserResponse
from terrafolia.accounts.sessions import lock_account
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.locks import acquire_advisory_lock
from terrafolia.core.runtime import Runtime
from terrafolia.regions.cells import get_cell_id
from terrafolia.regions.locks import lock_region
from terrafolia.regions.region_index import RegionIndex
from terrafolia.regions.service import get_region_index

COPIED_FIELDS = {"name", "profession", "language", "is_location_manual"}
LOCATION_FIELDS = {"lat", "lon", "region_id"}


class Location(NamedTuple):
    """Every location column, so that no part of the previous location remains."""

    lat: float | None
    lon: float | None
    region_id: str | None
    is_location_manual: bool = False
    place_name: str | None = None


class RegionNotFoundError(ApiError):
    def __init__(self, region_id: str) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "region_not_found", f"Region {region_id} does not exist"
        )


async def build_user_response(session: AsyncSession, user: UserAccount) -> UserResponse:
    cell_id = None if user.lat is None or user.lon is None else get_cell_id(user.lat, user.lon)
    crop_ids, product_ids = await favourites.list_favourite_ids(session, user.id)
    derived_fields = {
        "weather_cell_id": cell_id,
        "favourite_crop_ids": crop_ids,
        "favourite_product_ids": product_ids,
    }
    return UserResponse.model_validate(user.model_dump() | derived_fields)


def resolve_location(region_index: RegionIndex, changes: UpdateProfileRequest) -> Location:
    lat, lon, region_id = changes.lat, changes.lon, changes.region_id
    if region_id is not None:
        region = region_index.regions_by_id.get(region_id)
        if region is None:
            raise RegionNotFoundError(region_id)
        if lat is None:
            point = region.interior_point
            return Location(point.y, point.x, region_id, is_location_manual=True)
    elif lat is not None and lon is not None and "region_id" not in changes.model_fields_set:
        region_id = region_index.match_position(lat, lon).region_id
    return Location(lat, lon, region_id)


async def lock_new_location(
    runtime: Runtime, session: AsyncSession, changes: UpdateProfileRequest
) -> Location | None:
    """Return None when `changes` keeps the location."""
    if not changes.model_fields_set & LOCATION_FIELDS:
        return None
    location = resolve_location(await get_region_index(runtime), changes)
    if location.region_id is not None and not await lock_region(session, location.region_id):
        raise RegionNotFoundError(location.region_id)
    return location


async def assign_push_token(session: AsyncSession, user: UserAccount, token: str | None) -> None:
    """A token identifies a device, so it belongs to the account that last signed in there."""
    if token is not None:
        await acquire_advisory_lock(session, f"push_token:{token}")
        await session.exec(
            update(UserAccount)
            .where(col(UserAccount.push_token) == token, col(UserAccount.id) != user.id)
            .values(push_token=None)
        )
    user.push_token = token


async def apply_profile_changes(
    runtime: Runtime, session: AsyncSession, user: UserAccount, changes: UpdateProfileRequest
) -> UserResponse:
    given_fields = changes.model_fields_set
    location = await lock_new_location(runtime, session, changes)
    user = await lock_account(session, user)
    if location is not None:
        user.sqlmodel_update(location._asdict())
    if "place_name" in given_fields:
        user.place_name = changes.place_name
    user.sqlmodel_update(changes.model_dump(include=COPIED_FIELDS, exclude_none=True))
    consent = changes.marketing_consent
    if consent is not None and consent != user.marketing_consent:
        user.marketing_consent = consent
        user.marketing_consent_changed_at = get_current_time()
    if "push_token" in given_fields:
        await assign_push_token(session, user, changes.push_token)
    if changes.favourite_crop_ids is not None:
        await favourites.replace_favourite_crops(session, user.id, changes.favourite_crop_ids)
    if changes.favourite_product_ids is not None:
        await favourites.replace_favourite_products(session, user.id, changes.favourite_product_ids)
    return await build_user_response(session, user)
