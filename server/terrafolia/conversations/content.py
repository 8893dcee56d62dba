"""The limits on what one message holds."""

from http import HTTPStatus
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.core.errors import ApiError
from terrafolia.media.models import Media, MediaType

# Counted in Unicode code points, as the app counts.
MAX_TEXT_LENGTH = 2000
MAX_PHOTO_COUNT = 5


def build_content_error(code: str, message: str) -> ApiError:
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)


def validate_content(text: str, media_ids: list[UUID]) -> None:
    if not text and not media_ids:
        raise build_content_error("message_empty", "A message needs text or mediaIds")
    if len(text) > MAX_TEXT_LENGTH:
        raise build_content_error(
            "message_too_long", f"text has {len(text)} characters; the limit is {MAX_TEXT_LENGTH}"
        )
    if len(media_ids) > MAX_PHOTO_COUNT:
        raise build_content_error(
            "too_many_photos",
            f"mediaIds has {len(media_ids)} items; the limit is {MAX_PHOTO_COUNT} photos",
        )


async def lock_unused_uploads(
    session: AsyncSession, sender: UserAccount, media_ids: list[UUID]
) -> list[Media]:
    """Return the sender's uploads in the order of `media_ids`, locked against the purge job."""
    if not media_ids:
        return []
    statement = select(Media).where(
        col(Media.id).in_(media_ids), Media.owner_id == sender.id, col(Media.message_id).is_(None)
    )
    uploads = (await session.exec(statement.with_for_update())).all()
    if len(uploads) != len(media_ids):
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            "media_not_found",
            "mediaIds must be distinct uploads of the sender that no message uses",
        )
    if len(uploads) > 1 and any(upload.type is MediaType.VIDEO for upload in uploads):
        raise build_content_error(
            "video_not_alone", f"A message holds 1 video or up to {MAX_PHOTO_COUNT} photos"
        )
    return sorted(uploads, key=lambda upload: media_ids.index(upload.id))
