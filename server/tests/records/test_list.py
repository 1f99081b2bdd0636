import pytest

from tests.support.api import create_record, get_error, get_json, list_items


async def list_record_ids(account, **query):
    return [record["id"] for record in await list_items(account, "/records", **query)]


async def test_records_are_listed_newest_first(learner):
    newer_record = await create_record(learner, practicedAt="2026-03-02T10:00:00Z")
    older_record = await create_record(learner, practicedAt="2026-03-01T10:00:00Z")

    assert await list_record_ids(learner) == [newer_record["id"], older_record["id"]]


async def test_list_excludes_shared_records_of_peers(learner, peer):
    await create_record(peer, visibility="group")

    assert await list_record_ids(learner) == []


@pytest.mark.parametrize(
    "query",
    [
        {"fromDate": "2026-03-02", "toDate": "2026-03-02"},
        {"apparatus": "mat"},
        {"skillId": "mat-roll"},
        {"taskType": "combination"},
    ],
)
async def test_filter_selects_only_matching_records(learner, query):
    await create_record(learner, practicedAt="2026-03-01T10:00:00Z")
    await create_record(learner, practicedAt="2026-03-03T10:00:00Z")
    expected_record = await create_record(
        learner, practicedAt="2026-03-02T10:00:00Z", skillId="mat-roll", taskType="combination"
    )

    assert await list_record_ids(learner, **query) == [expected_record["id"]]


async def test_paging_returns_records_with_equal_times_once_each(learner):
    records = [await create_record(learner, practicedAt="2026-03-01T10:00:00Z") for _ in range(4)]

    first_page = await get_json(learner, "/records", limit=2)
    second_page = await get_json(learner, "/records", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [record["id"] for record in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(record["id"] for record in records)
    assert second_page["nextCursor"] is None


async def test_malformed_cursor_is_refused(learner):
    response = await learner.client.get("/records", params={"cursor": "not a cursor"})

    assert get_error(response) == (422, "validation_failed")
