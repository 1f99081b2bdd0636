"""Resumable uploads. The offset is the size of the upload file, so a chunk updates no row."""

import asyncio
from collections.abc import AsyncIterable
from uuid import UUID, uuid4

import aiofiles
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.media.limits import require_allowed_duration, require_allowed_size
from kotsu.media.models import MediaAsset, MediaKind, UploadState
from kotsu.media.processing import remux_upload
from kotsu.media.schemas import CreateMediaRequest
from kotsu.media.storage import MediaPaths, flush_to_disk
from kotsu.media.tasks import extract_poster
from kotsu.transactions import enqueue_after_commit, run_after_commit


async def create_upload(
    session: AsyncSession, owner_id: UUID, request: CreateMediaRequest
) -> MediaAsset:
    """Idempotent: repeating a request keeps the bytes received so far."""
    require_allowed_duration(request.kind, request.duration_sec)
    require_allowed_size(request.kind, request.size_bytes)
    fields = {"owner_id": owner_id, **request.model_dump(exclude={"duration_sec"})}
    await session.execute(
        insert(MediaAsset)
        .values(upload_state=UploadState.UPLOADING, **fields)
        .on_conflict_do_nothing()
    )
    asset = await session.scalar(select(MediaAsset).filter_by(**fields))
    if asset is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Media id {request.id} belongs to another file")
    return asset


async def lock_own_asset(session: AsyncSession, owner_id: UUID, media_id: UUID) -> MediaAsset:
    asset = await session.get(MediaAsset, media_id, with_for_update=True, populate_existing=True)
    if asset is None or asset.owner_id != owner_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"Upload {media_id} not found")
    return asset


def get_upload_offset(asset: MediaAsset, paths: MediaPaths) -> int:
    """The last byte counts only once the file is accepted, so a crashed check is repeated."""
    if asset.upload_state is UploadState.DONE:
        return asset.size_bytes
    stored_bytes = paths.upload.stat().st_size if paths.upload.exists() else 0
    return min(stored_bytes, asset.size_bytes - 1)


async def write_chunk(
    asset: MediaAsset, paths: MediaPaths, offset: int, body: AsyncIterable[bytes]
) -> int:
    """Store `body` at `offset` as it arrives, and return the new offset.

    Writes are positional, so a timed-out request that overlaps its retry corrupts nothing.
    """
    # At a later offset, creating a file that a concurrent request deleted would pad it with zeros.
    if offset == 0:
        paths.directory.mkdir(parents=True, exist_ok=True)
        paths.upload.touch()
    async with aiofiles.open(paths.upload, "r+b") as file:
        await file.seek(offset)
        async for data in body:
            offset += len(data)
            if offset > asset.size_bytes:
                detail = f"The upload exceeds its sizeBytes of {asset.size_bytes}"
                raise ApiError(ErrorCode.MEDIA_TOO_LARGE, detail)
            await file.write(data)
            await file.flush()
    return offset


async def complete_upload(session: AsyncSession, asset: MediaAsset, paths: MediaPaths) -> None:
    """Check and remux a fully received upload. Of concurrent calls, the first one applies.

    The received bytes are kept until the file is refused or committed, so they survive an outage.
    """
    remuxed_path = paths.directory / f"{uuid4()}.tmp"
    try:
        duration_sec = await asyncio.to_thread(remux_upload, paths.upload, remuxed_path, asset.kind)
        # The app deletes its copy after the sync, so the clip must survive a power failure.
        await asyncio.to_thread(flush_to_disk, remuxed_path)
        asset = await lock_own_asset(session, asset.owner_id, asset.id)
        if asset.upload_state is UploadState.UPLOADING:
            remuxed_path.replace(paths.clip)
            await asyncio.to_thread(flush_to_disk, paths.directory)
            asset.upload_state = UploadState.DONE
            asset.duration_sec = max(1, round(duration_sec))
            if asset.kind is MediaKind.VIDEO:
                enqueue_after_commit(session, extract_poster, str(asset.owner_id), str(asset.id))
    except ApiError:
        paths.upload.unlink(missing_ok=True)
        raise
    finally:
        remuxed_path.unlink(missing_ok=True)
    run_after_commit(session, lambda _: asyncio.to_thread(paths.upload.unlink, missing_ok=True))
