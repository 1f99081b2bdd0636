"""Evaluations and achieved skills for the demo club. Each learner's latest record awaits one."""

from datetime import timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.demo.records import DemoRecord
from kotsu.achievements.schemas import Achievement
from kotsu.achievements.service import create_achievements
from kotsu.dates import get_utc_now
from kotsu.evaluations.schemas import SaveEvaluationRequest
from kotsu.evaluations.service import save_evaluation
from kotsu.notifications.models import Notification
from kotsu.skills.models import Skill
from kotsu.users.models import User

ADVICE_BY_SKILL_ID = {
    "mat-forward-roll": "Lovely round back. Now reach forward as your feet land.",
    "mat-cartwheel": "Good rhythm. Look between your hands and stretch your knees.",
    "vault-straddle": "Strong run-up. Put your hands near the far end and push it away.",
    "bar-pullover": "Your kick is much higher now. Keep your chin in until your hips touch.",
}
EVALUATION_DELAY = timedelta(hours=2)
UNREAD_DURATION = timedelta(days=2)


async def evaluate_record(
    session: AsyncSession, instructor: User, record: DemoRecord, rating: int
) -> None:
    """The top rating marks the skill as achieved; the next marks its preparatory skills."""
    skill = await session.get_one(Skill, record.request.skill_id)
    request = SaveEvaluationRequest(
        record_id=record.id,
        rating=rating,
        advice=ADVICE_BY_SKILL_ID[skill.id],
        should_mark_achieved=rating == 5,
    )
    await save_evaluation(session, instructor.id, uuid4(), request)
    if rating >= 4 and skill.preparatory_skill_ids:
        achievements = [
            Achievement(learner_id=record.owner.id, skill_id=skill_id)
            for skill_id in skill.preparatory_skill_ids
        ]
        await create_achievements(session, instructor.id, achievements)


async def create_evaluations(
    session: AsyncSession, instructor: User, records: list[DemoRecord], random: Random
) -> None:
    chronological_records = sorted(records, key=lambda record: record.request.practiced_at)
    latest_records = {record.owner.id: record for record in chronological_records}
    for record in chronological_records:
        if record is not latest_records[record.owner.id]:
            rating = random.choice([3, record.request.self_rating or 3])
            with time_machine.travel((record.request.practiced_at + EVALUATION_DELAY).timestamp()):
                await evaluate_record(session, instructor, record, rating)
    await session.execute(
        update(Notification)
        .filter_by(actor_id=instructor.id)
        .where(Notification.created_at < get_utc_now() - UNREAD_DURATION)
        .values(read_at=Notification.created_at)
    )
