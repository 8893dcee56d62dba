"""Argon2 hashing, off the event loop. Callers must not hold a database connection meanwhile."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.exceptions import UnknownHashError
from pwdlib.hashers.argon2 import Argon2Hasher

# One hash at a time, so that a burst of sign-ins cannot exhaust a process's memory or the cores.
hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")
# OWASP's Argon2id parameters (Password Storage Cheat Sheet): 19 MiB, 2 passes, 1 lane.
password_hasher = PasswordHash([Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)])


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
