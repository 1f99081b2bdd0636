from kotsu.dates import get_utc_now
from tests.access.table import LEARNERS_ONLY, expect_access


# The date selects the actor's own log.
@expect_access("PUT /conditions/{local_date}", default=200, **LEARNERS_ONLY)
async def save_condition_log(club, owner, actor):
    body = {"fatigue": 2, "pain": 1, "motivation": 4}
    return await actor.client.put(f"/conditions/{get_utc_now().date()}", json=body)
