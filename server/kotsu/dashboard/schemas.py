from datetime import date
from uuid import UUID

from kotsu.schemas import ApiModel, Page


class DashboardLearner(ApiModel):
    """The pain fields describe the latest pain of 4 or 5 in the past 7 days, if there is one."""

    id: UUID
    login_id: str
    display_name: str
    points: int
    latest_record_date: date | None
    unevaluated_record_count: int
    pain: int | None
    pain_note: str | None
    pain_date: date | None


class Dashboard(Page[DashboardLearner]):
    pass
