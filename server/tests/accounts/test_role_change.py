import pytest

from tests.support.admin import patch_user
from tests.support.api import create_record, get_json, log_in


async def read_after_new_login(account, record):
    token = (await log_in(account.client, account.login_id)).json()["accessToken"]
    headers = {"Authorization": f"Bearer {token}"}
    return await account.client.get(f"/records/{record['id']}", headers=headers)


async def test_instructor_made_a_learner_loses_private_records(club, admin, learner, instructor):
    record = await create_record(learner)

    await patch_user(admin, instructor, role="learner", groupIds=[str(club.group_id)])

    assert (await read_after_new_login(instructor, record)).status_code == 404


@pytest.mark.parametrize("role", ["instructor", "admin"])
async def test_promoted_learner_does_not_gain_the_records_of_peers(admin, learner, peer, role):
    record = await create_record(learner)

    await patch_user(admin, peer, role=role)

    assert (await read_after_new_login(peer, record)).status_code == 404


async def test_promoted_learner_instructs_the_requested_groups(club, admin, learner, peer):
    record = await create_record(learner)

    await patch_user(admin, peer, role="instructor", groupIds=[str(club.group_id)])

    assert (await read_after_new_login(peer, record)).status_code == 200


async def test_restored_group_does_not_gain_a_promoted_learner_as_instructor(club, admin, peer):
    group_path = f"/groups/{club.group_id}"
    await admin.client.put(f"{group_path}/archive")
    await patch_user(admin, peer, role="instructor")

    await admin.client.delete(f"{group_path}/archive")

    assert (await get_json(admin, group_path))["instructorIds"] == [str(admin.id)]


async def test_instructor_made_an_admin_keeps_their_groups(admin, instructor):
    response = await patch_user(admin, instructor, role="admin")

    assert [group["name"] for group in response.json()["groups"]] == ["Class A"]
