"""Keyset pagination, newest first, behind an opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated, Generic, NamedTuple, TypeVar

from fastapi import Query
from pydantic import AfterValidator, AwareDatetime, TypeAdapter

from terrafolia.core.errors import ApiError

MAX_CURSOR_LENGTH = 256
MAX_PAGE_SIZE = 100

Row = TypeVar("Row")
Key = TypeVar("Key")

CursorQuery = Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)]
LimitQuery = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

CursorTime = Annotated[AwareDatetime, AfterValidator(lambda time: time.astimezone(UTC))]


class Page(NamedTuple, Generic[Row]):
    rows: Sequence[Row]
    next_cursor: str | None


class CursorCodec(Generic[Key]):
    """Converts the sort key of a page's last row, `(time, id)`, to a cursor and back."""

    def __init__(self, adapter: TypeAdapter[tuple[datetime, Key]]) -> None:
        """Example: `CursorCodec(TypeAdapter(tuple[CursorTime, UUID]))`."""
        self.adapter = adapter

    def encode(self, sort_key: tuple[datetime, Key]) -> str:
        return urlsafe_b64encode(self.adapter.dump_json(sort_key)).decode()

    def decode(self, cursor: str) -> tuple[datetime, Key]:
        try:
            return self.adapter.validate_json(urlsafe_b64decode(cursor))
        except (ValueError, OverflowError) as error:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "invalid_cursor",
                "cursor must be the nextCursor of a previous page",
            ) from error

    def build_page(
        self, rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], tuple[datetime, Key]]
    ) -> Page[Row]:
        """`rows` is the result of a query with `LIMIT limit + 1`."""
        has_next_page = len(rows) > limit
        next_cursor = self.encode(get_sort_key(rows[limit - 1])) if has_next_page else None
        return Page(rows[:limit], next_cursor)
