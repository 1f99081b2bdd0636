import asyncio

from alembic import command

from dev.server.databases import build_alembic_config
from tests.support.api import create_record, list_items

FIRST_RELEASED_REVISION = "0006"


async def test_records_of_the_first_release_survive_an_upgrade(database_url, learner):
    config = build_alembic_config(database_url)
    record = await create_record(learner, phases=["before", "after"])
    await asyncio.to_thread(command.downgrade, config, FIRST_RELEASED_REVISION)

    await asyncio.to_thread(command.upgrade, config, "head")

    assert await list_items(learner, "/records") == [record]
