import tracemalloc
from io import BytesIO

import av
import pytest
from limits import RateLimitItemPerHour
from PIL import ExifTags, Image

from terrafolia.media import router
from tests.support.media_factories import build_photo, build_video

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'


class CountingBody:
    """A chunked multipart body that counts the megabytes that the server has read."""

    def __init__(self, size_mb):
        self.size_mb = size_mb
        self.read_mb = 0

    async def __aiter__(self):
        yield PART_HEADER
        for _ in range(self.size_mb):
            self.read_mb += 1
            yield bytes(1_000_000)
        yield b"\r\n--part--\r\n"


@pytest.fixture
def upload_and_download(upload_file, client, build_auth_headers, grower):
    async def transfer(content, url_field="url"):
        media = (await upload_file(grower, content)).json()
        url = f"http://test{media[url_field]}"
        return media, (await client.get(url, headers=build_auth_headers(grower))).content

    return transfer


def list_private_files(adapters):
    return [path for path in adapters.storage.private_directory.rglob("*") if path.is_file()]


async def test_photo_is_stored_upright_within_2048_px_without_metadata(upload_and_download):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    _, content = await upload_and_download(build_photo((4000, 2000), exif=exif, comment="private"))

    image = Image.open(BytesIO(content))
    assert (image.format, image.size, dict(image.getexif())) == ("JPEG", (1024, 2048), {})
    assert b"private" not in content


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
async def test_gallery_formats_become_jpeg(upload_and_download, image_format):
    media, content = await upload_and_download(build_photo(image_format=image_format))

    assert (media["type"], Image.open(BytesIO(content)).format) == ("photo", "JPEG")


@pytest.mark.parametrize("container_format", ["mp4", "mov", "webm"])
async def test_video_of_60_seconds_gets_a_duration_and_a_thumbnail(
    upload_and_download, container_format
):
    media, thumbnail = await upload_and_download(build_video(60, container_format), "thumbUrl")

    assert (media["type"], media["durationS"]) == ("video", 60)
    assert Image.open(BytesIO(thumbnail)).size == (64, 48)


async def test_stored_video_keeps_its_frames_and_loses_its_location(upload_and_download):
    _, content = await upload_and_download(build_video(metadata={"location": "+38.0150-007.8630/"}))

    with av.open(BytesIO(content)) as container:
        assert "location" not in container.metadata
        assert len(list(container.decode(video=0))) == 4


def truncate(content):
    return content[: len(content) * 2 // 3]


BAD_FILES = {
    "61 s video": (lambda: build_video(61), "video_too_long", "60 s"),
    "90 s video": (lambda: build_video(90), "video_too_long", "60 s"),
    "90 s fragmented video": (
        lambda: build_video(90, movflags="frag_keyframe+empty_moov"),
        "video_too_long",
        "60 s",
    ),
    "100 megapixels": (
        lambda: build_photo((10_000, 10_000), "PNG", mode="1"),
        "image_too_large",
        "52 megapixels",
    ),
    "text named leaf.jpg": (lambda: b"<html></html>", "unsupported_media", "JPEG"),
    "empty file": (lambda: b"", "unsupported_media", "JPEG"),
    "truncated photo": (lambda: truncate(build_photo((900, 900))), "unsupported_media", "complete"),
    "truncated video": (lambda: truncate(build_video(20)), "unsupported_media", "complete"),
    "truncated WebM": (lambda: truncate(build_video(20, "webm")), "unsupported_media", "complete"),
}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("name", BAD_FILES)
async def test_bad_file_is_refused_with_its_limit(upload_file, grower, adapters, name):
    build_content, code, limit = BAD_FILES[name]

    response = await upload_file(grower, build_content())

    assert (response.status_code, response.json()["code"]) == (422, code)
    assert limit in response.json()["message"]
    assert list_private_files(adapters) == []


async def test_upload_is_authenticated_before_it_is_read(client):
    body = CountingBody(20)

    response = await client.post(
        "/media", content=body, headers=MULTIPART_HEADERS | {"Authorization": "Bearer invalid"}
    )

    assert (response.status_code, body.read_mb) == (401, 0)


@pytest.mark.parametrize(
    ("length_header", "expected_read_mb"), [({"Content-Length": "101000000"}, 0), ({}, 101)]
)
async def test_reading_stops_at_100_mb(
    client, build_auth_headers, grower, length_header, expected_read_mb
):
    body = CountingBody(150)
    headers = MULTIPART_HEADERS | length_header | build_auth_headers(grower)

    response = await client.post("/media", content=body, headers=headers)

    assert (response.status_code, body.read_mb) == (413, expected_read_mb)
    assert "100 MB" in response.json()["message"]


async def test_upload_is_not_held_in_memory(client, build_auth_headers, grower):
    headers = MULTIPART_HEADERS | build_auth_headers(grower)
    tracemalloc.start()

    response = await client.post("/media", content=CountingBody(60), headers=headers)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert response.json()["code"] == "unsupported_media"
    assert peak_bytes < 20_000_000


async def test_interrupted_upload_stores_nothing(client, build_auth_headers, grower, adapters):
    headers = MULTIPART_HEADERS | build_auth_headers(grower)

    response = await client.post("/media", content=PART_HEADER + build_photo(), headers=headers)

    assert (response.status_code, list_private_files(adapters)) == (422, [])


@pytest.mark.parametrize("body", [{}, {"json": {}}, {"files": {"photo": ("a.jpg", b"a")}}])
async def test_body_without_the_file_field_is_refused(client, build_auth_headers, grower, body):
    response = await client.post("/media", headers=build_auth_headers(grower), **body)

    assert response.json()["code"] == "invalid_request"


async def test_uploads_are_rate_limited(upload_file, grower, monkeypatch):
    monkeypatch.setattr(router, "UPLOAD_RATE_LIMIT", RateLimitItemPerHour(1))
    await upload_file(grower, build_photo())

    assert (await upload_file(grower, build_photo())).status_code == 429
