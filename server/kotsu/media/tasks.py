import asyncio
import shutil
from contextlib import suppress
from uuid import UUID

from kotsu.media.models import MediaAsset
from kotsu.media.processing import write_poster
from kotsu.media.storage import get_media_paths
from kotsu.resources import Resources
from kotsu.transactions import open_transaction


async def extract_poster(resources: Resources, owner_id: str, media_id: str) -> None:
    paths = get_media_paths(resources.settings, owner_id, media_id)
    # The clip may have been deleted while the task was queued.
    with suppress(FileNotFoundError):
        await asyncio.to_thread(write_poster, paths.clip, paths.poster)


async def delete_media_files(resources: Resources, owner_id: str, media_id: str) -> None:
    """Keep the files if the owner uploaded `media_id` again while this task was queued."""
    async with open_transaction(resources.engine) as session:
        asset = await session.get(MediaAsset, UUID(media_id))
    if asset is not None and asset.owner_id == UUID(owner_id):
        return
    paths = get_media_paths(resources.settings, owner_id, media_id)
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, paths.directory)
