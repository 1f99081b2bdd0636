from uuid import UUID

from pydantic import ConfigDict, Field
from pydantic.config import JsonDict

from kotsu.media.limits import MAX_DURATION_SEC_BY_KIND
from kotsu.media.models import MediaKind
from kotsu.schemas import ApiModel


def add_duration_limits(schema: JsonDict) -> None:
    """Publish the limits without validating them here, so that a long clip is 413, not 422."""
    schema["oneOf"] = [
        {
            "type": "object",
            "properties": {
                "kind": {"type": "string", "const": kind.value},
                "durationSec": {"type": "number", "maximum": limit_sec},
            },
        }
        for kind, limit_sec in MAX_DURATION_SEC_BY_KIND.items()
    ]


class CreateMediaRequest(ApiModel):
    model_config = ConfigDict(json_schema_extra=add_duration_limits)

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
