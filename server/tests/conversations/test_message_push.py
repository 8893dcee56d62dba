from terrafolia.push.jobs import deliver_pushes
from tests.support.conversation_factories import execute_sql

PUSH_TOKEN = "ExponentPushToken[representative]"


async def test_recipient_gets_one_push_without_text_or_name(
    runtime, grower_socket, representative, received_pushes
):
    statement = "UPDATE user_account SET push_token = :token, language = 'pt' WHERE id = :id"
    await execute_sql(runtime, statement, token=PUSH_TOKEN, id=representative.id)
    message = await grower_socket.send_message(text="Yellow leaves")
    await grower_socket.send_message(id=message["id"])

    await deliver_pushes(runtime)

    [push] = received_pushes
    assert (push["to"], push["channelId"]) == (PUSH_TOKEN, "messages")
    assert (push["title"], push["body"]) == ("Nova mensagem", "Toque para abrir a conversa.")
    assert push["data"] == {"type": "message", "conversationId": message["conversationId"]}


async def test_reply_is_pushed_to_the_grower(
    runtime, grower, representative_socket, conversation_id, received_pushes
):
    await execute_sql(runtime, "UPDATE user_account SET push_token = 'ExpoPushToken[' || id || ']'")
    await representative_socket.send_message(conversationId=conversation_id)

    await deliver_pushes(runtime)

    assert [push["to"] for push in received_pushes] == [f"ExpoPushToken[{grower.id}]"]
