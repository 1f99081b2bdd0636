"""Who may read and attach media, and its deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.media.models import MediaAsset, UploadState
from kotsu.media.tasks import delete_media_files
from kotsu.records.models import FeelRecord, RecordEntry
from kotsu.records.visibility import build_readable_condition
from kotsu.transactions import enqueue_after_commit


async def get_readable_asset(session: AsyncSession, viewer_id: UUID, media_id: UUID) -> MediaAsset:
    is_in_readable_record = exists().where(
        RecordEntry.media_id == media_id,
        FeelRecord.id == RecordEntry.record_id,
        build_readable_condition(viewer_id),
    )
    asset = await session.scalar(
        select(MediaAsset).where(
            MediaAsset.id == media_id,
            MediaAsset.upload_state == UploadState.DONE,
            or_(MediaAsset.owner_id == viewer_id, is_in_readable_record),
        )
    )
    if asset is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Media {media_id} not found")
    return asset


async def get_attachable_asset(
    session: AsyncSession, owner_id: UUID, media_id: UUID, kind: str
) -> MediaAsset:
    asset = await session.scalar(
        select(MediaAsset).filter_by(
            id=media_id, owner_id=owner_id, kind=kind, upload_state=UploadState.DONE
        )
    )
    if asset is None:
        detail = f"mediaId {media_id} is not a completed {kind} upload of user {owner_id}"
        raise ApiError(ErrorCode.MEDIA_NOT_UPLOADED, detail)
    if await session.scalar(select(exists().where(RecordEntry.media_id == media_id))):
        raise ApiError(ErrorCode.ID_CONFLICT, f"mediaId {media_id} belongs to another entry")
    return asset


async def delete_assets(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching assets, which no entry may use, and after the commit their files."""
    deleted_rows = await session.execute(
        delete(MediaAsset).where(*conditions).returning(MediaAsset.owner_id, MediaAsset.id)
    )
    for owner_id, media_id in deleted_rows:
        enqueue_after_commit(session, delete_media_files, str(owner_id), str(media_id))
