import asyncio
from datetime import timedelta

import pytest

from kotsu.dates import get_utc_now
from tests.support.api import create_record, delete_record, list_items, put_record
from tests.support.evaluations import create_evaluation
from tests.support.learning import put_condition_log


@pytest.fixture
def get_row(club, instructor, learner):
    async def get_only_row():
        [row] = await list_items(instructor, f"/groups/{club.group_id}/dashboard")
        return row

    return get_only_row


async def report_pain(learner, pain, age_in_days, note=None):
    local_date = get_utc_now().date() - timedelta(days=age_in_days)
    (await put_condition_log(learner, local_date, pain=pain, painNote=note)).raise_for_status()


async def test_learner_without_records_has_an_empty_row(get_row):
    row = await get_row()

    assert (row["latestRecordDate"], row["points"], row["unevaluatedRecordCount"]) == (None, 0, 0)


async def test_row_covers_private_records(learner, get_row):
    for day in ["03", "01"]:
        await create_record(learner, practicedAt=f"2026-03-{day}T10:00:00Z")

    row = await get_row()

    assert row["latestRecordDate"] == "2026-03-03"
    assert (row["points"], row["unevaluatedRecordCount"]) == (20, 2)


async def test_two_evaluations_of_a_record_reduce_the_count_once(learner, instructor, get_row):
    await create_record(learner)
    record = await create_record(learner)

    await asyncio.gather(*(create_evaluation(instructor, record) for _ in range(2)))

    assert (await get_row())["unevaluatedRecordCount"] == 1


async def test_concurrent_records_are_all_counted(learner, get_row):
    await asyncio.gather(*(create_record(learner) for _ in range(5)))

    assert (await get_row())["unevaluatedRecordCount"] == 5


async def test_edited_record_stays_evaluated(learner, instructor, get_row):
    record = await create_record(learner)
    await create_evaluation(instructor, record)

    (await put_record(learner, record, selfRating=5)).raise_for_status()

    assert (await get_row())["unevaluatedRecordCount"] == 0


async def test_deleted_record_is_not_counted(learner, get_row):
    await delete_record(learner, await create_record(learner))

    assert (await get_row())["unevaluatedRecordCount"] == 0


@pytest.mark.parametrize(
    ("pain", "age_in_days", "expected_pain"), [(4, 0, 4), (5, 7, 5), (3, 0, None), (5, 8, None)]
)
async def test_high_pain_is_flagged_for_seven_days(
    learner, get_row, pain, age_in_days, expected_pain
):
    await report_pain(learner, pain, age_in_days)

    assert (await get_row())["pain"] == expected_pain


async def test_flag_has_the_note_of_the_latest_high_pain(learner, get_row):
    await report_pain(learner, 5, age_in_days=3, note="Ankle")
    await report_pain(learner, 4, age_in_days=2, note="Wrist")
    await report_pain(learner, 1, age_in_days=0, note="Fine")

    assert (await get_row())["painNote"] == "Wrist"
