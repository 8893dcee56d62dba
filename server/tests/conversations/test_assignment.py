"""Editors change assignments with SQL, so no API handler sees the change."""

import pytest

from terrafolia.accounts.models import Role
from terrafolia.representatives.jobs import assign_pending_requests
from tests.support.conversation_factories import execute_sql
from tests.support.factories import build_region, build_user


@pytest.fixture
async def successor(insert_rows):
    return await insert_rows(build_user(name="Marta Lopes", role=Role.REP))


@pytest.fixture
def assign_region(runtime):
    async def assign(account):
        await execute_sql(runtime, "UPDATE region SET rep_id = :id", id=account and account.id)

    return assign


@pytest.fixture
def fetch_last_texts(fetch_json):
    async def fetch(user):
        page = await fetch_json(user, "/conversations")
        return [(item["lastMessage"]["text"], item["isOpen"]) for item in page["items"]]

    return fetch


async def test_queued_message_goes_to_the_new_representative(
    grower_socket, conversation_id, representative, successor, assign_region, fetch_last_texts
):
    await assign_region(successor)

    await grower_socket.send_message(conversationId=conversation_id, text="Queued")

    assert await fetch_last_texts(successor) == [("Queued", True)]
    assert await fetch_last_texts(representative) == [("First", False)]


async def test_former_representatives_reply_fails(
    representative_socket, conversation_id, successor, assign_region
):
    await assign_region(successor)

    error = (await representative_socket.try_send(conversationId=conversation_id))["error"]

    assert (error["status"], error["code"]) == (409, "conversation_closed")


async def test_retry_after_a_change_is_not_delivered_again(
    grower_socket, successor, assign_region, fetch_last_texts
):
    message = await grower_socket.send_message()
    await assign_region(successor)

    assert await grower_socket.send_message(id=message["id"]) == message
    assert await fetch_last_texts(successor) == []


async def test_moving_keeps_threads_open_and_queued_messages_keep_their_recipient(
    runtime,
    insert_rows,
    grower_socket,
    conversation_id,
    representative,
    successor,
    fetch_last_texts,
):
    await insert_rows(build_region(id="es-an", rep_id=successor.id))
    await execute_sql(runtime, "UPDATE user_account SET region_id = 'es-an'")

    await grower_socket.send_message(regionId="pt-alentejo", text="Queued before moving")
    await grower_socket.send_message(text="Written after moving")

    assert await fetch_last_texts(representative) == [("Queued before moving", True)]
    assert await fetch_last_texts(successor) == [("Written after moving", True)]


async def test_region_without_a_representative_uses_the_default_inbox(
    insert_rows, grower_socket, assign_region, fetch_last_texts
):
    default_inbox = await insert_rows(build_user(role=Role.REP, is_default_inbox=True))
    await assign_region(None)

    await grower_socket.send_message(text="Hello")

    assert await fetch_last_texts(default_inbox) == [("Hello", True)]


async def test_messages_are_kept_until_there_is_a_default_inbox(
    runtime, grower_socket, successor, assign_region, fetch_json
):
    await assign_region(None)
    await grower_socket.send_message()
    await grower_socket.send_message()

    await execute_sql(
        runtime, "UPDATE user_account SET is_default_inbox = true WHERE id = :id", id=successor.id
    )

    [conversation] = (await fetch_json(successor, "/conversations"))["items"]
    assert (conversation["unreadCount"], conversation["isOpen"]) == (2, True)


async def test_job_assigns_a_conversation_that_the_trigger_missed(
    runtime, conversation_id, representative, fetch_last_texts
):
    await execute_sql(runtime, "UPDATE conversation SET rep_id = NULL, is_awaiting_rep = true")

    await assign_pending_requests(runtime)

    assert await fetch_last_texts(representative) == [("First", True)]


async def test_message_for_a_deleted_region_reaches_the_default_inbox(
    runtime, insert_rows, grower_socket, conversation_id, fetch_last_texts
):
    default_inbox = await insert_rows(build_user(role=Role.REP, is_default_inbox=True))
    await execute_sql(runtime, "DELETE FROM region")

    await grower_socket.send_message(regionId="pt-alentejo", text="Queued")

    assert await fetch_last_texts(default_inbox) == [("Queued", True)]


async def test_demoted_representative_loses_the_inbox(
    runtime, conversation_id, grower, representative, fetch_last_texts
):
    await execute_sql(runtime, "UPDATE region SET rep_id = NULL")
    await execute_sql(runtime, "UPDATE user_account SET role = 'user'")

    assert await fetch_last_texts(representative) == []
    assert await fetch_last_texts(grower) == [("First", False)]


async def test_deleted_representative_is_anonymised_and_not_replaced_in_the_thread(
    runtime, insert_rows, grower, representative, representative_socket, conversation_id, fetch_json
):
    await representative_socket.send_message(conversationId=conversation_id)
    await insert_rows(build_user(role=Role.REP, is_default_inbox=True))

    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=representative.id)

    conversation = await fetch_json(grower, f"/conversations/{conversation_id}")
    assert (conversation["representative"], conversation["isOpen"]) == (None, False)
    assert conversation["lastMessage"]["senderId"] is None


async def test_deleted_growers_conversation_is_unreadable_at_once(
    runtime, grower, representative, representative_socket, conversation_id, fetch_json
):
    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=grower.id)

    assert (await fetch_json(representative, "/conversations"))["totalUnreadCount"] == 0
    assert (await representative_socket.call("join", conversation_id))["error"]["status"] == 404


async def test_representative_cannot_start_a_conversation(representative_socket):
    assert (await representative_socket.try_send())["error"]["code"] == "growers_only"
