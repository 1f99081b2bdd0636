from datetime import timedelta

import pytest
import time_machine

from tests.support.api import get_error, get_json, put_record
from tests.support.media import create_video_record, upload_media


async def get_signed_url(account, media_id):
    return (await get_json(account, f"/media/{media_id}/url"))["url"]


async def test_signed_url_answers_a_range_request(learner, anonymous_client):
    url = await get_signed_url(learner, await upload_media(learner))

    response = await anonymous_client.get(url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


async def test_media_needs_authentication(learner, anonymous_client):
    response = await anonymous_client.get(f"/media/{await upload_media(learner)}")

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("path_suffix", ["", "/poster", "/url"])
@pytest.mark.parametrize(("visibility", "expected_status"), [("private", 404), ("group", 200)])
async def test_peer_access_follows_the_record(
    learner, peer, path_suffix, visibility, expected_status
):
    _, media_id = await create_video_record(learner, visibility=visibility)

    response = await peer.client.get(f"/media/{media_id}{path_suffix}")

    assert response.status_code == expected_status


async def test_another_shared_record_does_not_expose_private_media(learner, peer):
    await create_video_record(learner, visibility="group")
    _, media_id = await create_video_record(learner)

    assert get_error(await peer.client.get(f"/media/{media_id}")) == (404, "not_found")


async def test_instructor_reads_private_media(learner, instructor):
    _, media_id = await create_video_record(learner)

    assert (await instructor.client.get(f"/media/{media_id}")).status_code == 200


async def test_signed_url_stops_working_when_the_record_becomes_private(
    learner, peer, anonymous_client
):
    record, media_id = await create_video_record(learner, visibility="group")
    url = await get_signed_url(peer, media_id)

    await put_record(learner, record, visibility="private")

    assert get_error(await anonymous_client.get(url)) == (404, "not_found")


async def test_signed_url_stops_working_for_a_disabled_account(club, learner, anonymous_client):
    url = await get_signed_url(learner, await upload_media(learner))

    await club.disable_account(learner)

    assert get_error(await anonymous_client.get(url)) == (403, "account_disabled")


async def test_signed_url_expires(learner, anonymous_client):
    url = await get_signed_url(learner, await upload_media(learner))

    with time_machine.travel(timedelta(minutes=31)):
        assert get_error(await anonymous_client.get(url)) == (401, "invalid_token")


async def test_signed_url_is_bound_to_one_clip(learner, anonymous_client):
    media_id, other_media_id = await upload_media(learner), await upload_media(learner)
    url = await get_signed_url(learner, media_id)

    response = await anonymous_client.get(url.replace(media_id, other_media_id))

    assert get_error(response) == (401, "invalid_token")


async def test_model_video_is_cacheable_without_revalidation(anonymous_client):
    response = await anonymous_client.get("/content/media/bar-pullover/side.mp4")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"
