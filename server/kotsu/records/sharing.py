"""Applies a record's visibility to its shares."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.service import select_group_ids
from kotsu.records.models import FeelRecord, RecordShare, Visibility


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
        record.shares = []
    elif record.visibility is Visibility.GROUP:
        record.shares = [share for share in record.shares if is_requested(share.group_id)]
    else:
        owner_group_ids = await session.scalars(select_group_ids(record.user_id))
        record.shares = [
            RecordShare(group_id=group_id, owner_id=record.user_id)
            for group_id in owner_group_ids
            if is_requested(group_id)
        ]
    record.visibility = visibility
