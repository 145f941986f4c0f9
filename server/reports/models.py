from datetime import timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Now

from common.models import UuidModel
from fleet.validators import validate_time_zone
from jobs.models import Job
from reports.periods import DATE_VALIDATORS, Period

MAX_PERIOD_DAYS = 366


def get_statement_path(statement: "Statement", filename: str) -> str:
    return f"statements/{statement.id}/{filename}"


class Statement(UuidModel):
    """A pay statement. It is pending, and has no files, until `written_at` is set."""

    start_date = models.DateField("first day", validators=DATE_VALIDATORS)
    end_date = models.DateField("last day", validators=DATE_VALIDATORS)
    time_zone = models.CharField(max_length=64, validators=[validate_time_zone])
    created_at = models.DateTimeField(db_default=Now(), editable=False)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        models.PROTECT,
        null=True,
        blank=True,
        editable=False,
        related_name="+",
    )
    written_at = models.DateTimeField(null=True, blank=True, editable=False)
    jobs_file = models.FileField(
        upload_to=get_statement_path, max_length=200, blank=True, editable=False
    )
    drivers_file = models.FileField(
        upload_to=get_statement_path, max_length=200, blank=True, editable=False
    )
    flagged_file = models.FileField(
        upload_to=get_statement_path, max_length=200, blank=True, editable=False
    )

    class Meta:
        ordering = ("-created_at",)
        verbose_name = "pay statement"
        constraints = (
            models.CheckConstraint(
                name="statement_period_ordered",
                condition=Q(end_date__gte=F("start_date")),
                violation_error_message="The last day is before the first day.",
            ),
            models.CheckConstraint(
                name="statement_period_limited",
                condition=Q(end_date__lt=F("start_date") + timedelta(days=MAX_PERIOD_DAYS)),
                violation_error_message=f"A statement covers at most {MAX_PERIOD_DAYS} days.",
            ),
        )

    def __str__(self) -> str:
        return f"{self.start_date} to {self.end_date} ({self.time_zone})"

    @property
    def period(self) -> Period:
        return Period(self.start_date, self.end_date, ZoneInfo(self.time_zone))


class StatementLine(models.Model):
    """What one statement paid for one job. A job's lines add up to all that was paid for it."""

    statement = models.ForeignKey(Statement, models.PROTECT, related_name="lines", db_index=False)
    job = models.ForeignKey(Job, models.PROTECT, related_name="statement_lines")
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    currency = models.CharField(max_length=3)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="one_line_per_statement_job", fields=["statement", "job"]),
        )

    def __str__(self) -> str:
        return f"{self.amount} {self.currency}"
