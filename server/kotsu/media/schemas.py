from uuid import UUID

from pydantic import Field

from kotsu.media.models import MediaKind
from kotsu.schemas import ApiModel


class CreateMediaRequest(ApiModel):
    id: UUID
    kind: MediaKind
    size_bytes: int = Field(gt=0)
    duration_sec: float = Field(ge=0, allow_inf_nan=False)


class UploadTarget(ApiModel):
    """`uploadUrl` is relative to the API, and answers HEAD and PATCH of the tus 1.0 protocol."""

    upload_url: str


class PlaybackUrl(ApiModel):
    """`url` is relative to the API. It expires, and needs no Authorization header."""

    url: str
