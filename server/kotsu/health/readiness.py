"""The checks that an API process must pass before it receives traffic."""

import asyncio
import logging
import os
from collections.abc import Awaitable, Callable

from sqlalchemy import exists, select

from kotsu.resources import Resources
from kotsu.terms.models import TermsDocument

CHECK_TIMEOUT_SEC = 3

logger = logging.getLogger(__name__)


async def check_database(resources: Resources) -> bool:
    """True if PostgreSQL answers and the content is loaded, without which consent is skipped."""
    async with resources.engine.connect() as connection:
        return bool(await connection.scalar(select(exists().where(TermsDocument.is_current))))


async def check_redis(resources: Resources) -> bool:
    return bool(await resources.redis.ping())


async def check_media_root(resources: Resources) -> bool:
    return await asyncio.to_thread(os.access, resources.settings.media_root, os.W_OK)


CHECK_BY_NAME: dict[str, Callable[[Resources], Awaitable[bool]]] = {
    "database": check_database,
    "redis": check_redis,
    "media": check_media_root,
}


async def run_check(name: str, resources: Resources) -> bool:
    try:
        return await asyncio.wait_for(CHECK_BY_NAME[name](resources), CHECK_TIMEOUT_SEC)
    except Exception as error:
        logger.warning("The readiness check %s raised %s", name, type(error).__name__)
        return False


async def list_failed_checks(resources: Resources) -> list[str]:
    return [name for name in CHECK_BY_NAME if not await run_check(name, resources)]
