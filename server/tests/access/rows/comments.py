from uuid import uuid4

from tests.access.table import expect_access
from tests.support.api import create_record
from tests.support.comments import create_comment, delete_comment, post_comment, share_record


async def get_comments(actor, record):
    return await actor.client.get("/comments", params={"recordId": record["id"]})


@expect_access("GET /comments", owner=200, instructor=200)
async def list_comments_of_private_record(club, owner, actor):
    return await get_comments(actor, await create_record(owner))


@expect_access("GET /comments", owner=200, peer=200, instructor=200)
async def list_comments_of_shared_record(club, owner, actor):
    return await get_comments(actor, await share_record(owner))


@expect_access("POST /comments", owner=201, instructor=403)
async def comment_on_private_record(club, owner, actor):
    return await post_comment(actor, await create_record(owner))


@expect_access("POST /comments", owner=201, peer=201, instructor=201)
async def comment_on_shared_record(club, owner, actor):
    return await post_comment(actor, await share_record(owner))


@expect_access("POST /comments", owner=403, peer=201, instructor=201)
async def cheer_shared_record(club, owner, actor):
    return await post_comment(actor, await share_record(owner), kind="cheer")


@expect_access("DELETE /comments/{comment_id}", owner=204, peer=403, instructor=204)
async def delete_comment_of_third_learner(club, owner, actor):
    author = await club.add_account(uuid4().hex)
    return await delete_comment(actor, await create_comment(author, await share_record(owner)))
