"""Sockets connect to a second API process. Requests go to this one. They share a real Redis."""

import pytest
from redis.asyncio import Redis

from dev.server.processes import create_api_process, create_redis_process
from tests.support.comments import create_comment, post_comment, share_record
from tests.support.sockets import receive_event, wait_for_close_code


@pytest.fixture
def redis_path(socket_directory):
    return f"{socket_directory}/redis.sock"


@pytest.fixture
def settings(settings, redis_path):
    settings.redis_url = f"unix://{redis_path}"
    return settings


@pytest.fixture
async def redis_process(redis_path):
    with create_redis_process(redis_path) as process:
        await process.start()
        yield process


@pytest.fixture
async def redis(settings, redis_process):
    async with Redis.from_url(settings.redis_url) as client:
        yield client


@pytest.fixture
async def api_socket_path(settings, socket_directory, redis_process):
    path = f"{socket_directory}/api.sock"
    with create_api_process(settings, path) as process:
        await process.start()
        yield path


async def test_event_reaches_a_client_of_another_process(learner, peer, connect_account):
    socket = await connect_account(peer)

    record = await share_record(learner)

    event = await receive_event(socket)
    assert (event["type"], event["recordId"]) == ("record.shared", record["id"])


async def test_writes_succeed_while_redis_is_down(learner, peer, redis_process):
    redis_process.stop()

    assert (await post_comment(peer, await share_record(learner))).status_code == 201


async def test_events_resume_after_a_redis_restart(learner, peer, connect_account, redis_process):
    record = await share_record(learner)
    old_socket = await connect_account(learner)
    redis_process.stop()
    assert await wait_for_close_code(old_socket) == 1013

    await redis_process.start()
    socket = await connect_account(learner)
    await create_comment(peer, record)

    assert (await receive_event(socket))["type"] == "comment.created"
