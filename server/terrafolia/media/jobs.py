"""Purges deleted growers' conversations, and uploads that no message uses."""

import asyncio
import shutil
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, delete
from sqlmodel import and_, col, or_, select

from terrafolia.conversations.models import Conversation, Message
from terrafolia.core.columns import get_current_time
from terrafolia.core.jobs import Job
from terrafolia.core.runtime import Runtime
from terrafolia.media.models import Media
from terrafolia.media.storage import get_media_directory, get_staging_directory

UNUSED_UPLOAD_LIFETIME = timedelta(days=7)
BATCH_SIZE = 200


def remove_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)


def remove_abandoned_directories(staging_directory: Path, cutoff: datetime) -> None:
    for directory in staging_directory.glob("*"):
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < cutoff.timestamp():
                remove_directory(directory)


async def delete_media(runtime: Runtime, condition: ColumnElement[bool]) -> None:
    """Remove files before rows, so that an interrupted run is completed by the next one."""
    statement = select(Media.id).where(condition).limit(BATCH_SIZE).with_for_update()
    while True:
        async with runtime.open_transaction() as session:
            media_ids = (await session.exec(statement)).all()
            if not media_ids:
                return
            for media_id in media_ids:
                directory = get_media_directory(runtime.adapters.storage, media_id)
                await asyncio.to_thread(remove_directory, directory)
            await session.exec(delete(Media).where(col(Media.id).in_(media_ids)))


async def purge_unused_uploads(runtime: Runtime) -> None:
    cutoff = get_current_time() - UNUSED_UPLOAD_LIFETIME
    is_expired = or_(Media.created_at < cutoff, col(Media.owner_id).is_(None))
    await delete_media(runtime, and_(col(Media.message_id).is_(None), is_expired))
    staging_directory = get_staging_directory(runtime.adapters.storage)
    await asyncio.to_thread(remove_abandoned_directories, staging_directory, cutoff)


async def purge_deleted_conversations(runtime: Runtime) -> None:
    async with runtime.open_transaction() as session:
        statement = select(Conversation.id).where(col(Conversation.user_id).is_(None))
        conversation_ids = (await session.exec(statement)).all()
    for conversation_id in conversation_ids:
        message_ids = select(Message.id).where(Message.conversation_id == conversation_id)
        await delete_media(runtime, col(Media.message_id).in_(message_ids))
        async with runtime.open_transaction() as session:
            await session.exec(delete(Conversation).where(col(Conversation.id) == conversation_id))


PURGE_UNUSED_UPLOADS_JOB = Job(purge_unused_uploads, interval_seconds=3600)
PURGE_DELETED_CONVERSATIONS_JOB = Job(purge_deleted_conversations, interval_seconds=3600)
