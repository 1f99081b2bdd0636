import asyncio

from sqlalchemy import select

from kotsu.points.models import PointEvent
from tests.support.api import (
    build_entry,
    build_record,
    create_record,
    delete_record,
    get_points,
    put_record,
)

BOTH_PHASES = ["before", "after"]


async def test_record_earns_10_points(learner):
    await create_record(learner)

    assert await get_points(learner) == 10


async def test_record_with_before_and_after_earns_15_points(learner):
    await create_record(learner, phases=BOTH_PHASES)

    assert await get_points(learner) == 15


async def test_fourth_record_of_a_date_earns_only_the_reflection_bonus(learner):
    for _ in range(4):
        await create_record(learner, phases=BOTH_PHASES, practicedAt="2026-03-02T10:00:00Z")

    assert await get_points(learner) == 50


async def test_daily_cap_resets_at_local_midnight(learner):
    for _ in range(3):
        await create_record(learner, "Asia/Tokyo", practicedAt="2026-03-02T14:59:00Z")
    await create_record(learner, "Asia/Tokyo", practicedAt="2026-03-02T15:01:00Z")

    assert await get_points(learner) == 40


async def test_records_synced_late_count_for_their_own_date(learner):
    for practiced_at in ["2026-03-02T10:00:00Z"] * 3 + ["2026-03-03T10:00:00Z"] * 3:
        await create_record(learner, practicedAt=practiced_at)

    assert await get_points(learner) == 60


async def test_concurrent_records_respect_the_daily_cap(learner):
    saves = [create_record(learner, practicedAt="2026-03-02T10:00:00Z") for _ in range(5)]

    await asyncio.gather(*saves)

    assert await get_points(learner) == 30


async def test_replayed_save_earns_points_once(learner):
    record = build_record(phases=BOTH_PHASES)

    await asyncio.gather(put_record(learner, record), put_record(learner, record))

    assert await get_points(learner) == 15


async def test_edit_that_adds_the_after_phase_earns_the_bonus(learner):
    record = await create_record(learner)

    await put_record(learner, record, entries=[build_entry("after")])

    assert await get_points(learner) == 15


async def test_edit_that_removes_the_after_phase_reverses_the_bonus(learner):
    record = await create_record(learner, phases=BOTH_PHASES)

    await put_record(learner, record, entries=[], removedEntryIds=[record["entries"][1]["id"]])

    assert await get_points(learner) == 10


async def test_repeated_create_and_delete_earns_nothing(learner):
    for _ in range(10):
        await delete_record(learner, await create_record(learner, phases=BOTH_PHASES))

    assert await get_points(learner) == 0


async def test_reversed_award_does_not_count_towards_the_daily_cap(learner):
    records = [await create_record(learner, practicedAt="2026-03-02T10:00:00Z") for _ in range(3)]
    await delete_record(learner, records[0])

    await create_record(learner, practicedAt="2026-03-02T11:00:00Z")

    assert await get_points(learner) == 30


async def test_reversal_is_appended_as_a_negative_event(club, learner):
    await delete_record(learner, await create_record(learner))

    amounts = await club.execute_statement(select(PointEvent.amount).order_by("created_at"))

    assert amounts.scalars().all() == [10, -10]
