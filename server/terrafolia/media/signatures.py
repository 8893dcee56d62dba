"""Short-lived signatures for image and video elements, which cannot send a bearer header."""

from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.tokens import encode_token, verify_token
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.settings import Settings
from terrafolia.media.schemas import MediaSignatureResponse

SIGNATURE_AUDIENCE = "media"
SIGNATURE_LIFETIME = timedelta(minutes=15)


class MediaGrant(NamedTuple):
    """`conversation_id` is None for a bearer token, which is not limited to one conversation."""

    user: UserAccount
    conversation_id: UUID | None


class InvalidSignatureError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN, "invalid_signature", "signature is invalid, expired or revoked"
        )


def issue_signature(
    settings: Settings, user: UserAccount, conversation_id: UUID
) -> MediaSignatureResponse:
    expires_at = get_current_time() + SIGNATURE_LIFETIME
    signature = encode_token(
        settings, user, SIGNATURE_AUDIENCE, expires_at, conversation=str(conversation_id)
    )
    return MediaSignatureResponse(signature=signature, expires_at=expires_at)


async def verify_signature(session: AsyncSession, settings: Settings, signature: str) -> MediaGrant:
    token = await verify_token(session, settings, signature, SIGNATURE_AUDIENCE)
    if token is None:
        raise InvalidSignatureError
    return MediaGrant(token.user, UUID(token.claims["conversation"]))
