from tests.access.table import expect_access
from tests.support.api import create_record


# The route updates only the actor's own notifications, so it reveals nothing about the id.
@expect_access("POST /notifications/read", default=204)
async def mark_record_notifications_read(club, owner, actor):
    record = await create_record(owner)
    return await actor.client.post("/notifications/read", json={"recordId": record["id"]})
