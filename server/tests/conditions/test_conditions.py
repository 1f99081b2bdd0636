import asyncio

import pytest

from tests.support.api import get_error, get_json, list_items
from tests.support.learning import put_condition_log


async def test_log_keeps_its_three_notes(learner):
    notes = {"fatigueNote": "Late night", "painNote": "Blister", "motivationNote": "Bar day"}

    await put_condition_log(learner, **notes)

    [log] = await list_items(learner, "/conditions")
    assert log.items() >= notes.items()


async def test_second_log_of_a_date_updates_the_first(learner):
    await put_condition_log(learner, fatigue=5)

    await put_condition_log(learner, fatigue=3)

    assert [log["fatigue"] for log in await list_items(learner, "/conditions")] == [3]


@pytest.mark.parametrize(
    ("pain", "note", "expected"),
    [
        (2, "Better", (4, "Wrist")),
        (4, None, (4, "Wrist")),
        (4, "Left wrist", (4, "Left wrist")),
        (5, "Ankle", (5, "Ankle")),
        (5, None, (5, None)),
    ],
)
async def test_update_keeps_the_higher_pain_and_its_note(learner, pain, note, expected):
    await put_condition_log(learner, pain=4, painNote="Wrist")

    log = (await put_condition_log(learner, pain=pain, painNote=note)).json()

    assert (log["pain"], log["painNote"]) == expected


async def test_concurrent_logs_keep_the_highest_pain(learner):
    await asyncio.gather(*[put_condition_log(learner, pain=pain) for pain in (2, 5, 1)])

    assert [log["pain"] for log in await list_items(learner, "/conditions")] == [5]


async def test_future_date_is_stored_as_the_local_today(club, time_machine):
    time_machine.move_to("2026-03-02T15:01:00Z")
    learner = await club.add_account("hana")

    response = await put_condition_log(learner, "2030-01-01", "Asia/Tokyo")

    assert response.json()["date"] == "2026-03-03"


async def test_logs_are_paged_newest_first(learner):
    for day in ["02", "04", "03"]:
        await put_condition_log(learner, date=f"2026-03-{day}")

    page = await get_json(learner, "/conditions", limit=2)
    older_logs = await list_items(learner, "/conditions", cursor=page["nextCursor"])

    assert [log["date"][-2:] for log in page["items"] + older_logs] == ["04", "03", "02"]


async def test_peer_does_not_see_the_log(learner, peer):
    await put_condition_log(learner)

    assert await list_items(peer, "/conditions") == []


@pytest.mark.parametrize(
    "overrides", [{"pain": 0}, {"fatigue": 6}, {"painNote": "a" * 201}, {"date": "today"}]
)
async def test_invalid_log_is_refused(learner, overrides):
    assert get_error(await put_condition_log(learner, **overrides)) == (422, "validation_failed")
