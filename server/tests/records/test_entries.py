from tests.support.api import build_entry, create_record, get_error, get_json, get_points


async def put_entry(account, record, entry):
    body = entry | {"recordId": record["id"]}
    return await account.client.put(f"/entries/{entry['id']}", json=body)


async def test_added_entry_earns_the_reflection_bonus(learner):
    record = await create_record(learner)

    await put_entry(learner, record, build_entry("after"))

    assert await get_points(learner) == 15


async def test_deleted_entry_leaves_the_others(learner):
    record = await create_record(learner, phases=["before", "after"])

    await learner.client.delete(f"/entries/{record['entries'][0]['id']}")

    assert (await get_json(learner, f"/records/{record['id']}"))["entries"] == record["entries"][1:]


async def test_last_entry_cannot_be_deleted(learner):
    record = await create_record(learner)

    response = await learner.client.delete(f"/entries/{record['entries'][0]['id']}")

    assert get_error(response) == (422, "invalid_entry_count")


async def test_peer_cannot_add_an_entry_to_a_shared_record(learner, peer):
    record = await create_record(learner, visibility="group")

    assert get_error(await put_entry(peer, record, build_entry())) == (403, "forbidden")
