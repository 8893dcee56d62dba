from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from terrafolia.files.errors import InvalidFileError
from terrafolia.files.images import ImageTooLargeError, encode_jpeg, encode_webp, load_image
from tests.support.media_factories import build_photo


def encode_png(image):
    output = BytesIO()
    image.save(output, "PNG")
    return BytesIO(output.getvalue())


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "P"),
        ("WEBP", "RGB"),
        ("HEIF", "RGB"),
    ],
)
def test_supported_image_loads_as_rgb(image_format, mode):
    image = load_image(BytesIO(build_photo(image_format=image_format, mode=mode)))

    assert (image.mode, image.size) == ("RGB", (64, 48))


def test_sixteen_bit_grey_keeps_its_brightness():
    image = load_image(encode_png(Image.new("I;16", (4, 4), 0x8000)))

    assert image.getpixel((0, 0)) == (128, 128, 128)


def test_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert load_image(BytesIO(build_photo(exif=exif))).size == (48, 64)


@pytest.mark.parametrize("encode", [encode_jpeg, encode_webp])
def test_metadata_is_removed(encode):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Ana Moreira"
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    photo = build_photo(exif=exif, comment="Ana Moreira", xmp=b"Ana Moreira", icc_profile=profile)

    encoded = encode(load_image(BytesIO(photo)), 2048)

    assert b"Ana Moreira" not in encoded
    assert not Image.open(BytesIO(encoded)).info.get("icc_profile")


def test_damaged_colour_profile_is_ignored():
    assert load_image(BytesIO(build_photo(icc_profile=b"damaged"))).size == (64, 48)


@pytest.mark.parametrize(
    ("encode", "expected_pixel"), [(encode_jpeg, (255, 255, 255, 255)), (encode_webp, (0, 0, 0, 0))]
)
def test_transparency_is_white_in_jpeg_and_kept_in_webp(encode, expected_pixel):
    encoded = encode(load_image(encode_png(Image.new("RGBA", (8, 8)))), 2048)

    assert Image.open(BytesIO(encoded)).convert("RGBA").getpixel((0, 0)) == expected_pixel


@pytest.mark.parametrize("edge_px", [8_000, 20_000])
def test_image_with_too_many_pixels_is_refused(edge_px):
    with pytest.raises(ImageTooLargeError):
        load_image(encode_png(Image.new("1", (edge_px, edge_px))))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_photo(size=(640, 480))[:900], build_photo(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_unreadable_image_is_refused(content):
    with pytest.raises(InvalidFileError):
        load_image(BytesIO(content))


def test_large_jpeg_is_decoded_at_a_reduced_scale():
    source = BytesIO()
    Image.new("RGB", (800, 600)).save(source, "JPEG")

    assert load_image(source, min_edge_px=200).size == (400, 300)
