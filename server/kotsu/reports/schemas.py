from datetime import date
from typing import Self

from pydantic import model_validator

from kotsu.schemas import ApiModel

MAX_REPORT_DAY_COUNT = 366


class ReportQuery(ApiModel):
    """Inclusive local dates that span at most 366 days."""

    from_date: date
    to_date: date

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.from_date == date.min or self.to_date == date.max:
            raise ValueError("fromDate or toDate overflows when it is converted to UTC")
        day_count = (self.to_date - self.from_date).days + 1
        if not 1 <= day_count <= MAX_REPORT_DAY_COUNT:
            raise ValueError(
                f"fromDate to toDate spans {day_count} days, expected 1 to {MAX_REPORT_DAY_COUNT}"
            )
        return self
