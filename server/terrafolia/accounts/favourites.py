"""Reads and replaces a user's favourites."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Mapped
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.favourite_models import FavouriteCrop, FavouriteProduct
from terrafolia.catalogue.crop_models import Crop
from terrafolia.catalogue.product_models import Product
from terrafolia.core.rows import build_id_array

FAVOURITE_IDS_QUERY = select(
    build_id_array(
        col(FavouriteCrop.crop_id),
        col(FavouriteCrop.user_id) == bindparam("user_id"),
        col(FavouriteCrop.sort_order),
    ),
    build_id_array(
        col(FavouriteProduct.product_id),
        col(FavouriteProduct.user_id) == bindparam("user_id"),
        col(FavouriteProduct.sort_order),
    ),
)


async def list_favourite_ids(session: AsyncSession, user_id: UUID) -> tuple[list[str], list[str]]:
    """Return the crop ids and the product ids."""
    return (await session.exec(FAVOURITE_IDS_QUERY, params={"user_id": user_id})).one()


async def filter_existing_ids(
    session: AsyncSession, id_column: Mapped[str], ids: list[str]
) -> list[str]:
    """Keep the order of `ids`, drop duplicates, and lock the rows against deletion."""
    query = select(id_column).where(id_column.in_(ids)).with_for_update(read=True, key_share=True)
    return sorted(await session.exec(query), key=ids.index)


async def replace_favourite_crops(session: AsyncSession, user_id: UUID, ids: list[str]) -> None:
    crop_ids = await filter_existing_ids(session, col(Crop.id), ids)
    await session.exec(delete(FavouriteCrop).where(col(FavouriteCrop.user_id) == user_id))
    session.add_all(
        FavouriteCrop(user_id=user_id, crop_id=crop_id, sort_order=index)
        for index, crop_id in enumerate(crop_ids)
    )


async def replace_favourite_products(session: AsyncSession, user_id: UUID, ids: list[str]) -> None:
    product_ids = await filter_existing_ids(session, col(Product.id), ids)
    await session.exec(delete(FavouriteProduct).where(col(FavouriteProduct.user_id) == user_id))
    session.add_all(
        FavouriteProduct(user_id=user_id, product_id=product_id, sort_order=index)
        for index, product_id in enumerate(product_ids)
    )
