from tests.support.api import create_record, delete_record, get_points


async def create_records_on_days(account, days):
    """Create one 10-point record on each of `days` in March."""
    return {
        day: await create_record(account, practicedAt=f"2026-03-{day:02}T10:00:00Z") for day in days
    }


async def test_six_consecutive_dates_earn_no_streak(learner):
    await create_records_on_days(learner, [1, 2, 3, 4, 5, 6, 8])

    assert await get_points(learner) == 70


async def test_seven_consecutive_dates_earn_30_points(learner):
    await create_records_on_days(learner, range(1, 8))

    assert await get_points(learner) == 70 + 30


async def test_a_date_counts_towards_one_streak_only(learner):
    await create_records_on_days(learner, range(1, 14))

    assert await get_points(learner) == 130 + 30


async def test_every_seventh_consecutive_date_earns_a_streak(learner):
    await create_records_on_days(learner, range(1, 29))

    assert await get_points(learner) == 280 + 4 * 30


async def test_late_sync_that_fills_a_gap_earns_the_streak(learner):
    await create_records_on_days(learner, [1, 2, 3, 5, 6, 7, 4])

    assert await get_points(learner) == 70 + 30


async def test_emptying_the_completion_date_reverses_the_streak(learner):
    records = await create_records_on_days(learner, range(1, 8))

    await delete_record(learner, records[7])

    assert await get_points(learner) == 60


async def test_emptying_a_filled_gap_reverses_the_streak(learner):
    records = await create_records_on_days(learner, [1, 2, 3, 5, 6, 7, 4])

    await delete_record(learner, records[4])

    assert await get_points(learner) == 60


async def test_streak_stays_while_its_completion_date_has_another_record(learner):
    records = await create_records_on_days(learner, range(1, 8))
    await create_records_on_days(learner, [7])

    await delete_record(learner, records[7])

    assert await get_points(learner) == 70 + 30


async def test_recreating_an_earlier_date_earns_no_second_streak(learner):
    records = await create_records_on_days(learner, range(1, 8))
    await delete_record(learner, records[3])

    await create_records_on_days(learner, [3])

    assert await get_points(learner) == 70 + 30
