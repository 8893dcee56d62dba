"""Revokes sessions, and guards writes against a concurrent revocation."""

from functools import partial

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.tokens import InvalidSessionError
from terrafolia.core.database import run_after_commit
from terrafolia.core.runtime import Runtime


async def lock_account(session: AsyncSession, user: UserAccount) -> UserAccount:
    """Reload and lock the row. Raise if it was deleted or revoked since `user` was read."""
    result = await session.exec(
        select(UserAccount)
        .where(UserAccount.id == user.id, UserAccount.token_version == user.token_version)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    locked_user = result.first()
    if locked_user is None:
        raise InvalidSessionError
    return locked_user


def revoke_sessions(runtime: Runtime, session: AsyncSession, user: UserAccount) -> None:
    """Invalidate the user's tokens, stop their pushes, and close their sockets on commit."""
    user.token_version += 1
    user.push_token = None
    run_after_commit(session, partial(runtime.realtime.disconnect_user, user.id))
