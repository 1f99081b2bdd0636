"""Goals, condition logs, quiz attempts and preparatory checks for the demo club."""

from datetime import date, timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone

from dev.server.demo.records import (
    FEATURED_LEARNER_AGES_IN_DAYS,
    KEYS_WITHOUT_RECORDS,
    LESSON_AGES_IN_DAYS,
    REFLECTIONS_BY_SKILL_ID,
)
from kotsu.conditions.schemas import SaveConditionLogRequest
from kotsu.conditions.service import save_condition_log
from kotsu.dates import get_local_date, get_utc_now
from kotsu.goals.models import GoalState
from kotsu.goals.schemas import SaveGoalRequest
from kotsu.goals.service import save_goal, set_goal_state
from kotsu.points.models import PointEvent
from kotsu.preparatory_checks.service import add_check
from kotsu.quizzes.schemas import CreateQuizAttemptRequest
from kotsu.quizzes.service import create_attempt, list_questions
from kotsu.skills.models import Skill
from kotsu.users.models import Role, User

# Skill id, text, days from today to the target date, and state.
DemoGoal = tuple[str, str, int | None, GoalState]
GOALS: list[DemoGoal] = [
    ("mat-forward-roll", "Stand up without using my hands", None, GoalState.DONE),
    ("mat-front-handspring", "Land a handspring on my own", None, GoalState.DROPPED),
    ("vault-straddle", "Land without a sound", None, GoalState.OPEN),
    ("mat-cartwheel", "Land on the line", -2, GoalState.OPEN),
    ("bar-pullover", "Three in a row", 19, GoalState.OPEN),
]
CORRECT_ANSWER_PROBABILITY = 0.75
KEY_WITH_PAIN = "5a01"


def get_relative_date(day_offset: int) -> date:
    return get_local_date(get_utc_now(), get_localzone()) + timedelta(days=day_offset)


def backdate_clock(age_in_days: int) -> time_machine.travel:
    return time_machine.travel((get_utc_now() - timedelta(days=age_in_days)).timestamp())


async def create_goal(
    session: AsyncSession, learner: User, goal: DemoGoal, age_in_days: int
) -> None:
    skill_id, text, target_offset, state = goal
    target_date = None if target_offset is None else get_relative_date(target_offset)
    request = SaveGoalRequest(skill_id=skill_id, text=text, target_date=target_date)
    with backdate_clock(age_in_days):
        saved_goal = await save_goal(session, learner.id, uuid4(), request)
        await set_goal_state(session, learner.id, saved_goal.id, state, get_localzone())


async def create_condition_log(
    session: AsyncSession, learner: User, age_in_days: int, request: SaveConditionLogRequest
) -> None:
    local_date = get_relative_date(-age_in_days)
    await save_condition_log(session, learner.id, local_date, request, get_localzone())


def choose_condition(random: Random) -> SaveConditionLogRequest:
    fatigue = random.choice([1, 2, 2, 3, 4])
    return SaveConditionLogRequest(
        fatigue=fatigue,
        fatigue_note="We had swimming this morning." if fatigue == 4 else None,
        pain=random.choice([1, 1, 1, 1, 2]),
        motivation=random.choice([3, 4, 4, 5, 5]),
    )


async def create_attempt_and_checks(
    session: AsyncSession, learner: User, skill_id: str, random: Random
) -> None:
    """Take the quiz of `skill_id` and check its first preparatory movements."""
    skill = await session.get_one(Skill, skill_id)
    answer_indexes = [
        question.correct_index if random.random() < CORRECT_ANSWER_PROBABILITY else 0
        for question in await list_questions(session, skill_id)
    ]
    request = CreateQuizAttemptRequest(id=uuid4(), answer_indexes=answer_indexes)
    with backdate_clock(random.choice(LESSON_AGES_IN_DAYS)):
        await create_attempt(session, learner.id, skill_id, request, get_localzone())
        for preparatory_skill_id in skill.preparatory_skill_ids[: random.randint(1, 3)]:
            await add_check(session, learner.id, preparatory_skill_id)


async def backdate_point_events(session: AsyncSession, learner: User) -> None:
    """Move each event to its local date, so that the history is in date order."""
    for event in await session.scalars(select(PointEvent).filter_by(user_id=learner.id)):
        event.created_at -= get_local_date(event.created_at, get_localzone()) - event.local_date


async def create_learning_history(
    session: AsyncSession, users: dict[str, User], random: Random
) -> None:
    """Call this after everything else that awards points."""
    skill_ids = list(REFLECTIONS_BY_SKILL_ID)
    for key, user in users.items():
        if user.role is not Role.LEARNER or key in KEYS_WITHOUT_RECORDS:
            continue
        is_featured = key == "learner"
        goals = GOALS if is_featured else [random.choice(GOALS)]
        for goal, age_in_days in zip(goals, LESSON_AGES_IN_DAYS, strict=False):
            await create_goal(session, user, goal, age_in_days)
        for age_in_days in FEATURED_LEARNER_AGES_IN_DAYS if is_featured else LESSON_AGES_IN_DAYS:
            await create_condition_log(session, user, age_in_days, choose_condition(random))
        for skill_id in skill_ids if is_featured else [random.choice(skill_ids)]:
            await create_attempt_and_checks(session, user, skill_id, random)
        await backdate_point_events(session, user)

    report = SaveConditionLogRequest(fatigue=3, pain=4, pain_note="Left wrist hurts", motivation=2)
    await create_condition_log(session, users[KEY_WITH_PAIN], 0, report)
