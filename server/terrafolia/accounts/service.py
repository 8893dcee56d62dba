"""Registration, sign-in, password change and deletion.

These functions open their own short transactions, so no connection is held during hashing.
"""

from datetime import timedelta
from http import HTTPStatus

from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.limits import PASSWORD_ATTEMPTS_PER_EMAIL
from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.passwords import hash_password, verify_password
from terrafolia.accounts.profile import build_user_response
from terrafolia.accounts.reset_models import PasswordReset
from terrafolia.accounts.schemas import Credentials, RegisterRequest, SessionResponse
from terrafolia.accounts.sessions import lock_account, revoke_sessions
from terrafolia.accounts.tokens import issue_session_token
from terrafolia.core.columns import get_current_time
from terrafolia.core.errors import ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.mail.models import MailKind, PendingMail
from terrafolia.mail.service import queue_mail

WELCOME_MAIL_LIFETIME = timedelta(days=7)


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "invalid_credentials",
            "The email or password is incorrect",
            {"WWW-Authenticate": "Bearer"},
        )


async def build_session_response(
    runtime: Runtime, session: AsyncSession, user: UserAccount
) -> SessionResponse:
    return SessionResponse(
        access_token=issue_session_token(runtime.settings, user),
        user=await build_user_response(session, user),
    )


async def find_user_by_email(session: AsyncSession, email: str) -> UserAccount | None:
    return (await session.exec(select(UserAccount).where(UserAccount.email == email))).first()


async def register_user(runtime: Runtime, request: RegisterRequest) -> SessionResponse:
    password_hash = await hash_password(request.password)
    async with runtime.open_transaction() as session:
        result = await session.exec(
            insert(UserAccount)
            .values(**request.model_dump(exclude={"password"}), password_hash=password_hash)
            .on_conflict_do_nothing(index_elements=["email"])
            .returning(UserAccount)
        )
        user: UserAccount | None = result.scalar()
        if user is None:
            raise ApiError(HTTPStatus.CONFLICT, "email_taken", "email is already registered")
        expires_at = get_current_time() + WELCOME_MAIL_LIFETIME
        mail = PendingMail(user_id=user.id, kind=MailKind.WELCOME, expires_at=expires_at)
        await queue_mail(runtime, session, mail)
        return await build_session_response(runtime, session, user)


async def attempt_password(runtime: Runtime, email: str, password: str, password_hash: str) -> bool:
    """Verify `password` under the per-account limit on consecutive failures."""
    await runtime.rate_limiter.enforce_limit(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    is_correct = await verify_password(password, password_hash)
    if is_correct:
        await runtime.rate_limiter.clear_limit(PASSWORD_ATTEMPTS_PER_EMAIL, email)
    return is_correct


async def sign_in(runtime: Runtime, email: str, password: str) -> SessionResponse:
    try:
        credentials = Credentials(email=email, password=password)
    except ValidationError as error:
        raise InvalidCredentialsError from error
    async with runtime.open_transaction() as session:
        user = await find_user_by_email(session, credentials.email)
    password_hash = user.password_hash if user else ""
    is_correct = await attempt_password(runtime, credentials.email, password, password_hash)
    if user is None or not is_correct:
        raise InvalidCredentialsError
    async with runtime.open_transaction() as session:
        return await build_session_response(runtime, session, user)


async def confirm_current_password(runtime: Runtime, user: UserAccount, password: str) -> None:
    if not await attempt_password(runtime, user.email, password, user.password_hash):
        raise ApiError(HTTPStatus.FORBIDDEN, "wrong_password", "The current password is incorrect")


async def store_password_hash(
    runtime: Runtime, session: AsyncSession, user: UserAccount, password_hash: str
) -> SessionResponse:
    """Revoke every earlier token and reset code, and return the only valid session."""
    user = await lock_account(session, user)
    user.password_hash = password_hash
    revoke_sessions(runtime, session, user)
    await session.exec(delete(PasswordReset).where(col(PasswordReset.user_id) == user.id))
    return await build_session_response(runtime, session, user)


async def replace_password(
    runtime: Runtime, user: UserAccount, current_password: str, new_password: str
) -> SessionResponse:
    await confirm_current_password(runtime, user, current_password)
    password_hash = await hash_password(new_password)
    async with runtime.open_transaction() as session:
        return await store_password_hash(runtime, session, user, password_hash)


async def delete_user(runtime: Runtime, user: UserAccount, password: str) -> None:
    """Foreign keys and triggers remove or anonymise everything that refers to the account."""
    await confirm_current_password(runtime, user, password)
    async with runtime.open_transaction() as session:
        user = await lock_account(session, user)
        revoke_sessions(runtime, session, user)
        await session.delete(user)
