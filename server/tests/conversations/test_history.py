import pytest
from sqlalchemy import event

from terrafolia.accounts.favourite_models import FavouriteCrop
from tests.support.catalogue_factories import build_crop
from tests.support.factories import build_user


@pytest.fixture
def start_conversation(insert_rows, connect_socket, representative):
    async def start(name):
        account = await insert_rows(build_user(name=name, region_id="pt-alentejo"))
        await (await connect_socket(account)).send_message()

    return start


@pytest.fixture
def fetch_pages(fetch_json):
    async def fetch(user, path):
        pages = [await fetch_json(user, path, limit=2)]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(await fetch_json(user, path, limit=2, cursor=cursor))
        return [page["items"] for page in pages]

    return fetch


async def test_messages_are_paged_from_the_latest(
    grower, grower_socket, conversation_id, fetch_pages
):
    for _ in range(4):
        await grower_socket.send_message()

    pages = await fetch_pages(grower, f"/conversations/{conversation_id}/messages")

    assert [[item["sequence"] for item in page] for page in pages] == [[4, 5], [2, 3], [1]]


async def test_inbox_is_paged_by_latest_message(
    representative, grower_socket, conversation_id, start_conversation, fetch_pages
):
    await start_conversation("Bruno")
    await start_conversation("Carla")
    await grower_socket.send_message()

    pages = await fetch_pages(representative, "/conversations")

    names = [[item["grower"]["name"] for item in page] for page in pages]
    assert names == [["Ana Moreira", "Carla"], ["Bruno"]]


async def test_inbox_shows_the_growers_region_and_crops(
    insert_rows, grower, representative, conversation_id, fetch_json
):
    await insert_rows(build_crop(id="olive"), FavouriteCrop(user_id=grower.id, crop_id="olive"))

    [item] = (await fetch_json(representative, "/conversations"))["items"]

    assert item["grower"] == {"id": str(grower.id), "name": "Ana Moreira", "cropIds": ["olive"]}
    assert item["regionName"] == {"en": "Alentejo"}


async def test_inbox_query_count_does_not_grow_with_rows(
    runtime, representative, start_conversation, fetch_json
):
    statements = []
    event.listen(
        runtime.engine.sync_engine, "before_execute", lambda *args: statements.append(args)
    )
    query_counts = set()
    for name in ("Bruno", "Carla", "Diogo"):
        await start_conversation(name)
        statements.clear()
        await fetch_json(representative, "/conversations")
        query_counts.add(len(statements))

    assert len(query_counts) == 1


async def test_cursor_beyond_the_integer_range_returns_the_latest_page(
    grower, conversation_id, fetch_json
):
    page = await fetch_json(grower, f"/conversations/{conversation_id}/messages", cursor=10**30)

    assert len(page["items"]) == 1
