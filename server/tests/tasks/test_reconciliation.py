from unittest.mock import patch
from uuid import uuid4

from kotsu.media.reconciliation import reconcile_media_files
from kotsu.media.storage import get_media_paths
from tests.support.api import delete_record
from tests.support.media import create_video_record, list_file_names


def simulate_broker_outage(resources):
    return patch.object(resources.task_queue, "enqueue_task", side_effect=ConnectionError)


async def test_lost_poster_task_is_repeated(learner, resources):
    with simulate_broker_outage(resources):
        await create_video_record(learner)

    await reconcile_media_files(resources)

    assert list_file_names(resources.settings) == ["clip.mp4", "poster.jpg"]


async def test_lost_deletion_task_is_repeated(learner, resources):
    record, _ = await create_video_record(learner)
    with simulate_broker_outage(resources):
        await delete_record(learner, record)

    await reconcile_media_files(resources)

    assert list_file_names(resources.settings) == []


async def test_directory_of_an_unknown_user_is_kept(learner, resources):
    directory = get_media_paths(resources.settings, uuid4(), uuid4()).directory
    directory.mkdir(parents=True)

    await reconcile_media_files(resources)

    assert directory.exists()
