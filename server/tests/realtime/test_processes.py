"""Sockets connect to a second API process. Requests go to this one. They share a real Redis."""

import os
import subprocess
import sys
from contextlib import ExitStack

import pytest
from redis.asyncio import Redis

from tests.support.comments import create_comment, post_comment, share_record
from tests.support.sockets import receive_event, wait_for_close_code, wait_until_listening


@pytest.fixture
def start_server():
    with ExitStack() as stack:

        def start_process(command, environment):
            process = stack.enter_context(subprocess.Popen(command, env=os.environ | environment))
            stack.callback(process.terminate)
            return process

        async def start_and_wait(socket_path, command, **environment):
            process = start_process(command, environment)
            await wait_until_listening(socket_path)
            return process

        yield start_and_wait


@pytest.fixture
def redis_path(socket_directory):
    return f"{socket_directory}/redis.sock"


@pytest.fixture
def start_redis(redis_path, start_server):
    command = ["redis-server", "--port", "0", "--unixsocket", redis_path, "--save", ""]
    return lambda: start_server(redis_path, command)


@pytest.fixture
async def redis_process(start_redis):
    return await start_redis()


@pytest.fixture
async def redis(redis_path, redis_process):
    async with Redis(unix_socket_path=redis_path) as client:
        yield client


@pytest.fixture
async def api_socket_path(settings, socket_directory, redis_path, redis_process, start_server):
    path = f"{socket_directory}/api.sock"
    await start_server(
        path,
        [sys.executable, "-m", "uvicorn", "kotsu.main:app", "--uds", path],
        DATABASE_URL=settings.database_url,
        REDIS_URL=f"unix://{redis_path}",
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MEDIA_ROOT=str(settings.media_root),
    )
    return path


def stop_process(process):
    process.terminate()
    process.wait()


async def test_event_reaches_a_client_of_another_process(learner, peer, connect_account):
    socket = await connect_account(peer)

    record = await share_record(learner)

    event = await receive_event(socket)
    assert (event["type"], event["recordId"]) == ("record.shared", record["id"])


async def test_writes_succeed_while_redis_is_down(learner, peer, redis_process):
    stop_process(redis_process)

    assert (await post_comment(peer, await share_record(learner))).status_code == 201


async def test_events_resume_after_a_redis_restart(
    learner, peer, connect_account, redis_process, start_redis
):
    record = await share_record(learner)
    old_socket = await connect_account(learner)
    stop_process(redis_process)
    assert await wait_for_close_code(old_socket) == 1013

    await start_redis()
    socket = await connect_account(learner)
    await create_comment(peer, record)

    assert (await receive_event(socket))["type"] == "comment.created"
