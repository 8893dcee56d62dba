"""JSON responses with an ETag, and their content negotiation."""

import gzip
import hashlib
import re
from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json

ZERO_QUALITY_PATTERN = re.compile(r"q=0(\.0*)?")


def accepts_gzip(accept_encoding: str) -> bool:
    codings = (item.partition(";") for item in accept_encoding.lower().replace(" ", "").split(","))
    parameters = {name: quality for name, _, quality in codings}
    quality = parameters.get("gzip", parameters.get("*"))
    return quality is not None and not ZERO_QUALITY_PATTERN.fullmatch(quality)


def calculate_etag(body: bytes) -> str:
    """The ETag is weak because both encodings share it."""
    return f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'


def is_not_modified(request: Request, etag: str) -> bool:
    """Weak comparison against a list of validators, as RFC 9110 requires for If-None-Match."""
    if_none_match = ",".join(request.headers.getlist("if-none-match"))
    candidates = {item.strip().removeprefix("W/") for item in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates


@dataclass(frozen=True)
class CachedBody:
    """A body that is serialised, compressed and hashed once."""

    plain: bytes
    compressed: bytes
    etag: str

    @classmethod
    def from_items(cls, items: Sequence[BaseModel]) -> "CachedBody":
        plain = to_json(items, by_alias=True)
        return cls(plain, gzip.compress(plain, compresslevel=6, mtime=0), calculate_etag(plain))

    def build_response(self, request: Request) -> Response:
        headers = {"ETag": self.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if is_not_modified(request, self.etag):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        content = self.plain
        if accepts_gzip(request.headers.get("accept-encoding", "")):
            content = self.compressed
            headers["Content-Encoding"] = "gzip"
        return Response(content, headers=headers, media_type="application/json")


def build_conditional_response(
    request: Request, content: BaseModel | Sequence[BaseModel]
) -> Response:
    """For content that depends on the time. The middleware compresses it, unless it is a 304."""
    body = to_json(content, by_alias=True)
    headers = {"ETag": calculate_etag(body), "Cache-Control": "no-cache"}
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")
