from unittest.mock import AsyncMock

import pytest

from kotsu.database import Base
from tests.support.admin import erase_user
from tests.support.api import get_error, get_points, list_items
from tests.support.media import create_video_record

pytestmark = pytest.mark.usefixtures("media_id")

TABLES_WITHOUT_USER_DATA = {"organisations", "groups", "skills", "terms_documents"}


async def list_tables_containing(club, *values):
    table_names = set()
    for table in Base.metadata.sorted_tables:
        content = str((await club.execute_statement(table.select())).all())
        if any(str(value) in content for value in values):
            table_names.add(table.name)
    return table_names


async def test_fixture_covers_every_table_with_user_data(club, learner, media_id):
    table_names = await list_tables_containing(club, learner.id, media_id)

    assert table_names == set(Base.metadata.tables) - TABLES_WITHOUT_USER_DATA


async def test_erasure_leaves_no_row(club, admin, learner, media_id):
    await erase_user(admin, learner)

    assert await list_tables_containing(club, learner.id, media_id, "Kick", "From the") == set()


async def test_erasure_leaves_no_file(admin, learner, settings):
    await erase_user(admin, learner)

    assert list(settings.media_root.iterdir()) == []


async def test_files_are_erased_while_the_task_queue_is_unavailable(admin, learner, resources):
    resources.task_queue.enqueue_task = AsyncMock(side_effect=ConnectionError)

    await erase_user(admin, learner)

    assert list(resources.settings.media_root.iterdir()) == []


async def test_erased_learner_is_signed_out(admin, learner):
    await erase_user(admin, learner)

    assert get_error(await learner.client.get("/me")) == (401, "invalid_token")


async def test_learner_keeps_the_advice_of_an_erased_instructor(admin, learner, instructor):
    await erase_user(admin, instructor)

    [evaluation] = await list_items(learner, "/evaluations")
    assert (evaluation["advice"], evaluation["instructorName"]) == ("From the instructor.", None)


async def test_peer_keeps_their_points_and_media(admin, learner, peer):
    _, peer_media_id = await create_video_record(peer)

    await erase_user(admin, learner)

    assert await get_points(peer) == 22
    assert (await peer.client.get(f"/media/{peer_media_id}")).status_code == 200
