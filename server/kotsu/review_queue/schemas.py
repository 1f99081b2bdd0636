from datetime import date

from kotsu.pagination import PageQuery
from kotsu.records.schemas import RecordResponse
from kotsu.schemas import ApiModel, Page


class ReviewQueueQuery(PageQuery):
    """With `isLatestOnly`, a learner whose latest record is evaluated has no item."""

    from_date: date | None = None
    is_latest_only: bool = False


class ReviewItem(ApiModel):
    record: RecordResponse
    is_skill_achieved: bool


class ReviewQueuePage(Page[ReviewItem]):
    """`totalCount` covers all pages."""

    total_count: int
