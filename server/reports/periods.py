from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.core.validators import MaxValueValidator, MinValueValidator

DATE_VALIDATORS = [MinValueValidator(date(1970, 1, 1)), MaxValueValidator(date(2199, 12, 31))]


@dataclass(frozen=True)
class Period:
    """The calendar days from `start_date` to `end_date`, both inclusive, in `time_zone`."""

    start_date: date
    end_date: date
    time_zone: ZoneInfo

    @property
    def start(self) -> datetime:
        return self._get_midnight(self.start_date)

    @property
    def end(self) -> datetime:
        """The first instant after the period."""
        return self._get_midnight(self.end_date + timedelta(days=1))

    @property
    def dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=offset) for offset in range(day_count)]

    def _get_midnight(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.time_zone).astimezone(UTC)
