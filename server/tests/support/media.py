"""Encodes small media files, and uploads them."""

import io
from fractions import Fraction
from functools import cache
from uuid import uuid4

import av
from PIL import Image

from tests.support.api import create_record

FRAME_RATE = 5
SAMPLE_RATE = 8000
LOCATION = "+35.6586+139.7454/"


@cache
def encode_video(duration_sec=2, size=(64, 36), rotation=0, codec="libx264", container="mp4"):
    """The stored frames are red on the left and blue on the right."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container) as output:
        output.metadata["location"] = LOCATION
        stream = output.add_stream(codec, FRAME_RATE, width=size[0], height=size[1])
        stream.set_display_rotation(rotation)
        for _ in range(round(duration_sec * FRAME_RATE)):
            output.mux(stream.encode(av.VideoFrame.from_image(image)))
        output.mux(stream.encode())
    return buffer.getvalue()


@cache
def encode_audio(duration_sec=2):
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="ipod") as output:
        stream = output.add_stream("aac", SAMPLE_RATE, layout="mono")
        for second in range(duration_sec):
            frame = av.AudioFrame("fltp", "mono", SAMPLE_RATE)
            frame.planes[0].update(bytes(frame.planes[0].buffer_size))
            frame.sample_rate = SAMPLE_RATE
            frame.time_base = Fraction(1, SAMPLE_RATE)
            frame.pts = second * SAMPLE_RATE
            output.mux(stream.encode(frame))
        output.mux(stream.encode())
    return buffer.getvalue()


async def post_media(account, **overrides):
    body = {"id": str(uuid4()), "kind": "video", "sizeBytes": 1000, "durationSec": 2} | overrides
    return await account.client.post("/media", json=body)


async def create_upload(account, data, kind="video"):
    """Return the media id."""
    media_id = str(uuid4())
    (await post_media(account, id=media_id, kind=kind, sizeBytes=len(data))).raise_for_status()
    return media_id


async def patch_chunk(account, media_id, content, offset=0, headers=None):
    tus_headers = {
        "Tus-Resumable": "1.0.0",
        "Upload-Offset": str(offset),
        "Content-Type": "application/offset+octet-stream",
    }
    return await account.client.patch(
        f"/media/{media_id}/upload", content=content, headers=tus_headers | (headers or {})
    )


async def get_offset(account, media_id):
    response = await account.client.head(f"/media/{media_id}/upload")
    return int(response.raise_for_status().headers["Upload-Offset"])


async def upload_media(account, data=None, kind="video"):
    """Return the media id."""
    data = data or encode_video()
    media_id = await create_upload(account, data, kind)
    (await patch_chunk(account, media_id, data)).raise_for_status()
    return media_id


def build_media_entry(media_id, kind="video", phase="attempt"):
    return {"id": str(uuid4()), "phase": phase, "kind": kind, "mediaId": media_id}


async def create_video_record(account, **overrides):
    """Return the record and its media id."""
    media_id = await upload_media(account)
    record = await create_record(account, entries=[build_media_entry(media_id)], **overrides)
    return record, media_id


def list_file_names(settings):
    return sorted(path.name for path in settings.media_root.rglob("*") if path.is_file())
