from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.models import Membership
from kotsu.groups.service import select_group_ids, select_member_ids
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent


async def publish_to_instructors(
    session: AsyncSession, event_type: EventType, learner_id: UUID, record_id: UUID | None = None
) -> None:
    """Send an event to the current instructors of `learner_id`, and to no peer."""
    instructor_ids = select_member_ids(select_group_ids(learner_id)).where(Membership.is_instructor)
    event = RealtimeEvent(type=event_type, record_id=record_id)
    publish_event(session, event, await session.scalars(instructor_ids))
