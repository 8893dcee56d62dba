import asyncio


async def mark_as_read(socket, conversation_id, sequence):
    event = await socket.call("read", {"conversationId": conversation_id, "sequence": sequence})
    return event["unreadCount"]


async def test_message_that_arrives_while_reading_stays_unread(
    grower_socket, representative_socket, conversation_id
):
    await grower_socket.send_message()

    assert await mark_as_read(representative_socket, conversation_id, 1) == 1


async def test_late_read_event_does_not_restore_unread_messages(
    grower_socket, representative_socket, conversation_id
):
    await grower_socket.send_message()
    await mark_as_read(representative_socket, conversation_id, 2)

    assert await mark_as_read(representative_socket, conversation_id, 1) == 0


async def test_reading_ahead_does_not_hide_later_messages(
    grower_socket, representative_socket, representative, conversation_id, fetch_json
):
    await mark_as_read(representative_socket, conversation_id, 1000)
    await grower_socket.send_message()

    assert (await fetch_json(representative, "/conversations"))["totalUnreadCount"] == 1


async def test_reading_updates_the_readers_other_device(
    connect_socket, representative, representative_socket, conversation_id
):
    other_device = await connect_socket(representative)

    await mark_as_read(representative_socket, conversation_id, 1)

    [event] = await other_device.wait_for_events("unread:update")
    assert event["unreadCount"] == 0


async def test_counts_are_exact_when_both_parties_send_and_read_concurrently(
    grower, representative, grower_socket, representative_socket, conversation_id, fetch_json
):
    async def send_and_read(socket):
        for _ in range(10):
            await socket.send_message(conversationId=conversation_id)
            await mark_as_read(socket, conversation_id, 1)

    await asyncio.gather(send_and_read(grower_socket), send_and_read(representative_socket))

    for user in (grower, representative):
        conversation = await fetch_json(user, f"/conversations/{conversation_id}")
        assert (conversation["unreadCount"], conversation["lastMessage"]["sequence"]) == (10, 21)
