from functools import partial

import pytest

from tests.support.api import create_record, get_error, get_json, list_items
from tests.support.evaluations import create_evaluation
from tests.support.learning import create_attempt, create_goal, put_condition_log


def put_preparatory_check(learner):
    return learner.client.put("/preparatory-checks/bar-hang")


async def test_overview_names_the_learner(learner, instructor):
    overview = await get_json(instructor, f"/learners/{learner.id}")

    assert overview["learner"]["displayName"] == "Hana"


@pytest.mark.parametrize(
    ("create_item", "section", "expected_fields"),
    [
        (create_record, "progress", {"state": "practising"}),
        (put_condition_log, "conditionLogs", {"motivation": 5}),
        (create_goal, "goals", {"text": "Three in a row"}),
        (put_preparatory_check, "preparatoryChecks", {"skillId": "bar-hang"}),
        (partial(create_attempt, score=8), "quizAttempts", {"score": 8}),
    ],
)
async def test_overview_has_the_data_of_a_learning_tool(
    learner, instructor, create_item, section, expected_fields
):
    await create_item(learner)

    [item] = (await get_json(instructor, f"/learners/{learner.id}"))[section]

    assert item.items() >= expected_fields.items()


async def test_records_are_filtered_and_belong_to_the_learner(learner, peer, instructor):
    roll = await create_record(learner, skillId="mat-roll")
    await create_record(learner)
    await create_record(peer, skillId="mat-roll")

    records = await list_items(instructor, f"/learners/{learner.id}/records", apparatus="mat")

    assert [record["id"] for record in records] == [roll["id"]]


async def test_records_state_whether_they_are_evaluated(learner, instructor):
    await create_evaluation(instructor, await create_record(learner))
    await create_record(learner)

    records = await list_items(instructor, f"/learners/{learner.id}/records")

    assert [record["isEvaluated"] for record in records] == [False, True]


async def test_access_ends_when_the_learner_leaves_the_group(club, learner, instructor):
    await club.leave_group(learner, club.group_id)

    assert get_error(await instructor.client.get(f"/learners/{learner.id}")) == (404, "not_found")
