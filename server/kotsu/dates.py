"""Current time and local calendar dates."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()
