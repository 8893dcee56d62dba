"""Stores uploads and decides who may fetch them."""

import asyncio
import shutil
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles.os
from sqlalchemy.exc import IntegrityError
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.tokens import InvalidSessionError
from terrafolia.conversations.access import build_participant_filter
from terrafolia.conversations.models import Conversation, Message
from terrafolia.core.errors import ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.media.conversion import convert_upload
from terrafolia.media.models import Media
from terrafolia.media.signatures import MediaGrant
from terrafolia.media.storage import get_media_directory, get_staging_directory

# Decoding a large photo takes hundreds of megabytes, so few are decoded at a time.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


class MediaNotFoundError(ApiError):
    def __init__(self, media_id: UUID) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "media_not_found", f"Media {media_id} does not exist"
        )


async def store_upload(
    runtime: Runtime, owner_id: UUID, write_source: Callable[[Path], Awaitable[object]]
) -> Media:
    """Convert and store the file that `write_source` writes, holding no connection meanwhile."""
    storage = runtime.adapters.storage
    media_id = uuid4()
    directory = get_staging_directory(storage) / str(media_id)
    source_path = directory / "source"
    await aiofiles.os.makedirs(directory)
    try:
        await write_source(source_path)
        converted = await asyncio.get_running_loop().run_in_executor(
            CONVERSION_EXECUTOR, convert_upload, source_path, directory
        )
        await aiofiles.os.remove(source_path)
        media = Media(id=media_id, owner_id=owner_id, **converted._asdict())
        async with runtime.open_transaction() as session:
            session.add(media)
        await aiofiles.os.rename(directory, get_media_directory(storage, media_id))
    except IntegrityError as error:
        # The owner's account was deleted during the upload.
        raise InvalidSessionError from error
    finally:
        await asyncio.to_thread(shutil.rmtree, directory, ignore_errors=True)
    return media


async def get_accessible_media(session: AsyncSession, grant: MediaGrant, media_id: UUID) -> Media:
    is_own_unused_upload = and_(col(Media.message_id).is_(None), Media.owner_id == grant.user.id)
    statement = (
        select(Media)
        .outerjoin(Message)
        .outerjoin(Conversation)
        .where(
            Media.id == media_id, or_(is_own_unused_upload, build_participant_filter(grant.user))
        )
    )
    if grant.conversation_id is not None:
        statement = statement.where(Conversation.id == grant.conversation_id)
    media = (await session.exec(statement)).first()
    if media is None:
        raise MediaNotFoundError(media_id)
    return media
