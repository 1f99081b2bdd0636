"""Repeats the media tasks that were lost, for example while Redis was unavailable."""

import asyncio
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from kotsu.media.models import MediaAsset, MediaKind
from kotsu.media.storage import get_media_paths, get_owner_directory
from kotsu.media.tasks import delete_media_files, extract_poster
from kotsu.resources import Resources
from kotsu.transactions import enqueue_after_commit, open_unit_of_work
from kotsu.users.models import User


def list_directory_names(directory: Path) -> list[str]:
    return [path.name for path in directory.glob("*/")]


async def reconcile_owner_files(resources: Resources, owner_id: UUID) -> None:
    # Listed before the query: a row is committed before its directory is created.
    owner_directory = get_owner_directory(resources.settings, owner_id)
    media_ids = await asyncio.to_thread(list_directory_names, owner_directory)
    if not media_ids:
        return
    async with open_unit_of_work(resources) as session:
        assets = await session.scalars(select(MediaAsset).filter_by(owner_id=owner_id))
        kinds_by_id = {str(asset.id): asset.kind for asset in assets}
        for media_id in media_ids:
            paths = get_media_paths(resources.settings, owner_id, media_id)
            kind = kinds_by_id.get(media_id)
            if kind is None:
                enqueue_after_commit(session, delete_media_files, str(owner_id), media_id)
            elif kind is MediaKind.VIDEO and paths.clip.exists() and not paths.poster.exists():
                enqueue_after_commit(session, extract_poster, str(owner_id), media_id)


async def reconcile_media_files(resources: Resources) -> None:
    """Visit known users only, so that a wrong `DATABASE_URL` deletes no file."""
    async with open_unit_of_work(resources) as session:
        user_ids = (await session.scalars(select(User.id))).all()
    for user_id in user_ids:
        await reconcile_owner_files(resources, user_id)
