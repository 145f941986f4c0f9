import logging
from functools import cached_property

import shapely
from django.conf import settings
from django.db import models
from django.db.models import Q
from shapely.geometry import shape

from common.geo import Coordinate
from common.models import UuidModel
from fleet import validators

logger = logging.getLogger(__name__)

# PostgreSQL orders NaN above every number, so only an upper bound excludes it.
DECIMAL_UPPER_BOUND = 1_000_000


class Zone(UuidModel):
    name = models.CharField(max_length=100, unique=True)
    polygon = models.JSONField(help_text="A GeoJSON Polygon.")
    currency = models.CharField(
        max_length=3, default="USD", db_default="USD", validators=[validators.validate_currency]
    )
    time_zone = models.CharField(
        max_length=64, default="UTC", db_default="UTC", validators=[validators.validate_time_zone]
    )
    dispatch_phone = models.CharField(
        max_length=32,
        blank=True,
        default="",
        db_default="",
        validators=[validators.validate_phone_number],
        help_text="The number that drivers call from the app.",
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(currency__regex=r"^[A-Z]{3}$"), name="zone_currency_is_code"
            ),
            models.CheckConstraint(
                condition=Q(polygon__contains={"type": "Polygon", "coordinates": [[[]]]}),
                name="zone_polygon_is_geojson_polygon",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @cached_property
    def geometry(self) -> shapely.Geometry:
        """The polygon, prepared for repeated point queries. x is longitude and y is latitude.

        A malformed polygon, written with plain SQL, is empty, so it affects no other zone.
        """
        try:
            geometry = shape(self.polygon)
        except (ValueError, TypeError, LookupError, shapely.errors.ShapelyError) as error:
            logger.error("Zone %s has a malformed polygon: %s", self.id, error)
            return shapely.Polygon()
        shapely.prepare(geometry)
        return geometry


class Unit(models.Model):
    serial = models.CharField(
        primary_key=True, max_length=64, validators=[validators.validate_serial]
    )
    capacity_kwh = models.DecimalField("capacity (kWh)", max_digits=7, decimal_places=3)
    public_key = models.CharField(
        max_length=44,
        validators=[validators.validate_public_key],
        help_text="The Ed25519 key that verifies the unit's meter records, in base64.",
    )
    last_soc = models.PositiveSmallIntegerField("charge (%)", null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(capacity_kwh__gt=0, capacity_kwh__lt=DECIMAL_UPPER_BOUND),
                name="unit_capacity_is_positive",
                violation_error_message="The capacity must be more than 0 kWh.",
            ),
            models.CheckConstraint(condition=Q(last_soc__lte=100), name="unit_soc_is_percentage"),
        ]

    def __str__(self) -> str:
        return self.serial


class DriverStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Driver(UuidModel):
    """A trigger clears `on_shift` whenever the driver is suspended or has no unit."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.PROTECT, related_name="driver")
    display_name = models.CharField("name", max_length=100)
    status = models.CharField(
        max_length=10,
        choices=DriverStatus,
        default=DriverStatus.ACTIVE,
        db_default=DriverStatus.ACTIVE,
    )
    zone = models.ForeignKey(Zone, models.PROTECT, related_name="drivers")
    rate_per_kwh = models.DecimalField("rate per kWh", max_digits=10, decimal_places=4)
    van_plate = models.CharField(max_length=16, blank=True, default="", db_default="")
    push_token = models.CharField(max_length=4096, null=True, blank=True)
    unit = models.OneToOneField(Unit, models.PROTECT, null=True, blank=True, related_name="driver")
    on_shift = models.BooleanField(default=False, db_default=False)
    # The location columns have no index, which keeps their frequent updates heap-only.
    last_lat = models.FloatField(null=True, blank=True)
    last_lng = models.FloatField(null=True, blank=True)
    last_seen_at = models.DateTimeField(null=True, blank=True)

    # Not a column: the authentication query annotates it with the unit's `last_soc`.
    unit_soc: int | None = None

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(status__in=DriverStatus.values), name="driver_status_is_known"
            ),
            models.CheckConstraint(
                condition=Q(rate_per_kwh__gte=0, rate_per_kwh__lt=DECIMAL_UPPER_BOUND),
                name="driver_rate_is_not_negative",
                violation_error_message="The rate cannot be negative.",
            ),
            models.CheckConstraint(
                condition=Q(last_lat__range=(-90, 90), last_lng__range=(-180, 180)),
                name="driver_location_is_in_range",
            ),
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_active(self) -> bool:
        return self.status == DriverStatus.ACTIVE

    @property
    def last_location(self) -> Coordinate | None:
        if self.last_lat is None or self.last_lng is None:
            return None
        return Coordinate(self.last_lat, self.last_lng)
