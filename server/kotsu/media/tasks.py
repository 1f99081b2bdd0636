import asyncio
import shutil
from contextlib import suppress

from kotsu.media.processing import write_poster
from kotsu.media.storage import get_media_paths
from kotsu.resources import Resources


async def extract_poster(resources: Resources, owner_id: str, media_id: str) -> None:
    paths = get_media_paths(resources.settings, owner_id, media_id)
    # The clip may have been deleted while the task was queued.
    with suppress(FileNotFoundError):
        await asyncio.to_thread(write_poster, paths.clip, paths.poster)


async def delete_media_files(resources: Resources, owner_id: str, media_id: str) -> None:
    paths = get_media_paths(resources.settings, owner_id, media_id)
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, paths.directory)
