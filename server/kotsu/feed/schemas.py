from datetime import datetime
from uuid import UUID

from pydantic import Field

from kotsu.pagination import PageQuery
from kotsu.records.models import TaskType
from kotsu.schemas import ApiModel, Instant, Page


class FeedQuery(PageQuery):
    """`sharedUntil` omits newer records, so that a client can refetch without its list moving."""

    search: str = Field(default="", max_length=100)
    shared_until: Instant | None = None


class FeedItem(ApiModel):
    """A shared record, whose `id` this is. The texts are excerpts."""

    id: UUID
    user_id: UUID
    owner_name: str
    skill_id: str
    task_type: TaskType
    shared_at: datetime
    before_text: str | None
    after_text: str | None
    video_media_id: UUID | None
    has_audio: bool
    comment_count: int
    cheer_count: int
    own_cheer_id: UUID | None


class FeedPage(Page[FeedItem]):
    """`hasNewerItems` is true on the first page if `sharedUntil` omitted a record."""

    has_newer_items: bool
