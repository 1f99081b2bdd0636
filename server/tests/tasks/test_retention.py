from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from kotsu.auth.models import DeviceSession
from kotsu.auth.tasks import delete_expired_device_sessions
from kotsu.media.retention import delete_abandoned_uploads
from tests.support.media import (
    create_upload,
    create_video_record,
    list_file_names,
    patch_chunk,
    upload_media,
)


async def run_after_days(task, resources, day_count):
    with time_machine.travel(timedelta(days=day_count)):
        await task(resources)


@pytest.mark.parametrize(("day_count", "expected_names"), [(13, ["upload"]), (15, [])])
async def test_unfinished_upload_is_kept_for_14_days(learner, resources, day_count, expected_names):
    await patch_chunk(learner, await create_upload(learner, bytes(100)), bytes(50))

    await run_after_days(delete_abandoned_uploads, resources, day_count)

    assert list_file_names(resources.settings) == expected_names


async def test_unattached_upload_is_deleted(learner, resources):
    media_id = await upload_media(learner)

    await run_after_days(delete_abandoned_uploads, resources, 15)

    assert (await learner.client.head(f"/media/{media_id}/upload")).status_code == 404


async def test_attached_media_is_kept(learner, resources):
    _, media_id = await create_video_record(learner)

    await run_after_days(delete_abandoned_uploads, resources, 15)

    assert (await learner.client.get(f"/media/{media_id}")).status_code == 200


@pytest.mark.parametrize(("day_count", "expected_count"), [(59, 1), (61, 0)])
async def test_device_session_is_kept_for_60_idle_days(
    club, learner, resources, day_count, expected_count
):
    await run_after_days(delete_expired_device_sessions, resources, day_count)

    result = await club.execute_statement(select(func.count(DeviceSession.id)))
    assert result.scalar() == expected_count
