"""Streams a multipart upload to disk."""

from collections.abc import AsyncGenerator
from http import HTTPStatus
from pathlib import Path

import aiofiles
from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from terrafolia.core.errors import ApiError

MAX_FILE_SIZE_MB = 100
MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1_000_000
MAX_MULTIPART_OVERHEAD_BYTES = 16_000
COPY_CHUNK_BYTES = 1024 * 1024


class MalformedUploadError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalid_request",
            "The body must be complete multipart/form-data with one file in the field `file`",
        )


def validate_file_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "file_too_large",
            f"file exceeds the limit of {MAX_FILE_SIZE_MB} MB",
        )


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes]:
    """Refuse by Content-Length before reading, and by count for a chunked body."""
    declared_bytes = int(request.headers.get("Content-Length", 0))
    validate_file_size(declared_bytes - MAX_MULTIPART_OVERHEAD_BYTES)
    received_bytes = 0
    async for chunk in request.stream():
        received_bytes += len(chunk)
        validate_file_size(received_bytes - MAX_MULTIPART_OVERHEAD_BYTES)
        yield chunk


async def receive_file(request: Request, target_path: Path) -> None:
    """Write the request's `file` field to `target_path`. At most 1 MiB is held in memory."""
    if "Content-Type" not in request.headers:
        raise MalformedUploadError
    body = stream_limited_body(request)
    try:
        form = await MultiPartParser(request.headers, body, max_files=1, max_fields=0).parse()
    except (MultiPartException, ClientDisconnect) as error:
        raise MalformedUploadError from error
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise MalformedUploadError
        validate_file_size(file.size or 0)
        async with aiofiles.open(target_path, "wb") as target:
            while chunk := await file.read(COPY_CHUNK_BYTES):
                await target.write(chunk)
    finally:
        await form.close()
