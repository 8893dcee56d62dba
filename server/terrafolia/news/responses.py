"""ETag and gzip for content that depends on the time, and so is serialised on each request."""

import asyncio
import gzip
import hashlib
from collections.abc import Sequence

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json

from terrafolia.catalogue.cached_body import CachedBody


def encode_body(content: BaseModel | Sequence[BaseModel]) -> CachedBody:
    plain = to_json(content, by_alias=True)
    return CachedBody(plain, gzip.compress(plain), f'W/"{hashlib.sha256(plain).hexdigest()}"')


async def build_conditional_response(
    request: Request, content: BaseModel | Sequence[BaseModel]
) -> Response:
    return (await asyncio.to_thread(encode_body, content)).build_response(request)
