"""Column and constraint builders that only catalogue tables need."""

from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Column, ForeignKey, Identity, Integer, Text

from terrafolia.core.columns import list_enum_values


def build_reference_column(
    target: str,
    constraint_name: str,
    *,
    on_delete: str | None = "CASCADE",
    primary_key: bool = False,
    nullable: bool = False,
) -> Column[Any]:
    """An indexed foreign key to the text column `target`, which follows a renamed id."""
    foreign_key = ForeignKey(target, name=constraint_name, ondelete=on_delete, onupdate="CASCADE")
    return Column(Text, foreign_key, primary_key=primary_key, nullable=nullable, index=True)


def build_identity_column() -> Column[Any]:
    return Column(Integer, Identity(always=True), primary_key=True)


def build_range_check(table: str, column: str, minimum: float, maximum: int) -> CheckConstraint:
    """`minimum` keeps the app's quotients finite. `maximum` also excludes NaN, which sorts last."""
    return CheckConstraint(
        f"{column} BETWEEN {minimum} AND {maximum}",
        name=f"{table}_{column}_must_be_{minimum}_to_{maximum}",
    )


def build_enum_array_checks(
    table: str, column: str, enum_class: type[StrEnum]
) -> list[CheckConstraint]:
    """Constrain `column` to a one-dimensional array of distinct `enum_class` values."""
    values = ",".join(list_enum_values(enum_class))
    return [
        CheckConstraint(f"{column} <@ '{{{values}}}'", name=f"{table}_{column}_has_unknown_value"),
        CheckConstraint(f"array_ndims({column}) = 1", name=f"{table}_{column}_must_be_a_flat_list"),
        CheckConstraint(f"NOT has_duplicates({column})", name=f"{table}_{column}_has_duplicates"),
    ]
