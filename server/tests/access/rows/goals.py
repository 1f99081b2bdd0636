from uuid import uuid4

from tests.access.table import LEARNERS_ONLY, expect_access

GOAL = {"skillId": "bar-pullover", "text": "Three in a row"}


async def create_goal_path(owner):
    path = f"/goals/{uuid4()}"
    (await owner.client.put(path, json=GOAL)).raise_for_status()
    return path


@expect_access("PUT /goals/{goal_id}", owner=200, **LEARNERS_ONLY)
async def edit_goal(club, owner, actor):
    return await actor.client.put(await create_goal_path(owner), json=GOAL)


@expect_access("PATCH /goals/{goal_id}", owner=200, **LEARNERS_ONLY)
async def complete_goal(club, owner, actor):
    return await actor.client.patch(await create_goal_path(owner), json={"state": "done"})
