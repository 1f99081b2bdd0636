from uuid import uuid4

from tests.access.table import expect_access
from tests.support.admin import erase_user, patch_user, post_password_reset, post_user


def expect_admin_access(route, status, **statuses):
    admin_statuses = {"unassigned_admin": status, "other_organisation_admin": 404}
    return expect_access(route, default=403, **admin_statuses | statuses)


def expect_staff_access(route, status):
    return expect_admin_access(route, status, instructor=status, other_instructor=404)


def add_member(club, role="learner"):
    return club.add_account(uuid4().hex, role)


# Another organisation's admin gets an empty list, as for a group without members.
@expect_admin_access("GET /admin/users", 200, other_organisation_admin=200)
async def list_group_accounts(club, owner, actor):
    return await actor.client.get("/admin/users", params={"groupId": club.group_id})


@expect_admin_access("POST /admin/users", 201)
async def create_account_in_group(club, owner, actor):
    return await post_user(actor, loginId=uuid4().hex, groupIds=[str(club.group_id)])


@expect_admin_access("GET /admin/users/{user_id}", 200)
async def read_account(club, owner, actor):
    return await actor.client.get(f"/admin/users/{owner.id}")


@expect_admin_access("PATCH /admin/users/{user_id}", 200)
async def edit_account(club, owner, actor):
    return await patch_user(actor, owner, displayName="Hana S")


@expect_admin_access("DELETE /admin/users/{user_id}", 204)
async def erase_account(club, owner, actor):
    return await erase_user(actor, await add_member(club))


# The admin of this table instructs nobody.
@expect_admin_access("GET /admin/users/{user_id}/export", 404)
async def export_learner(club, owner, actor):
    return await actor.client.get(f"/admin/users/{owner.id}/export")


@expect_staff_access("POST /password-resets", 200)
async def reset_learner_password(club, owner, actor):
    return await post_password_reset(actor, await add_member(club))


@expect_admin_access("POST /password-resets", 200, instructor=404, other_instructor=404)
async def reset_admin_password(club, owner, actor):
    return await post_password_reset(actor, await add_member(club, "admin"))


@expect_admin_access("POST /groups", 201)
async def create_group_with_instructor(club, owner, actor):
    instructor = await add_member(club, "instructor")
    body = {"name": uuid4().hex, "instructorIds": [str(instructor.id)]}
    return await actor.client.post("/groups", json=body)


@expect_staff_access("GET /groups/{group_id}", 200)
async def read_group(club, owner, actor):
    return await actor.client.get(f"/groups/{club.group_id}")


@expect_staff_access("PATCH /groups/{group_id}", 204)
async def rename_group(club, owner, actor):
    return await actor.client.patch(f"/groups/{club.group_id}", json={"name": "Class 5A"})


@expect_admin_access("POST /groups/{group_id}/members", 204)
async def add_learner_to_group(club, owner, actor):
    learner = await club.add_account(uuid4().hex, group_ids=[])
    body = {"userIds": [str(learner.id)]}
    return await actor.client.post(f"/groups/{club.group_id}/members", json=body)


@expect_staff_access("DELETE /groups/{group_id}/members/{user_id}", 204)
async def remove_learner_from_group(club, owner, actor):
    learner = await add_member(club)
    return await actor.client.delete(f"/groups/{club.group_id}/members/{learner.id}")


@expect_admin_access("DELETE /groups/{group_id}/members/{user_id}", 204, other_instructor=404)
async def remove_instructor_from_group(club, owner, actor):
    instructor = await add_member(club, "instructor")
    return await actor.client.delete(f"/groups/{club.group_id}/members/{instructor.id}")


@expect_admin_access("POST /groups/{group_id}/transfers", 200)
async def transfer_learners(club, owner, actor):
    body = {"targetName": "Class 6A"}
    return await actor.client.post(f"/groups/{club.group_id}/transfers", json=body)


@expect_admin_access("PUT /groups/{group_id}/archive", 204)
async def archive_group(club, owner, actor):
    return await actor.client.put(f"/groups/{club.group_id}/archive")


@expect_admin_access("DELETE /groups/{group_id}/archive", 204)
async def restore_group(club, owner, actor):
    return await actor.client.delete(f"/groups/{club.group_id}/archive")
