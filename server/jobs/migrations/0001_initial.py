import datetime
import uuid
from decimal import Decimal

import django.contrib.postgres.functions
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.datetime
import django.db.models.functions.text
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("fleet", "0002_shift_trigger"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Job",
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
                    "customer_ref",
                    models.CharField(max_length=128, verbose_name="customer reference"),
                ),
                ("attempt_number", models.PositiveSmallIntegerField(db_default=1, default=1)),
                ("vehicle_make", models.CharField(max_length=60)),
                ("vehicle_model", models.CharField(max_length=60)),
                ("vehicle_color", models.CharField(max_length=40, verbose_name="vehicle colour")),
                (
                    "plate_suffix",
                    models.CharField(help_text="The plate's last 3 characters.", max_length=3),
                ),
                (
                    "vehicle_capacity_kwh",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        max_digits=6,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(Decimal("0.1")),
                            django.core.validators.MaxValueValidator(Decimal("300")),
                        ],
                        verbose_name="battery capacity (kWh)",
                    ),
                ),
                (
                    "vehicle_soc",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        null=True,
                        validators=[django.core.validators.MaxValueValidator(100)],
                        verbose_name="battery level (%)",
                    ),
                ),
                (
                    "lat",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ],
                        verbose_name="latitude",
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                        verbose_name="longitude",
                    ),
                ),
                (
                    "parking_note",
                    models.CharField(blank=True, db_default="", default="", max_length=500),
                ),
                (
                    "target_kwh",
                    models.DecimalField(
                        blank=True,
                        decimal_places=3,
                        max_digits=6,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(Decimal("0.1")),
                            django.core.validators.MaxValueValidator(Decimal("300")),
                        ],
                        verbose_name="target (kWh)",
                    ),
                ),
                (
                    "target_soc",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(100),
                        ],
                        verbose_name="target (%)",
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("requested", "Requested"),
                            ("offered", "Offered"),
                            ("accepted", "Accepted"),
                            ("en_route", "En route"),
                            ("arriving", "Arriving"),
                            ("on_site", "On site"),
                            ("charging", "Charging"),
                            ("charged", "Charged"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                            ("failed", "Failed"),
                        ],
                        db_default="requested",
                        default="requested",
                        max_length=16,
                    ),
                ),
                (
                    "last_event_status",
                    models.CharField(db_default="", default="", editable=False, max_length=16),
                ),
                (
                    "requested_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(),
                        default=django.utils.timezone.now,
                    ),
                ),
                ("offered_at", models.DateTimeField(blank=True, null=True)),
                ("accepted_at", models.DateTimeField(blank=True, null=True)),
                ("arrived_at", models.DateTimeField(blank=True, null=True)),
                ("completed_at", models.DateTimeField(blank=True, null=True)),
                ("ended_at", models.DateTimeField(blank=True, null=True)),
                (
                    "cancel_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("vehicle_not_found", "Vehicle not found"),
                            ("access_denied", "Access denied"),
                            ("charge_port_locked", "Charge port locked"),
                            ("unsafe_location", "Unsafe location"),
                            ("unit_fault", "Unit fault"),
                            ("driver_unavailable", "Driver unavailable"),
                            ("customer_cancelled", "Cancelled by the customer"),
                            ("dispatcher_cancelled", "Cancelled by dispatch"),
                        ],
                        max_length=32,
                        null=True,
                    ),
                ),
                (
                    "rate_per_kwh",
                    models.DecimalField(
                        blank=True,
                        decimal_places=4,
                        max_digits=10,
                        null=True,
                        verbose_name="rate per kWh",
                    ),
                ),
                ("currency", models.CharField(blank=True, db_default="", default="", max_length=3)),
                (
                    "energy_kwh",
                    models.DecimalField(
                        db_default=Decimal("0"),
                        decimal_places=3,
                        default=Decimal("0"),
                        max_digits=9,
                        verbose_name="energy (kWh)",
                    ),
                ),
                (
                    "earnings",
                    models.DecimalField(
                        db_default=Decimal("0"),
                        decimal_places=2,
                        default=Decimal("0"),
                        max_digits=14,
                    ),
                ),
                (
                    "is_flagged",
                    models.BooleanField(db_default=False, default=False, verbose_name="flagged"),
                ),
                ("flag_reason", models.TextField(blank=True, db_default="", default="")),
                (
                    "api_key",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="accounts.apikey",
                        verbose_name="API key",
                    ),
                ),
                (
                    "driver",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="fleet.driver",
                    ),
                ),
                (
                    "root_job",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="follow_up_jobs",
                        to="jobs.job",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="fleet.unit",
                    ),
                ),
                (
                    "zone",
                    models.ForeignKey(
                        blank=True,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="fleet.zone",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="AuditEntry",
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
                ("at", models.DateTimeField(db_default=django.db.models.functions.datetime.Now())),
                (
                    "action",
                    models.CharField(
                        choices=[
                            ("created", "Created"),
                            ("cancelled", "Cancelled"),
                            ("redispatched", "Re-dispatched"),
                            ("closed", "Closed"),
                            ("flagged", "Flagged"),
                            ("approved", "Approved"),
                            ("corrected", "Corrected"),
                            ("meter_updated", "Meter record updated"),
                        ],
                        max_length=16,
                    ),
                ),
                ("reason", models.TextField(blank=True)),
                (
                    "previous_energy_kwh",
                    models.DecimalField(
                        decimal_places=3, max_digits=9, verbose_name="previous energy (kWh)"
                    ),
                ),
                (
                    "energy_kwh",
                    models.DecimalField(
                        decimal_places=3, max_digits=9, verbose_name="energy (kWh)"
                    ),
                ),
                ("previous_earnings", models.DecimalField(decimal_places=2, max_digits=14)),
                ("earnings", models.DecimalField(decimal_places=2, max_digits=14)),
                (
                    "actor",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="audit_entries",
                        to="jobs.job",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "audit entries",
                "ordering": ("at",),
            },
        ),
        migrations.CreateModel(
            name="StatusEvent",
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
                    "status",
                    models.CharField(
                        choices=[
                            ("requested", "Requested"),
                            ("offered", "Offered"),
                            ("accepted", "Accepted"),
                            ("en_route", "En route"),
                            ("arriving", "Arriving"),
                            ("on_site", "On site"),
                            ("charging", "Charging"),
                            ("charged", "Charged"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                            ("failed", "Failed"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(),
                        default=django.utils.timezone.now,
                    ),
                ),
                (
                    "received_at",
                    models.DateTimeField(db_default=django.db.models.functions.datetime.Now()),
                ),
                ("lat", models.FloatField(blank=True, null=True, verbose_name="latitude")),
                ("lng", models.FloatField(blank=True, null=True, verbose_name="longitude")),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="events",
                        to="jobs.job",
                    ),
                ),
            ],
            options={
                "ordering": ("received_at",),
            },
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["driver", "-ended_at", "-id"], name="job_driver_history"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["-requested_at", "-id"], name="job_requested_at"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("status__in", ("requested", "offered"))),
                fields=["zone", "requested_at"],
                name="job_waiting",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("is_flagged", True)),
                fields=["requested_at"],
                name="job_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    ("last_event_status", ""),
                    models.Q(
                        models.Q(("status__in", ("requested", "offered")), _negated=True),
                        models.Q(("status", models.F("last_event_status")), _negated=True),
                    ),
                    _connector="OR",
                ),
                fields=["requested_at"],
                name="job_missing_event",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "status__in",
                        [
                            "requested",
                            "offered",
                            "accepted",
                            "en_route",
                            "arriving",
                            "on_site",
                            "charging",
                            "charged",
                            "completed",
                            "cancelled",
                            "failed",
                        ],
                    )
                ),
                name="job_status_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(("lat__range", (-90, 90)), ("lng__range", (-180, 180))),
                name="job_location_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("target_kwh__isnull", False), ("target_soc__isnull", False), _connector="OR"
                ),
                name="job_has_target",
                violation_error_message="Give a target in kWh or in %%.",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("target_kwh__range", (Decimal("0.1"), Decimal("300"))),
                    ("target_soc__range", (1, 100)),
                ),
                name="job_target_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("vehicle_capacity_kwh__range", (Decimal("0.1"), Decimal("300"))),
                    ("vehicle_soc__lte", 100),
                ),
                name="job_vehicle_battery_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("driver__isnull", True),
                        ("status__in", ("requested", "offered", "cancelled")),
                    ),
                    models.Q(
                        models.Q(("status__in", ("requested", "offered")), _negated=True),
                        ("accepted_at__isnull", False),
                        ("driver__isnull", False),
                        ("rate_per_kwh__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="job_assignment_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("cancel_reason__isnull", True),
                    models.Q(
                        (
                            "cancel_reason__in",
                            [
                                "vehicle_not_found",
                                "access_denied",
                                "charge_port_locked",
                                "unsafe_location",
                                "unit_fault",
                                "driver_unavailable",
                                "customer_cancelled",
                                "dispatcher_cancelled",
                            ],
                        ),
                        ("status", "cancelled"),
                    ),
                    _connector="OR",
                ),
                name="job_cancel_reason_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("earnings__gte", 0), ("energy_kwh__gte", 0), ("rate_per_kwh__gte", 0)
                ),
                name="job_pay_not_negative",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.UniqueConstraint(
                condition=models.Q(
                    (
                        "status__in",
                        ("accepted", "en_route", "arriving", "on_site", "charging", "charged"),
                    )
                ),
                fields=("driver",),
                name="one_active_job_per_driver",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.UniqueConstraint(
                condition=models.Q(("root_job__isnull", False)),
                fields=("root_job", "attempt_number"),
                name="one_job_per_request_attempt",
            ),
        ),
        migrations.AddConstraint(
            model_name="statusevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "status__in",
                        [
                            "requested",
                            "offered",
                            "accepted",
                            "en_route",
                            "arriving",
                            "on_site",
                            "charging",
                            "charged",
                            "completed",
                            "cancelled",
                            "failed",
                        ],
                    )
                ),
                name="status_event_status_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "ended_at__range",
                        (
                            datetime.datetime(1970, 1, 1, 0, 0, tzinfo=datetime.UTC),
                            datetime.datetime(2200, 1, 1, 0, 0, tzinfo=datetime.UTC),
                        ),
                    ),
                    (
                        "requested_at__range",
                        (
                            datetime.datetime(1970, 1, 1, 0, 0, tzinfo=datetime.UTC),
                            datetime.datetime(2200, 1, 1, 0, 0, tzinfo=datetime.UTC),
                        ),
                    ),
                ),
                name="job_timestamps_in_range",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["zone", "-requested_at", "-id"], name="job_zone_history"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("status__in", ("cancelled", "failed"))),
                fields=["status", "-requested_at", "-id"],
                name="job_unsuccessful",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["customer_ref"], name="job_customer_ref"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                django.db.models.functions.text.Upper("plate_suffix"), name="job_plate_suffix"
            ),
        ),
    ]
