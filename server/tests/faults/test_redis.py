from dev.server.processes import wait_until
from kotsu.media.reconciliation import reconcile_media_files
from kotsu.media.storage import get_media_paths
from tests.faults.clips import is_clip_intact
from tests.support.api import get_error, log_in, refresh_tokens
from tests.support.media import create_video_record, upload_media


async def test_login_during_an_outage_gets_503(learner, redis_process):
    redis_process.stop()

    assert get_error(await log_in(learner.client)) == (503, "service_unavailable")


async def test_first_login_after_a_restart_succeeds(learner, redis_process):
    await log_in(learner.client)

    redis_process.stop()
    await redis_process.start()

    assert (await log_in(learner.client)).status_code == 200


async def test_outage_signs_nobody_out(learner, redis_process):
    redis_process.stop()

    assert (await refresh_tokens(learner.client, learner.refresh_token)).status_code == 200


async def test_video_record_is_saved_during_an_outage(learner, redis_process):
    redis_process.stop()

    _, media_id = await create_video_record(learner)

    assert await is_clip_intact(learner, media_id)


async def test_running_worker_repeats_a_task_that_an_outage_lost(
    learner, redis_process, worker_process, resources, settings
):
    await worker_process.start()
    earlier_paths = get_media_paths(settings, learner.id, await upload_media(learner))
    await wait_until(earlier_paths.poster.exists)
    async with redis_process.simulate_outage():
        media_id = await upload_media(learner)

    await resources.task_queue.enqueue_task(reconcile_media_files)

    await wait_until(get_media_paths(settings, learner.id, media_id).poster.exists)
    assert (await learner.client.get(f"/media/{media_id}/poster")).status_code == 200
