"""Decodes untrusted images and encodes them without metadata. Blocking: call from a thread."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from terrafolia.files.errors import InvalidFileError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 52_000_000
THUMBNAIL_EDGE_PX = 480
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)


class ImageTooLargeError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__(f"The image has more than {MAX_PIXEL_COUNT} pixels")


def load_image(source: Path | BinaryIO, min_edge_px: int | None = None) -> Image.Image:
    """Return `source` upright, in sRGB with or without alpha, and with no metadata.

    A JPEG is decoded at a reduced scale if both edges then keep `min_edge_px`, to save memory.
    Raises `InvalidFileError`; the pixel count is checked before any pixel is decoded.
    """
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as original:
            if original.width * original.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            if min_edge_px is not None:
                original.draft(None, (min_edge_px, min_edge_px))
            ImageOps.exif_transpose(original, in_place=True)
            image = convert_to_srgb(original)
    except ImageTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except DECODING_ERRORS as error:
        raise InvalidFileError("The file is not a readable JPEG, PNG, WebP or HEIC") from error
    image.info.clear()
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile, because leaf colours shift if it is only dropped."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    converted = image.convert("RGBA" if image.has_transparency_data else "RGB")
    profile = image.info.get("icc_profile")
    if not profile or image.mode != converted.mode:
        return converted
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        return ImageCms.profileToProfile(converted, BytesIO(profile), srgb_profile) or converted
    except ImageCms.PyCMSError:
        return converted


def resize_to_fit(image: Image.Image, max_edge_px: int) -> Image.Image:
    resized = image.copy()
    resized.thumbnail((max_edge_px, max_edge_px), Image.Resampling.LANCZOS)
    return resized


def encode_jpeg(image: Image.Image, max_edge_px: int) -> bytes:
    """Encode at quality 80. Transparent pixels become white."""
    resized = resize_to_fit(image, max_edge_px)
    opaque = Image.new("RGB", resized.size, "white")
    opaque.paste(resized, mask=resized if resized.mode == "RGBA" else None)
    output = BytesIO()
    opaque.save(output, "JPEG", quality=80)
    return output.getvalue()


def encode_webp(image: Image.Image, max_edge_px: int) -> bytes:
    """Encode at quality 88, keeping transparency."""
    output = BytesIO()
    resize_to_fit(image, max_edge_px).save(output, "WEBP", quality=88, method=3)
    return output.getvalue()
