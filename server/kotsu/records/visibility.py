"""Who may read a record. Every route that exposes record data uses this module."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, exists, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.service import (
    select_group_ids,
    select_instructed_learner_ids,
    select_instructor_ids,
    select_member_ids,
)
from kotsu.records.models import FeelRecord, RecordShare
from kotsu.rows import IdParameter


def build_owner_or_instructor_condition(viewer_id: IdParameter) -> ColumnElement[bool]:
    """True for a `FeelRecord` that `viewer_id` owns or instructs the owner of."""
    return or_(
        FeelRecord.user_id == viewer_id,
        FeelRecord.user_id.in_(select_instructed_learner_ids(viewer_id)),
    )


def build_readable_condition(viewer_id: IdParameter) -> ColumnElement[bool]:
    """True for a `FeelRecord` that `viewer_id` owns, instructs the owner of, or was shared with."""
    is_shared_with_viewer = ~FeelRecord.is_hidden & (
        exists()
        .where(RecordShare.record_id == FeelRecord.id)
        .where(RecordShare.group_id.in_(select_group_ids(viewer_id)))
        .correlate(FeelRecord)
    )
    return or_(build_owner_or_instructor_condition(viewer_id), is_shared_with_viewer)


def select_shared_group_ids(record_id: UUID) -> Select[UUID]:
    """Select the groups that see `record_id`: none while an instructor hides it."""
    return select(RecordShare.group_id).join(FeelRecord).filter_by(id=record_id, is_hidden=False)


def select_reader_ids(record_id: UUID) -> CompoundSelect[UUID]:
    """Select the users for whom `build_readable_condition` is true of `record_id`."""
    owner_ids = select(FeelRecord.user_id).where(FeelRecord.id == record_id)
    return union(
        owner_ids,
        select_instructor_ids(owner_ids),
        select_member_ids(select_shared_group_ids(record_id)),
    )


async def get_readable_owner_id(session: AsyncSession, viewer_id: UUID, record_id: UUID) -> UUID:
    """Return the record's owner. Raise `not_found` if `viewer_id` may not read the record."""
    owner_id = await session.scalar(
        select(FeelRecord.user_id).where(
            FeelRecord.id == record_id, build_readable_condition(viewer_id)
        )
    )
    if owner_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} not found")
    return owner_id
