"""Streams a learner's export as a ZIP archive. Clips are never held in memory whole."""

import io
from collections.abc import Iterator
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from typing_extensions import Buffer

from kotsu.media.storage import get_media_paths
from kotsu.personal_data.collection import LearnerData
from kotsu.personal_data.records_page import get_archive_path, render_records_page
from kotsu.settings import Settings

CHUNK_SIZE_BYTES = 1024 * 1024


class ChunkBuffer(io.RawIOBase):
    """An unseekable file, to which `ZipFile` only appends."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, data: Buffer) -> int:
        self.chunks.append(bytes(data))
        return len(self.chunks[-1])

    def drain_bytes(self) -> bytes:
        data = b"".join(self.chunks)
        self.chunks.clear()
        return data


def stream_archive(data: LearnerData, settings: Settings) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    # Clips do not compress, but some readers reject streamed entries that are not deflated.
    with ZipFile(buffer, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        archive.writestr("records.html", render_records_page(data))
        archive.writestr("data.json", to_json(data, indent=2))
        for asset in data.tables["media_assets"]:
            clip_path = get_media_paths(settings, asset["owner_id"], asset["id"]).clip
            # An unfinished upload has no clip.
            if not clip_path.exists():
                continue
            archive_path = get_archive_path(asset["id"], asset["kind"])
            with clip_path.open("rb") as clip, archive.open(archive_path, "w") as member:
                while chunk := clip.read(CHUNK_SIZE_BYTES):
                    member.write(chunk)
                    yield buffer.drain_bytes()
    yield buffer.drain_bytes()
