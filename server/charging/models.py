from datetime import timedelta
from decimal import Decimal

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Now

from common.models import UuidModel
from jobs.models import Job


class EndReason(models.TextChoices):
    TARGET = "target", "Target reached"
    FULL = "full", "Vehicle full"
    MANUAL = "manual", "Stopped by the driver"
    FAULT = "fault", "Unit fault"
    LINK_LOST = "link_lost", "Link lost"


FAILURE_END_REASONS = (EndReason.FAULT, EndReason.LINK_LOST)


class ChargeSession(UuidModel):
    """A job's charge. The end fields come from the MeterRecord that is in effect."""

    job = models.OneToOneField(Job, models.PROTECT, related_name="session")
    unit = models.ForeignKey("fleet.Unit", models.PROTECT, related_name="sessions")
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True, blank=True)
    # Added to every device timestamp of the session, so a wrong clock does not alter durations.
    clock_offset = models.DurationField(default=timedelta, editable=False)
    meter_start_wh = models.PositiveBigIntegerField("meter at start (Wh)")
    meter_stop_wh = models.PositiveBigIntegerField("meter at stop (Wh)", null=True, blank=True)
    start_soc = models.PositiveSmallIntegerField("battery at start (%)", null=True, blank=True)
    end_soc = models.PositiveSmallIntegerField("battery at end (%)", null=True, blank=True)
    energy_kwh = models.DecimalField(
        "energy (kWh)", max_digits=9, decimal_places=3, default=Decimal(0)
    )
    peak_kw = models.DecimalField(
        "peak power (kW)", max_digits=12, decimal_places=3, default=Decimal(0)
    )
    end_reason = models.CharField(max_length=16, choices=EndReason, null=True, blank=True)
    meter_signature = models.CharField(max_length=256, blank=True, default="")
    is_signed = models.BooleanField("signature verified", default=False)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="session_end_complete",
                condition=Q(
                    ended_at__isnull=True, end_reason__isnull=True, meter_stop_wh__isnull=True
                )
                | Q(
                    ended_at__isnull=False,
                    end_reason__isnull=False,
                    end_reason__in=EndReason.values,
                ),
            ),
            models.CheckConstraint(
                name="session_ends_after_start", condition=Q(ended_at__gte=F("started_at"))
            ),
            models.CheckConstraint(
                name="session_soc_in_range", condition=Q(start_soc__lte=100, end_soc__lte=100)
            ),
            models.CheckConstraint(
                name="session_energy_not_negative", condition=Q(energy_kwh__gte=0)
            ),
        )

    def __str__(self) -> str:
        return f"Charge by {self.unit_id}"


class MeterRecord(UuidModel):
    """Each distinct session end that the server received, whether or not it is in effect."""

    session = models.ForeignKey(
        ChargeSession, models.PROTECT, related_name="meter_records", db_index=False
    )
    received_at = models.DateTimeField(db_default=Now())
    meter_stop_wh = models.PositiveBigIntegerField("meter at stop (Wh)")
    end_reason = models.CharField(max_length=16, choices=EndReason)
    meter_signature = models.CharField(max_length=256, blank=True)
    is_signed = models.BooleanField("signature verified")

    class Meta:
        ordering = ("received_at",)
        constraints = (
            models.UniqueConstraint(
                name="meter_record_unique",
                fields=["session", "meter_stop_wh", "end_reason", "meter_signature"],
            ),
        )

    def __str__(self) -> str:
        return f"{self.meter_stop_wh} Wh"


class TelemetrySummary(models.Model):
    """One minute of a session. `kwh` is cumulative from the start of the session."""

    session = models.ForeignKey(
        ChargeSession, models.PROTECT, related_name="telemetry", db_index=False
    )
    t = models.DateTimeField("time")
    kw = models.DecimalField("power (kW)", max_digits=12, decimal_places=3)
    kwh = models.DecimalField("energy (kWh)", max_digits=12, decimal_places=3)
    soc = models.PositiveSmallIntegerField("battery (%)", null=True, blank=True)

    class Meta:
        ordering = ("t",)
        verbose_name_plural = "telemetry summaries"
        constraints = (
            models.UniqueConstraint(name="one_summary_per_instant", fields=["session", "t"]),
        )

    def __str__(self) -> str:
        return f"{self.kwh} kWh"
