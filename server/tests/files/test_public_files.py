from io import BytesIO

import pytest
from PIL import Image
from typer.testing import CliRunner

from terrafolia import cli
from tests.support.media_factories import build_photo, build_video

ORIGIN = "http://test"
PDF = b"%PDF-1.7\n" + b"0" * 2500 + b"\n%%EOF\n"


@pytest.fixture
def run_store_file(settings, tmp_path):
    def run(content):
        path = tmp_path / "ficha de segurança"
        path.write_bytes(content)
        variables = {"MEDIA_DIRECTORY": str(settings.media_directory)}
        return CliRunner().invoke(cli.app, ["store-file", str(path)], env=variables)

    return run


@pytest.fixture
def store_content(run_store_file):
    """Return the values that the command prints."""
    return lambda content: dict(
        line.split(": ") for line in run_store_file(content).stdout.splitlines()
    )


async def fetch_image_size(client, url):
    return Image.open(BytesIO((await client.get(ORIGIN + url)).content)).size


async def test_pdf_is_served_unchanged_to_guests(client, store_content):
    printed = store_content(PDF)

    response = await client.get(ORIGIN + printed["url"])

    assert (response.content, response.headers["Content-Type"]) == (PDF, "application/pdf")
    assert printed["size_kb"] == "3"


async def test_image_is_stored_with_a_thumbnail(client, store_content):
    printed = store_content(build_photo(size=(1200, 900)))

    assert await fetch_image_size(client, printed["url"]) == (1200, 900)
    assert await fetch_image_size(client, printed["thumb_url"]) == (480, 360)


async def test_video_is_stored_with_a_thumbnail(client, store_content):
    printed = store_content(build_video())

    assert (await client.head(ORIGIN + printed["url"])).headers["Content-Type"] == "video/mp4"
    assert await fetch_image_size(client, printed["thumb_url"]) == (64, 48)


def test_url_changes_only_with_the_content(store_content):
    urls = [store_content(content)["url"] for content in (PDF, PDF, PDF + b"\n")]

    assert urls[0] == urls[1] != urls[2]


def test_unsupported_file_is_refused_and_not_stored(run_store_file, adapters):
    result = run_store_file(b"name;rate\n")

    assert result.exit_code == 1
    assert "not a readable JPEG, PNG, WebP, HEIC, PDF" in result.stderr
    assert list(adapters.storage.public_directory.iterdir()) == []


async def test_range_request_gets_only_those_bytes(client, store_content):
    response = await client.get(ORIGIN + store_content(PDF)["url"], headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")


async def test_file_is_immutable_and_readable_from_any_origin(client, store_content):
    response = await client.get(
        ORIGIN + store_content(PDF)["url"], headers={"Origin": "https://example.com"}
    )

    assert "immutable" in response.headers["Cache-Control"]
    assert response.headers["Access-Control-Allow-Origin"] == "*"


@pytest.mark.parametrize(
    "file_name", ["missing.pdf", "..%2Fprivate%2Fphoto.jpg", "photo%00.jpg", "a" * 300 + ".pdf"]
)
async def test_name_outside_the_public_store_is_not_found(client, adapters, file_name):
    (adapters.storage.private_directory / "photo.jpg").write_bytes(build_photo())

    assert (await client.get(f"{ORIGIN}/files/{file_name}")).status_code == 404
