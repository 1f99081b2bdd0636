"""Login throttling. The counter is per account, because a whole school shares one IP address."""

import hashlib

from redis.asyncio import Redis

from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier

MAX_FAILED_ATTEMPTS = 5
LOCKOUT_SEC = 60


def build_counter_key(club_code: str, login_id: str) -> str:
    account = f"{normalize_identifier(club_code)}\0{normalize_identifier(login_id)}"
    return f"kotsu:login-attempts:{hashlib.sha256(account.encode()).hexdigest()}"


async def count_login_attempt(redis: Redis, club_code: str, login_id: str) -> None:
    """Count an attempt before its password check, so that concurrent guesses are limited too."""
    key = build_counter_key(club_code, login_id)
    async with redis.pipeline() as pipeline:
        pipeline.set(key, 0, ex=LOCKOUT_SEC, nx=True)
        pipeline.incr(key)
        pipeline.ttl(key)
        _, attempt_count, remaining_sec = await pipeline.execute()
    if attempt_count > MAX_FAILED_ATTEMPTS:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"Login is locked after {MAX_FAILED_ATTEMPTS} failed attempts",
            headers={"Retry-After": str(remaining_sec)},
        )
    await redis.expire(key, LOCKOUT_SEC)


async def clear_login_attempts(redis: Redis, club_code: str, login_id: str) -> None:
    await redis.delete(build_counter_key(club_code, login_id))
