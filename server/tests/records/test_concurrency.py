from uuid import uuid4
from zoneinfo import ZoneInfo

from kotsu.group_management.memberships import remove_memberships
from kotsu.groups.models import Membership
from kotsu.records.schemas import SaveRecordRequest
from kotsu.records.service import save_record
from kotsu.transactions import open_unit_of_work
from kotsu.users.service import lock_user
from tests.support.api import build_record, put_record
from tests.support.concurrency import send_before_commit, start_request


async def test_record_shared_while_its_owner_leaves_the_group_is_saved(resources, learner):
    response = await send_before_commit(
        resources,
        lambda session: remove_memberships(session, Membership.user_id == learner.id),
        put_record(learner, build_record(visibility="group")),
    )

    assert (response.status_code, response.json()["groupIds"]) == (201, [])


async def test_sharing_does_not_deadlock_with_disabling_and_removing_the_owner(
    resources, admin, learner
):
    request = SaveRecordRequest.model_validate(build_record(visibility="group"))
    changes = {"groupIds": [], "active": False}

    async with open_unit_of_work(resources) as session:
        await lock_user(session, learner.id)
        update = admin.client.patch(f"/admin/users/{learner.id}", json=changes)
        task = await start_request(resources.engine, update)
        await save_record(session, learner.id, uuid4(), request, ZoneInfo("UTC"))

    assert (await task).status_code == 200
