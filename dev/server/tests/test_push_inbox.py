from dev.server.fakes.push import FakeExpoPushService
from dev.server.fakes.push_inbox import PushInbox, create_push_inbox_router
from terrafolia.adapters.expo_push import ExpoPushClient, PushMessage


async def test_a_push_is_returned_once_and_only_for_its_token(app, client, settings):
    inbox = PushInbox(settings)
    app.include_router(create_push_inbox_router(inbox))
    message = PushMessage(to="ExpoPushToken[a]", title="T", body="B", data={}, channel_id="alerts")
    await ExpoPushClient(None, FakeExpoPushService(inbox.store_message)).send_messages([message])

    responses = [
        await client.post("http://test/dev/pushes", params={"token": token})
        for token in ("ExpoPushToken[b]", "ExpoPushToken[a]", "ExpoPushToken[a]")
    ]

    assert [len(response.json()) for response in responses] == [0, 1, 0]
