"""The media directory, which all API processes share."""

from pathlib import Path


class DiskStorage:
    def __init__(self, media_directory: Path) -> None:
        self.public_directory = media_directory / "public"
        self.private_directory = media_directory / "private"
        self.public_directory.mkdir(parents=True, exist_ok=True)
        self.private_directory.mkdir(parents=True, exist_ok=True)
