from tests.access.table import ACTOR_NAMES, STAFF_NAMES, expect_access
from tests.support.api import create_record
from tests.support.comments import share_record
from tests.support.evaluations import post_achievements, put_evaluation

# A route for instructors refuses learners by role, whether or not the id exists.
STAFF_ONLY = dict.fromkeys(set(ACTOR_NAMES) - {*STAFF_NAMES, "anonymous"}, 403)


@expect_access("GET /groups/{group_id}/dashboard", instructor=200, **STAFF_ONLY)
async def get_dashboard(club, owner, actor):
    return await actor.client.get(f"/groups/{club.group_id}/dashboard")


@expect_access("GET /groups/{group_id}/progress", instructor=200, **STAFF_ONLY)
async def list_group_progress(club, owner, actor):
    return await actor.client.get(f"/groups/{club.group_id}/progress")


@expect_access("GET /groups/{group_id}/review-queue", instructor=200, **STAFF_ONLY)
async def list_review_queue(club, owner, actor):
    return await actor.client.get(f"/groups/{club.group_id}/review-queue")


@expect_access("GET /groups/{group_id}/report", instructor=200, **STAFF_ONLY)
async def download_term_report(club, owner, actor):
    dates = {"fromDate": "2026-01-01", "toDate": "2026-03-31"}
    return await actor.client.get(f"/groups/{club.group_id}/report", params=dates)


@expect_access("GET /learners/{learner_id}", instructor=200, **STAFF_ONLY)
async def get_learner_overview(club, owner, actor):
    return await actor.client.get(f"/learners/{owner.id}")


@expect_access("GET /learners/{learner_id}/records", instructor=200, **STAFF_ONLY)
async def list_learner_records(club, owner, actor):
    return await actor.client.get(f"/learners/{owner.id}/records")


@expect_access("POST /achievements", instructor=204, **STAFF_ONLY)
async def create_achievement(club, owner, actor):
    return await post_achievements(actor, [owner])


@expect_access(
    "DELETE /learners/{learner_id}/achievements/{skill_id}", instructor=204, **STAFF_ONLY
)
async def revert_achievement(club, owner, actor):
    return await actor.client.delete(f"/learners/{owner.id}/achievements/bar-pullover")


@expect_access("GET /evaluations", owner=200, instructor=200)
async def list_evaluations_of_shared_record(club, owner, actor):
    record = await share_record(owner)
    return await actor.client.get("/evaluations", params={"recordId": record["id"]})


@expect_access("PUT /evaluations/{evaluation_id}", instructor=201, **STAFF_ONLY)
async def evaluate_private_record(club, owner, actor):
    return await put_evaluation(actor, await create_record(owner))


@expect_access("PUT /records/{record_id}/hidden", instructor=204, **STAFF_ONLY)
async def hide_record(club, owner, actor):
    return await actor.client.put(f"/records/{(await share_record(owner))['id']}/hidden")


@expect_access("DELETE /records/{record_id}/hidden", instructor=204, **STAFF_ONLY)
async def unhide_record(club, owner, actor):
    return await actor.client.delete(f"/records/{(await share_record(owner))['id']}/hidden")
