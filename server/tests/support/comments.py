"""Requests for shared records, comments and cheers."""

from uuid import uuid4

from tests.support.api import create_record


async def share_record(account, **overrides):
    return await create_record(account, visibility="group", **overrides)


def build_comment(record, **overrides):
    body = {"id": str(uuid4()), "recordId": record["id"], "kind": "comment", "text": "Well done!"}
    return body | overrides


async def post_comment(account, record, **overrides):
    return await account.client.post("/comments", json=build_comment(record, **overrides))


async def create_comment(account, record, **overrides):
    return (await post_comment(account, record, **overrides)).raise_for_status().json()


async def create_cheer(account, record):
    return await create_comment(account, record, kind="cheer", text=None)


async def delete_comment(account, comment):
    return await account.client.delete(f"/comments/{comment['id']}")
