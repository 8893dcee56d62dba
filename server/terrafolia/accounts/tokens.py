"""Session tokens."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

import jwt
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.settings import Settings

ALGORITHM = "HS256"
SESSION_AUDIENCE = "session"
SESSION_LIFETIME = timedelta(days=90)


class InvalidSessionError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The session token is missing, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def issue_session_token(settings: Settings, user: UserAccount) -> str:
    claims = {
        "sub": str(user.id),
        "aud": SESSION_AUDIENCE,
        "ver": user.token_version,
        "exp": get_current_time() + SESSION_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> UserAccount:
    """Return the owner of `token`, or raise InvalidSessionError."""
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [ALGORITHM], audience=SESSION_AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    user = await session.get(UserAccount, UUID(claims["sub"]))
    if user is None or user.token_version != claims["ver"]:
        raise InvalidSessionError
    return user
