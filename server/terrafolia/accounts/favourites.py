"""Reads and replaces a user's favourites."""

from uuid import UUID

from sqlalchemy.orm import Mapped
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.favourite_models import FavouriteCrop, FavouriteProduct
from terrafolia.catalogue.crop_models import Crop
from terrafolia.catalogue.product_models import Product


async def list_favourite_crop_ids(session: AsyncSession, user_id: UUID) -> list[str]:
    query = select(FavouriteCrop.crop_id).where(FavouriteCrop.user_id == user_id)
    return list(await session.exec(query.order_by(col(FavouriteCrop.sort_order))))


async def list_favourite_product_ids(session: AsyncSession, user_id: UUID) -> list[str]:
    query = select(FavouriteProduct.product_id).where(FavouriteProduct.user_id == user_id)
    return list(await session.exec(query.order_by(col(FavouriteProduct.sort_order))))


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
