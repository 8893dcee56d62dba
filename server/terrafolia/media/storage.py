"""Where an upload's files are. Each upload has one directory, named after its id."""

from pathlib import Path
from uuid import UUID

from terrafolia.adapters.disk_storage import DiskStorage

CONTENT_FILE_NAME = "content"
THUMBNAIL_FILE_NAME = "thumbnail"


def get_media_directory(storage: DiskStorage, media_id: UUID) -> Path:
    return storage.private_directory / str(media_id)


def get_staging_directory(storage: DiskStorage) -> Path:
    """Holds uploads until their row is committed, so that a crash leaves files only here."""
    return storage.private_directory / "staging"
