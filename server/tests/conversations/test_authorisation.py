import asyncio
from datetime import timedelta

import pytest
from aiohttp import ClientSession, WSServerHandshakeError
from socketio.exceptions import ConnectionError as SocketConnectionError

from terrafolia.accounts import tokens
from tests.support.conversation_factories import RecordingSocket, execute_sql, wait_until

CONVERSATION_PATHS = ["", "/messages", "/media-signature"]


@pytest.mark.parametrize("path", CONVERSATION_PATHS)
async def test_outsider_cannot_read(client, build_auth_headers, conversation_id, outsider, path):
    url = f"/conversations/{conversation_id}{path}"

    response = await client.get(url, headers=build_auth_headers(outsider))

    assert (response.status_code, response.json()["code"]) == (404, "conversation_not_found")


async def test_anonymous_caller_cannot_read(client, conversation_id):
    urls = [f"/conversations/{conversation_id}{path}" for path in CONVERSATION_PATHS]

    responses = await asyncio.gather(*(client.get(url) for url in ["/conversations", *urls]))

    assert {response.status_code for response in responses} == {401}


async def test_outsiders_list_is_empty(fetch_json, conversation_id, outsider):
    page = await fetch_json(outsider, "/conversations")

    assert page == {"items": [], "nextCursor": None, "totalUnreadCount": 0}


async def test_outsider_cannot_join_write_or_mark_as_read(
    connect_socket, grower_socket, conversation_id, outsider
):
    socket = await connect_socket(outsider)

    results = [await socket.call("join", conversation_id)]
    await grower_socket.send_message()
    results.append(await socket.try_send(conversationId=conversation_id))
    results.append(await socket.call("read", {"conversationId": conversation_id, "sequence": 1}))

    assert [result["error"]["code"] for result in results] == ["conversation_not_found"] * 3
    assert not any(socket.events.values())


@pytest.mark.parametrize("token", [None, "", "not-a-token"])
async def test_connection_without_a_valid_token_is_refused(server_url, token):
    socket = RecordingSocket()

    with pytest.raises(SocketConnectionError):
        await socket.connect(server_url, token)

    assert socket.events["connect_error"][0]["data"]["status"] == 401


async def test_expired_session_cannot_connect(connect_socket, grower, monkeypatch):
    monkeypatch.setattr(tokens, "SESSION_LIFETIME", timedelta(seconds=-1))

    with pytest.raises(SocketConnectionError):
        await connect_socket(grower)


async def test_message_refused_for_a_revoked_session_is_sent_after_signing_in(
    runtime, connect_socket, grower, grower_socket
):
    await execute_sql(runtime, "UPDATE user_account SET token_version = 1")
    assert (await grower_socket.try_send())["error"]["status"] == 401

    grower.token_version = 1
    message = await (await connect_socket(grower)).send_message()

    assert message["sequence"] == 1


async def test_disconnect_user_closes_only_that_users_sockets(
    runtime, grower, grower_socket, representative_socket
):
    await runtime.realtime.disconnect_user(grower.id)

    await wait_until(lambda: not grower_socket.client.connected)
    assert representative_socket.client.connected


async def test_only_listed_origins_and_the_apis_own_can_connect(server_url):
    url = f"{server_url}/socket.io/?EIO=4&transport=websocket"
    async with ClientSession() as session:
        async with session.ws_connect(url, origin=server_url) as connection:
            assert "sid" in await connection.receive_str()
        with pytest.raises(WSServerHandshakeError):
            await session.ws_connect(url, origin="https://unlisted.example.com")
