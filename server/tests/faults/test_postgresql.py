import asyncio

import pytest
from websockets.asyncio.client import connect

from dev.server.databases import create_migrated_database
from dev.server.processes import HOST
from kotsu.database import create_database_engine
from tests.faults.clips import VIDEO, is_clip_intact, resume_upload
from tests.faults.cluster import open_postgresql_cluster
from tests.faults.locks import open_blocked_save
from tests.faults.ports import API_PORT
from tests.support.api import (
    build_record,
    create_record,
    get_error,
    get_points,
    list_items,
    put_record,
    refresh_tokens,
)
from tests.support.media import create_upload, patch_chunk
from tests.support.sockets import wait_for_close_code

UNAVAILABLE_ERROR = (503, "service_unavailable")


@pytest.fixture(scope="module")
async def cluster():
    async with open_postgresql_cluster() as (process, url):
        await asyncio.to_thread(create_migrated_database, url)
        yield process, url


@pytest.fixture
async def postgresql_process(cluster):
    process, _ = cluster
    await process.start()
    return process


@pytest.fixture
def database_url(cluster, postgresql_process):
    _, url = cluster
    return url


@pytest.fixture
async def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def test_every_request_during_an_outage_gets_503(learner, postgresql_process):
    await create_record(learner)

    async with postgresql_process.simulate_outage():
        responses = [
            await put_record(learner, build_record()),
            await learner.client.get("/records"),
            await refresh_tokens(learner.client, learner.refresh_token),
            await learner.client.get("/ready"),
        ]

    assert {get_error(response) for response in responses} == {UNAVAILABLE_ERROR}


async def test_socket_opened_during_an_outage_is_told_to_retry(
    learner, postgresql_process, api_process
):
    url = f"ws://{HOST}:{API_PORT}/ws?token={learner.access_token}"

    async with postgresql_process.simulate_outage(), connect(url, proxy=None) as socket:
        assert await wait_for_close_code(socket) == 1013


async def test_first_request_after_a_crash_returns_the_saved_record(learner, postgresql_process):
    record = await create_record(learner)

    postgresql_process.stop()
    await postgresql_process.start()

    assert await list_items(learner, "/records") == [record]


async def test_save_interrupted_in_mid_transaction_can_be_repeated(
    learner, postgresql_process, engine
):
    record = build_record()
    async with open_blocked_save(engine, learner, record) as request:
        postgresql_process.stop()
        assert get_error(await request) == UNAVAILABLE_ERROR

    await postgresql_process.start()

    assert (await put_record(learner, record)).status_code == 201
    assert await get_points(learner) == 10


async def test_outage_during_the_last_chunk_keeps_the_received_bytes(learner, postgresql_process):
    media_id = await create_upload(learner, VIDEO)

    async def generate_body():
        postgresql_process.stop()
        yield VIDEO

    assert get_error(await patch_chunk(learner, media_id, generate_body())) == UNAVAILABLE_ERROR
    await postgresql_process.start()

    assert await resume_upload(learner, media_id) == len(VIDEO) - 1
    assert await is_clip_intact(learner, media_id)
