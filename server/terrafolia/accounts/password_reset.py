"""Password reset by a mailed code. No response reveals whether the account exists."""

import hmac
import re
import secrets
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.limits import PASSWORD_ATTEMPTS_PER_EMAIL, RESET_CODES_PER_EMAIL
from terrafolia.accounts.passwords import hash_password
from terrafolia.accounts.reset_models import PasswordReset
from terrafolia.accounts.schemas import ConfirmPasswordResetRequest, SessionResponse
from terrafolia.accounts.service import find_user_by_email, store_password_hash
from terrafolia.accounts.tokens import InvalidSessionError
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.core.settings import Settings
from terrafolia.mail.models import MailKind, PendingMail
from terrafolia.mail.service import queue_mail

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=30)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST, "invalid_code", "code is incorrect, expired or already used"
        )


def hash_code(settings: Settings, code: str) -> str:
    """The hash is keyed, because six digits could be recovered from a plain one."""
    key = settings.secret_key.get_secret_value().encode()
    digits = re.sub(r"[\s-]", "", code)
    return hmac.new(key, f"password-reset:{digits}".encode(), "sha256").hexdigest()


async def issue_reset_code(runtime: Runtime, email: str) -> None:
    """Mail a new code, which replaces any earlier one."""
    await runtime.rate_limiter.enforce_limit(RESET_CODES_PER_EMAIL, email)
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    expires_at = get_current_time() + CODE_LIFETIME
    values = {
        "code_hash": hash_code(runtime.settings, code),
        "attempt_count": 0,
        "expires_at": expires_at,
    }
    async with runtime.open_transaction() as session:
        user = await find_user_by_email(session, email)
        if user is None:
            return
        await session.exec(
            insert(PasswordReset)
            .values(user_id=user.id, **values)
            .on_conflict_do_update(index_elements=["user_id"], set_=values)
        )
        mail = PendingMail(
            user_id=user.id, kind=MailKind.PASSWORD_RESET, code=code, expires_at=expires_at
        )
        await queue_mail(runtime, session, mail)


async def record_attempt(session: AsyncSession, user_id: UUID) -> str | None:
    """Count one attempt and return the code's hash, or None when no usable code exists."""
    result = await session.exec(
        update(PasswordReset)
        .where(
            col(PasswordReset.user_id) == user_id,
            col(PasswordReset.expires_at) > get_current_time(),
            col(PasswordReset.attempt_count) < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(col(PasswordReset.code_hash))
    )
    code_hash: str | None = result.scalar()
    return code_hash


async def reset_password(runtime: Runtime, request: ConfirmPasswordResetRequest) -> SessionResponse:
    # The attempt commits before the comparison, so a failure cannot roll it back.
    async with runtime.open_transaction() as session:
        user = await find_user_by_email(session, request.email)
        expected_hash = await record_attempt(session, user.id) if user else None
    actual_hash = hash_code(runtime.settings, request.code)
    if user is None or not hmac.compare_digest(expected_hash or "", actual_hash):
        raise InvalidCodeError

    password_hash = await hash_password(request.new_password)
    await runtime.rate_limiter.clear_limit(PASSWORD_ATTEMPTS_PER_EMAIL, user.email)
    try:
        async with runtime.open_transaction() as session:
            return await store_password_hash(runtime, session, user, password_hash)
    except InvalidSessionError as error:
        # A concurrent request used the code first.
        raise InvalidCodeError from error
