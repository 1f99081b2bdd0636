"""The layout of `MEDIA_ROOT`: `<owner id>/<media id>/`, so one directory holds a user's files."""

import os
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from kotsu.settings import Settings


@dataclass(frozen=True)
class MediaPaths:
    directory: Path
    # The bytes received so far. Deleted when the upload completes.
    upload: Path
    clip: Path
    poster: Path


def get_owner_directory(settings: Settings, owner_id: UUID | str) -> Path:
    return settings.media_root / str(owner_id)


def get_media_paths(settings: Settings, owner_id: UUID | str, media_id: UUID | str) -> MediaPaths:
    directory = get_owner_directory(settings, owner_id) / str(media_id)
    return MediaPaths(
        directory=directory,
        upload=directory / "upload",
        clip=directory / "clip.mp4",
        poster=directory / "poster.jpg",
    )


def flush_to_disk(path: Path) -> None:
    """Block until the file or directory at `path` is durable."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
