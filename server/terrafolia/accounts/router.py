from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import OAuth2PasswordRequestForm

from terrafolia.accounts import limits, password_reset, profile, service
from terrafolia.accounts.dependencies import CurrentUser, DetachedUser
from terrafolia.accounts.schemas import (
    ChangePasswordRequest,
    ConfirmPasswordResetRequest,
    DeleteAccountRequest,
    PasswordResetRequest,
    RegisterRequest,
    SessionResponse,
    UpdateProfileRequest,
    UserResponse,
)
from terrafolia.core.dependencies import RuntimeDependency, SessionDependency
from terrafolia.core.rate_limits import ClientAddress

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
async def register_account(
    body: RegisterRequest, address: ClientAddress, runtime: RuntimeDependency
) -> SessionResponse:
    """Fails with 409 `email_taken`."""
    await runtime.rate_limiter.enforce_limit(limits.REGISTRATIONS_PER_ADDRESS, address)
    return await service.register_user(runtime, body)


@router.post("/auth/token")
async def create_token(
    form: Annotated[OAuth2PasswordRequestForm, Depends()],
    address: ClientAddress,
    runtime: RuntimeDependency,
) -> SessionResponse:
    """`username` is the email. Fails with 401 `invalid_credentials`."""
    await runtime.rate_limiter.enforce_limit(limits.SIGN_INS_PER_ADDRESS, address)
    return await service.sign_in(runtime, form.username, form.password)


@router.post("/auth/renew")
async def renew_token(
    user: CurrentUser, runtime: RuntimeDependency, session: SessionDependency
) -> SessionResponse:
    return await service.build_session_response(runtime, session, user)


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequest, address: ClientAddress, runtime: RuntimeDependency
) -> None:
    """Succeeds whether or not the account exists."""
    await runtime.rate_limiter.enforce_limit(limits.RESET_CALLS_PER_ADDRESS, address)
    await password_reset.issue_reset_code(runtime, body.email)


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    body: ConfirmPasswordResetRequest, address: ClientAddress, runtime: RuntimeDependency
) -> SessionResponse:
    """Signs the user in. Fails with 400 `invalid_code`."""
    await runtime.rate_limiter.enforce_limit(limits.RESET_CALLS_PER_ADDRESS, address)
    return await password_reset.reset_password(runtime, body)


@router.get("/users/me")
async def get_profile(user: CurrentUser, session: SessionDependency) -> UserResponse:
    return await profile.build_user_response(session, user)


@router.patch("/users/me")
async def update_profile(
    body: UpdateProfileRequest,
    user: DetachedUser,
    runtime: RuntimeDependency,
    session: SessionDependency,
) -> UserResponse:
    """Fails with 404 `region_not_found`."""
    return await profile.apply_profile_changes(runtime, session, user, body)


@router.delete("/users/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: DeleteAccountRequest, user: DetachedUser, runtime: RuntimeDependency
) -> None:
    """Fails with 403 `wrong_password`."""
    await service.delete_user(runtime, user, body.password)


@router.post("/users/me/password")
async def change_password(
    body: ChangePasswordRequest, user: DetachedUser, runtime: RuntimeDependency
) -> SessionResponse:
    """Revokes earlier tokens. Fails with 403 `wrong_password`."""
    return await service.replace_password(runtime, user, body.current_password, body.new_password)
