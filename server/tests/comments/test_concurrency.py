import asyncio
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from kotsu.comments.models import Comment, CommentKind
from kotsu.comments.service import authorize_comment, create_comment
from kotsu.moderation.service import hide_record
from kotsu.transactions import open_unit_of_work
from kotsu.users.models import Role
from tests.support.admin import erase_user
from tests.support.comments import post_comment, share_record
from tests.support.concurrency import send_before_commit, start_request


async def test_record_that_is_being_hidden_takes_no_comment(resources, learner, peer, instructor):
    record = await share_record(learner)

    response = await send_before_commit(
        resources,
        lambda session: hide_record(session, instructor.id, UUID(record["id"])),
        post_comment(peer, record),
    )

    assert response.status_code == 404


async def test_learners_comment_on_each_others_records_at_once(learner, peer):
    targets = [(learner, await share_record(peer)), (peer, await share_record(learner))] * 5

    responses = await asyncio.gather(*(post_comment(*target) for target in targets))

    assert {response.status_code for response in responses} == {201}


async def test_comment_and_erasure_of_the_owner_do_not_deadlock(resources, admin, learner, peer):
    record_id = UUID((await share_record(learner))["id"])
    cheer = Comment(id=uuid4(), record_id=record_id, author_id=peer.id, kind=CommentKind.CHEER)

    async with open_unit_of_work(resources) as session:
        await authorize_comment(session, cheer)
        erasure = await start_request(resources.engine, erase_user(admin, learner))
        await create_comment(session, cheer, Role.LEARNER, ZoneInfo("UTC"))

    assert (await erasure).status_code == 204
