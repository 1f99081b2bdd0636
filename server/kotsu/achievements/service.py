"""Marks skills as achieved, and reverts that. Only an instructor of the learner may do either."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.achievements.schemas import Achievement
from kotsu.dates import get_utc_now
from kotsu.instructors.access import lock_instructed_learners
from kotsu.notifications.models import Notification, NotificationKind
from kotsu.notifications.service import send_notification
from kotsu.progress.models import ProgressState, SkillProgress
from kotsu.progress.service import derive_state_from_records
from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.skills.service import require_skill


async def create_achievements(
    session: AsyncSession, instructor_id: UUID, achievements: list[Achievement]
) -> None:
    """A skill that is already achieved is left unchanged and causes no notification."""
    keys = {(achievement.learner_id, achievement.skill_id) for achievement in achievements}
    await lock_instructed_learners(session, instructor_id, {learner_id for learner_id, _ in keys})
    for skill_id in {skill_id for _, skill_id in keys}:
        await require_skill(session, skill_id)

    changes = {
        "state": ProgressState.ACHIEVED,
        "achieved_by": instructor_id,
        "updated_at": get_utc_now(),
    }
    changed_keys = await session.execute(
        insert(SkillProgress)
        .values(
            [{"user_id": user_id, "skill_id": skill_id, **changes} for user_id, skill_id in keys]
        )
        .on_conflict_do_update(
            index_elements=[SkillProgress.user_id, SkillProgress.skill_id],
            set_=changes,
            where=SkillProgress.state != ProgressState.ACHIEVED,
        )
        .returning(SkillProgress.user_id, SkillProgress.skill_id)
    )
    for learner_id, skill_id in changed_keys:
        notification = Notification(
            user_id=learner_id,
            kind=NotificationKind.SKILL_ACHIEVED,
            actor_id=instructor_id,
            skill_id=skill_id,
        )
        send_notification(session, notification)
        publish_event(session, RealtimeEvent(type=EventType.SKILL_ACHIEVED), [learner_id])


async def revert_achievement(
    session: AsyncSession, instructor_id: UUID, learner_id: UUID, skill_id: str
) -> None:
    """Return the skill to the state that its records give, and withdraw the notification."""
    await lock_instructed_learners(session, instructor_id, [learner_id])
    key = {"user_id": learner_id, "skill_id": skill_id}
    state = await derive_state_from_records(session, learner_id, skill_id)
    await session.execute(
        update(SkillProgress)
        .filter_by(**key, state=ProgressState.ACHIEVED)
        .values(state=state, achieved_by=None, updated_at=get_utc_now())
    )
    await session.execute(
        delete(Notification).filter_by(**key, kind=NotificationKind.SKILL_ACHIEVED)
    )
    publish_event(session, RealtimeEvent(type=EventType.SKILL_REVERTED), [learner_id])
