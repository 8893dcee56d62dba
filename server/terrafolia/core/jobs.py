"""The description of a background job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from terrafolia.core.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """An idempotent function that processes whatever work PostgreSQL holds for it."""

    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int

    @property
    def name(self) -> str:
        return self.run.__name__
