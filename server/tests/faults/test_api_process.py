import asyncio

import httpx
import pytest

from dev.server.processes import wait_until
from kotsu.media.storage import get_media_paths
from tests.faults.clips import VIDEO, is_clip_intact, resume_upload
from tests.faults.locks import open_blocked_save
from tests.support.api import build_record, create_record, get_json, put_record
from tests.support.media import create_upload, patch_chunk


async def test_upload_resumes_after_the_api_is_killed_in_mid_chunk(
    remote_learner, api_process, settings
):
    media_id = await create_upload(remote_learner, VIDEO)
    upload_path = get_media_paths(settings, remote_learner.id, media_id).upload

    async def generate_body():
        yield VIDEO[:500]
        await wait_until(lambda: upload_path.exists() and upload_path.stat().st_size == 500)
        await asyncio.to_thread(api_process.stop)
        yield VIDEO[500:]

    with pytest.raises(httpx.TransportError):
        await patch_chunk(remote_learner, media_id, generate_body())
    await api_process.start()

    assert await resume_upload(remote_learner, media_id) == 500
    assert await is_clip_intact(remote_learner, media_id)


async def test_abandoned_save_does_not_share_a_private_record(remote_learner, engine):
    record = build_record(visibility="private")
    await put_record(remote_learner, record)

    stale_record = record | {"visibility": "group"}
    async with open_blocked_save(engine, remote_learner, stale_record) as request:
        request.cancel()
        await asyncio.wait([request])
    # Waits for the user's lock, and so for the end of the abandoned transaction.
    await create_record(remote_learner)

    assert (await get_json(remote_learner, f"/records/{record['id']}"))["visibility"] == "private"
