import asyncio
import shutil
from contextlib import suppress

from kotsu.media.storage import get_owner_directory
from kotsu.resources import Resources


async def delete_user_files(resources: Resources, user_id: str) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_owner_directory(resources.settings, user_id))
