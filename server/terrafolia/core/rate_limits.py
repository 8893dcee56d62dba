"""Rate limits counted in Redis, so that every API process shares them.

Declare a limit with a namespace, such as `RateLimitItemPerMinute(60, namespace="upload")`, and
pass it to `runtime.rate_limiter.enforce_limit`. Requests are allowed while Redis is unavailable.
"""

import hashlib
import logging
import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, Any

from fastapi import Depends, Request
from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from terrafolia.core.errors import ApiError
from terrafolia.core.settings import Settings

logger = logging.getLogger(__name__)

# After a failure Redis is skipped for this long, so that requests do not each wait for a timeout.
FAILURE_COOLDOWN_SECONDS = 5
# A subscriber can use any address of a /64, so the network counts as one client.
IPV6_PREFIX_LENGTH = 64


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"Rate limit exceeded; retry in {retry_after_seconds} seconds",
            {"Retry-After": str(retry_after_seconds)},
        )


async def get_client_address(request: Request) -> str:
    """Behind a proxy, uvicorn's `--forwarded-allow-ips` makes this the original client."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]


def hash_subject(subject: object) -> str:
    """Keep email and network addresses out of Redis keys."""
    return hashlib.sha256(str(subject).encode()).hexdigest()


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        client_options: dict[str, Any] = {"connection_pool": redis.connection_pool}
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:limits",
            **client_options,
        )
        self.strategy = FixedWindowRateLimiter(storage)
        self.cooldown_deadline = 0.0

    async def enforce_limit(self, limit: RateLimitItem, subject: object) -> None:
        """Count one use by `subject` (a user id, an address) and raise once `limit` is exceeded."""
        if self.is_in_cooldown():
            return
        key = hash_subject(subject)
        with self.suppress_redis_errors():
            if not await self.strategy.hit(limit, key):
                window = await self.strategy.get_window_stats(limit, key)
                raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))

    async def clear_limit(self, limit: RateLimitItem, subject: object) -> None:
        if self.is_in_cooldown():
            return
        with self.suppress_redis_errors():
            await self.strategy.clear(limit, hash_subject(subject))

    def is_in_cooldown(self) -> bool:
        return time.monotonic() < self.cooldown_deadline

    @contextmanager
    def suppress_redis_errors(self) -> Iterator[None]:
        try:
            yield
        except RedisError as error:
            logger.warning("Rate limits are suspended: %s", type(error).__name__)
            self.cooldown_deadline = time.monotonic() + FAILURE_COOLDOWN_SECONDS
