import os

import pytest

from terrafolia.media.jobs import purge_deleted_conversations, purge_unused_uploads
from terrafolia.media.storage import get_staging_directory
from tests.support.conversation_factories import execute_sql


@pytest.fixture
def run_purge(runtime, adapters):
    """Run both jobs and return the ids of the uploads that still have files."""

    async def run():
        await purge_unused_uploads(runtime)
        await purge_deleted_conversations(runtime)
        return {path.parent.name for path in adapters.storage.private_directory.rglob("content")}

    return run


async def set_upload_age(runtime, age_days):
    statement = "UPDATE media SET created_at = now() - make_interval(days => :age_days)"
    await execute_sql(runtime, statement, age_days=age_days)


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
async def test_unused_upload_is_purged_after_7_days(
    runtime, upload_photo, grower, run_purge, age_days, expected_count
):
    await upload_photo(grower)
    await set_upload_age(runtime, age_days)

    assert len(await run_purge()) == expected_count


async def test_old_upload_of_a_message_is_kept(runtime, photo_message, run_purge):
    await set_upload_age(runtime, 100)

    assert await run_purge() == {photo_message["media"][0]["id"]}


async def test_files_left_by_a_crash_are_purged(adapters, run_purge):
    directory = get_staging_directory(adapters.storage) / "abandoned"
    directory.mkdir(parents=True)
    os.utime(directory, (0, 0))

    await run_purge()

    assert not directory.exists()


async def test_deleted_growers_conversation_and_all_its_files_are_purged(
    runtime, photo_message, upload_photo, grower, representative, representative_socket, run_purge
):
    await upload_photo(grower)
    await representative_socket.send_message(
        conversationId=photo_message["conversationId"],
        mediaIds=[(await upload_photo(representative))["id"]],
    )
    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=grower.id)

    assert await run_purge() == set()
    for table in ("conversation", "message", "media"):
        assert (await execute_sql(runtime, f"SELECT FROM {table}")).rowcount == 0


async def test_grower_keeps_a_deleted_representatives_photo(
    runtime, conversation_id, upload_photo, representative, representative_socket, run_purge
):
    photo = await upload_photo(representative)
    await representative_socket.send_message(conversationId=conversation_id, mediaIds=[photo["id"]])
    await execute_sql(runtime, "DELETE FROM user_account WHERE id = :id", id=representative.id)

    assert await run_purge() == {photo["id"]}
