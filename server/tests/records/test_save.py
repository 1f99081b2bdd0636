from datetime import datetime

import pytest

from kotsu.dates import get_utc_now
from tests.support.api import (
    build_entry,
    build_record,
    create_record,
    delete_record,
    get_error,
    get_json,
    list_items,
    put_record,
)


def list_texts(record):
    return [entry["text"] for entry in record["entries"]]


async def test_saved_record_is_readable_with_its_entries_in_order(learner):
    entries = [build_entry("before", "Kick high."), build_entry("after", "It felt light.")]
    record = await create_record(learner, entries=entries, selfRating=4)

    stored_record = await get_json(learner, f"/records/{record['id']}")

    assert list_texts(stored_record) == ["Kick high.", "It felt light."]
    assert stored_record["selfRating"] == 4


async def test_replayed_save_creates_one_record(learner):
    record = build_record()

    responses = [await put_record(learner, record), await put_record(learner, record)]

    assert [response.status_code for response in responses] == [201, 200]
    assert len(await list_items(learner, "/records")) == 1


async def test_edit_from_a_stale_copy_keeps_newer_entries(learner):
    stale_copy = await create_record(learner)
    await put_record(learner, stale_copy, entries=[build_entry("after", "From another device")])

    response = await put_record(learner, stale_copy, selfRating=5)

    assert list_texts(response.json()) == ["Kick high.", "From another device"]


async def test_removed_entry_ids_remove_entries(learner):
    kept_entry, removed_entry = build_entry(text="Kept"), build_entry(text="Removed")
    record = await create_record(learner, entries=[kept_entry, removed_entry])

    response = await put_record(learner, record, entries=[], removedEntryIds=[removed_entry["id"]])

    assert list_texts(response.json()) == ["Kept"]


async def test_record_without_entries_is_not_stored(learner):
    response = await put_record(learner, build_record(entries=[]))

    assert get_error(response) == (422, "invalid_entry_count")
    assert await list_items(learner, "/records") == []


async def test_merged_record_has_at_most_12_entries(learner):
    record = await create_record(learner, phases=["before"] * 12)

    response = await put_record(learner, record, entries=[build_entry()])

    assert get_error(response) == (422, "invalid_entry_count")


async def test_text_length_counts_code_points_after_trimming(learner):
    record = await create_record(learner, entries=[build_entry(text=f" {'🤸' * 2000}\n")])

    assert list_texts(record) == ["🤸" * 2000]


@pytest.mark.parametrize("text", ["", " \n\u3000", "x" * 2001, "null\0character"], ids=len)
async def test_invalid_text_is_refused(learner, text):
    response = await put_record(learner, build_record(entries=[build_entry(text=text)]))

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("self_rating", [0, 6, True])
async def test_self_rating_outside_1_to_5_is_refused(learner, self_rating):
    assert (await put_record(learner, build_record(selfRating=self_rating))).status_code == 422


async def test_unknown_skill_is_refused(learner):
    response = await put_record(learner, build_record(skillId="bar-unknown"))

    assert get_error(response) == (422, "unknown_skill")


async def test_unknown_time_zone_is_refused(learner):
    response = await put_record(learner, build_record(), time_zone="Mars/Olympus")

    assert get_error(response) == (422, "validation_failed")


async def test_entry_of_another_record_cannot_be_taken_over(learner, peer):
    peer_record = await create_record(peer)

    response = await put_record(learner, build_record(entries=peer_record["entries"]))

    assert get_error(response) == (409, "id_conflict")


async def test_future_practiced_at_is_clamped_to_server_time(learner):
    record = await create_record(learner, practicedAt="2999-01-01T00:00:00Z")

    assert datetime.fromisoformat(record["practicedAt"]) <= get_utc_now()


async def test_local_date_uses_the_client_time_zone(learner):
    record = await create_record(learner, "Asia/Tokyo", practicedAt="2026-03-02T15:01:00Z")

    assert record["localDate"] == "2026-03-03"


async def test_edit_does_not_move_the_local_date(learner):
    record = await create_record(learner, "Asia/Tokyo", practicedAt="2026-03-02T15:01:00Z")

    response = await put_record(learner, record, "UTC", practicedAt="2026-04-01T00:00:00Z")

    assert response.json()["localDate"] == "2026-03-03"


async def test_instructor_cannot_create_a_record(instructor):
    assert get_error(await put_record(instructor, build_record())) == (403, "forbidden")


async def test_save_replayed_after_a_delete_is_gone(learner):
    record = await create_record(learner)
    await delete_record(learner, record)

    response = await put_record(learner, record)

    assert get_error(response) == (410, "record_deleted")
    assert await list_items(learner, "/records") == []


async def test_delete_that_overtakes_its_save_prevents_the_record(learner):
    record = build_record()
    await delete_record(learner, record)

    assert get_error(await put_record(learner, record)) == (410, "record_deleted")


async def test_replayed_delete_succeeds(learner):
    record = await create_record(learner)
    await delete_record(learner, record)

    assert (await delete_record(learner, record)).status_code == 204
