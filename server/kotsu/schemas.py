"""Base classes and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

# PostgreSQL cannot store U+0000 in a text column.
NO_NULL_CHARACTER_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """A body whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def constrain_text(max_length: int) -> StringConstraints:
    """Require 1 to `max_length` Unicode code points after trimming."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=max_length,
        pattern=NO_NULL_CHARACTER_PATTERN,
    )


def convert_to_utc(instant: datetime) -> datetime:
    """Reject years at which time zone and date arithmetic could overflow."""
    if not 1970 <= instant.year <= 9000:
        raise ValueError(f"year {instant.year} is outside 1970 to 9000")
    return instant.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Slug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=64)]
Rating = Annotated[int, Field(ge=1, le=5, strict=True)]
