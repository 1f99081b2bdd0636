"""Requests that an admin sends."""

import base64

from tests.support.api import get_json, list_items


async def post_user(admin, **overrides):
    body = {"loginId": "s001", "displayName": "Aoi Yamamoto"} | overrides
    return await admin.client.post("/admin/users", json=body)


async def patch_user(admin, account, **body):
    return await admin.client.patch(f"/admin/users/{account.id}", json=body)


async def erase_user(admin, account):
    return await admin.client.delete(f"/admin/users/{account.id}")


async def post_password_reset(staff, *accounts):
    body = {"userIds": [str(account.id) for account in accounts]}
    return await staff.client.post("/password-resets", json=body)


def get_passwords(response):
    return [card["password"] for card in response.raise_for_status().json()["cards"]]


async def list_login_ids(admin, **query):
    return [user["loginId"] for user in await list_items(admin, "/admin/users", **query)]


async def list_group_names(account):
    return [group["name"] for group in (await get_json(account, "/me"))["groups"]]


async def post_roster(admin, action, source, **options):
    """`source` is file content as bytes, or pasted text."""
    is_file = isinstance(source, bytes)
    body = {"fileBase64": base64.b64encode(source).decode()} if is_file else {"text": source}
    return await admin.client.post(f"/admin/rosters/{action}", json=body | options)
