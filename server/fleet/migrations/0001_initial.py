import django.contrib.postgres.functions
import django.core.validators
import django.db.models.deletion
import fleet.validators
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Unit",
            fields=[
                (
                    "serial",
                    models.CharField(
                        max_length=64,
                        primary_key=True,
                        serialize=False,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[A-Za-z0-9][A-Za-z0-9._-]*\\Z",
                                "Use only letters, digits, dots, hyphens and underscores.",
                            )
                        ],
                    ),
                ),
                (
                    "capacity_kwh",
                    models.DecimalField(
                        decimal_places=3, max_digits=7, verbose_name="capacity (kWh)"
                    ),
                ),
                (
                    "public_key",
                    models.CharField(
                        help_text="The Ed25519 key that verifies the unit's meter records, in base64.",
                        max_length=44,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[A-Za-z0-9+/]{43}=\\Z",
                                "Enter the unit's 32-byte Ed25519 public key in base64: 44 characters, ending in “=”.",
                            )
                        ],
                    ),
                ),
                (
                    "last_soc",
                    models.PositiveSmallIntegerField(
                        blank=True, null=True, verbose_name="charge (%)"
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("capacity_kwh__gt", 0), ("capacity_kwh__lt", 1000000)),
                        name="unit_capacity_is_positive",
                        violation_error_message="The capacity must be more than 0 kWh.",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("last_soc__lte", 100)), name="unit_soc_is_percentage"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Zone",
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
                ("name", models.CharField(max_length=100, unique=True)),
                ("polygon", models.JSONField(help_text="A GeoJSON Polygon.")),
                (
                    "currency",
                    models.CharField(
                        db_default="USD",
                        default="USD",
                        max_length=3,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[A-Z]{3}\\Z",
                                "Enter a three-letter currency code in capitals, such as USD.",
                            )
                        ],
                    ),
                ),
                (
                    "time_zone",
                    models.CharField(
                        db_default="UTC",
                        default="UTC",
                        max_length=64,
                        validators=[fleet.validators.validate_time_zone],
                    ),
                ),
                (
                    "dispatch_phone",
                    models.CharField(
                        blank=True,
                        db_default="",
                        default="",
                        help_text="The number that drivers call from the app.",
                        max_length=32,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^\\+?[0-9(][0-9 ().-]{2,}\\Z",
                                "Enter a phone number, such as +1 202 555 0100.",
                            )
                        ],
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("currency__regex", "^[A-Z]{3}$")),
                        name="zone_currency_is_code",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("polygon__contains", {"coordinates": [[[]]], "type": "Polygon"})
                        ),
                        name="zone_polygon_is_geojson_polygon",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Driver",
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
                ("display_name", models.CharField(max_length=100, verbose_name="name")),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("suspended", "Suspended")],
                        db_default="active",
                        default="active",
                        max_length=10,
                    ),
                ),
                (
                    "rate_per_kwh",
                    models.DecimalField(
                        decimal_places=4, max_digits=10, verbose_name="rate per kWh"
                    ),
                ),
                (
                    "van_plate",
                    models.CharField(blank=True, db_default="", default="", max_length=16),
                ),
                ("push_token", models.CharField(blank=True, max_length=4096, null=True)),
                ("on_shift", models.BooleanField(db_default=False, default=False)),
                ("last_lat", models.FloatField(blank=True, null=True)),
                ("last_lng", models.FloatField(blank=True, null=True)),
                ("last_seen_at", models.DateTimeField(blank=True, null=True)),
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="driver",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "unit",
                    models.OneToOneField(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="driver",
                        to="fleet.unit",
                    ),
                ),
                (
                    "zone",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="drivers",
                        to="fleet.zone",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("status__in", ["active", "suspended"])),
                        name="driver_status_is_known",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("rate_per_kwh__gte", 0), ("rate_per_kwh__lt", 1000000)),
                        name="driver_rate_is_not_negative",
                        violation_error_message="The rate cannot be negative.",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("last_lat__range", (-90, 90)), ("last_lng__range", (-180, 180))
                        ),
                        name="driver_location_is_in_range",
                    ),
                ],
            },
        ),
    ]
