"""A JSON body that is serialised, compressed and hashed once, and its content negotiation."""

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


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Weak comparison against a list of validators, as RFC 9110 requires for If-None-Match."""
    candidates = {item.strip().removeprefix("W/") for item in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates


@dataclass(frozen=True)
class CachedBody:
    plain: bytes
    compressed: bytes
    etag: str

    @classmethod
    def from_items(cls, items: Sequence[BaseModel]) -> "CachedBody":
        """The ETag is weak because both encodings share it."""
        plain = to_json(items, by_alias=True)
        etag = f'W/"{hashlib.sha256(plain).hexdigest()[:32]}"'
        return cls(plain, gzip.compress(plain, compresslevel=6, mtime=0), etag)

    def build_response(self, request: Request) -> Response:
        headers = {"ETag": self.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if matches_etag(",".join(request.headers.getlist("if-none-match")), self.etag):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        content = self.plain
        if accepts_gzip(request.headers.get("accept-encoding", "")):
            content = self.compressed
            headers["Content-Encoding"] = "gzip"
        return Response(content, headers=headers, media_type="application/json")
