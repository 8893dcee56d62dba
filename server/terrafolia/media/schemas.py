from datetime import datetime
from typing import Self
from uuid import UUID

from terrafolia.core.schemas import ResponseModel
from terrafolia.media.models import Media, MediaType

MEDIA_URL_PREFIX = "/api/v1/media"


class MediaResponse(ResponseModel):
    """Both URLs need the bearer token, or the conversation's media signature in `?signature=`."""

    id: UUID
    type: MediaType
    url: str
    thumb_url: str
    duration_s: float | None

    @classmethod
    def from_row(cls, media: Media) -> Self:
        return cls(
            id=media.id,
            type=media.type,
            url=f"{MEDIA_URL_PREFIX}/{media.id}",
            thumb_url=f"{MEDIA_URL_PREFIX}/{media.id}/thumbnail",
            duration_s=media.duration_seconds,
        )


class MediaSignatureResponse(ResponseModel):
    signature: str
    expires_at: datetime
