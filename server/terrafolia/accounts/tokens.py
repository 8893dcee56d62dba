"""Signed tokens, which incrementing the account's `token_version` revokes."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any, NamedTuple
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


class VerifiedToken(NamedTuple):
    user: UserAccount
    claims: dict[str, Any]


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


def encode_token(
    settings: Settings, user: UserAccount, audience: str, expires_at: datetime, **extra_claims: str
) -> str:
    claims = {"sub": str(user.id), "aud": audience, "ver": user.token_version, "exp": expires_at}
    return jwt.encode(claims | extra_claims, load_signing_key(settings), ALGORITHM)


async def verify_token(
    session: AsyncSession, settings: Settings, token: str, audience: str
) -> VerifiedToken | None:
    """Return None when `token` is invalid, expired or revoked, or its account was deleted."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    user = await session.get(UserAccount, UUID(claims["sub"]))
    if user is None or user.token_version != claims["ver"]:
        return None
    return VerifiedToken(user, claims)


def issue_session_token(settings: Settings, user: UserAccount) -> str:
    return encode_token(settings, user, SESSION_AUDIENCE, get_current_time() + SESSION_LIFETIME)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> UserAccount:
    """Return the owner of the session `token`, or raise InvalidSessionError."""
    verified_token = await verify_token(session, settings, token, SESSION_AUDIENCE)
    if verified_token is None:
        raise InvalidSessionError
    return verified_token.user
