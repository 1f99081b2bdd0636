import asyncio

import pytest

from tests.support.api import get_error, get_points, list_items
from tests.support.learning import create_goal, put_goal, set_goal_state


@pytest.fixture
async def goal(learner):
    return await create_goal(learner, targetDate="2027-01-29")


async def test_new_goal_is_listed_as_open(learner, goal):
    assert await list_items(learner, "/goals", state="open") == [goal]


async def test_edit_replaces_text_and_target_date(learner, goal):
    await put_goal(learner, goal["id"], text=" Five in a row ")

    expected_goal = goal | {"text": "Five in a row", "targetDate": None}
    assert await list_items(learner, "/goals") == [expected_goal]


async def test_edit_from_a_stale_copy_keeps_a_goal_done(learner, goal):
    await set_goal_state(learner, goal, "done")

    assert (await put_goal(learner, goal["id"])).json()["state"] == "done"


async def test_goal_completed_twice_at_once_earns_20_points(learner, goal):
    await asyncio.gather(*[set_goal_state(learner, goal, "done") for _ in range(2)])

    assert await get_points(learner) == 20


async def test_completion_replayed_on_the_next_date_earns_nothing(club, time_machine):
    time_machine.move_to("2026-03-02T23:59:00Z")
    learner = await club.add_account("hana")
    goal = await create_goal(learner)
    await set_goal_state(learner, goal, "done")
    time_machine.shift(120)

    await set_goal_state(learner, goal, "done")

    assert await get_points(learner) == 20


@pytest.mark.parametrize("state", ["open", "dropped"])
async def test_leaving_the_done_state_reverses_the_award(learner, goal, state):
    await set_goal_state(learner, goal, "done")

    response = await set_goal_state(learner, goal, state)

    assert (response.json()["completedAt"], await get_points(learner)) == (None, 0)


async def test_dropped_goal_is_not_listed_as_open(learner, goal):
    await set_goal_state(learner, goal, "dropped")

    assert await list_items(learner, "/goals", state="open") == []


@pytest.mark.usefixtures("goal")
async def test_peer_does_not_see_the_goal(peer):
    assert await list_items(peer, "/goals") == []


async def test_peer_cannot_edit_the_goal(peer, goal):
    assert get_error(await put_goal(peer, goal["id"])) == (404, "not_found")


async def test_peer_cannot_complete_the_goal(peer, goal):
    assert get_error(await set_goal_state(peer, goal, "done")) == (404, "not_found")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"text": "  "}, "validation_failed"),
        ({"text": "a" * 201}, "validation_failed"),
        ({"targetDate": "2027-02-30"}, "validation_failed"),
        ({"skillId": "no-skill"}, "unknown_skill"),
    ],
)
async def test_invalid_goal_is_refused(learner, overrides, expected_code):
    assert get_error(await put_goal(learner, **overrides)) == (422, expected_code)
