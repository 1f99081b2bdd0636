import asyncio

import pytest

from tests.support.api import delete_record, get_error, get_json, get_points, list_items, put_record
from tests.support.comments import (
    create_cheer,
    create_comment,
    delete_comment,
    post_comment,
    share_record,
)


@pytest.fixture
async def record(learner):
    return await share_record(learner)


async def list_texts(account, record, **query):
    comments = await list_items(account, "/comments", recordId=record["id"], **query)
    return [comment["text"] for comment in comments]


async def test_owner_sees_a_comment_with_its_author(learner, peer, record):
    await create_comment(peer, record, text=" Nice kick! ")

    [comment] = await list_items(learner, "/comments", recordId=record["id"])

    assert (comment["authorName"], comment["text"]) == ("Ren", "Nice kick!")


async def test_older_comments_are_on_the_next_page(peer, record):
    for text in ("First", "Second", "Third"):
        await create_comment(peer, record, text=text)

    page = await get_json(peer, "/comments", recordId=record["id"], limit=2)

    assert await list_texts(peer, record, cursor=page["nextCursor"]) == ["First"]


async def test_list_is_filtered_by_kind(peer, record):
    await create_comment(peer, record)
    await create_cheer(peer, record)

    assert await list_texts(peer, record, kind="comment") == ["Well done!"]


async def test_limit_counts_code_points(peer, record):
    assert (await post_comment(peer, record, text="🤸" * 500)).status_code == 201


@pytest.mark.parametrize("text", [None, " \n", "a" * 501, "a\0"])
async def test_invalid_text_is_rejected(peer, record, text):
    assert get_error(await post_comment(peer, record, text=text)) == (422, "validation_failed")


async def test_resent_comment_is_stored_and_awarded_once(peer, record):
    comment = await create_comment(peer, record)

    await create_comment(peer, record, id=comment["id"])

    assert (await list_texts(peer, record), await get_points(peer)) == (["Well done!"], 2)


async def test_id_of_another_comment_is_rejected(learner, peer, record):
    comment = await create_comment(peer, record)

    assert get_error(await post_comment(learner, record, id=comment["id"])) == (409, "id_conflict")


async def test_concurrent_cheers_count_once(peer, record):
    cheers = await asyncio.gather(*(create_cheer(peer, record) for _ in range(5)))

    assert (len({cheer["id"] for cheer in cheers}), await get_points(peer)) == (1, 2)


async def test_concurrent_comments_earn_at_most_ten_awards_a_day(peer, record):
    await asyncio.gather(*(create_comment(peer, record) for _ in range(12)))

    assert await get_points(peer) == 20


async def test_instructor_earns_no_points(instructor, record):
    await create_comment(instructor, record)

    assert await get_points(instructor) == 0


async def test_deletion_by_the_owner_reverses_the_points_of_the_author(learner, peer, record):
    await delete_comment(learner, await create_comment(peer, record))

    assert (await list_texts(peer, record), await get_points(peer)) == ([], 0)


async def test_deleting_the_record_leaves_the_points_of_commenters(learner, peer, record):
    await create_comment(peer, record)

    (await delete_record(learner, record)).raise_for_status()

    assert await get_points(peer) == 2


async def test_comments_of_a_record_made_private_are_hidden_from_their_author(
    learner, peer, record
):
    await create_comment(peer, record)
    await put_record(learner, record, visibility="private")

    response = await peer.client.get("/comments", params={"recordId": record["id"]})

    assert get_error(response) == (404, "not_found")
