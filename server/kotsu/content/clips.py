"""Reads a skill's media directory."""

import hashlib
from pathlib import Path

from kotsu.content.files import ContentError, parse_content_file, read_content_bytes
from kotsu.content.schemas import ClipFile
from kotsu.skills.schemas import CameraView, ModelClip, ModelVideo

MODEL_MEDIA_URL_PREFIX = "/content/media"


def build_media_url(path: Path) -> str:
    """Include a content hash, so that devices download a replaced file again."""
    content_hash = hashlib.sha256(read_content_bytes(path)).hexdigest()[:12]
    return f"{MODEL_MEDIA_URL_PREFIX}/{path.parent.name}/{path.name}?v={content_hash}"


def read_video(media_directory: Path, view: CameraView) -> ModelVideo:
    path = media_directory / f"{view}.mp4"
    return ModelVideo(view=view, url=build_media_url(path), size_bytes=path.stat().st_size)


def get_keyframe_time(clip_path: Path, clip: ClipFile, label: str) -> float:
    if label not in clip.keyframes:
        raise ContentError(clip_path, f"a key point uses the missing label {label!r}", "keyframes")
    time_sec = clip.keyframes[label]
    if time_sec > clip.duration_sec:
        message = f"{time_sec} exceeds durationSec {clip.duration_sec}"
        raise ContentError(clip_path, message, f"keyframes.{label}")
    return time_sec


def read_clip(media_directory: Path, keyframe_labels: list[str]) -> ModelClip:
    clip_path = media_directory / "clip.json"
    clip = parse_content_file(clip_path, ClipFile)
    other_views = [
        view
        for view in CameraView
        if view is not clip.default_view and (media_directory / f"{view}.mp4").is_file()
    ]
    return ModelClip(
        videos=[read_video(media_directory, view) for view in [clip.default_view, *other_views]],
        poster_url=build_media_url(media_directory / "poster.webp"),
        thumbnail_url=build_media_url(media_directory / "thumbnail.webp"),
        sequence_url=build_media_url(media_directory / "sequence.webp"),
        duration_sec=clip.duration_sec,
        key_point_times_sec=[
            get_keyframe_time(clip_path, clip, label) for label in keyframe_labels
        ],
    )
