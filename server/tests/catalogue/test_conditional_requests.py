import pytest

from tests.support.catalogue_factories import build_crop, build_product


@pytest.fixture
async def etag(client, insert_rows):
    await insert_rows(build_product())
    return (await client.get("/products")).headers["ETag"]


@pytest.mark.parametrize("template", ["W/{tag}", "{tag}", '"other", W/{tag}', "*"])
async def test_matching_validator_gets_no_body(client, etag, template):
    if_none_match = template.format(tag=etag.removeprefix("W/"))

    response = await client.get("/products", headers={"If-None-Match": if_none_match})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


async def test_edit_of_the_resource_changes_its_etag(client, insert_rows, etag):
    await insert_rows(build_product(id="second"))

    response = await client.get("/products", headers={"If-None-Match": etag})

    assert len(response.json()) == 2


async def test_edit_of_another_resource_keeps_the_etag(client, insert_rows, etag):
    await insert_rows(build_crop())

    response = await client.get("/products", headers={"If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.usefixtures("etag")
@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip, deflate, br", "gzip"),
        ("br;q=1.0, GZIP; q=0.5", "gzip"),
        ("*", "gzip"),
        ("", None),
        ("identity", None),
        ("gzip;q=0", None),
        ("*, gzip;q=0.000", None),
    ],
)
async def test_body_is_compressed_only_when_accepted(client, accept_encoding, expected_encoding):
    response = await client.get("/products", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert "Accept-Encoding" in response.headers["Vary"]
    assert response.json()[0]["id"] == "terra-15"
