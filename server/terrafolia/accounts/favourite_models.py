from uuid import UUID

from sqlalchemy import Column, ForeignKey, Text
from sqlmodel import Field, SQLModel


class Favourite(SQLModel):
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", primary_key=True)
    sort_order: int = Field(default=0, sa_column_kwargs={"server_default": "0"})


class FavouriteCrop(Favourite, table=True):
    __tablename__ = "favourite_crop"

    crop_id: str = Field(
        sa_column=Column(
            Text,
            ForeignKey("crop.id", ondelete="CASCADE", onupdate="CASCADE"),
            primary_key=True,
            index=True,
        )
    )


class FavouriteProduct(Favourite, table=True):
    __tablename__ = "favourite_product"

    product_id: str = Field(
        sa_column=Column(
            Text,
            ForeignKey("product.id", ondelete="CASCADE", onupdate="CASCADE"),
            primary_key=True,
            index=True,
        )
    )
