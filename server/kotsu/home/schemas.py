from datetime import date

from kotsu.schemas import ApiModel


class HomeSummary(ApiModel):
    """`practiceDates` are the most recent local dates with a record, newest first."""

    points: int
    practice_dates: list[date]
