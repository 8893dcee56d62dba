"""Column and constraint builders. Editors write with psql, so every rule lives in the schema."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Column, DateTime, Enum, Text, func
from sqlalchemy.dialects.postgresql import JSONB

SLUG_PATTERN = "^[a-z0-9]+(-[a-z0-9]+)*$"
MAX_SLUG_LENGTH = 100
MAX_ENUM_VALUE_LENGTH = 32


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def build_enum_column(
    enum_class: type[StrEnum],
    constraint_name: str,
    *,
    default: StrEnum | None = None,
    nullable: bool = False,
) -> Column[Any]:
    """Store enum values as text under a CHECK named `constraint_name`."""
    enum_type = Enum(
        enum_class,
        name=constraint_name,
        native_enum=False,
        create_constraint=True,
        length=MAX_ENUM_VALUE_LENGTH,
        values_callable=list_enum_values,
    )
    return Column(enum_type, nullable=nullable, server_default=default and default.value)


def build_timestamp_column(*, nullable: bool = False) -> Column[Any]:
    """A required timestamp defaults to the transaction time; a nullable one to NULL."""
    server_default = None if nullable else func.now()
    return Column(DateTime(timezone=True), nullable=nullable, server_default=server_default)


def build_slug_column() -> Column[Any]:
    return Column(Text, primary_key=True)


def build_language_map_column(*, nullable: bool = False) -> Column[Any]:
    return Column(JSONB(none_as_null=True), nullable=nullable)


def build_slug_check(table: str) -> CheckConstraint:
    return CheckConstraint(
        f"id ~ '{SLUG_PATTERN}' AND length(id) <= {MAX_SLUG_LENGTH}",
        name=f"{table}_id_must_be_lower_case_slug",
    )


def build_language_map_checks(table: str, *columns: str) -> list[CheckConstraint]:
    """Constrain each of `columns` to `{"en": "text", "es": "text", ...}`."""
    rules = {
        "has_english": "needs_english",
        "has_known_languages": "has_unknown_language",
        "has_text_values": "must_map_to_text",
    }
    return [
        CheckConstraint(f"{function}({column})", name=f"{table}_{column}_{suffix}")
        for column in columns
        for function, suffix in rules.items()
    ]


def build_link_checks(table: str, *columns: str) -> list[CheckConstraint]:
    """Constrain each of `columns` to an http(s) URL or the path of a stored file."""
    return [
        CheckConstraint(f"is_link({column})", name=f"{table}_{column}_must_be_http_or_stored_file")
        for column in columns
    ]


def build_timestamp_checks(table: str, *columns: str) -> list[CheckConstraint]:
    """Exclude `infinity` and years that Python's datetime cannot represent."""
    return [
        CheckConstraint(
            f"{column} BETWEEN '1970-01-01Z' AND '2200-01-01Z'",
            name=f"{table}_{column}_is_out_of_range",
        )
        for column in columns
    ]
