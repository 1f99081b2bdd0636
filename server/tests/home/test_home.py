import pytest
from sqlalchemy import text

from tests.support.api import create_record, get_json


@pytest.fixture
async def german_date_style(engine):
    async def alter_database(clause):
        async with engine.begin() as connection:
            await connection.execute(text(f"ALTER DATABASE {engine.url.database} {clause}"))
        await engine.dispose()

    await alter_database("SET DateStyle = 'German'")
    yield
    await alter_database("RESET DateStyle")


async def test_learner_without_records_has_no_points_or_dates(learner):
    summary = await get_json(learner, "/home")

    assert (summary["points"], summary["practiceDates"]) == (0, [])


async def test_practice_dates_are_distinct_and_newest_first(learner):
    for day in ["01", "03", "03"]:
        await create_record(learner, practicedAt=f"2026-03-{day}T10:00:00Z")

    summary = await get_json(learner, "/home")

    assert summary["practiceDates"] == ["2026-03-03", "2026-03-01"]


async def test_practice_dates_ignore_the_date_style_of_the_database(learner, german_date_style):
    await create_record(learner, practicedAt="2026-03-01T10:00:00Z")

    summary = await get_json(learner, "/home")

    assert summary["practiceDates"] == ["2026-03-01"]
