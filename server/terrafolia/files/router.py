"""Serves the public file store, outside the API prefix."""

import asyncio
import re
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import FileResponse

from terrafolia.core.dependencies import RuntimeDependency
from terrafolia.core.errors import ApiError
from terrafolia.files.service import URL_PREFIX

FILE_NAME_PATTERN = re.compile(r"[a-z0-9-]{1,100}\.(?P<extension>[a-z0-9]{1,10})")
MEDIA_TYPES = {
    "webp": "image/webp",
    "jpg": "image/jpeg",
    "png": "image/png",
    "pdf": "application/pdf",
    "mp4": "video/mp4",
    "mov": "video/quicktime",
    "webm": "video/webm",
}
PUBLIC_FILE_HEADERS = {
    "Cache-Control": "public, max-age=31536000, immutable",
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Expose-Headers": "Accept-Ranges, Content-Length, Content-Range",
    "Cross-Origin-Resource-Policy": "cross-origin",
}

router = APIRouter(prefix=URL_PREFIX, include_in_schema=False)


@router.api_route("/{file_name}", methods=["GET", "HEAD"])
async def get_public_file(file_name: str, runtime: RuntimeDependency) -> FileResponse:
    match = FILE_NAME_PATTERN.fullmatch(file_name)
    media_type = match and MEDIA_TYPES.get(match["extension"])
    path = runtime.adapters.storage.public_directory / file_name
    if not media_type or not await asyncio.to_thread(path.is_file):
        raise ApiError(HTTPStatus.NOT_FOUND, "file_not_found", "No stored file has this file_name")
    return FileResponse(path, media_type=media_type, headers=PUBLIC_FILE_HEADERS)
