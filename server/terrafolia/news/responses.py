"""ETag for content that depends on the time, and so is serialised on each request."""

from collections.abc import Sequence
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json

from terrafolia.catalogue.cached_body import calculate_etag, is_not_modified


def build_conditional_response(
    request: Request, content: BaseModel | Sequence[BaseModel]
) -> Response:
    """Compression is left to the middleware, so a 304 does not pay for it."""
    body = to_json(content, by_alias=True)
    headers = {"ETag": calculate_etag(body), "Cache-Control": "no-cache"}
    if is_not_modified(request, headers["ETag"]):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")
