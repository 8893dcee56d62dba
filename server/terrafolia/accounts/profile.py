"""Reads and updates the profile."""

from http import HTTPStatus

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts import favourites
from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.schemas import UpdateProfileRequest, UserResponse
from terrafolia.accounts.sessions import lock_account
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.regions.cells import get_cell_id
from terrafolia.regions.region_index import RegionIndex
from terrafolia.regions.service import get_region_index

COPIED_FIELDS = {"name", "profession", "language", "is_location_manual"}
LOCATION_FIELDS = {"lat", "lon", "region_id"}


async def build_user_response(session: AsyncSession, user: UserAccount) -> UserResponse:
    cell_id = None if user.lat is None or user.lon is None else get_cell_id(user.lat, user.lon)
    derived_fields = {
        "weather_cell_id": cell_id,
        "favourite_crop_ids": await favourites.list_favourite_crop_ids(session, user.id),
        "favourite_product_ids": await favourites.list_favourite_product_ids(session, user.id),
    }
    return UserResponse.model_validate(user.model_dump() | derived_fields)


def replace_location(
    region_index: RegionIndex, user: UserAccount, changes: UpdateProfileRequest
) -> None:
    """Set the whole location, so that no part of the previous one remains."""
    lat, lon, region_id = changes.lat, changes.lon, changes.region_id
    if region_id is not None:
        region = region_index.regions_by_id.get(region_id)
        if region is None:
            raise ApiError(HTTPStatus.NOT_FOUND, "region_not_found", "regionId does not exist")
        if lat is None:
            lat, lon = region.interior_point.y, region.interior_point.x
    elif lat is not None and lon is not None and "region_id" not in changes.model_fields_set:
        region_id = region_index.match_position(lat, lon).region_id
    user.lat, user.lon, user.region_id = lat, lon, region_id
    user.place_name = None
    user.is_location_manual = changes.lat is None and region_id is not None


async def assign_push_token(session: AsyncSession, user: UserAccount, token: str | None) -> None:
    """A token identifies a device, so it belongs to the account that last signed in there."""
    if token is not None:
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtext(token))))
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
    region_index = await get_region_index(runtime) if given_fields & LOCATION_FIELDS else None
    user = await lock_account(session, user)
    if region_index is not None:
        replace_location(region_index, user, changes)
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
