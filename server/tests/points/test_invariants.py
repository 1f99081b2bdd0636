"""After any sequence of actions, the total equals the ledger's sum and no cap is exceeded."""

import asyncio
from collections import Counter
from uuid import uuid4

from hypothesis import example, given, strategies
from sqlalchemy import select

from kotsu.points.models import PointEvent
from tests.support.api import build_entry, create_record, delete_record, get_points, put_record
from tests.support.comments import create_comment, delete_comment
from tests.support.learning import create_attempt, create_goal, set_goal_state

DAILY_CAP_BY_REASON = {"record": 3, "comment": 10}
DATE_COUNT = 8


class LearnerActions:
    """Each action derives its arguments from `seed`."""

    def __init__(self, account, goal, shared_record):
        self.account = account
        self.goal = goal
        self.shared_record = shared_record
        self.records = []
        self.comments = []

    async def create_record(self, seed):
        practiced_at = f"2026-03-0{1 + seed % DATE_COUNT}T10:00:00Z"
        phases = ["before", "after"][: 1 + seed % 2]
        record = await create_record(self.account, phases=phases, practicedAt=practiced_at)
        self.records.append(record)

    async def create_streak(self, _seed):
        await asyncio.gather(*[self.create_record(day) for day in range(7)])

    async def edit_record(self, seed):
        if self.records:
            record = self.records[seed % len(self.records)]
            changes = {
                "entries": [build_entry("after") | {"id": record["id"]}],
                "removedEntryIds": [entry["id"] for entry in record["entries"][: seed % 2]],
            }
            (await put_record(self.account, record, **changes)).raise_for_status()

    async def delete_record(self, seed):
        if self.records:
            record = self.records.pop(seed % len(self.records))
            (await delete_record(self.account, record)).raise_for_status()

    async def take_quiz(self, seed):
        await create_attempt(
            self.account, 5 + seed % 6, skill_id=["mat-roll", "bar-hang"][seed % 2]
        )

    async def set_goal_state(self, seed):
        state = ["done", "open", "dropped"][seed % 3]
        (await set_goal_state(self.account, self.goal, state)).raise_for_status()

    async def create_comment(self, _seed):
        self.comments.append(await create_comment(self.account, self.shared_record))

    async def delete_comment(self, seed):
        if self.comments:
            comment = self.comments.pop(seed % len(self.comments))
            (await delete_comment(self.account, comment)).raise_for_status()


ACTION_NAMES = [name for name in vars(LearnerActions) if not name.startswith("_")]
# An action's name, its seed, and the count of concurrent calls.
STEP_STRATEGY = strategies.tuples(
    strategies.sampled_from(ACTION_NAMES), strategies.integers(0, 23), strategies.integers(1, 4)
)


def list_unreversed_awards(events):
    reversed_ids = {event.reversed_event_id for event in events}
    return [event for event in events if event.amount > 0 and event.id not in reversed_ids]


def get_award_key(award):
    """Only a quiz can be awarded again for the same source, on another date."""
    return award.reason, award.source_id, award.local_date if award.reason == "quiz" else None


@given(steps=strategies.lists(STEP_STRATEGY, min_size=3, max_size=10))
@example(steps=[("create_comment", 0, 12), ("delete_comment", 0, 1), ("create_comment", 0, 3)])
@example(steps=[("create_streak", 0, 1), ("delete_record", 6, 2), ("create_streak", 0, 4)])
async def test_points_equal_the_ledger_and_respect_the_caps(club, peer, steps):
    learner = await club.add_account(uuid4().hex)
    shared_record = await create_record(peer, visibility="group")
    actions = LearnerActions(learner, await create_goal(learner), shared_record)

    for name, seed, call_count in steps:
        await asyncio.gather(*[getattr(actions, name)(seed) for _ in range(call_count)])

    statement = select(PointEvent.__table__).filter_by(user_id=learner.id)
    events = (await club.execute_statement(statement)).all()
    awards = list_unreversed_awards(events)
    points = await get_points(learner)
    assert points == sum(event.amount for event in events)
    assert points == sum(award.amount for award in awards)
    assert len({get_award_key(award) for award in awards}) == len(awards)
    for reason, daily_cap in DAILY_CAP_BY_REASON.items():
        counts_by_date = Counter(award.local_date for award in awards if award.reason == reason)
        assert max(counts_by_date.values(), default=0) <= daily_cap
