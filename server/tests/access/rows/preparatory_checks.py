"""The skill id selects the actor's own check."""

from tests.access.table import LEARNERS_ONLY, expect_access


@expect_access("PUT /preparatory-checks/{skill_id}", default=204, **LEARNERS_ONLY)
async def add_preparatory_check(club, owner, actor):
    return await actor.client.put("/preparatory-checks/bar-pullover")


@expect_access("DELETE /preparatory-checks/{skill_id}", default=204, **LEARNERS_ONLY)
async def remove_preparatory_check(club, owner, actor):
    return await actor.client.delete("/preparatory-checks/bar-pullover")
