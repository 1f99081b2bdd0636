import pytest

from tests.support.api import get_error, get_json, list_items, put_record
from tests.support.comments import post_comment
from tests.support.media import create_video_record


@pytest.fixture
async def hidden_record(learner, instructor):
    record, _ = await create_video_record(learner, visibility="group")
    (await instructor.client.put(f"/records/{record['id']}/hidden")).raise_for_status()
    return record


async def list_feed_ids(club, account):
    return [item["id"] for item in await list_items(account, f"/groups/{club.group_id}/feed")]


async def test_hidden_record_is_absent_from_the_feed(club, peer, hidden_record):
    assert await list_feed_ids(club, peer) == []


@pytest.mark.parametrize(
    "path", ["/records/{id}", "/comments?recordId={id}", "/media/{entries[0][mediaId]}"]
)
async def test_peer_cannot_read_any_part_of_a_hidden_record(peer, hidden_record, path):
    assert get_error(await peer.client.get(path.format(**hidden_record))) == (404, "not_found")


async def test_hidden_record_takes_no_comment_from_an_instructor(instructor, hidden_record):
    assert get_error(await post_comment(instructor, hidden_record)) == (403, "forbidden")


async def test_owner_sees_that_the_record_is_hidden(learner, hidden_record):
    assert (await get_json(learner, f"/records/{hidden_record['id']}"))["isHidden"] is True


async def test_sharing_again_does_not_unhide(club, learner, peer, hidden_record):
    for visibility in ["private", "group"]:
        (await put_record(learner, hidden_record, visibility=visibility)).raise_for_status()

    assert await list_feed_ids(club, peer) == []


async def test_instructor_unhides_a_record(club, peer, instructor, hidden_record):
    await instructor.client.delete(f"/records/{hidden_record['id']}/hidden")

    assert await list_feed_ids(club, peer) == [hidden_record["id"]]


async def test_unhiding_does_not_share_a_record_made_private(
    club, learner, peer, instructor, hidden_record
):
    await put_record(learner, hidden_record, visibility="private")

    await instructor.client.delete(f"/records/{hidden_record['id']}/hidden")

    assert await list_feed_ids(club, peer) == []
