from kotsu.group_management.memberships import remove_memberships
from kotsu.groups.models import Membership
from tests.support.api import build_record, put_record
from tests.support.concurrency import send_before_commit


async def test_record_shared_while_its_owner_leaves_the_group_is_saved(resources, learner):
    response = await send_before_commit(
        resources,
        lambda session: remove_memberships(session, Membership.user_id == learner.id),
        put_record(learner, build_record(visibility="group")),
    )

    assert (response.status_code, response.json()["groupIds"]) == (201, [])
