import uuid
from datetime import UTC, datetime
from decimal import Decimal

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Now, Upper
from django.utils import timezone

from common.geo import Coordinate
from common.models import UuidModel
from jobs.statuses import (
    ACTIVE_STATUSES,
    FINAL_STATUSES,
    WAITING_STATUSES,
    CancelReason,
    JobStatus,
)

__all__ = [
    "ACTIVE_STATUSES",
    "FINAL_STATUSES",
    "WAITING_STATUSES",
    "AuditAction",
    "AuditEntry",
    "CancelReason",
    "Job",
    "JobStatus",
    "StatusEvent",
]

MIN_TARGET_KWH = Decimal("0.1")
MAX_BATTERY_KWH = Decimal(300)
KWH_VALIDATORS = [MinValueValidator(MIN_TARGET_KWH), MaxValueValidator(MAX_BATTERY_KWH)]

# The fields that describe a customer's request. Follow-up jobs copy them.
REQUEST_FIELDS = (
    "customer_ref",
    "vehicle_make",
    "vehicle_model",
    "vehicle_color",
    "plate_suffix",
    "vehicle_capacity_kwh",
    "vehicle_soc",
    "lat",
    "lng",
    "parking_note",
    "target_kwh",
    "target_soc",
)

# Matches jobs written with plain SQL. Moves between the waiting statuses have no event.
HAS_MISSING_EVENT = Q(last_event_status="") | (
    ~Q(status__in=WAITING_STATUSES) & ~Q(status=F("last_event_status"))
)

# PostgreSQL also stores values such as 'infinity', which Python cannot load.
TIMESTAMP_RANGE = (datetime(1970, 1, 1, tzinfo=UTC), datetime(2200, 1, 1, tzinfo=UTC))

IS_ASSIGNED = Q(driver__isnull=False, rate_per_kwh__isnull=False, accepted_at__isnull=False)


class Job(UuidModel):
    """One driver's attempt at a customer's request."""

    customer_ref = models.CharField("customer reference", max_length=128)
    api_key = models.ForeignKey(
        "accounts.ApiKey",
        models.PROTECT,
        null=True,
        blank=True,
        related_name="jobs",
        verbose_name="API key",
    )
    root_job = models.ForeignKey(
        "self", models.PROTECT, null=True, blank=True, related_name="follow_up_jobs", db_index=False
    )
    attempt_number = models.PositiveSmallIntegerField(default=1, db_default=1)
    zone = models.ForeignKey(
        "fleet.Zone", models.PROTECT, null=True, blank=True, related_name="jobs", db_index=False
    )
    driver = models.ForeignKey(
        "fleet.Driver", models.PROTECT, null=True, blank=True, related_name="jobs", db_index=False
    )
    unit = models.ForeignKey(
        "fleet.Unit", models.PROTECT, null=True, blank=True, related_name="jobs"
    )

    vehicle_make = models.CharField(max_length=60)
    vehicle_model = models.CharField(max_length=60)
    vehicle_color = models.CharField("vehicle colour", max_length=40)
    plate_suffix = models.CharField(max_length=3, help_text="The plate's last 3 characters.")
    vehicle_capacity_kwh = models.DecimalField(
        "battery capacity (kWh)",
        max_digits=6,
        decimal_places=3,
        null=True,
        blank=True,
        validators=KWH_VALIDATORS,
    )
    vehicle_soc = models.PositiveSmallIntegerField(
        "battery level (%)", null=True, blank=True, validators=[MaxValueValidator(100)]
    )
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    parking_note = models.CharField(max_length=500, blank=True, default="", db_default="")
    target_kwh = models.DecimalField(
        "target (kWh)",
        max_digits=6,
        decimal_places=3,
        null=True,
        blank=True,
        validators=KWH_VALIDATORS,
    )
    target_soc = models.PositiveSmallIntegerField(
        "target (%)",
        null=True,
        blank=True,
        validators=[MinValueValidator(1), MaxValueValidator(100)],
    )

    status = models.CharField(
        max_length=16,
        choices=JobStatus,
        default=JobStatus.REQUESTED,
        db_default=JobStatus.REQUESTED,
    )
    last_event_status = models.CharField(max_length=16, default="", db_default="", editable=False)
    requested_at = models.DateTimeField(default=timezone.now, db_default=Now())
    offered_at = models.DateTimeField(null=True, blank=True)
    accepted_at = models.DateTimeField(null=True, blank=True)
    arrived_at = models.DateTimeField(null=True, blank=True)
    completed_at = models.DateTimeField(null=True, blank=True)
    ended_at = models.DateTimeField(null=True, blank=True)
    cancel_reason = models.CharField(max_length=32, choices=CancelReason, null=True, blank=True)

    rate_per_kwh = models.DecimalField(
        "rate per kWh", max_digits=10, decimal_places=4, null=True, blank=True
    )
    currency = models.CharField(max_length=3, blank=True, default="", db_default="")
    energy_kwh = models.DecimalField(
        "energy (kWh)", max_digits=9, decimal_places=3, default=Decimal(0), db_default=Decimal(0)
    )
    earnings = models.DecimalField(
        max_digits=14, decimal_places=2, default=Decimal(0), db_default=Decimal(0)
    )
    is_flagged = models.BooleanField("flagged", default=False, db_default=False)
    flag_reason = models.TextField(blank=True, default="", db_default="")

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="job_status_valid", condition=Q(status__in=JobStatus.values)
            ),
            models.CheckConstraint(
                name="job_location_in_range",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
            models.CheckConstraint(
                name="job_timestamps_in_range",
                condition=Q(requested_at__range=TIMESTAMP_RANGE, ended_at__range=TIMESTAMP_RANGE),
            ),
            models.CheckConstraint(
                name="job_has_target",
                condition=Q(target_kwh__isnull=False) | Q(target_soc__isnull=False),
                violation_error_message="Give a target in kWh or in %%.",
            ),
            models.CheckConstraint(
                name="job_target_in_range",
                condition=Q(
                    target_kwh__range=(MIN_TARGET_KWH, MAX_BATTERY_KWH), target_soc__range=(1, 100)
                ),
            ),
            models.CheckConstraint(
                name="job_vehicle_battery_in_range",
                condition=Q(
                    vehicle_capacity_kwh__range=(MIN_TARGET_KWH, MAX_BATTERY_KWH),
                    vehicle_soc__lte=100,
                ),
            ),
            models.CheckConstraint(
                name="job_assignment_matches_status",
                condition=Q(
                    status__in=(*WAITING_STATUSES, JobStatus.CANCELLED), driver__isnull=True
                )
                | (~Q(status__in=WAITING_STATUSES) & IS_ASSIGNED),
            ),
            models.CheckConstraint(
                name="job_cancel_reason_valid",
                condition=Q(cancel_reason__isnull=True)
                | Q(status=JobStatus.CANCELLED, cancel_reason__in=CancelReason.values),
            ),
            models.CheckConstraint(
                name="job_pay_not_negative",
                condition=Q(energy_kwh__gte=0, earnings__gte=0, rate_per_kwh__gte=0),
            ),
            models.UniqueConstraint(
                name="one_active_job_per_driver",
                fields=["driver"],
                condition=Q(status__in=ACTIVE_STATUSES),
            ),
            models.UniqueConstraint(
                name="one_job_per_request_attempt",
                fields=["root_job", "attempt_number"],
                condition=Q(root_job__isnull=False),
            ),
        )
        indexes = (
            models.Index(name="job_driver_history", fields=["driver", "-ended_at", "-id"]),
            models.Index(name="job_requested_at", fields=["-requested_at", "-id"]),
            models.Index(name="job_zone_history", fields=["zone", "-requested_at", "-id"]),
            models.Index(
                name="job_unsuccessful",
                fields=["status", "-requested_at", "-id"],
                condition=Q(status__in=(JobStatus.CANCELLED, JobStatus.FAILED)),
            ),
            models.Index(name="job_customer_ref", fields=["customer_ref"]),
            models.Index(Upper("plate_suffix"), name="job_plate_suffix"),
            models.Index(
                name="job_waiting",
                fields=["zone", "requested_at"],
                condition=Q(status__in=WAITING_STATUSES),
            ),
            models.Index(name="job_flagged", fields=["requested_at"], condition=Q(is_flagged=True)),
            models.Index(
                name="job_missing_event", fields=["requested_at"], condition=HAS_MISSING_EVENT
            ),
        )

    def __str__(self) -> str:
        return f"{self.vehicle_make} {self.vehicle_model} ···{self.plate_suffix}"

    @property
    def request_id(self) -> uuid.UUID:
        return self.root_job_id or self.id

    @property
    def location(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)


class StatusEvent(UuidModel):
    """A job's entry into a status. `at` is the sender's clock, `received_at` the database's."""

    job = models.ForeignKey(Job, models.CASCADE, related_name="events")
    status = models.CharField(max_length=16, choices=JobStatus)
    at = models.DateTimeField(default=timezone.now, db_default=Now())
    received_at = models.DateTimeField(db_default=Now())
    lat = models.FloatField("latitude", null=True, blank=True)
    lng = models.FloatField("longitude", null=True, blank=True)

    class Meta:
        ordering = ("received_at",)
        constraints = (
            models.CheckConstraint(
                name="status_event_status_valid", condition=Q(status__in=JobStatus.values)
            ),
        )

    def __str__(self) -> str:
        return self.get_status_display()


class AuditAction(models.TextChoices):
    CREATED = "created"
    CANCELLED = "cancelled"
    REDISPATCHED = "redispatched", "Re-dispatched"
    CLOSED = "closed"
    FLAGGED = "flagged"
    APPROVED = "approved"
    CORRECTED = "corrected"
    METER_UPDATED = "meter_updated", "Meter record updated"


class AuditEntry(UuidModel):
    """A dispatcher's action on a job or, without `actor`, an automatic flag or pay change."""

    job = models.ForeignKey(Job, models.PROTECT, related_name="audit_entries")
    at = models.DateTimeField(db_default=Now())
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, blank=True, related_name="+"
    )
    action = models.CharField(max_length=16, choices=AuditAction)
    reason = models.TextField(blank=True)
    previous_energy_kwh = models.DecimalField(
        "previous energy (kWh)", max_digits=9, decimal_places=3
    )
    energy_kwh = models.DecimalField("energy (kWh)", max_digits=9, decimal_places=3)
    previous_earnings = models.DecimalField(max_digits=14, decimal_places=2)
    earnings = models.DecimalField(max_digits=14, decimal_places=2)

    class Meta:
        ordering = ("at",)
        verbose_name_plural = "audit entries"

    def __str__(self) -> str:
        return self.get_action_display()
