"""Runs `alembic check` on a throw-away database: `python -m dev.server.check_migrations`."""

import secrets

from alembic import command
from alembic.config import Config

from dev.server.environment import load_development_settings
from terrafolia.core import provisioning


def check_migrations() -> None:
    database_url = provisioning.replace_database_name(
        str(load_development_settings().database_url), f"terrafolia_check_{secrets.token_hex(4)}"
    )
    provisioning.create_database_if_missing(database_url)
    try:
        provisioning.migrate_database(database_url)
        attributes = {"database_url": database_url}
        command.check(Config(provisioning.ALEMBIC_CONFIG_PATH, attributes=attributes))
    finally:
        provisioning.drop_database(database_url)


if __name__ == "__main__":
    check_migrations()
