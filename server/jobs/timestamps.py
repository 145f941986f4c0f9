"""Conversion of device timestamps to the server's clock."""

from datetime import datetime, timedelta

from django.utils import timezone


def clamp_timestamp(at: datetime, *, earliest: datetime, age_ms: int | None = None) -> datetime:
    """Return the time at which a write occurred, between `earliest` and now.

    `at` is kept if it lies in that range. Otherwise the device clock is wrong, and the result is
    derived from `age_ms`, the time that the write spent in the outbox, or is the nearest bound.
    """
    latest = timezone.now() - timedelta(milliseconds=age_ms or 0)
    if age_ms is not None and at < earliest:
        at = latest
    return max(earliest, min(at, latest))
