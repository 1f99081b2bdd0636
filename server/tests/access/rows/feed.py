from tests.access.table import expect_access


@expect_access("GET /groups/{group_id}/feed", owner=200, peer=200, instructor=200)
async def list_feed(club, owner, actor):
    return await actor.client.get(f"/groups/{club.group_id}/feed")
