"""Operator commands: `terrafolia --help`."""

from pathlib import Path
from typing import Annotated

import typer

from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.core.settings import StorageSettings
from terrafolia.files.errors import InvalidFileError
from terrafolia.files.service import store_file

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)


@app.callback()
def describe_commands() -> None:
    """Commands for running a Terrafolia server."""


@app.command("store-file")
def store_public_file(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="Image, PDF or video")],
) -> None:
    """Store a file in MEDIA_DIRECTORY and print the values to enter in the database."""
    media_directory = StorageSettings().media_directory.resolve()
    try:
        stored_file = store_file(DiskStorage(media_directory), path)
    except (InvalidFileError, OSError) as error:
        typer.echo(f"Could not store {path}: {error}", err=True)
        raise typer.Exit(code=1) from error
    typer.echo(f"Stored in {media_directory}", err=True)
    typer.echo(f"url: {stored_file.url}")
    if stored_file.thumb_url:
        typer.echo(f"thumb_url: {stored_file.thumb_url}")
    typer.echo(f"size_kb: {stored_file.size_kb}")
