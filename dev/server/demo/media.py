"""Adds clips to the demo club's latest records. Model videos stand in for filmed attempts."""

from collections.abc import AsyncIterator
from pathlib import Path
from uuid import uuid4

import aiofiles
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.settings import DEVELOPMENT_SETTINGS
from kotsu.media import uploads
from kotsu.media.models import MediaKind
from kotsu.media.processing import write_poster
from kotsu.media.schemas import CreateMediaRequest
from kotsu.media.storage import get_media_paths
from kotsu.records.models import EntryKind, FeelRecord, Phase
from kotsu.records.schemas import EntryInput
from kotsu.records.service import save_entry
from kotsu.users.models import User

AUDIO_PATH = Path(__file__).parents[2] / "preview/public/samples/reflection.m4a"
VIDEO_COUNT_BY_MEMBER_KEY = {"learner": 3, "peer": 3, "5a01": 2, "5a02": 2}


async def read_file(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        yield await file.read()


def build_request(kind: MediaKind, path: Path) -> CreateMediaRequest:
    return CreateMediaRequest(id=uuid4(), kind=kind, size_bytes=path.stat().st_size, duration_sec=0)


def find_model_video(skill_id: str) -> Path:
    return min((DEVELOPMENT_SETTINGS.content_directory / "media" / skill_id).glob("*.mp4"))


async def attach_clip(
    session: AsyncSession, record: FeelRecord, phase: Phase, kind: MediaKind, path: Path
) -> None:
    asset = await uploads.create_upload(session, record.user_id, build_request(kind, path))
    paths = get_media_paths(DEVELOPMENT_SETTINGS, asset.owner_id, asset.id)
    await uploads.write_chunk(asset, paths, 0, read_file(path))
    await uploads.complete_upload(session, asset, paths)
    if kind is MediaKind.VIDEO:
        write_poster(paths.clip, paths.poster)
    entry = EntryInput(id=uuid4(), phase=phase, kind=EntryKind(kind), media_id=asset.id)
    await save_entry(session, record.user_id, record.id, entry)


async def create_clips(session: AsyncSession, users: dict[str, User]) -> None:
    for key, video_count in VIDEO_COUNT_BY_MEMBER_KEY.items():
        statement = (
            select(FeelRecord)
            .filter_by(user_id=users[key].id)
            .order_by(FeelRecord.practiced_at.desc())
            .limit(video_count)
        )
        records = (await session.scalars(statement)).all()
        for record in records:
            video_path = find_model_video(record.skill_id)
            await attach_clip(session, record, Phase.ATTEMPT, MediaKind.VIDEO, video_path)
        await attach_clip(session, records[0], Phase.AFTER, MediaKind.AUDIO, AUDIO_PATH)
