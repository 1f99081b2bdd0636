"""Some weeks of practice records for the demo club."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone

from kotsu.dates import get_utc_now
from kotsu.records.models import EntryKind, Phase, TaskType, Visibility
from kotsu.records.schemas import EntryInput, SaveRecordRequest
from kotsu.records.service import save_record
from kotsu.users.models import Role, User

# Before text, after text and self-rating.
REFLECTIONS_BY_SKILL_ID = {
    "mat-forward-roll": [
        ("Look at my tummy.", "It went bump. Next time I will make my back rounder.", 2),
        ("Stay round like a ball.", "No bump! Next time, quicker heels.", 4),
        ("Stand up with no hands.", "I reached forward and popped right up.", 5),
    ],
    "mat-cartwheel": [
        ("Keep my hands on the line.", "My legs went round the side. Kick higher next time.", 2),
        ("Be big like a star.", "I felt my hips go over the top. Next time, straight knees.", 4),
        ("Say the rhythm in my head.", "Hand, hand, foot, foot. It felt light!", 5),
    ],
    "vault-straddle": [
        ("Run without slowing down.", "I sat on the end. Hands further up the box next time.", 3),
        ("Reach for the far end.", "I got over! Next time I want a quiet landing.", 4),
    ],
    "bar-pullover": [
        ("Kick as hard as I can.", "Kick over my head, not forward.", 2),
        ("Keep my elbows bent.", "My hips touched the bar! Next time, chin in.", 4),
        ("Kick high and keep the bar close.", "Nearly. My arms went long at the end.", 3),
    ],
}
LESSON_AGES_IN_DAYS = [22, 15, 8, 3, 1]
FEATURED_LEARNER_AGES_IN_DAYS = [29, 24, 22, 22, 17, 15, 15, 10, 8, 8, 5, 4, 3, 3, 2, 1, 1]
KEYS_WITHOUT_RECORDS = {"learnerWithoutRecords", "newLearner"}


@dataclass(frozen=True)
class DemoRecord:
    id: UUID
    owner: User
    request: SaveRecordRequest


async def create_record(
    session: AsyncSession, owner: User, age_in_days: int, random: Random
) -> DemoRecord:
    skill_id = random.choice(list(REFLECTIONS_BY_SKILL_ID))
    before_text, after_text, self_rating = random.choice(REFLECTIONS_BY_SKILL_ID[skill_id])
    request = SaveRecordRequest(
        skill_id=skill_id,
        task_type=random.choices(list(TaskType), weights=[2, 8, 1, 1])[0],
        practiced_at=get_utc_now() - timedelta(days=age_in_days, minutes=random.randrange(40)),
        self_rating=self_rating,
        visibility=random.choice(list(Visibility)),
        entries=[
            EntryInput(id=uuid4(), phase=Phase.BEFORE, kind=EntryKind.TEXT, text=before_text),
            EntryInput(id=uuid4(), phase=Phase.AFTER, kind=EntryKind.TEXT, text=after_text),
        ],
    )
    record = DemoRecord(uuid4(), owner, request)
    await save_record(session, owner.id, record.id, request, get_localzone())
    return record


def choose_record_ages(key: str, random: Random) -> list[int]:
    if key == "learner":
        return FEATURED_LEARNER_AGES_IN_DAYS
    return random.sample(LESSON_AGES_IN_DAYS, random.randint(2, len(LESSON_AGES_IN_DAYS)))


async def create_records(
    session: AsyncSession, users: dict[str, User], random: Random
) -> list[DemoRecord]:
    """Create the records of all learners, oldest first."""
    schedule = [
        (age_in_days, key)
        for key, user in users.items()
        if user.role is Role.LEARNER and key not in KEYS_WITHOUT_RECORDS
        for age_in_days in choose_record_ages(key, random)
    ]
    return [
        await create_record(session, users[key], age_in_days, random)
        for age_in_days, key in sorted(schedule, reverse=True)
    ]
