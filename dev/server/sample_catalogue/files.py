"""Puts sample files in the public store."""

from io import BytesIO

from PIL import Image

from dev.server.sample_catalogue.pdf import render_pdf
from dev.server.sample_catalogue.publication_content import Section
from dev.server.sample_catalogue.reader import IMAGE_DIRECTORY
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.files.service import StoredFile, store_content


def store_image(storage: DiskStorage, relative_path: str) -> StoredFile:
    """Store the WebP at `relative_path` without encoding it again, and make its thumbnail."""
    path = IMAGE_DIRECTORY / relative_path
    with path.open("rb") as source, Image.open(path) as preview:
        return store_content(storage, source, "webp", preview)


def store_pdf(
    storage: DiskStorage, title: str, subject: str, sections: list[Section]
) -> StoredFile:
    return store_content(storage, BytesIO(render_pdf(title, subject, sections)), "pdf")
