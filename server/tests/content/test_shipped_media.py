from itertools import pairwise

import av
import pytest
from PIL import Image

from kotsu.skills.models import SkillKind
from tests.content.shipped import MEDIA_DIRECTORY, SKILLS, parametrize_skills

VIDEO_PATHS = sorted(MEDIA_DIRECTORY.glob("*/*.mp4"))
MAX_TOTAL_BYTES = 60_000_000
MAX_GOP_FRAMES = 30


def inspect_video(path):
    content = path.read_bytes()
    with av.open(path) as container:
        stream = container.streams.video[0]
        packets = container.demux(stream)
        keyframe_indices = [index for index, packet in enumerate(packets) if packet.is_keyframe]
        gops = pairwise([*keyframe_indices, stream.frames])
        return {
            "codec": stream.codec_context.name,
            "frame_rate": stream.average_rate,
            "duration_sec": float(stream.duration * stream.time_base),
            "is_faststart": content.index(b"moov") < content.index(b"mdat"),
            "has_short_gop": all(end - start <= MAX_GOP_FRAMES for start, end in gops),
        }


def inspect_picture(path):
    with Image.open(path) as picture:
        min_alpha, _ = picture.convert("RGBA").getchannel("A").getextrema()
        return round(picture.width / picture.height, 1), min_alpha


@parametrize_skills
def test_videos_are_seekable_h264_of_the_stated_duration(skill):
    for video in skill.clip["videos"]:
        assert inspect_video(MEDIA_DIRECTORY / skill.id / f"{video['view']}.mp4") == {
            "codec": "h264",
            "frame_rate": 60,
            "duration_sec": pytest.approx(skill.clip["duration_sec"], abs=0.02),
            "is_faststart": True,
            "has_short_gop": True,
        }


@parametrize_skills
def test_pictures_have_their_aspect_ratio_and_opacity(skill):
    paths = (MEDIA_DIRECTORY / skill.id).glob("*.webp")

    assert {path.stem: inspect_picture(path) for path in paths} == {
        "poster": (1.8, 255),
        "thumbnail": (1, 255),
        "sequence": (2.7, 0),
    }


def test_skills_have_both_views():
    single_view_ids = [
        skill.id
        for skill in SKILLS
        if skill.kind is SkillKind.SKILL and len(skill.clip["videos"]) < 2
    ]

    assert single_view_ids == []


def test_no_video_is_shared():
    assert len({path.read_bytes() for path in VIDEO_PATHS}) == len(VIDEO_PATHS)


def test_every_media_directory_belongs_to_an_entry():
    assert {path.name for path in MEDIA_DIRECTORY.iterdir()} == {skill.id for skill in SKILLS}


def test_media_fit_the_size_budget():
    assert sum(path.stat().st_size for path in MEDIA_DIRECTORY.glob("*/*")) <= MAX_TOTAL_BYTES
