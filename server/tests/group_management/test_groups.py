import pytest

from tests.support.admin import list_group_names, patch_user
from tests.support.api import create_record, get_error, list_items
from tests.support.comments import share_record


@pytest.fixture
def group_path(club):
    return f"/groups/{club.group_id}"


async def post_transfer(admin, group_path, target_name="Class 6A", **options):
    body = {"targetName": target_name} | options
    return await admin.client.post(f"{group_path}/transfers", json=body)


async def can_read_record(account, record):
    return (await account.client.get(f"/records/{record['id']}")).is_success


async def test_admin_instructs_a_new_group_by_default(admin):
    response = await admin.client.post("/groups", json={"name": "Class B"})

    assert response.json()["instructorIds"] == [str(admin.id)]


async def test_name_in_use_is_refused(admin):
    response = await admin.client.post("/groups", json={"name": "ＣＬＡＳＳ　a"})

    assert get_error(response) == (409, "group_name_taken")


async def test_list_has_the_organisations_groups_with_counts(admin, learner, peer, create_club):
    await create_club("birch")

    [group] = await list_items(admin, "/groups")

    assert (group["learnerCount"], group["instructorIds"]) == (2, [str(admin.id)])


async def test_instructor_cannot_list_every_group(instructor):
    assert get_error(await instructor.client.get("/groups")) == (403, "forbidden")


async def test_instructor_renames_their_group(instructor, learner, group_path):
    await instructor.client.patch(group_path, json={"name": "Tumblers"})

    assert await list_group_names(learner) == ["Tumblers"]


async def test_adding_a_learner_opens_their_records_to_instructors(admin, club, group_path):
    learner = await club.add_account("mei", group_ids=[])
    record = await create_record(learner)

    await admin.client.post(f"{group_path}/members", json={"userIds": [str(learner.id)]})

    assert await can_read_record(admin, record)


async def test_removing_a_learner_ends_their_shares(instructor, learner, peer, group_path):
    record = await share_record(learner)

    await instructor.client.delete(f"{group_path}/members/{learner.id}")

    assert not await can_read_record(peer, record)


async def test_transfer_creates_the_target_with_the_same_instructors(
    admin, instructor, learner, group_path
):
    await post_transfer(admin, group_path)

    assert await list_group_names(learner) == ["Class 6A"]
    assert await list_group_names(instructor) == ["Class 6A", "Class A"]


async def test_transfer_to_an_existing_group_adds_no_instructor(admin, learner, club, group_path):
    await club.add_group("Class 6A")

    target = (await post_transfer(admin, group_path, "class 6a")).json()

    assert (target["learnerCount"], target["instructorIds"]) == (1, [])


async def test_next_years_group_does_not_see_earlier_shares(admin, learner, peer, group_path):
    record = await share_record(learner)

    await post_transfer(admin, group_path)

    assert not await can_read_record(peer, record)


async def test_transfer_can_archive_the_source(admin, group_path):
    await post_transfer(admin, group_path, shouldArchiveSource=True)

    assert [group["isArchived"] for group in await list_items(admin, "/groups")] == [False, True]


async def test_transfer_to_the_same_group_is_refused(admin, group_path):
    assert (await post_transfer(admin, group_path, "Class A")).status_code == 422


async def test_archiving_ends_the_instructors_access(admin, instructor, learner, group_path):
    record = await create_record(learner)

    await admin.client.put(f"{group_path}/archive")

    assert not await can_read_record(instructor, record)


async def test_restoring_brings_the_members_back(admin, instructor, learner, group_path):
    record = await create_record(learner)
    await admin.client.put(f"{group_path}/archive")

    await admin.client.delete(f"{group_path}/archive")

    assert await can_read_record(instructor, record)


async def test_archived_group_takes_no_members(admin, learner, club, group_path):
    await admin.client.put(f"{group_path}/archive")

    response = await patch_user(admin, learner, groupIds=[str(club.group_id)])

    assert get_error(response) == (409, "group_archived")


async def test_group_whose_name_was_reused_is_not_restored(admin, group_path):
    await admin.client.put(f"{group_path}/archive")
    (await admin.client.post("/groups", json={"name": "Class A"})).raise_for_status()

    response = await admin.client.delete(f"{group_path}/archive")

    assert get_error(response) == (409, "group_name_taken")
