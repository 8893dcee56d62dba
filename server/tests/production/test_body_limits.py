import json

import pytest

from terrafolia.accounts.schemas import MAX_FAVOURITE_COUNT
from terrafolia.core.columns import MAX_SLUG_LENGTH
from terrafolia.media import receiving
from terrafolia.middleware.body_limit import MAX_BODY_SIZE_BYTES
from tests.support.account_factories import get_error
from tests.support.media_factories import build_photo

JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}
TOO_LARGE = (413, "body_too_large")


class EndlessBody:
    """A chunked body that counts how much of it was read."""

    def __init__(self, prefix=b""):
        self.prefix = prefix
        self.sent_bytes = 0

    async def __aiter__(self):
        yield self.prefix
        while True:
            self.sent_bytes += 65536
            yield b"a" * 65536


@pytest.mark.parametrize(
    ("path", "headers"), [("/auth/register", JSON_HEADERS), ("/auth/token", FORM_HEADERS)]
)
async def test_chunked_body_is_refused_at_the_limit(client, path, headers):
    body = EndlessBody()

    response = await client.post(path, content=body, headers=headers)

    assert get_error(response) == TOO_LARGE
    assert body.sent_bytes < 2 * MAX_BODY_SIZE_BYTES


async def test_declared_length_is_refused_before_reading(client):
    body = EndlessBody()
    headers = JSON_HEADERS | {"Content-Length": str(MAX_BODY_SIZE_BYTES + 1)}

    assert (
        get_error(await client.post("/auth/register", content=body, headers=headers)) == TOO_LARGE
    )
    assert body.sent_bytes == 0


async def test_body_at_the_limit_is_accepted(client, representative):
    body = json.dumps({"lat": 38, "lon": -8}).ljust(MAX_BODY_SIZE_BYTES)

    response = await client.post("/regions/resolve", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


async def test_largest_valid_profile_is_accepted(client, grower, build_auth_headers):
    ids = [str(index).zfill(MAX_SLUG_LENGTH) for index in range(MAX_FAVOURITE_COUNT)]
    body = {"favouriteCropIds": ids, "favouriteProductIds": ids}

    response = await client.patch("/users/me", json=body, headers=build_auth_headers(grower))

    assert response.status_code == 200


async def test_upload_can_exceed_the_json_limit(upload_file, grower):
    photo = build_photo().ljust(2 * MAX_BODY_SIZE_BYTES, b"\0")

    assert (await upload_file(grower, photo)).status_code == 201


async def test_chunked_upload_is_refused_at_the_upload_limit(
    client, grower, build_auth_headers, monkeypatch
):
    monkeypatch.setattr(receiving, "MAX_FILE_SIZE_BYTES", 1_000_000)
    body = EndlessBody(b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
    headers = build_auth_headers(grower) | {"Content-Type": "multipart/form-data; boundary=b"}

    response = await client.post("/media", content=body, headers=headers)

    assert get_error(response) == (413, "file_too_large")
    assert body.sent_bytes < 2_000_000
