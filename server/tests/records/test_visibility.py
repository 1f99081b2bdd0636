from tests.support.api import create_record, delete_record, get_error, put_record


async def get_read_status(account, record):
    return (await account.client.get(f"/records/{record['id']}")).status_code


async def test_private_record_is_hidden_from_a_peer(learner, peer):
    assert await get_read_status(peer, await create_record(learner)) == 404


async def test_private_record_is_readable_by_the_instructor(learner, instructor):
    assert await get_read_status(instructor, await create_record(learner)) == 200


async def test_shared_record_is_readable_by_a_peer(learner, peer):
    assert await get_read_status(peer, await create_record(learner, visibility="group")) == 200


async def test_shared_record_is_hidden_from_the_instructor_of_another_group(club, learner):
    other_group_id = await club.add_group("Class B")
    other_instructor = await club.add_account("abe", role="instructor", group_ids=[other_group_id])

    record = await create_record(learner, visibility="group")

    assert await get_read_status(other_instructor, record) == 404


async def test_record_made_private_is_hidden_again(learner, peer):
    record = await create_record(learner, visibility="group")

    await put_record(learner, record, visibility="private")

    assert await get_read_status(peer, record) == 404


async def test_group_ids_are_limited_to_current_membership(club, learner):
    other_group_id = await club.add_group("Class B")

    record = await create_record(
        learner, visibility="group", groupIds=[str(club.group_id), str(other_group_id)]
    )

    assert record["groupIds"] == [str(club.group_id)]


async def test_share_ends_when_the_owner_leaves_the_group(club, learner, peer):
    record = await create_record(learner, visibility="group")

    await club.leave_group(learner, club.group_id)

    assert await get_read_status(peer, record) == 404


async def test_editing_a_shared_record_adds_no_group(club, learner):
    record = await create_record(learner, visibility="group")
    await club.join_group(learner, await club.add_group("Next year"))

    response = await put_record(learner, record, groupIds=None)

    assert response.json()["groupIds"] == [str(club.group_id)]


async def test_instructor_cannot_edit_a_record(learner, instructor):
    response = await put_record(instructor, await create_record(learner))

    assert get_error(response) == (403, "forbidden")


async def test_peer_cannot_delete_a_shared_record(learner, peer):
    response = await delete_record(peer, await create_record(learner, visibility="group"))

    assert get_error(response) == (403, "forbidden")


async def test_peer_cannot_overwrite_a_private_record(learner, peer):
    assert get_error(await put_record(peer, await create_record(learner))) == (404, "not_found")
