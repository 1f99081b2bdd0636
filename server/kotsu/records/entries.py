"""Merges submitted entries into a record."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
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


async def merge_entries(
    session: AsyncSession,
    record: FeelRecord,
    inputs: Sequence[EntryInput],
    removed_ids: Collection[UUID],
) -> None:
    """Stored entries that are in neither `inputs` nor `removed_ids` are kept."""
    await reject_foreign_entry_ids(session, record.id, [entry.id for entry in inputs])

    entries_by_id = {entry.id: entry for entry in record.entries}
    for entry_input in inputs:
        entry = entries_by_id.setdefault(entry_input.id, RecordEntry(id=entry_input.id))
        entry.phase = entry_input.phase
        entry.kind = entry_input.kind
        entry.text = entry_input.text

    merged_entries = [entry for entry in entries_by_id.values() if entry.id not in removed_ids]
    if not 1 <= len(merged_entries) <= MAX_ENTRY_COUNT:
        detail = f"A record needs 1 to {MAX_ENTRY_COUNT} entries, not {len(merged_entries)}"
        raise ApiError(ErrorCode.INVALID_ENTRY_COUNT, detail)
    for index, entry in enumerate(merged_entries):
        entry.order_index = index
    record.entries = merged_entries
