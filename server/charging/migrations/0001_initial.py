import datetime
import uuid
from decimal import Decimal

import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.functions.datetime
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleet", "0002_shift_trigger"),
        ("jobs", "0002_triggers"),
    ]

    operations = [
        migrations.CreateModel(
            name="ChargeSession",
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
                ("started_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(blank=True, null=True)),
                ("clock_offset", models.DurationField(default=datetime.timedelta, editable=False)),
                (
                    "meter_start_wh",
                    models.PositiveBigIntegerField(verbose_name="meter at start (Wh)"),
                ),
                (
                    "meter_stop_wh",
                    models.PositiveBigIntegerField(
                        blank=True, null=True, verbose_name="meter at stop (Wh)"
                    ),
                ),
                (
                    "start_soc",
                    models.PositiveSmallIntegerField(
                        blank=True, null=True, verbose_name="battery at start (%)"
                    ),
                ),
                (
                    "end_soc",
                    models.PositiveSmallIntegerField(
                        blank=True, null=True, verbose_name="battery at end (%)"
                    ),
                ),
                (
                    "energy_kwh",
                    models.DecimalField(
                        decimal_places=3,
                        default=Decimal("0"),
                        max_digits=9,
                        verbose_name="energy (kWh)",
                    ),
                ),
                (
                    "peak_kw",
                    models.DecimalField(
                        decimal_places=3,
                        default=Decimal("0"),
                        max_digits=12,
                        verbose_name="peak power (kW)",
                    ),
                ),
                (
                    "end_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("target", "Target reached"),
                            ("full", "Vehicle full"),
                            ("manual", "Stopped by the driver"),
                            ("fault", "Unit fault"),
                            ("link_lost", "Link lost"),
                        ],
                        max_length=16,
                        null=True,
                    ),
                ),
                ("meter_signature", models.CharField(blank=True, default="", max_length=256)),
                (
                    "is_signed",
                    models.BooleanField(default=False, verbose_name="signature verified"),
                ),
                (
                    "job",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="session",
                        to="jobs.job",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sessions",
                        to="fleet.unit",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="MeterRecord",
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
                    "received_at",
                    models.DateTimeField(db_default=django.db.models.functions.datetime.Now()),
                ),
                (
                    "meter_stop_wh",
                    models.PositiveBigIntegerField(verbose_name="meter at stop (Wh)"),
                ),
                (
                    "end_reason",
                    models.CharField(
                        choices=[
                            ("target", "Target reached"),
                            ("full", "Vehicle full"),
                            ("manual", "Stopped by the driver"),
                            ("fault", "Unit fault"),
                            ("link_lost", "Link lost"),
                        ],
                        max_length=16,
                    ),
                ),
                ("meter_signature", models.CharField(blank=True, max_length=256)),
                ("is_signed", models.BooleanField(verbose_name="signature verified")),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="meter_records",
                        to="charging.chargesession",
                    ),
                ),
            ],
            options={
                "ordering": ("received_at",),
            },
        ),
        migrations.CreateModel(
            name="TelemetrySummary",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("t", models.DateTimeField(verbose_name="time")),
                (
                    "kw",
                    models.DecimalField(decimal_places=3, max_digits=12, verbose_name="power (kW)"),
                ),
                (
                    "kwh",
                    models.DecimalField(
                        decimal_places=3, max_digits=12, verbose_name="energy (kWh)"
                    ),
                ),
                (
                    "soc",
                    models.PositiveSmallIntegerField(
                        blank=True, null=True, verbose_name="battery (%)"
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="telemetry",
                        to="charging.chargesession",
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "telemetry summaries",
                "ordering": ("t",),
            },
        ),
        migrations.AddConstraint(
            model_name="chargesession",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("end_reason__isnull", True),
                        ("ended_at__isnull", True),
                        ("meter_stop_wh__isnull", True),
                    ),
                    models.Q(
                        ("end_reason__in", ["target", "full", "manual", "fault", "link_lost"]),
                        ("end_reason__isnull", False),
                        ("ended_at__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="session_end_complete",
            ),
        ),
        migrations.AddConstraint(
            model_name="chargesession",
            constraint=models.CheckConstraint(
                condition=models.Q(("ended_at__gte", models.F("started_at"))),
                name="session_ends_after_start",
            ),
        ),
        migrations.AddConstraint(
            model_name="chargesession",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_soc__lte", 100), ("start_soc__lte", 100)),
                name="session_soc_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="chargesession",
            constraint=models.CheckConstraint(
                condition=models.Q(("energy_kwh__gte", 0)), name="session_energy_not_negative"
            ),
        ),
        migrations.AddConstraint(
            model_name="meterrecord",
            constraint=models.UniqueConstraint(
                fields=("session", "meter_stop_wh", "end_reason", "meter_signature"),
                name="meter_record_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="telemetrysummary",
            constraint=models.UniqueConstraint(
                fields=("session", "t"), name="one_summary_per_instant"
            ),
        ),
    ]
