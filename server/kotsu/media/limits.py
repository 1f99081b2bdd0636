from kotsu.errors import ApiError, ErrorCode
from kotsu.media.models import MediaKind

MAX_DURATION_SEC_BY_KIND = {MediaKind.AUDIO: 180, MediaKind.VIDEO: 60}
MAX_SIZE_BYTES_BY_KIND = {MediaKind.AUDIO: 10_000_000, MediaKind.VIDEO: 100_000_000}
# Recorders overshoot their limit slightly.
DURATION_TOLERANCE_SEC = 1


def require_allowed_duration(kind: MediaKind, duration_sec: float) -> None:
    limit_sec = MAX_DURATION_SEC_BY_KIND[kind]
    if duration_sec > limit_sec + DURATION_TOLERANCE_SEC:
        detail = f"A duration of {duration_sec:.1f} s exceeds the {kind} limit of {limit_sec} s"
        raise ApiError(ErrorCode.MEDIA_TOO_LONG, detail)


def require_allowed_size(kind: MediaKind, size_bytes: int) -> None:
    limit_bytes = MAX_SIZE_BYTES_BY_KIND[kind]
    if size_bytes > limit_bytes:
        detail = f"sizeBytes {size_bytes} exceeds the {kind} limit of {limit_bytes}"
        raise ApiError(ErrorCode.MEDIA_TOO_LARGE, detail)
