"""The public file store. A file's name is its content hash, so a replaced file has a new URL.

Blocking: call from a thread or from the command line.
"""

import hashlib
import math
import shutil
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import IO
from uuid import uuid4

from PIL import Image

from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.files.errors import InvalidFileError
from terrafolia.files.images import THUMBNAIL_EDGE_PX, ImageTooLargeError, encode_webp, load_image
from terrafolia.files.videos import inspect_video

URL_PREFIX = "/files"
MAX_IMAGE_EDGE_PX = 4096
HASH_LENGTH = 24
COPY_CHUNK_BYTES = 1024 * 1024
PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True)
class StoredFile:
    url: str
    thumb_url: str | None
    size_kb: int


def store_file(storage: DiskStorage, path: Path) -> StoredFile:
    """Store the image, PDF or video at `path`, recognised by content. Raises `InvalidFileError`."""
    with path.open("rb") as source:
        if source.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE:
            return store_content(storage, source, "pdf")
        try:
            image = load_image(path)
        except ImageTooLargeError:
            raise
        except InvalidFileError:
            return store_video(storage, path)
    return store_content(storage, BytesIO(encode_webp(image, MAX_IMAGE_EDGE_PX)), "webp", image)


def store_video(storage: DiskStorage, path: Path) -> StoredFile:
    try:
        video = inspect_video(path)
    except InvalidFileError as error:
        raise InvalidFileError(
            "The file is not a readable JPEG, PNG, WebP, HEIC, PDF, MP4, MOV or WebM"
        ) from error
    with path.open("rb") as source:
        return store_content(storage, source, video.extension, video.first_frame)


def store_content(
    storage: DiskStorage, source: IO[bytes], extension: str, preview: Image.Image | None = None
) -> StoredFile:
    """Store `source` unchanged, with a thumbnail of `preview` if there is one."""
    path = write_content(storage, source, extension)
    thumb_url = None
    if preview is not None:
        thumbnail = BytesIO(encode_webp(preview, THUMBNAIL_EDGE_PX))
        thumb_url = store_content(storage, thumbnail, "webp").url
    return StoredFile(f"{URL_PREFIX}/{path.name}", thumb_url, math.ceil(path.stat().st_size / 1000))


def write_content(storage: DiskStorage, source: IO[bytes], extension: str) -> Path:
    """Write under a temporary name and rename, so that no request reads a partial file."""
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(COPY_CHUNK_BYTES):
        digest.update(chunk)
    path = storage.public_directory / f"{digest.hexdigest()[:HASH_LENGTH]}.{extension}"
    temporary_path = storage.public_directory / f".{uuid4().hex}.partial"
    source.seek(0)
    try:
        with temporary_path.open("wb") as target:
            shutil.copyfileobj(source, target)
        return temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
