import datetime
import uuid
from decimal import Decimal

import django.contrib.postgres.functions
import django.db.models.functions.datetime
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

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
            ],
            options={
                "verbose_name_plural": "telemetry summaries",
                "ordering": ("t",),
            },
        ),
    ]
