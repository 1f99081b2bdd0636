from tests.access.table import LEARNERS_ONLY, expect_access
from tests.support.api import build_record, put_record
from tests.support.media import (
    build_media_entry,
    create_upload,
    create_video_record,
    patch_chunk,
    post_media,
    upload_media,
)

PRIVATE_READERS = {"owner": 200, "instructor": 200}
SHARED_READERS = PRIVATE_READERS | {"peer": 200}
UPLOAD_DATA = bytes(1000)


async def create_media_path(owner, visibility):
    _, media_id = await create_video_record(owner, visibility=visibility)
    return f"/media/{media_id}"


@expect_access("GET /media/{media_id}", **PRIVATE_READERS)
async def stream_private_video(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "private"))


@expect_access("GET /media/{media_id}", **SHARED_READERS)
async def stream_shared_video(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "group"))


@expect_access("HEAD /media/{media_id}", **PRIVATE_READERS)
async def get_private_video_headers(club, owner, actor):
    return await actor.client.head(await create_media_path(owner, "private"))


@expect_access("GET /media/{media_id}/poster", **PRIVATE_READERS)
async def get_private_poster(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "private") + "/poster")


@expect_access("GET /media/{media_id}/poster", **SHARED_READERS)
async def get_shared_poster(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "group") + "/poster")


@expect_access("GET /media/{media_id}/url", **PRIVATE_READERS)
async def get_private_playback_url(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "private") + "/url")


@expect_access("GET /media/{media_id}/url", **SHARED_READERS)
async def get_shared_playback_url(club, owner, actor):
    return await actor.client.get(await create_media_path(owner, "group") + "/url")


@expect_access("POST /media", default=409, owner=201, **LEARNERS_ONLY)
async def resend_upload_creation(club, owner, actor):
    return await post_media(actor, id=await create_upload(owner, UPLOAD_DATA))


@expect_access("HEAD /media/{media_id}/upload", owner=200, **LEARNERS_ONLY)
async def get_upload_offset(club, owner, actor):
    return await actor.client.head(f"/media/{await create_upload(owner, UPLOAD_DATA)}/upload")


@expect_access("PATCH /media/{media_id}/upload", owner=204, **LEARNERS_ONLY)
async def upload_chunk(club, owner, actor):
    return await patch_chunk(actor, await create_upload(owner, UPLOAD_DATA), UPLOAD_DATA[:10])


@expect_access("PUT /records/{record_id}", default=422, owner=201, **LEARNERS_ONLY)
async def attach_media_to_new_record(club, owner, actor):
    entry = build_media_entry(await upload_media(owner))
    return await put_record(actor, build_record(entries=[entry]))
