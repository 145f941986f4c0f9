from django.db import models
from django.db.models import Q
from django.db.models.functions import Now
from django.utils import timezone

from common.models import UuidModel


class OfferResponse(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class OfferCloseReason(models.TextChoices):
    EXPIRED = "expired"
    TAKEN = "taken"
    CANCELLED = "cancelled"
    DECLINED = "declined"
    ACCEPTED = "accepted"


class Offer(UuidModel):
    job = models.ForeignKey(
        "jobs.Job", on_delete=models.PROTECT, related_name="offers", db_index=False
    )
    driver = models.ForeignKey(
        "fleet.Driver", on_delete=models.PROTECT, related_name="offers", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now, db_default=Now())
    exclusive_until = models.DateTimeField(
        default=timezone.now,
        db_default=Now(),
        help_text="While this offer is pending, no other driver gets the job before this time.",
    )
    expires_at = models.DateTimeField()
    response = models.CharField(
        max_length=16,
        choices=OfferResponse,
        default=OfferResponse.PENDING,
        db_default=OfferResponse.PENDING,
    )
    responded_at = models.DateTimeField(
        null=True, blank=True, help_text="When the offer was accepted, declined or expired."
    )
    close_reason = models.CharField(
        max_length=16, choices=OfferCloseReason, blank=True, default="", db_default=""
    )
    rate_per_kwh = models.DecimalField(max_digits=10, decimal_places=4)
    distance_m = models.PositiveIntegerField()
    drive_seconds = models.PositiveIntegerField()
    deliverable_kwh = models.DecimalField(
        max_digits=9,
        decimal_places=3,
        null=True,
        blank=True,
        help_text="Set only if the unit holds less energy than the job needs.",
    )

    class Meta:
        indexes = (
            models.Index(fields=["job", "responded_at"], name="offer_job_responded"),
            models.Index(fields=["driver", "created_at"], name="offer_driver_created"),
        )
        constraints = (
            models.UniqueConstraint(
                fields=["driver"],
                condition=Q(response=OfferResponse.PENDING),
                name="offer_one_pending_per_driver",
            ),
            models.UniqueConstraint(
                fields=["job"],
                condition=Q(response=OfferResponse.ACCEPTED),
                name="offer_one_accepted_per_job",
            ),
            models.CheckConstraint(
                condition=Q(response__in=OfferResponse.values), name="offer_response_valid"
            ),
            models.CheckConstraint(
                condition=Q(close_reason__in=["", *OfferCloseReason.values]),
                name="offer_close_reason_valid",
            ),
        )

    def __str__(self) -> str:
        return f"Offer {self.id}"


class WorkerHeartbeat(models.Model):
    """A single row with the time at which any dispatch worker last completed a sweep."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    seen_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Dispatch worker seen at {self.seen_at.isoformat()}"
