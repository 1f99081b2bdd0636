import pytest

from tests.support.api import build_entry, create_record, get_json, list_items, put_record
from tests.support.comments import create_cheer, create_comment, share_record


@pytest.fixture
def feed_path(club):
    return f"/groups/{club.group_id}/feed"


@pytest.fixture
def list_feed_ids(peer, feed_path):
    async def list_ids(account=peer, **query):
        return [item["id"] for item in await list_items(account, feed_path, **query)]

    return list_ids


async def test_most_recently_shared_record_is_first(learner, list_feed_ids):
    older = await create_record(learner)
    newer = await share_record(learner)

    await put_record(learner, older, visibility="group", groupIds=None)

    assert await list_feed_ids() == [older["id"], newer["id"]]


async def test_private_record_is_absent_even_for_the_instructor(learner, instructor, list_feed_ids):
    await create_record(learner)

    assert await list_feed_ids(instructor, search="Hana") == []


async def test_record_shared_with_another_group_is_absent(club, learner, list_feed_ids):
    other_group_id = await club.add_group("Class B")
    await club.join_group(learner, other_group_id)

    await share_record(learner, groupIds=[str(other_group_id)])

    assert await list_feed_ids() == []


async def test_item_has_bounded_excerpts(learner, peer, feed_path):
    entries = [build_entry("before", "Chin in."), build_entry("after", "あ" * 2000)]
    await share_record(learner, entries=entries)

    [item] = await list_items(peer, feed_path)

    assert (item["beforeText"], item["afterText"]) == ("Chin in.", "あ" * 240)


async def test_item_counts_comments_and_cheers(learner, peer, instructor, feed_path):
    record = await share_record(learner)
    await create_comment(peer, record)
    await create_cheer(instructor, record)
    cheer = await create_cheer(peer, record)

    [item] = await list_items(peer, feed_path)

    assert (item["commentCount"], item["cheerCount"], item["ownCheerId"]) == (1, 2, cheer["id"])


async def test_next_page_is_unaffected_by_a_new_share(learner, peer, feed_path, list_feed_ids):
    records = [await share_record(learner) for _ in range(3)]
    page = await get_json(peer, feed_path, limit=2)

    await share_record(learner)

    assert await list_feed_ids(cursor=page["nextCursor"]) == [records[0]["id"]]


@pytest.mark.parametrize("newer_count", [0, 2])
async def test_shared_until_omits_and_reports_newer_records(learner, peer, feed_path, newer_count):
    await share_record(learner)
    [item] = await list_items(peer, feed_path)
    for _ in range(newer_count):
        await share_record(learner)

    page = await get_json(peer, feed_path, sharedUntil=item["sharedAt"])

    assert (page["items"], page["hasNewerItems"]) == ([item], newer_count > 0)


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("ＨＡＮ", ["Hana"]),
        ("pull-over", ["Ren", "Hana"]),
        ("pullover　ren", ["Ren"]),
        ("hana cartwheel", []),
        ("%", []),
        ("\0", []),
        (" ", ["Ren", "Hana"]),
    ],
)
async def test_search_matches_learners_and_skills(learner, peer, feed_path, search, expected_names):
    await share_record(learner)
    await share_record(peer)

    items = await list_items(peer, feed_path, search=search)

    assert [item["ownerName"] for item in items] == expected_names
