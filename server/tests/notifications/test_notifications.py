import pytest

from kotsu.notifications.models import RECIPIENT_ROLES_BY_KIND, NotificationKind
from tests.support.api import get_json, list_items, put_record
from tests.support.comments import create_cheer, create_comment, delete_comment, share_record
from tests.support.evaluations import mark_achieved


@pytest.fixture
async def record(learner, peer):
    """A shared record with one comment by `peer`."""
    shared_record = await share_record(learner)
    await create_comment(peer, shared_record)
    return shared_record


async def list_kinds(account):
    return [item["kind"] for item in await list_items(account, "/notifications")]


async def get_unread_comment_count(account):
    return (await get_json(account, "/notifications", limit=1))["unreadCommentCount"]


async def mark_read(account, **body):
    (await account.client.post("/notifications/read", json=body)).raise_for_status()


async def test_comment_notifies_the_owner(learner, record):
    [item] = await list_items(learner, "/notifications")

    assert (item["actorName"], item["text"], item["readAt"]) == ("Ren", "Well done!", None)
    assert (item["recordId"], item["skillId"]) == (record["id"], "bar-pullover")


async def test_comment_by_the_owner_notifies_commenters_only(learner, peer, instructor, record):
    await create_cheer(instructor, record)

    await create_comment(learner, record)

    assert await list_kinds(peer) == ["reply"]
    assert await list_kinds(instructor) == []
    assert await list_kinds(learner) == ["cheer", "comment"]


async def test_deleting_a_cheer_removes_its_notification(learner, peer, record):
    await delete_comment(peer, await create_cheer(peer, record))

    assert await list_kinds(learner) == ["comment"]


async def test_notification_is_hidden_with_its_record(learner, peer, record):
    await create_comment(learner, record)

    await put_record(learner, record, visibility="private")

    assert (await list_kinds(peer), await get_unread_comment_count(peer)) == ([], 0)


async def test_notification_about_a_skill_needs_no_record(learner, instructor):
    await mark_achieved(instructor, [learner])

    [item] = await list_items(learner, "/notifications")

    assert (item["recordId"], item["skillId"]) == (None, "bar-pullover")


async def test_marking_one_record_read_leaves_other_records_unread(learner, peer, record):
    await create_cheer(peer, record)
    await create_comment(peer, await share_record(learner))

    await mark_read(learner, recordId=record["id"])

    assert await get_unread_comment_count(learner) == 1


async def test_marking_one_notification_read_leaves_others_unread(learner, peer, record):
    await create_cheer(peer, record)
    [newest, _] = await list_items(learner, "/notifications")

    await mark_read(learner, notificationId=newest["id"])

    assert await get_unread_comment_count(learner) == 1


async def test_marking_all_read_keeps_the_list(learner, record):
    await mark_read(learner)

    assert (await list_kinds(learner), await get_unread_comment_count(learner)) == (["comment"], 0)


async def test_another_user_cannot_mark_a_notification_read(learner, peer, record):
    [item] = await list_items(learner, "/notifications")

    await mark_read(peer, notificationId=item["id"])

    assert await get_unread_comment_count(learner) == 1


@pytest.mark.parametrize("saved_values", [[False], [False, False], [False, True]])
async def test_last_saved_preference_applies(instructor, saved_values):
    for is_enabled in saved_values:
        preference = {"kind": "reply", "isBannerEnabled": is_enabled}
        await instructor.client.put("/notifications/preferences", json=preference)

    assert await list_items(instructor, "/notifications/preferences") == [preference]


def test_every_kind_has_recipient_roles():
    assert set(RECIPIENT_ROLES_BY_KIND) == set(NotificationKind)
