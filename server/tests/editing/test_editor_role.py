import secrets
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import psycopg
import pytest

from terrafolia.accounts.models import Role
from terrafolia.tables import load_metadata
from tests.support.factories import build_user

ROLE_SCRIPT_PATH = Path(__file__).parents[2] / "migrations/sql/0008_editor_tools/editor_role.sql"
CONTENT_TABLES = {
    *("region", "nutrient", "crop", "crop_nutrient", "product", "product_nutrient", "product_crop"),
    *("recommendation", "recommendation_row", "disorder", "disorder_image", "similar_disorder"),
    *(
        "analysis_type",
        "document",
        "library_item",
        "news_item",
        "news_item_crop",
        "news_item_product",
    ),
}


@pytest.mark.parametrize("table", sorted(set(load_metadata().tables) - CONTENT_TABLES))
def test_editor_cannot_read_a_table_that_is_not_content(editor, table):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        editor.execute(f"SELECT FROM {table}")


async def test_representative_view_lists_no_grower(editor, insert_rows):
    await insert_rows(build_user(), build_user(email="rui@example.com", role=Role.REP))

    assert editor.execute("SELECT email FROM representative").fetchall() == [("rui@example.com",)]


def test_editor_cannot_change_a_representatives_email(editor):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        editor.execute("UPDATE representative SET email = 'editor@example.com'")


async def test_promotion_ignores_the_case_of_the_email(
    editor, client, insert_rows, build_auth_headers
):
    account = await insert_rows(build_user(email="rui@example.com"))

    editor.execute("INSERT INTO representative (email) VALUES (' Rui@Example.com ')")

    profile = await client.get("/users/me", headers=build_auth_headers(account))
    assert profile.json()["role"] == "rep"


async def test_editor_deletes_content_that_a_grower_refers_to(
    catalogue, editor, client, insert_rows, build_auth_headers
):
    headers = build_auth_headers(await insert_rows(build_user(region_id="pt-alentejo")))
    favourites = {"favouriteCropIds": ["olive"], "favouriteProductIds": ["terra-15"]}
    (await client.patch("/users/me", json=favourites, headers=headers)).raise_for_status()

    editor.execute("DELETE FROM region; DELETE FROM crop; DELETE FROM product")

    profile = (await client.get("/users/me", headers=headers)).json()
    assert [profile[name] for name in ("regionId", *favourites)] == [None, [], []]


def test_role_creation_tolerates_a_concurrent_migration(database_url):
    role_name = f"terrafolia_test_{secrets.token_hex(4)}"
    creation = (
        ROLE_SCRIPT_PATH.read_text().split("GRANT")[0].replace("terrafolia_editor", role_name)
    )
    with (
        psycopg.connect(database_url, autocommit=True) as first,
        psycopg.connect(database_url, autocommit=True) as second,
        ThreadPoolExecutor() as executor,
    ):
        blocking_query = f"SELECT pg_blocking_pids({second.info.backend_pid}) <> '{{}}'"
        with first.transaction():
            first.execute(creation)
            second_creation = executor.submit(second.execute, creation)
            while not second_creation.done() and not first.execute(blocking_query).fetchone()[0]:
                time.sleep(0.01)
        error = second_creation.exception()
        first.execute(f"DROP ROLE {role_name}")

    assert error is None
