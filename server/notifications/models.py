import uuid

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone


class RecipientType(models.TextChoices):
    CUSTOMER = "customer"
    DRIVER = "driver"


class PushStatus(models.TextChoices):
    PENDING = "pending"
    DELIVERED = "delivered"
    EXPIRED = "expired"
    FAILED = "failed"


class PushMessage(models.Model):
    """A row of the push outbox. The messages of one `stream` are delivered in `id` order."""

    id = models.BigAutoField(primary_key=True)
    message_id = models.UUIDField(
        default=uuid.uuid4,
        unique=True,
        editable=False,
        help_text="The receiver's deduplication key. It is the same in every attempt.",
    )
    stream = models.TextField()
    recipient_type = models.CharField(max_length=16, choices=RecipientType)
    recipient = models.TextField()
    event_type = models.CharField(max_length=64)
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField(default=dict, blank=True, encoder=DjangoJSONEncoder)
    status = models.CharField(max_length=16, choices=PushStatus, default=PushStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(null=True, blank=True)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveIntegerField(default=0)
    delivered_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name = "notification"
        indexes = (
            models.Index(fields=["stream", "id"], name="push_stream_order"),
            models.Index(
                fields=["status", "next_attempt_at"],
                condition=models.Q(status__in=[PushStatus.PENDING, PushStatus.FAILED]),
                name="push_undelivered",
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=models.Q(status__in=PushStatus.values), name="push_status_valid"
            ),
        )

    def __str__(self) -> str:
        return self.title


class DeliveryAttempt(models.Model):
    id = models.BigAutoField(primary_key=True)
    message = models.ForeignKey(PushMessage, on_delete=models.CASCADE, related_name="attempts")
    started_at = models.DateTimeField()
    duration_ms = models.PositiveIntegerField()
    error = models.TextField(blank=True, help_text="Empty if the attempt succeeded.")

    class Meta:
        ordering = ("id",)

    def __str__(self) -> str:
        return self.error or "Delivered"
