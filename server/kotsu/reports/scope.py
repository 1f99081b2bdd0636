from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from kotsu.instructors.access import select_learner_ids
from kotsu.reports.workbook import Column
from kotsu.rows import AnySelect
from kotsu.users.models import User

LEARNER_COLUMNS = [Column("Login ID"), Column("Name", width=22)]


@dataclass(frozen=True)
class ReportScope:
    """The group and the inclusive local dates that a report covers."""

    group_id: UUID
    from_date: date
    to_date: date
    time_zone: ZoneInfo

    @property
    def start_time(self) -> datetime:
        return datetime.combine(self.from_date, time.min, self.time_zone)

    @property
    def end_time(self) -> datetime:
        return datetime.combine(self.to_date, time.max, self.time_zone)

    def select_learners(self) -> AnySelect:
        """Select the values of `LEARNER_COLUMNS`, with which every sheet starts."""
        return (
            select(User.login_id, User.display_name)
            .where(User.id.in_(select_learner_ids(self.group_id)))
            .order_by(User.normalized_login_id)
        )
