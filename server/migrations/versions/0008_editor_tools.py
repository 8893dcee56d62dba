"""Rules that span tables, and the views, functions and role that editors use in psql."""

from pathlib import Path

from alembic import op

revision = "0008"
down_revision = "0007"

SQL_DIRECTORY = Path(__file__).parents[1] / "sql" / "0008_editor_tools"
SCRIPT_NAMES = (
    "rules",
    "polygons",
    "representatives",
    "spreadsheets",
    "incomplete_content",
    "editor_role",
)


def upgrade() -> None:
    for script_name in SCRIPT_NAMES:
        script = (SQL_DIRECTORY / f"{script_name}.sql").read_text(encoding="utf-8")
        op.get_bind().exec_driver_sql(script, execution_options={"no_parameters": True})
