import asyncio
import tracemalloc
from contextlib import asynccontextmanager

import pytest

from kotsu.media.storage import get_media_paths
from tests.support.api import get_error
from tests.support.media import (
    create_upload,
    encode_video,
    get_offset,
    patch_chunk,
    post_media,
    upload_media,
)

VIDEO = encode_video()


@pytest.fixture
async def media_id(learner):
    return await create_upload(learner, VIDEO)


async def download_clip(account, media_id):
    return (await account.client.get(f"/media/{media_id}")).raise_for_status().content


@asynccontextmanager
async def open_stalled_request(account, media_id):
    """Send 100 bytes, stall for the duration of the block, then send 100 more."""
    stalled, resumed = asyncio.Event(), asyncio.Event()

    async def generate_body():
        yield VIDEO[:100]
        stalled.set()
        await resumed.wait()
        yield VIDEO[100:200]

    request = asyncio.create_task(patch_chunk(account, media_id, generate_body()))
    await stalled.wait()
    try:
        yield
    finally:
        resumed.set()
        await request


async def test_repeated_creation_keeps_the_offset(learner, media_id):
    await patch_chunk(learner, media_id, VIDEO[:100])

    await post_media(learner, id=media_id, sizeBytes=len(VIDEO))

    assert await get_offset(learner, media_id) == 100


async def test_resent_chunk_is_refused(learner, media_id):
    await patch_chunk(learner, media_id, VIDEO[:100])

    response = await patch_chunk(learner, media_id, VIDEO[:100])

    assert get_error(response) == (409, "upload_offset_mismatch")


async def test_bytes_of_an_unfinished_chunk_are_kept(learner, media_id):
    async with open_stalled_request(learner, media_id):
        assert await get_offset(learner, media_id) == 100


async def test_no_connection_is_held_while_the_body_arrives(learner, media_id, engine):
    async with open_stalled_request(learner, media_id):
        assert engine.pool.checkedout() == 0


async def test_stalled_request_that_overlaps_its_retry_leaves_the_file_intact(learner, media_id):
    async with open_stalled_request(learner, media_id):
        await patch_chunk(learner, media_id, VIDEO[100:500], offset=100)

    await patch_chunk(learner, media_id, VIDEO[500:], offset=500)

    expected_clip = await download_clip(learner, await upload_media(learner, VIDEO))
    assert await download_clip(learner, media_id) == expected_clip


async def test_last_chunk_that_its_retry_overtakes_is_a_retryable_conflict(learner, media_id):
    async def generate_body():
        await patch_chunk(learner, media_id, VIDEO)
        yield VIDEO

    response = await patch_chunk(learner, media_id, generate_body())

    assert get_error(response) == (409, "upload_offset_mismatch")
    assert await get_offset(learner, media_id) == len(VIDEO)


async def test_completed_upload_reports_its_full_length(learner):
    assert await get_offset(learner, await upload_media(learner, VIDEO)) == len(VIDEO)


async def test_upload_completes_after_a_crash_before_its_check(learner, media_id, settings):
    await patch_chunk(learner, media_id, VIDEO[:100])
    get_media_paths(settings, learner.id, media_id).upload.write_bytes(VIDEO)

    offset = await get_offset(learner, media_id)
    await patch_chunk(learner, media_id, VIDEO[offset:], offset)

    assert (await learner.client.get(f"/media/{media_id}")).status_code == 200


async def test_memory_stays_bounded_during_a_large_chunk(learner):
    response = await post_media(learner, sizeBytes=100_000_000)
    media_id = response.json()["uploadUrl"].split("/")[2]

    async def generate_body():
        for _ in range(200):
            yield bytes(250_000)

    tracemalloc.start()
    response = await patch_chunk(learner, media_id, generate_body())
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.headers["Upload-Offset"] == "50000000"
    assert peak_bytes < 5_000_000


async def test_bytes_beyond_the_declared_size_are_refused(learner, media_id):
    response = await patch_chunk(learner, media_id, VIDEO + b"x")

    assert get_error(response) == (413, "media_too_large")


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"durationSec": 62}, (413, "media_too_long")),
        ({"kind": "audio", "durationSec": 182}, (413, "media_too_long")),
        ({"sizeBytes": 100_000_001}, (413, "media_too_large")),
        ({"kind": "audio", "sizeBytes": 10_000_001}, (413, "media_too_large")),
        ({"sizeBytes": 0}, (422, "validation_failed")),
    ],
)
async def test_declaration_outside_the_limits_is_refused(learner, overrides, expected_error):
    assert get_error(await post_media(learner, **overrides)) == expected_error


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [({"Content-Type": "video/mp4"}, 415), ({"Tus-Resumable": "0.2.2"}, 412)],
)
async def test_chunk_that_violates_tus_is_refused(learner, media_id, headers, expected_status):
    response = await patch_chunk(learner, media_id, VIDEO, headers=headers)

    assert response.status_code == expected_status


async def test_peer_cannot_write_to_an_upload(peer, media_id):
    assert get_error(await patch_chunk(peer, media_id, VIDEO)) == (404, "not_found")


async def test_peer_cannot_reuse_a_media_id(peer, media_id):
    response = await post_media(peer, id=media_id, sizeBytes=len(VIDEO))

    assert get_error(response) == (409, "id_conflict")
