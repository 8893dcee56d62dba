"""Validates an upload by its content and writes the stored files. Blocking: call from a thread."""

from http import HTTPStatus
from pathlib import Path
from typing import NamedTuple

from PIL import Image

from terrafolia.core.errors import ApiError
from terrafolia.files.errors import InvalidFileError
from terrafolia.files.images import MAX_PIXEL_COUNT, ImageTooLargeError, encode_jpeg, load_image
from terrafolia.files.router import MEDIA_TYPES
from terrafolia.files.videos import inspect_video
from terrafolia.media.models import MediaType
from terrafolia.media.remuxing import remux_video
from terrafolia.media.storage import CONTENT_FILE_NAME, THUMBNAIL_FILE_NAME

MAX_PHOTO_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 720
MAX_VIDEO_DURATION_SECONDS = 60
JPEG_CONTENT_TYPE = "image/jpeg"


class ConvertedMedia(NamedTuple):
    type: MediaType
    content_type: str
    duration_seconds: float | None = None


def convert_upload(source_path: Path, output_directory: Path) -> ConvertedMedia:
    try:
        image = load_image(source_path, MAX_PHOTO_EDGE_PX)
    except ImageTooLargeError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "image_too_large",
            f"file exceeds the limit of {MAX_PIXEL_COUNT // 1_000_000} megapixels",
        ) from error
    except InvalidFileError:
        return convert_video(source_path, output_directory)
    (output_directory / CONTENT_FILE_NAME).write_bytes(encode_jpeg(image, MAX_PHOTO_EDGE_PX))
    write_thumbnail(image, output_directory)
    return ConvertedMedia(MediaType.PHOTO, JPEG_CONTENT_TYPE)


def convert_video(source_path: Path, output_directory: Path) -> ConvertedMedia:
    try:
        video = inspect_video(source_path)
        validate_duration(video.duration_seconds)
        remux_video(source_path, output_directory / CONTENT_FILE_NAME, video)
    except InvalidFileError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unsupported_media",
            "file must be a complete JPEG, PNG, WebP or HEIC photo, or MP4, MOV or WebM video",
        ) from error
    write_thumbnail(video.first_frame, output_directory)
    return ConvertedMedia(MediaType.VIDEO, MEDIA_TYPES[video.extension], video.duration_seconds)


def validate_duration(duration_seconds: float) -> None:
    """Compare whole seconds: a camera that stops at the limit records a few more frames."""
    if int(duration_seconds) > MAX_VIDEO_DURATION_SECONDS:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "video_too_long",
            f"file lasts {duration_seconds:.0f} s; the limit is {MAX_VIDEO_DURATION_SECONDS} s",
        )


def write_thumbnail(image: Image.Image, output_directory: Path) -> None:
    (output_directory / THUMBNAIL_FILE_NAME).write_bytes(encode_jpeg(image, THUMBNAIL_EDGE_PX))
