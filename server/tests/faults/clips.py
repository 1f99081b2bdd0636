import io

import av

from tests.support.media import encode_video, get_offset, patch_chunk

VIDEO = encode_video()


def decode_frames(data):
    with av.open(io.BytesIO(data)) as container:
        return [frame.to_image().tobytes() for frame in container.decode(video=0)]


async def resume_upload(account, media_id):
    """Send the rest of `VIDEO`. Return the offset at which the upload resumed."""
    offset = await get_offset(account, media_id)
    (await patch_chunk(account, media_id, VIDEO[offset:], offset)).raise_for_status()
    return offset


async def is_clip_intact(account, media_id):
    response = await account.client.get(f"/media/{media_id}")
    return decode_frames(response.raise_for_status().content) == decode_frames(VIDEO)
