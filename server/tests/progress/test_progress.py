from sqlalchemy import update

from kotsu.progress.models import SkillProgress
from tests.support.api import create_record, delete_record, list_items, put_record


async def get_states(account):
    return {item["skillId"]: item["state"] for item in await list_items(account, "/progress")}


async def test_first_record_makes_the_skill_practising(learner):
    await create_record(learner)

    assert await get_states(learner) == {"bar-pullover": "practising"}


async def test_deleting_the_only_record_makes_the_skill_not_started(learner):
    await delete_record(learner, await create_record(learner))

    assert await get_states(learner) == {"bar-pullover": "notStarted"}


async def test_changing_the_skill_of_a_record_moves_the_progress(learner):
    await put_record(learner, await create_record(learner), skillId="mat-roll")

    assert await get_states(learner) == {"bar-pullover": "notStarted", "mat-roll": "practising"}


async def test_deleting_records_keeps_an_achieved_skill(club, learner):
    record = await create_record(learner)
    await club.execute_statement(update(SkillProgress).values(state="achieved"))

    await delete_record(learner, record)

    assert await get_states(learner) == {"bar-pullover": "achieved"}
