import io

import av
import pytest
from PIL import Image

from tests.support.api import get_error
from tests.support.media import (
    create_upload,
    encode_audio,
    encode_video,
    list_file_names,
    patch_chunk,
    upload_media,
)


async def send_file(account, data, kind="video"):
    """The declared duration is always 2 s."""
    return await patch_chunk(account, await create_upload(account, data, kind), data)


async def upload_and_download(account, data, path_suffix=""):
    response = await account.client.get(f"/media/{await upload_media(account, data)}{path_suffix}")
    return io.BytesIO(response.raise_for_status().content)


async def test_recorder_overshoot_is_accepted(learner):
    assert (await send_file(learner, encode_video(60.2))).status_code == 204


async def test_video_longer_than_declared_is_refused(learner):
    assert get_error(await send_file(learner, encode_video(62))) == (413, "media_too_long")


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(180, 204), (182, 413)])
async def test_audio_is_limited_to_three_minutes(learner, duration_sec, expected_status):
    response = await send_file(learner, encode_audio(duration_sec), "audio")

    assert response.status_code == expected_status


async def test_refused_file_is_deleted(learner, settings):
    await send_file(learner, encode_video(62))

    assert list_file_names(settings) == []


@pytest.mark.parametrize(
    ("data", "kind"),
    [
        pytest.param(b"This is not a video.", "video", id="text"),
        pytest.param(encode_video()[:600], "video", id="truncated"),
        pytest.param(encode_video(container="matroska"), "video", id="matroska"),
        pytest.param(encode_video(codec="mpeg4"), "video", id="mpeg4"),
        pytest.param(encode_audio(), "video", id="audio-as-video"),
        pytest.param(encode_video(), "audio", id="video-as-audio"),
    ],
)
async def test_unsupported_file_is_refused(learner, data, kind):
    assert get_error(await send_file(learner, data, kind)) == (415, "unsupported_media")


async def test_hevc_in_mov_is_served_with_the_tag_that_ios_plays(learner):
    clip = await upload_and_download(learner, encode_video(codec="libx265", container="mov"))

    with av.open(clip) as container:
        assert container.streams.video[0].cctx.codec_tag == "hvc1"


async def test_location_is_removed(learner):
    with av.open(await upload_and_download(learner, encode_video())) as container:
        assert "location" not in container.metadata


async def test_index_precedes_the_media_data(learner):
    clip = (await upload_and_download(learner, encode_video())).getvalue()

    assert clip.index(b"moov") < clip.index(b"mdat")


async def test_rotation_is_kept(learner):
    clip = await upload_and_download(learner, encode_video(size=(1280, 720), rotation=-90))

    with av.open(clip) as container:
        assert next(container.decode(video=0)).rotation == -90


async def test_poster_of_a_rotated_video_is_upright(learner):
    video = encode_video(size=(1280, 720), rotation=-90)

    poster = Image.open(await upload_and_download(learner, video, "/poster"))

    assert poster.size == (360, 640)
    # A clockwise quarter turn moves the red, left half to the top.
    assert poster.getpixel((180, 100)) == pytest.approx((255, 0, 0), abs=30)
