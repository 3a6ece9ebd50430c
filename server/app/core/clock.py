from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    """Return the UTC time at millisecond precision, which JavaScript dates preserve."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def get_current_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()
