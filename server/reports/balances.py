"""What each job has earned, compared with what earlier statements paid for it."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from django.db.models import F, Q, Sum

from jobs.models import Job, JobStatus
from reports.periods import Period


class JobBalance(NamedTuple):
    id: uuid.UUID
    driver_id: uuid.UUID
    driver_name: str
    driver_email: str
    status: str
    ended_at: datetime
    currency: str
    rate_per_kwh: Decimal
    energy_kwh: Decimal
    earnings: Decimal
    stated_amount: Decimal
    is_in_period: bool
    is_flagged: bool
    flag_reason: str

    @property
    def unstated_amount(self) -> Decimal:
        return self.earnings - self.stated_amount

    @property
    def is_payable(self) -> bool:
        return not self.is_flagged and self.unstated_amount != 0


@dataclass
class DriverBalance:
    """One driver's totals in one currency. The first three figures equal the app's."""

    driver_id: uuid.UUID
    driver_name: str
    driver_email: str
    currency: str
    job_count: int = 0
    energy_kwh: Decimal = Decimal("0.000")
    earnings: Decimal = Decimal("0.00")
    stated_amount: Decimal = Decimal("0.00")
    held_amount: Decimal = Decimal("0.00")
    carried_amount: Decimal = Decimal("0.00")

    @property
    def payable_amount(self) -> Decimal:
        return self.earnings - self.stated_amount - self.held_amount + self.carried_amount

    def add_job(self, job: JobBalance) -> None:
        if not job.is_in_period:
            if job.is_payable:
                self.carried_amount += job.unstated_amount
            return
        self.energy_kwh += job.energy_kwh
        self.earnings += job.earnings
        self.stated_amount += job.stated_amount
        if job.status == JobStatus.COMPLETED:
            self.job_count += 1
        if job.is_flagged:
            self.held_amount += job.unstated_amount


def iterate_job_balances(period: Period) -> Iterator[JobBalance]:
    """Yield the period's jobs, and earlier jobs that are flagged or have an unstated amount.

    All rows come from one query, so they are one consistent snapshot.
    """
    rows = (
        Job.objects.filter(driver__isnull=False, ended_at__lt=period.end)
        .annotate(
            driver_name=F("driver__display_name"),
            driver_email=F("driver__user__email"),
            stated_amount=Sum("statement_lines__amount", default=Decimal("0.00")),
            is_in_period=Q(ended_at__gte=period.start),
        )
        .filter(Q(is_in_period=True) | Q(is_flagged=True) | ~Q(earnings=F("stated_amount")))
        .order_by("driver_name", "driver_id", "ended_at", "id")
        .values_list(*JobBalance._fields)
    )
    return map(JobBalance._make, rows.iterator())
