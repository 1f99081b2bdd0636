from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.groups.service import select_instructor_ids
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent


async def publish_to_instructors(
    session: AsyncSession, event_type: EventType, learner_id: UUID, record_id: UUID | None = None
) -> None:
    """Send an event to the current instructors of `learner_id`, and to no peer."""
    event = RealtimeEvent(type=event_type, record_id=record_id)
    publish_event(session, event, await session.scalars(select_instructor_ids([learner_id])))
