"""Argon2 hashing, off the event loop. Callers must not hold a database connection meanwhile."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.exceptions import UnknownHashError

# A hash allocates 64 MB and already uses four cores, so each process computes one at a time.
hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")
password_hasher = PasswordHash.recommended()


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, password_hasher.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    """An unusable `password_hash` fails as slowly as a wrong password does."""
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            hashing_executor, password_hasher.verify, password, password_hash
        )
    except UnknownHashError:
        await hash_password(password)
        return False
