"""A driver's totals for a day or a week."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Avg, Count, F, Q
from django.utils import timezone

from dispatch.models import OfferResponse
from fleet.models import Driver
from jobs.history import get_finished_jobs
from jobs.models import JobStatus
from reports.periods import Period


class MetricsPeriod(models.TextChoices):
    DAY = "day"
    WEEK = "week"


@dataclass
class DayTotals:
    date: date
    job_count: int = 0
    energy_kwh: Decimal = Decimal(0)
    earnings: Decimal = Decimal(0)


@dataclass(frozen=True)
class Metrics:
    period: str
    start_date: date
    end_date: date
    currency: str
    job_count: int
    energy_kwh: Decimal
    earnings: Decimal
    average_response_seconds: float | None
    acceptance_rate: float | None
    days: list[DayTotals]


def calculate_metrics(
    driver: Driver,
    period_name: str,
    day: date,
    time_zone: ZoneInfo,
) -> Metrics:
    """Return the totals of the day, or of the week from Monday, that contains `day`."""
    period = Period(day, day, time_zone)
    if period_name == MetricsPeriod.WEEK:
        monday = day - timedelta(days=day.weekday())
        period = Period(monday, monday + timedelta(days=6), time_zone)

    currency, days = _calculate_day_totals(driver, period)
    average_response_seconds, acceptance_rate = _calculate_offer_metrics(driver, period)
    return Metrics(
        period=period_name,
        start_date=period.start_date,
        end_date=period.end_date,
        currency=currency,
        job_count=sum(totals.job_count for totals in days),
        energy_kwh=sum((totals.energy_kwh for totals in days), Decimal(0)),
        earnings=sum((totals.earnings for totals in days), Decimal(0)),
        average_response_seconds=average_response_seconds,
        acceptance_rate=acceptance_rate,
        days=days,
    )


def _calculate_day_totals(driver: Driver, period: Period) -> tuple[str, list[DayTotals]]:
    """Return the newest job's currency and the totals. Other currencies' earnings are left out."""
    jobs = get_finished_jobs(driver, period.start, period.end).values_list(
        "ended_at", "status", "energy_kwh", "earnings", "currency", named=True
    )
    currency = jobs[0].currency if jobs else driver.zone.currency
    totals_by_date = {day: DayTotals(day) for day in period.dates}
    for job in jobs:
        totals = totals_by_date[timezone.localdate(job.ended_at, period.time_zone)]
        totals.energy_kwh += job.energy_kwh
        if job.status == JobStatus.COMPLETED:
            totals.job_count += 1
        if job.currency == currency:
            totals.earnings += job.earnings
    return currency, list(totals_by_date.values())


def _calculate_offer_metrics(driver: Driver, period: Period) -> tuple[float | None, float | None]:
    """Return the average response time in seconds and the acceptance rate."""
    is_accepted = Q(response=OfferResponse.ACCEPTED)
    totals = (
        driver.offers.filter(created_at__gte=period.start, created_at__lt=period.end)
        .exclude(response=OfferResponse.PENDING)
        .aggregate(
            closed_count=Count("id"),
            accepted_count=Count("id", filter=is_accepted),
            response_time=Avg(F("responded_at") - F("created_at"), filter=is_accepted),
        )
    )
    response_time = totals["response_time"]
    return (
        None if response_time is None else response_time.total_seconds(),
        totals["accepted_count"] / totals["closed_count"] if totals["closed_count"] else None,
    )
