from dev.server.processes import wait_until
from kotsu.media.storage import get_media_paths
from tests.faults.clips import VIDEO, is_clip_intact, resume_upload
from tests.support.api import delete_record
from tests.support.media import create_video_record, list_file_names, post_media, upload_media


async def wait_for_queued_tasks(account, settings):
    """The worker runs tasks in order, so a new poster follows every earlier task."""
    media_id = await upload_media(account)
    await wait_until(get_media_paths(settings, account.id, media_id).poster.exists)


async def test_video_plays_while_no_worker_runs(learner):
    _, media_id = await create_video_record(learner)

    assert await is_clip_intact(learner, media_id)


async def test_tasks_queued_without_a_worker_run_when_it_starts(learner, worker_process, settings):
    deleted_record, _ = await create_video_record(learner)
    await delete_record(learner, deleted_record)
    _, media_id = await create_video_record(learner)

    await worker_process.start()

    await wait_until(get_media_paths(settings, learner.id, media_id).poster.exists)
    assert list_file_names(settings) == ["clip.mp4", "poster.jpg"]


async def test_deletion_delayed_by_an_outage_keeps_a_clip_that_was_uploaded_again(
    learner, worker_process, settings
):
    await worker_process.start()
    record, media_id = await create_video_record(learner)
    await wait_for_queued_tasks(learner, settings)

    async with worker_process.simulate_outage():
        await delete_record(learner, record)
        await post_media(learner, id=media_id, sizeBytes=len(VIDEO))
        await resume_upload(learner, media_id)

    await wait_for_queued_tasks(learner, settings)
    assert await is_clip_intact(learner, media_id)
