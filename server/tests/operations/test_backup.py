"""Follows the backup and restore steps of docs/deployment.md."""

import asyncio
import io
import shutil
import subprocess
from contextlib import aclosing

import av
import pytest
from httpx import ASGITransport, AsyncClient

from dev.server.databases import replace_database_name, set_database_existence
from dev.server.resources import create_inline_resources
from kotsu.app import create_app
from kotsu.database import create_database_engine
from tests.support.api import log_in
from tests.support.media import create_video_record


@pytest.fixture
async def new_server(settings, engine, redis, tmp_path):
    """The resources of a second server, with an empty database and no media."""
    database_url = replace_database_name(settings.database_url, f"{engine.url.database}_restored")
    await set_database_existence(database_url, should_exist=True)
    new_settings = settings.model_copy(
        update={"database_url": database_url, "media_root": tmp_path / "restored-media"}
    )
    new_engine = create_database_engine(database_url)
    async with aclosing(create_inline_resources(new_settings, new_engine, redis)) as resources:
        yield resources
    await set_database_existence(database_url, should_exist=False)


def move_data(source, target, dump_path):
    for command in [
        ["pg_dump", "--format=custom", "--file", dump_path, source.database_url],
        ["pg_restore", "--no-owner", "--single-transaction", "-d", target.database_url, dump_path],
    ]:
        subprocess.run(command, check=True)
    shutil.move(source.media_root, target.media_root)


async def test_restored_backup_plays_its_videos(learner, settings, new_server, tmp_path):
    _, media_id = await create_video_record(learner)

    await asyncio.to_thread(move_data, settings, new_server.settings, tmp_path / "kotsu.dump")

    transport = ASGITransport(create_app(new_server))
    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        headers = {"Authorization": f"Bearer {(await log_in(client)).json()['accessToken']}"}
        playback_url = (await client.get(f"/media/{media_id}/url", headers=headers)).json()["url"]
        video = (await client.get(playback_url)).content
    with av.open(io.BytesIO(video)) as container:
        assert len(list(container.decode(video=0))) == 10
