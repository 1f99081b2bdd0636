"""Applies a record's visibility to its shares."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.service import select_group_ids, select_member_ids
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.records.events import publish_to_readers
from kotsu.records.models import FeelRecord, RecordShare, Visibility


async def replace_shares(
    session: AsyncSession, record: FeelRecord, shares: list[RecordShare]
) -> None:
    """Set the shares of `record`, and publish events to the groups that gain or lose it."""
    previous_group_ids = {share.group_id for share in record.shares}
    group_ids = {share.group_id for share in shares}
    record.shares = shares
    if group_ids - previous_group_ids:
        await publish_to_readers(session, EventType.RECORD_SHARED, record.id)
    if removed_group_ids := previous_group_ids - group_ids:
        # The recipients may no longer see the record, so the event does not name it.
        event = RealtimeEvent(type=EventType.RECORD_UNSHARED)
        publish_event(session, event, await session.scalars(select_member_ids(removed_group_ids)))


async def apply_visibility(
    session: AsyncSession,
    record: FeelRecord,
    visibility: Visibility,
    requested_group_ids: list[UUID] | None,
) -> None:
    """Share with the owner's current groups, limited to `requested_group_ids` if given.

    A record that is already shared gains no group, so next year's class never sees it.
    """

    def is_requested(group_id: UUID) -> bool:
        return requested_group_ids is None or group_id in requested_group_ids

    if visibility is Visibility.PRIVATE:
        shares = []
    elif record.visibility is Visibility.GROUP:
        shares = [share for share in record.shares if is_requested(share.group_id)]
    else:
        # Locked, so that a concurrent removal cannot delete a membership that a share references.
        owner_group_ids = await session.scalars(
            select_group_ids(record.user_id).with_for_update(read=True, key_share=True)
        )
        shares = [
            RecordShare(group_id=group_id, owner_id=record.user_id)
            for group_id in owner_group_ids
            if is_requested(group_id)
        ]
    record.visibility = visibility
    await replace_shares(session, record, shares)
