"""Merges submitted entries into a record."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.media.models import MediaAsset
from kotsu.media.service import delete_assets, get_attachable_asset
from kotsu.records.models import FeelRecord, RecordEntry
from kotsu.records.schemas import MAX_ENTRY_COUNT, EntryInput


async def reject_foreign_entry_ids(
    session: AsyncSession, record_id: UUID, entry_ids: list[UUID]
) -> None:
    foreign_id = await session.scalar(
        select(RecordEntry.id).where(
            RecordEntry.id.in_(entry_ids), RecordEntry.record_id != record_id
        )
    )
    if foreign_id is not None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Entry id {foreign_id} belongs to another record")


def get_media_ids(record: FeelRecord) -> set[UUID]:
    return {entry.media_id for entry in record.entries if entry.media_id}


async def delete_media(session: AsyncSession, media_ids: set[UUID]) -> None:
    if media_ids:
        await delete_assets(session, MediaAsset.id.in_(media_ids))


async def apply_entry_input(
    session: AsyncSession, owner_id: UUID, entry: RecordEntry, entry_input: EntryInput
) -> None:
    if entry_input.media_id is None:
        entry.duration_sec = None
    elif (entry.media_id, entry.kind) != (entry_input.media_id, entry_input.kind):
        asset = await get_attachable_asset(
            session, owner_id, entry_input.media_id, entry_input.kind
        )
        entry.duration_sec = asset.duration_sec
    entry.phase = entry_input.phase
    entry.kind = entry_input.kind
    entry.text = entry_input.text
    entry.media_id = entry_input.media_id


async def merge_entries(
    session: AsyncSession,
    record: FeelRecord,
    inputs: Sequence[EntryInput],
    removed_ids: Collection[UUID],
) -> None:
    """Stored entries that are in neither `inputs` nor `removed_ids` are kept."""
    await reject_foreign_entry_ids(session, record.id, [entry.id for entry in inputs])

    previous_media_ids = get_media_ids(record)
    entries_by_id = {entry.id: entry for entry in record.entries}
    for entry_input in inputs:
        entry = entries_by_id.setdefault(entry_input.id, RecordEntry(id=entry_input.id))
        await apply_entry_input(session, record.user_id, entry, entry_input)

    merged_entries = [entry for entry in entries_by_id.values() if entry.id not in removed_ids]
    if not 1 <= len(merged_entries) <= MAX_ENTRY_COUNT:
        detail = f"A record needs 1 to {MAX_ENTRY_COUNT} entries, not {len(merged_entries)}"
        raise ApiError(ErrorCode.INVALID_ENTRY_COUNT, detail)
    for index, entry in enumerate(merged_entries):
        entry.order_index = index
    record.entries = merged_entries
    await delete_media(session, previous_media_ids - get_media_ids(record))
