"""Short-lived signatures for image and video elements, which cannot send a bearer header."""

from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.tokens import ALGORITHM, load_signing_key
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
    claims = {
        "sub": str(user.id),
        "aud": SIGNATURE_AUDIENCE,
        "ver": user.token_version,
        "conversation": str(conversation_id),
        "exp": expires_at,
    }
    signature = jwt.encode(claims, load_signing_key(settings), ALGORITHM)
    return MediaSignatureResponse(signature=signature, expires_at=expires_at)


async def verify_signature(session: AsyncSession, settings: Settings, signature: str) -> MediaGrant:
    signing_key = load_signing_key(settings)
    try:
        claims = jwt.decode(signature, signing_key, [ALGORITHM], audience=SIGNATURE_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidSignatureError from error
    user = await session.get(UserAccount, UUID(claims["sub"]))
    if user is None or user.token_version != claims["ver"]:
        raise InvalidSignatureError
    return MediaGrant(user, UUID(claims["conversation"]))
