"""FastAPI dependencies for the resources that `create_app` receives."""

from collections.abc import AsyncIterator
from typing import Annotated, cast
from zoneinfo import ZoneInfo, available_timezones

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.resources import Resources
from kotsu.settings import Settings
from kotsu.transactions import open_unit_of_work

TIME_ZONE_NAMES = available_timezones()


def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a session in one transaction, except for a GET request, which must not write.

    Under READ COMMITTED a transaction changes no read, and it costs two round trips.
    """
    resources = get_resources(request)
    is_read = request.method == "GET"
    context = AsyncSession(resources.autocommit_engine) if is_read else open_unit_of_work(resources)
    async with context as session:
        yield session


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_resources(connection).settings


async def get_redis(connection: HTTPConnection) -> Redis:
    return get_resources(connection).redis


async def parse_time_zone(name: Annotated[str, Header(alias="Time-Zone")] = "UTC") -> ZoneInfo:
    if name not in TIME_ZONE_NAMES:
        raise ApiError(ErrorCode.VALIDATION_FAILED, f"Time-Zone {name!r} is not an IANA zone")
    return ZoneInfo(name)


# The "function" scope commits and releases the connection before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
AppSettings = Annotated[Settings, Depends(get_settings)]
RedisClient = Annotated[Redis, Depends(get_redis)]
ClientTimeZone = Annotated[ZoneInfo, Depends(parse_time_zone)]
