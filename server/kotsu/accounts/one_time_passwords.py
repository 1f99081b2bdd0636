"""Issues the passwords that are printed on sign-in cards."""

import asyncio
import os
import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.queries import build_user_responses
from kotsu.accounts.schemas import SignInCard, SignInCardBatch
from kotsu.auth.models import DeviceSession
from kotsu.auth.passwords import hash_password
from kotsu.auth.service import revoke_devices
from kotsu.auth.throttle import clear_login_attempts
from kotsu.mail.notices import ADMIN_RESET_NOTICE, send_admin_notices
from kotsu.organisations.models import Organisation
from kotsu.resources import Resources
from kotsu.transactions import run_after_commit
from kotsu.users.models import User

# Omits the look-alikes 0 o, 1 i l, 2 z, 5 s, 6 b, 9 g q and u v, and r because "rn" resembles "m".
PASSWORD_ALPHABET = "acdefhjkmnptwxy3478"
PASSWORD_LENGTH = 10


def generate_password() -> str:
    return "".join(secrets.choice(PASSWORD_ALPHABET) for _ in range(PASSWORD_LENGTH))


async def hash_passwords(passwords: Sequence[str]) -> list[str]:
    """Hash on every core, without filling the thread pool's queue, which sign-ins share."""
    semaphore = asyncio.Semaphore(os.cpu_count() or 1)

    async def hash_with_limit(password: str) -> str:
        async with semaphore:
            return await hash_password(password)

    return await asyncio.gather(*map(hash_with_limit, passwords))


async def build_card_batch(
    session: AsyncSession, org_id: UUID, users: Sequence[User], passwords: Sequence[str]
) -> SignInCardBatch:
    organisation = await session.get_one(Organisation, org_id)
    responses = await build_user_responses(session, users)
    return SignInCardBatch(
        organisation_name=organisation.name,
        club_code=organisation.club_code,
        cards=[
            SignInCard(user=user, password=password)
            for user, password in zip(responses, passwords, strict=True)
        ],
    )


async def reset_passwords(
    session: AsyncSession, org_id: UUID, users: Sequence[User]
) -> SignInCardBatch:
    """Give `users` new one-time passwords, revoke their devices and end any login lockout."""
    passwords = [generate_password() for _ in users]
    for user, password_hash in zip(users, await hash_passwords(passwords), strict=True):
        user.password_hash = password_hash
        user.must_change_password = True
    await revoke_devices(session, DeviceSession.user_id.in_([user.id for user in users]))
    await send_admin_notices(session, ADMIN_RESET_NOTICE, users)

    batch = await build_card_batch(session, org_id, users, passwords)

    async def end_lockouts(resources: Resources) -> None:
        for user in users:
            await clear_login_attempts(resources.redis, batch.club_code, user.login_id)

    run_after_commit(session, end_lockouts)
    return batch
