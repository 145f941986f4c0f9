import uuid

import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.functions.datetime
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleet", "0002_shift_trigger"),
        ("jobs", "0002_triggers"),
    ]

    operations = [
        migrations.CreateModel(
            name="WorkerHeartbeat",
            fields=[
                (
                    "id",
                    models.PositiveSmallIntegerField(default=1, primary_key=True, serialize=False),
                ),
                ("seen_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="Offer",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(),
                        default=django.utils.timezone.now,
                    ),
                ),
                (
                    "exclusive_until",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(),
                        default=django.utils.timezone.now,
                        help_text="While this offer is pending, no other driver gets the job before this time.",
                    ),
                ),
                ("expires_at", models.DateTimeField()),
                (
                    "response",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("accepted", "Accepted"),
                            ("declined", "Declined"),
                            ("expired", "Expired"),
                        ],
                        db_default="pending",
                        default="pending",
                        max_length=16,
                    ),
                ),
                (
                    "responded_at",
                    models.DateTimeField(
                        blank=True,
                        help_text="When the offer was accepted, declined or expired.",
                        null=True,
                    ),
                ),
                (
                    "close_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("expired", "Expired"),
                            ("taken", "Taken"),
                            ("cancelled", "Cancelled"),
                            ("declined", "Declined"),
                            ("accepted", "Accepted"),
                        ],
                        db_default="",
                        default="",
                        max_length=16,
                    ),
                ),
                ("rate_per_kwh", models.DecimalField(decimal_places=4, max_digits=10)),
                ("distance_m", models.PositiveIntegerField()),
                ("drive_seconds", models.PositiveIntegerField()),
                (
                    "deliverable_kwh",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        help_text="Set only if the unit holds less energy than the job needs.",
                        max_digits=9,
                        null=True,
                    ),
                ),
                (
                    "driver",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="offers",
                        to="fleet.driver",
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="offers",
                        to="jobs.job",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["job", "responded_at"], name="offer_job_responded"),
                    models.Index(fields=["driver", "created_at"], name="offer_driver_created"),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("response", "pending")),
                        fields=("driver",),
                        name="offer_one_pending_per_driver",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("response", "accepted")),
                        fields=("job",),
                        name="offer_one_accepted_per_job",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("response__in", ["pending", "accepted", "declined", "expired"])
                        ),
                        name="offer_response_valid",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "close_reason__in",
                                ["", "expired", "taken", "cancelled", "declined", "accepted"],
                            )
                        ),
                        name="offer_close_reason_valid",
                    ),
                ],
            },
        ),
    ]
