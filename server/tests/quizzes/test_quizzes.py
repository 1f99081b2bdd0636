import asyncio

import pytest

from tests.support.api import get_error, get_json, get_points, list_items
from tests.support.learning import create_attempt, post_attempt


async def test_quiz_has_no_answers(learner):
    quiz = await get_json(learner, "/quizzes/bar-pullover")

    assert quiz["questions"][0].keys() == {"prompt", "options"}


async def test_unknown_quiz_is_not_found(learner):
    assert get_error(await learner.client.get("/quizzes/no-skill")) == (404, "not_found")


async def test_result_explains_a_wrong_answer(learner):
    result = await create_attempt(learner, score=9)

    expected_fields = {"answerIndex": 1, "correctIndex": 0, "reason": "Reason 10."}
    assert (result["score"], result["total"]) == (9, 10)
    assert result["questions"][-1].items() >= expected_fields.items()


@pytest.mark.parametrize(("score", "expected_points"), [(6, 0), (7, 5)])
async def test_award_requires_70_percent(learner, score, expected_points):
    result = await create_attempt(learner, score)

    assert result["pointsEarned"] == await get_points(learner) == expected_points


async def test_concurrent_passes_earn_points_once(learner):
    await asyncio.gather(create_attempt(learner, 8), create_attempt(learner, 8))

    assert await get_points(learner) == 5


async def test_failed_attempt_does_not_use_up_the_award(learner):
    await create_attempt(learner, 3)

    assert (await create_attempt(learner, 8))["pointsEarned"] == 5


async def test_each_skill_has_its_own_award(learner):
    await create_attempt(learner, 8)

    assert (await create_attempt(learner, 8, skill_id="mat-roll"))["pointsEarned"] == 5


async def test_award_resets_at_local_midnight(club, time_machine):
    time_machine.move_to("2026-03-02T14:59:00Z")
    learner = await club.add_account("hana")
    await create_attempt(learner, 8, time_zone="Asia/Tokyo")
    time_machine.shift(120)

    assert (await create_attempt(learner, 8, time_zone="Asia/Tokyo"))["pointsEarned"] == 5


async def test_replayed_attempt_returns_the_stored_result(learner):
    result = await create_attempt(learner, 8)

    assert await create_attempt(learner, 2, id=result["id"]) == result


async def test_attempt_id_of_another_user_is_refused(learner, peer):
    result = await create_attempt(learner, 8)

    assert get_error(await post_attempt(peer, 8, id=result["id"])) == (409, "id_conflict")


@pytest.mark.parametrize("answer_indexes", [[0] * 9, [0] * 11, [3] * 10, [-1] * 10, [None] * 10])
async def test_malformed_answers_are_refused(learner, answer_indexes):
    response = await post_attempt(learner, 0, answerIndexes=answer_indexes)

    assert get_error(response) == (422, "validation_failed")


async def test_instructor_earns_no_points(instructor):
    assert (await create_attempt(instructor, 10))["pointsEarned"] == 0


async def test_list_has_own_attempts_newest_first(learner, peer):
    for account, score in [(learner, 4), (peer, 5), (learner, 6)]:
        await create_attempt(account, score)

    assert [attempt["score"] for attempt in await list_items(learner, "/quiz-attempts")] == [6, 4]
