"""The metadata of every table, for Alembic and for tests."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData
from sqlmodel import SQLModel


def load_metadata() -> MetaData:
    """Import each package's `*models.py` modules, which register their tables."""
    for module_path in Path(__file__).parent.glob("*/*models.py"):
        import_module(f"terrafolia.{module_path.parent.name}.{module_path.stem}")
    return SQLModel.metadata
