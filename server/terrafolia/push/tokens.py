from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount


async def clear_push_tokens(session: AsyncSession, tokens: list[str]) -> None:
    """Match on the token, not the user: an account may have registered a new one since."""
    if tokens:
        await session.exec(
            update(UserAccount)
            .where(col(UserAccount.push_token).in_(tokens))
            .values(push_token=None)
        )
