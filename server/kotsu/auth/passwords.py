"""Argon2id password hashing, run off the event loop."""

import asyncio

from passlib.context import CryptContext

PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"],
    argon2__type="ID",
    argon2__memory_cost=19 * 1024,
    argon2__rounds=2,
    argon2__parallelism=1,
)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, take the time of a real check and return False."""
    return await asyncio.to_thread(PASSWORD_CONTEXT.verify, password, password_hash)
