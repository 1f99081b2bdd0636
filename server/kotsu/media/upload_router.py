"""Creates uploads, and implements the tus 1.0 core protocol for them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, HTTPException, Request, Response
from starlette.requests import ClientDisconnect

from kotsu.auth.dependencies import CurrentLearner
from kotsu.dependencies import AppSettings, DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.media import uploads
from kotsu.media.limits import MAX_SIZE_BYTES_BY_KIND
from kotsu.media.models import MediaAsset, UploadState
from kotsu.media.schemas import CreateMediaRequest, UploadTarget
from kotsu.media.storage import get_media_paths

TUS_VERSION = "1.0.0"
CHUNK_CONTENT_TYPE = "application/offset+octet-stream"
UPLOAD_PATH = "/media/{media_id}/upload"


async def require_tus_version(
    tus_resumable: Annotated[str, Header(include_in_schema=False)] = TUS_VERSION,
) -> None:
    if tus_resumable != TUS_VERSION:
        detail = f"Tus-Resumable {tus_resumable!r} is not {TUS_VERSION}"
        raise HTTPException(412, detail, {"Tus-Version": TUS_VERSION})


router = APIRouter(
    dependencies=[Depends(require_tus_version)], max_body_size=max(MAX_SIZE_BYTES_BY_KIND.values())
)


def build_offset_response(status_code: int, asset: MediaAsset, offset: int) -> Response:
    headers = {
        "Tus-Resumable": TUS_VERSION,
        "Upload-Offset": str(offset),
        "Upload-Length": str(asset.size_bytes),
        "Cache-Control": "no-store",
    }
    return Response(status_code=status_code, headers=headers)


@router.post("/media", status_code=201)
async def create_media(
    session: DatabaseSession, user: CurrentLearner, body: CreateMediaRequest
) -> UploadTarget:
    await uploads.create_upload(session, user.id, body)
    return UploadTarget(upload_url=UPLOAD_PATH.format(media_id=body.id))


@router.head(UPLOAD_PATH, include_in_schema=False)
async def get_upload_offset(
    session: DatabaseSession, settings: AppSettings, user: CurrentLearner, media_id: UUID
) -> Response:
    asset = await uploads.lock_own_asset(session, user.id, media_id)
    paths = get_media_paths(settings, user.id, media_id)
    return build_offset_response(200, asset, uploads.get_upload_offset(asset, paths))


@router.patch(UPLOAD_PATH, include_in_schema=False)
async def upload_chunk(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentLearner,
    request: Request,
    media_id: UUID,
    upload_offset: Annotated[int, Header(ge=0)],
) -> Response:
    asset = await uploads.lock_own_asset(session, user.id, media_id)
    paths = get_media_paths(settings, user.id, media_id)
    if request.headers.get("Content-Type") != CHUNK_CONTENT_TYPE:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, f"Content-Type must be {CHUNK_CONTENT_TYPE}")
    offset = uploads.get_upload_offset(asset, paths)
    if upload_offset != offset:
        detail = f"Upload-Offset is {upload_offset}, but the stored offset is {offset}"
        raise ApiError(ErrorCode.UPLOAD_OFFSET_MISMATCH, detail)
    if asset.upload_state is UploadState.DONE:
        return build_offset_response(204, asset, offset)

    # Releases the row lock and the connection while the body arrives.
    await session.commit()
    try:
        offset = await uploads.write_chunk(asset, paths, offset, request.stream())
        if offset == asset.size_bytes:
            await uploads.complete_upload(session, asset, paths)
    except ClientDisconnect as error:
        raise ApiError(ErrorCode.BAD_REQUEST, "The client disconnected during the body") from error
    except FileNotFoundError as error:
        detail = f"A concurrent request completed or discarded upload {media_id}"
        raise ApiError(ErrorCode.UPLOAD_OFFSET_MISMATCH, detail) from error
    return build_offset_response(204, asset, offset)
