from typing import Annotated

from fastapi import Depends
from fastapi.security import OAuth2PasswordBearer

from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.tokens import authenticate_token
from terrafolia.core.dependencies import RuntimeDependency, SessionDependency

BearerToken = Annotated[str, Depends(OAuth2PasswordBearer(tokenUrl="/api/v1/auth/token"))]


async def get_current_user(
    token: BearerToken, runtime: RuntimeDependency, session: SessionDependency
) -> UserAccount:
    return await authenticate_token(session, runtime.settings, token)


CurrentUser = Annotated[UserAccount, Depends(get_current_user)]


async def get_detached_user(token: BearerToken, runtime: RuntimeDependency) -> UserAccount:
    async with runtime.open_autocommit_session() as session:
        return await authenticate_token(session, runtime.settings, token)


# For routes that must not hold a database connection yet, such as those that hash a password.
DetachedUser = Annotated[UserAccount, Depends(get_detached_user)]
