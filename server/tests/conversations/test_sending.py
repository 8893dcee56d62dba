import asyncio
from uuid import uuid4

import pytest
from limits import RateLimitItemPerHour

from terrafolia.conversations import sending
from tests.support.conversation_factories import build_send_payload


async def test_first_message_reaches_the_inbox_with_unread_1(
    grower_socket, representative_socket, representative, fetch_json
):
    message = await grower_socket.send_message()

    [event] = await representative_socket.wait_for_events("unread:update")
    [conversation] = (await fetch_json(representative, "/conversations"))["items"]
    assert event == {"conversationId": conversation["id"], "unreadCount": 1, "lastSequence": 1}
    assert (conversation["lastMessage"], conversation["unreadCount"]) == (message, 1)


async def test_joined_socket_receives_the_reply(
    grower_socket, representative_socket, conversation_id
):
    await grower_socket.call("join", conversation_id)

    reply = await representative_socket.send_message(conversationId=conversation_id)

    assert await grower_socket.wait_for_events("message:new") == [reply]


async def test_other_device_of_the_sender_receives_the_status(
    connect_socket, grower, grower_socket
):
    other_device = await connect_socket(grower)

    message = await grower_socket.send_message()

    events = await other_device.wait_for_events("message:status")
    assert events == [{"status": "sent", "message": message}]


async def test_repeated_id_returns_the_first_result(grower_socket, representative, fetch_json):
    message = await grower_socket.send_message()

    assert await grower_socket.send_message(id=message["id"], text="Edited") == message
    assert (await fetch_json(representative, "/conversations"))["totalUnreadCount"] == 1


async def test_concurrent_retries_store_one_message(connect_socket, grower, fetch_texts):
    sockets = [await connect_socket(grower) for _ in range(5)]
    message_id = str(uuid4())

    results = await asyncio.gather(*(socket.send_message(id=message_id) for socket in sockets))

    assert results == [results[0]] * 5
    assert await fetch_texts(grower, results[0]["conversationId"]) == ["Yellow leaves"]


async def test_concurrent_first_messages_share_one_conversation(connect_socket, grower):
    sockets = [await connect_socket(grower) for _ in range(5)]

    results = await asyncio.gather(*(socket.send_message() for socket in sockets))

    assert sorted(message["sequence"] for message in results) == [1, 2, 3, 4, 5]


async def test_connection_lost_before_the_acknowledgement_leaves_one_copy(
    connect_socket, grower, grower_socket, representative_socket, fetch_texts
):
    payload = build_send_payload()
    await grower_socket.client.emit("message:send", payload)
    await representative_socket.wait_for_events("unread:update")
    await grower_socket.client.disconnect()

    message = await (await connect_socket(grower)).send_message(**payload)

    assert await fetch_texts(grower, message["conversationId"]) == [payload["text"]]


async def test_messages_sent_without_waiting_keep_their_order(grower_socket, grower, fetch_texts):
    texts = [str(index) for index in range(20)]
    for text in texts:
        await grower_socket.client.emit("message:send", build_send_payload(text=text))

    events = await grower_socket.wait_for_events("message:status", len(texts))

    assert await fetch_texts(grower, events[0]["message"]["conversationId"]) == texts


async def test_id_of_another_senders_message_is_refused(
    grower_socket, representative_socket, conversation_id
):
    message = await grower_socket.send_message()

    result = await representative_socket.try_send(id=message["id"], conversationId=conversation_id)

    assert result["error"]["code"] == "message_id_conflict"


async def test_2000_emoji_are_accepted(grower_socket):
    text = "\N{SEEDLING}" * 2000

    assert (await grower_socket.send_message(text=text))["text"] == text


@pytest.mark.parametrize(
    ("fields", "code", "limit"),
    [
        ({"text": "\N{SEEDLING}" * 2001}, "message_too_long", "2000"),
        ({"text": " \n "}, "message_empty", "text"),
        ({"text": None}, "message_empty", "text"),
        ({"mediaIds": [str(uuid4()) for _ in range(6)]}, "too_many_photos", "5 photos"),
        ({"text": "a\x00b"}, "invalid_request", "NUL"),
        ({"text": "\ud83c"}, "invalid_request", "text"),
        ({"id": "1"}, "invalid_request", "id"),
    ],
)
async def test_bad_content_is_refused_with_its_limit(
    grower_socket, grower, fetch_json, fields, code, limit
):
    error = (await grower_socket.try_send(**fields))["error"]

    assert (error["status"], error["code"]) == (422, code)
    assert limit in error["message"]
    assert (await fetch_json(grower, "/conversations"))["items"] == []


@pytest.mark.parametrize("event", ["join", "message:send", "read"])
@pytest.mark.parametrize("payload", [None, 7, "text", [], ("two", "arguments")])
async def test_malformed_payload_is_acknowledged_with_an_error(grower_socket, event, payload):
    assert (await grower_socket.call(event, payload))["error"]["code"] == "invalid_request"


async def test_messages_are_rate_limited(grower_socket, monkeypatch):
    monkeypatch.setattr(sending, "MESSAGE_RATE_LIMIT", RateLimitItemPerHour(1))
    await grower_socket.send_message()

    assert (await grower_socket.try_send())["error"]["status"] == 429
