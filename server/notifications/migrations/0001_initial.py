import uuid

import django.core.serializers.json
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="PushMessage",
            fields=[
                ("id", models.BigAutoField(primary_key=True, serialize=False)),
                (
                    "message_id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        help_text="The receiver's deduplication key. It is the same in every attempt.",
                        unique=True,
                    ),
                ),
                ("stream", models.TextField()),
                (
                    "recipient_type",
                    models.CharField(
                        choices=[("customer", "Customer"), ("driver", "Driver")], max_length=16
                    ),
                ),
                ("recipient", models.TextField()),
                ("event_type", models.CharField(max_length=64)),
                ("title", models.TextField()),
                ("body", models.TextField()),
                (
                    "data",
                    models.JSONField(
                        blank=True,
                        default=dict,
                        encoder=django.core.serializers.json.DjangoJSONEncoder,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("delivered", "Delivered"),
                            ("expired", "Expired"),
                            ("failed", "Failed"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("expires_at", models.DateTimeField(blank=True, null=True)),
                ("next_attempt_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("attempt_count", models.PositiveIntegerField(default=0)),
                ("delivered_at", models.DateTimeField(blank=True, null=True)),
            ],
            options={
                "verbose_name": "notification",
                "indexes": [
                    models.Index(fields=["stream", "id"], name="push_stream_order"),
                    models.Index(
                        condition=models.Q(("status__in", ["pending", "failed"])),
                        fields=["status", "next_attempt_at"],
                        name="push_undelivered",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("status__in", ["pending", "delivered", "expired", "failed"])
                        ),
                        name="push_status_valid",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="DeliveryAttempt",
            fields=[
                ("id", models.BigAutoField(primary_key=True, serialize=False)),
                ("started_at", models.DateTimeField()),
                ("duration_ms", models.PositiveIntegerField()),
                (
                    "error",
                    models.TextField(blank=True, help_text="Empty if the attempt succeeded."),
                ),
                (
                    "message",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="attempts",
                        to="notifications.pushmessage",
                    ),
                ),
            ],
            options={
                "ordering": ("id",),
            },
        ),
    ]
