from datetime import date, datetime
from uuid import UUID

from kotsu.points.models import PointReason
from kotsu.schemas import ApiModel, Page


class PointEventResponse(ApiModel):
    """A negative `amount` is a reversal. `skillId` is null if the source has none or is deleted."""

    id: UUID
    reason: PointReason
    amount: int
    skill_id: str | None
    local_date: date
    created_at: datetime


class PointEventPage(Page[PointEventResponse]):
    pass


class PointRule(ApiModel):
    """`dailyCap` is the maximum count of awards per local date."""

    reason: PointReason
    amount: int
    daily_cap: int | None


class PointRulePage(Page[PointRule]):
    pass
