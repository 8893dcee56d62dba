"""Runs SQL as the editor role, in psql or on a connection."""

import os
import subprocess

import psycopg

EDITOR_OPTIONS = "-c role=terrafolia_editor"


def connect_as_editor(database_url):
    return psycopg.connect(database_url, autocommit=True, options=EDITOR_OPTIONS)


def run_psql(database_url, script, working_directory):
    """Stop at the first error and return the completed process."""
    return subprocess.run(
        ["psql", "--no-psqlrc", "--set=ON_ERROR_STOP=1", database_url],
        input=script,
        cwd=working_directory,
        env=os.environ | {"PGOPTIONS": EDITOR_OPTIONS, "PGCLIENTENCODING": "UTF8"},
        capture_output=True,
        encoding="utf-8",
        errors="replace",
    )
