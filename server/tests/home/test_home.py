from tests.support.api import create_record, get_json


async def test_learner_without_records_has_no_points_or_dates(learner):
    summary = await get_json(learner, "/home")

    assert (summary["points"], summary["practiceDates"]) == (0, [])


async def test_practice_dates_are_distinct_and_newest_first(learner):
    for day in ["01", "03", "03"]:
        await create_record(learner, practicedAt=f"2026-03-{day}T10:00:00Z")

    summary = await get_json(learner, "/home")

    assert summary["practiceDates"] == ["2026-03-03", "2026-03-01"]
