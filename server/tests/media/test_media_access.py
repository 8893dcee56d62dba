from datetime import timedelta

import pytest

from terrafolia.accounts.tokens import issue_session_token
from terrafolia.media import signatures
from tests.support.conversation_factories import execute_sql
from tests.support.media_factories import build_video


@pytest.fixture(params=["url", "thumbUrl"])
def media_url(request, photo_message):
    return f"http://test{photo_message['media'][0][request.param]}"


@pytest.fixture
def fetch_signature(fetch_json, grower, photo_message):
    async def fetch():
        path = f"/conversations/{photo_message['conversationId']}/media-signature"
        return (await fetch_json(grower, path))["signature"]

    return fetch


async def test_both_parties_can_fetch(
    client, build_auth_headers, media_url, grower, representative
):
    for user in (grower, representative):
        response = await client.get(media_url, headers=build_auth_headers(user))
        assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_outsider_cannot_fetch(client, build_auth_headers, media_url, outsider):
    assert (await client.get(media_url, headers=build_auth_headers(outsider))).status_code == 404


async def test_anonymous_caller_cannot_fetch(client, media_url):
    assert (await client.get(media_url)).status_code == 401


async def test_unused_upload_is_private(
    client, build_auth_headers, upload_photo, grower, representative, conversation_id
):
    url = f"http://test{(await upload_photo(grower))['url']}"

    assert (await client.get(url, headers=build_auth_headers(representative))).status_code == 404


async def test_signature_serves_a_byte_range(client, media_url, fetch_signature):
    params = {"signature": await fetch_signature()}

    response = await client.get(media_url, params=params, headers={"Range": "bytes=0-9"})

    assert (response.status_code, len(response.content)) == (206, 10)


async def test_signature_is_limited_to_its_conversation(
    client, upload_photo, grower, fetch_signature
):
    url = f"http://test{(await upload_photo(grower))['url']}"

    assert (await client.get(url, params={"signature": await fetch_signature()})).status_code == 404


async def test_expired_signature_is_refused(client, media_url, fetch_signature, monkeypatch):
    monkeypatch.setattr(signatures, "SIGNATURE_LIFETIME", timedelta(seconds=-1))

    response = await client.get(media_url, params={"signature": await fetch_signature()})

    assert response.json()["code"] == "invalid_signature"


async def test_revoking_sessions_revokes_signatures(client, runtime, media_url, fetch_signature):
    params = {"signature": await fetch_signature()}
    await execute_sql(runtime, "UPDATE user_account SET token_version = 1")

    assert (await client.get(media_url, params=params)).status_code == 403


async def test_signature_and_session_token_are_not_interchangeable(
    client, settings, grower, media_url, fetch_signature
):
    headers = {"Authorization": f"Bearer {await fetch_signature()}"}
    params = {"signature": issue_session_token(settings, grower)}

    assert (await client.get("/conversations", headers=headers)).status_code == 401
    assert (await client.get(media_url, params=params)).status_code == 403


async def test_five_photos_keep_their_order(upload_photo, grower, grower_socket, fetch_json):
    photos = [await upload_photo(grower) for _ in range(5)][::-1]

    message = await grower_socket.send_message(text="", mediaIds=[photo["id"] for photo in photos])

    page = await fetch_json(grower, f"/conversations/{message['conversationId']}/messages")
    assert page["items"][0]["media"] == photos


async def test_another_users_upload_cannot_be_attached(upload_photo, outsider, grower_socket):
    result = await grower_socket.try_send(mediaIds=[(await upload_photo(outsider))["id"]])

    assert result["error"]["code"] == "media_not_found"


async def test_upload_cannot_be_moved_to_another_message(grower_socket, photo_message):
    result = await grower_socket.try_send(mediaIds=[photo_message["media"][0]["id"]])

    assert result["error"]["code"] == "media_not_found"


async def test_video_cannot_share_a_message(upload_file, upload_photo, grower, grower_socket):
    uploads = [(await upload_file(grower, build_video())).json(), await upload_photo(grower)]

    result = await grower_socket.try_send(mediaIds=[upload["id"] for upload in uploads])

    assert result["error"]["code"] == "video_not_alone"


async def test_deleting_the_account_revokes_its_signatures(
    runtime, client, fetch_json, grower, photo_message
):
    path = f"/conversations/{photo_message['conversationId']}/media-signature"
    signature = (await fetch_json(grower, path))["signature"]
    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=grower.id)

    media_id = photo_message["media"][0]["id"]
    response = await client.get(f"/media/{media_id}", params={"signature": signature})

    assert (response.status_code, response.json()["code"]) == (403, "invalid_signature")
