from tests.support.api import create_record, delete_record, list_items
from tests.support.learning import create_attempt, create_goal, set_goal_state


async def list_events(account):
    events = await list_items(account, "/points/events")
    return [(event["reason"], event["amount"], event["skillId"]) for event in events]


async def test_history_names_the_skill_of_each_award_newest_first(learner):
    await create_record(learner, skillId="mat-roll")
    await create_attempt(learner, 8, skill_id="bar-hang")
    await set_goal_state(learner, await create_goal(learner), "done")

    assert await list_events(learner) == [
        ("goalDone", 20, "bar-pullover"),
        ("quiz", 5, "bar-hang"),
        ("record", 10, "mat-roll"),
    ]


async def test_history_keeps_the_events_of_a_deleted_record(learner):
    await delete_record(learner, await create_record(learner))

    assert await list_events(learner) == [("record", -10, None), ("record", 10, None)]


async def test_history_has_no_event_of_a_peer(learner, peer):
    await create_record(peer)

    assert await list_events(learner) == []


async def test_rules_state_each_amount_and_cap(learner):
    rules = await list_items(learner, "/points/rules")

    assert {rule["reason"]: (rule["amount"], rule["dailyCap"]) for rule in rules} == {
        "record": (10, 3),
        "reflectionBonus": (5, None),
        "dailyStreak": (30, None),
        "quiz": (5, None),
        "comment": (2, 10),
        "goalDone": (20, None),
    }
