"""Checks and remuxes uploads, and extracts posters. These functions block."""

from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Stream

from kotsu.errors import ApiError, ErrorCode
from kotsu.media.limits import require_allowed_duration
from kotsu.media.models import MediaKind

SUPPORTED_CODEC_NAMES = {"h264", "hevc", "aac"}
# Bounds the memory that decoding a frame takes.
MAX_PIXEL_COUNT = 4096 * 2304
POSTER_SIZE = (640, 640)


def open_clip(path: Path) -> InputContainer:
    """Use the MP4, MOV and M4A demuxer only. Others, such as playlists, can open further files."""
    return av.open(path, "r", format="mov", options={"max_pixels": str(MAX_PIXEL_COUNT)})


def select_streams(source: InputContainer, kind: MediaKind) -> list[Stream]:
    """Return the first video and audio stream. Data streams can hold a location."""
    streams: list[Stream] = [*source.streams.video[:1], *source.streams.audio[:1]]
    if not streams or streams[0].type != kind:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, f"The file's streams do not match kind {kind}")
    for stream in streams:
        codec_name = stream.cctx.name if stream.cctx else "unknown"
        if codec_name not in SUPPORTED_CODEC_NAMES:
            detail = f"Codec {codec_name} is not H.264, HEVC or AAC"
            raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, detail)
    return streams


def copy_packets(source: InputContainer, output_path: Path, kind: MediaKind) -> float:
    """Return the duration that the packets span, since a header can state any duration."""
    streams = select_streams(source, kind)
    duration_sec = 0.0
    with av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output:
        copies = {stream.index: output.add_stream_from_template(stream) for stream in streams}
        for video_stream in output.streams.video:
            if video_stream.cctx.codec.canonical_name == "hevc":
                # iOS does not play the muxer's default tag, hev1.
                video_stream.cctx.codec_tag = "hvc1"
        for packet in source.demux(*streams):
            if packet.pts is None:
                continue
            end_sec = (packet.pts + (packet.duration or 0)) * float(packet.time_base)
            duration_sec = max(duration_sec, end_sec)
            require_allowed_duration(kind, duration_sec)
            packet.stream = copies[packet.stream_index]
            output.mux(packet)
    if duration_sec == 0:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "The file contains no packets")
    return duration_sec


def remux_upload(upload_path: Path, output_path: Path, kind: MediaKind) -> float:
    """Write a streamable MP4 with the rotation but no other metadata. Return its duration."""
    try:
        with open_clip(upload_path) as source:
            return copy_packets(source, output_path, kind)
    except av.FFmpegError as error:
        if isinstance(error, OSError):
            # For example a full disk, which is no fault of the file.
            raise
        detail = f"The file is not a valid MP4, MOV or M4A file: {error.strerror}"
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, detail) from error


def write_poster(clip_path: Path, poster_path: Path) -> None:
    """Save the middle frame as an upright JPEG. The first frame often shows an empty mat."""
    with open_clip(clip_path) as source:
        middle_timestamp = (source.duration or 0) // 2
        source.seek(middle_timestamp)
        for frame in source.decode(video=0):
            if (frame.time or 0) >= middle_timestamp / av.time_base:
                break
        image = frame.to_image().rotate(frame.rotation, expand=True)
    image.thumbnail(POSTER_SIZE)
    temporary_path = poster_path.with_suffix(".tmp")
    image.save(temporary_path, "JPEG", quality=80)
    temporary_path.replace(poster_path)
