from uuid import uuid4

from tests.support.api import create_record, get_error, get_json, list_items
from tests.support.evaluations import create_evaluation


async def test_overview_has_the_data_of_each_learning_tool(learner, instructor):
    client = learner.client
    await create_record(learner)
    await client.put("/conditions/2026-03-01", json={"fatigue": 2, "pain": 1, "motivation": 5})
    await client.put(f"/goals/{uuid4()}", json={"skillId": "mat-roll", "text": "Stand up"})
    await client.put("/preparatory-checks/bar-hang")
    attempt = {"id": str(uuid4()), "answerIndexes": [0] * 8 + [1] * 2}
    await client.post("/quizzes/mat-roll/attempts", json=attempt)

    overview = await get_json(instructor, f"/learners/{learner.id}")

    assert overview["learner"]["displayName"] == "Hana"
    assert overview["progress"][0]["state"] == "practising"
    assert overview["conditionLogs"][0]["motivation"] == 5
    assert overview["goals"][0]["text"] == "Stand up"
    assert overview["preparatoryChecks"][0]["skillId"] == "bar-hang"
    assert overview["quizAttempts"][0]["score"] == 8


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
