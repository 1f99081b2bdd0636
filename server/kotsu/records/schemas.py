from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator
from pydantic.json_schema import SkipJsonSchema

from kotsu.pagination import PageQuery
from kotsu.records.models import EntryKind, Phase, TaskType, Visibility
from kotsu.schemas import ApiModel, Instant, Page, Rating, Slug, constrain_text
from kotsu.skills.models import Apparatus

MAX_ENTRY_COUNT = 12


class EntryContent(ApiModel):
    """A text entry has `text`. An audio or video entry has the `mediaId` of a completed upload."""

    phase: Phase
    kind: EntryKind
    text: Annotated[str, constrain_text(max_length=2000)] | SkipJsonSchema[None] = None
    media_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        is_text = self.kind is EntryKind.TEXT
        if is_text and (self.text is None or self.media_id is not None):
            raise ValueError("kind text needs text and no mediaId")
        if not is_text and (self.media_id is None or self.text is not None):
            raise ValueError(f"kind {self.kind} needs mediaId and no text")
        return self


class EntryInput(EntryContent):
    id: UUID


class SaveEntryRequest(EntryContent):
    record_id: UUID


class SaveRecordRequest(ApiModel):
    """`entries` are merged by id; only those in `removedEntryIds` are removed.

    `practicedAt` applies to the first save only. `groupIds` defaults to the owner's groups.
    """

    skill_id: Slug
    task_type: TaskType
    practiced_at: Instant
    self_rating: Rating | None = None
    visibility: Visibility
    group_ids: list[UUID] | None = Field(default=None, max_length=100)
    entries: list[EntryInput] = Field(max_length=MAX_ENTRY_COUNT)
    removed_entry_ids: list[UUID] = Field(default_factory=list, max_length=1000)

    @field_validator("entries")
    @classmethod
    def validate_unique_ids(cls, entries: list[EntryInput]) -> list[EntryInput]:
        if len({entry.id for entry in entries}) < len(entries):
            raise ValueError("entries contains a duplicate id")
        media_ids = [entry.media_id for entry in entries if entry.media_id]
        if len(set(media_ids)) < len(media_ids):
            raise ValueError("entries contains a duplicate mediaId")
        return entries


class RecordQuery(PageQuery):
    """`fromDate` and `toDate` are inclusive local dates."""

    from_date: date | None = None
    to_date: date | None = None
    apparatus: Apparatus | None = None
    skill_id: Slug | None = None
    task_type: TaskType | None = None


class EntryResponse(ApiModel):
    id: UUID
    phase: Phase
    kind: EntryKind
    text: str | None
    media_id: UUID | None
    duration_sec: int | None


class RecordResponse(ApiModel):
    id: UUID
    user_id: UUID
    org_id: UUID
    owner_name: str
    skill_id: str
    task_type: TaskType
    practiced_at: datetime
    local_date: date
    self_rating: int | None
    visibility: Visibility
    group_ids: list[UUID]
    is_hidden: bool
    is_evaluated: bool
    entries: list[EntryResponse]
    created_at: datetime
    updated_at: datetime


class RecordPage(Page[RecordResponse]):
    pass
