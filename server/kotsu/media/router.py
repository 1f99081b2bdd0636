from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from kotsu.auth.dependencies import CurrentUser
from kotsu.auth.tokens import encode_token
from kotsu.dependencies import AppSettings, DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.media.dependencies import PlaybackClaims, RequestedAsset
from kotsu.media.schemas import PlaybackUrl
from kotsu.media.service import get_readable_asset
from kotsu.media.storage import get_media_paths
from kotsu.media.upload_router import router as upload_router

router = APIRouter(tags=["media"])
router.include_router(upload_router)


def build_file_response(path: Path, content_type: str) -> FileResponse:
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, f"Media {path.parent.name} has no {path.name}")
    # An HTTP cache on a shared device would outlive the sign-in and the record's visibility.
    return FileResponse(path, media_type=content_type, headers={"Cache-Control": "no-store"})


@router.get(
    "/media/{media_id}",
    response_class=FileResponse,
    responses={200: {"content": {"video/mp4": {}, "audio/mp4": {}}}, 206: {}},
)
@router.head("/media/{media_id}", include_in_schema=False)
async def stream_media(settings: AppSettings, asset: RequestedAsset) -> FileResponse:
    """Stream the clip as MP4, with Range support."""
    paths = get_media_paths(settings, asset.owner_id, asset.id)
    return build_file_response(paths.clip, f"{asset.kind}/mp4")


@router.get(
    "/media/{media_id}/poster",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_poster(settings: AppSettings, asset: RequestedAsset) -> FileResponse:
    """Answer 404 until the worker has extracted the poster."""
    paths = get_media_paths(settings, asset.owner_id, asset.id)
    return build_file_response(paths.poster, "image/jpeg")


@router.get("/media/{media_id}/url")
async def get_playback_url(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, media_id: UUID
) -> PlaybackUrl:
    await get_readable_asset(session, user.id, media_id)
    claims = PlaybackClaims(
        user_id=user.id, device_session_id=user.device_session_id, media_id=media_id
    )
    return PlaybackUrl(url=f"/media/{media_id}?token={encode_token(claims, settings)}")
