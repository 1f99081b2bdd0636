from tests.access.table import LEARNERS_ONLY, expect_access
from tests.support.api import create_record, delete_record, put_record
from tests.support.comments import share_record


@expect_access("GET /records/{record_id}", owner=200, instructor=200)
async def get_private_record(club, owner, actor):
    return await actor.client.get(f"/records/{(await create_record(owner))['id']}")


@expect_access("GET /records/{record_id}", owner=200, peer=200, instructor=200)
async def get_shared_record(club, owner, actor):
    return await actor.client.get(f"/records/{(await share_record(owner))['id']}")


@expect_access("PUT /records/{record_id}", owner=200, **LEARNERS_ONLY)
async def edit_private_record(club, owner, actor):
    return await put_record(actor, await create_record(owner))


@expect_access("PUT /records/{record_id}", owner=200, peer=403, **LEARNERS_ONLY)
async def edit_shared_record(club, owner, actor):
    return await put_record(actor, await share_record(owner))


@expect_access("DELETE /records/{record_id}", owner=204, instructor=403)
async def delete_private_record(club, owner, actor):
    return await delete_record(actor, await create_record(owner))


@expect_access("DELETE /records/{record_id}", owner=204, peer=403, instructor=403)
async def delete_shared_record(club, owner, actor):
    return await delete_record(actor, await share_record(owner))


@expect_access("PUT /entries/{entry_id}", owner=200, peer=403, **LEARNERS_ONLY)
async def edit_entry(club, owner, actor):
    record = await share_record(owner)
    body = record["entries"][0] | {"recordId": record["id"]}
    return await actor.client.put(f"/entries/{body['id']}", json=body)


@expect_access("DELETE /entries/{entry_id}", owner=204, peer=403, **LEARNERS_ONLY)
async def delete_entry(club, owner, actor):
    record = await share_record(owner, phases=("before", "after"))
    return await actor.client.delete(f"/entries/{record['entries'][0]['id']}")
