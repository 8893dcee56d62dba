from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import FileResponse
from fastapi.security import OAuth2PasswordBearer
from limits import RateLimitItemPerHour

from terrafolia.accounts.dependencies import DetachedUser
from terrafolia.accounts.tokens import authenticate_token
from terrafolia.core.dependencies import RuntimeDependency, SessionDependency
from terrafolia.core.runtime import Runtime
from terrafolia.media.conversion import JPEG_CONTENT_TYPE
from terrafolia.media.models import Media
from terrafolia.media.receiving import receive_file
from terrafolia.media.schemas import MediaResponse
from terrafolia.media.service import MediaNotFoundError, get_accessible_media, store_upload
from terrafolia.media.signatures import MediaGrant, verify_signature
from terrafolia.media.storage import CONTENT_FILE_NAME, THUMBNAIL_FILE_NAME, get_media_directory

UPLOAD_RATE_LIMIT = RateLimitItemPerHour(200, namespace="upload")
PRIVATE_FILE_HEADERS = {
    "Cache-Control": "private, max-age=900",
    "Vary": "Authorization",
    "Cross-Origin-Resource-Policy": "cross-origin",
}
UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}

router = APIRouter(prefix="/media", tags=["media"])

OptionalBearerToken = Annotated[
    str | None, Depends(OAuth2PasswordBearer(tokenUrl="/api/v1/auth/token", auto_error=False))
]


async def get_requested_media(
    runtime: RuntimeDependency,
    session: SessionDependency,
    token: OptionalBearerToken,
    media_id: Annotated[UUID, Path(alias="mediaId")],
    signature: str | None = None,
) -> Media:
    if signature is None:
        user = await authenticate_token(session, runtime.settings, token or "")
        grant = MediaGrant(user, conversation_id=None)
    else:
        grant = await verify_signature(session, runtime.settings, signature)
    return await get_accessible_media(session, grant, media_id)


RequestedMedia = Annotated[Media, Depends(get_requested_media)]


async def build_file_response(
    runtime: Runtime, media: Media, file_name: str, content_type: str
) -> FileResponse:
    path = get_media_directory(runtime.adapters.storage, media.id) / file_name
    if not await aiofiles.os.path.isfile(path):
        raise MediaNotFoundError(media.id)
    return FileResponse(path, media_type=content_type, headers=PRIVATE_FILE_HEADERS)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    # An UploadFile parameter would make FastAPI read the body before authenticating.
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}},
        }
    },
)
async def upload_media(
    runtime: RuntimeDependency, user: DetachedUser, request: Request
) -> MediaResponse:
    """Store a photo, or a video of up to 60 s and 100 MB, for use in one message."""
    await runtime.rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, user.id)
    media = await store_upload(runtime, user.id, partial(receive_file, request))
    return MediaResponse.from_row(media)


@router.get("/{mediaId}", response_class=FileResponse)
async def get_media(runtime: RuntimeDependency, media: RequestedMedia) -> FileResponse:
    return await build_file_response(runtime, media, CONTENT_FILE_NAME, media.content_type)


@router.get("/{mediaId}/thumbnail", response_class=FileResponse)
async def get_media_thumbnail(runtime: RuntimeDependency, media: RequestedMedia) -> FileResponse:
    return await build_file_response(runtime, media, THUMBNAIL_FILE_NAME, JPEG_CONTENT_TYPE)
