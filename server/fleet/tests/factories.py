import base64
import hashlib
from decimal import Decimal

import factory
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from django.utils import timezone

from accounts.tests.factories import UserFactory
from common.geo import Coordinate
from fleet.models import Driver, Unit, Zone

ZONE_CENTER = Coordinate(38.90, -77.03)


def create_square_polygon(center=ZONE_CENTER, half_side_degrees=0.1):
    west, east = center.lng - half_side_degrees, center.lng + half_side_degrees
    south, north = center.lat - half_side_degrees, center.lat + half_side_degrees
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    return {"type": "Polygon", "coordinates": [ring]}


def get_unit_private_key(serial):
    """Return the private key that matches the public key of UnitFactory(serial=serial)."""
    return Ed25519PrivateKey.from_private_bytes(hashlib.sha256(serial.encode()).digest())


class ZoneFactory(factory.django.DjangoModelFactory):
    """Returns one shared zone unless it is given another `name`."""

    class Meta:
        model = Zone
        django_get_or_create = ("name",)

    name = "Downtown"
    polygon = factory.LazyFunction(create_square_polygon)
    currency = "USD"
    time_zone = "America/New_York"
    dispatch_phone = "+1 202 555 0100"


class UnitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Unit

    serial = factory.Sequence(lambda index: f"KV-{index:04d}")
    capacity_kwh = Decimal(100)
    last_soc = 90

    @factory.lazy_attribute
    def public_key(self):
        public_key = get_unit_private_key(self.serial).public_key()
        return base64.b64encode(public_key.public_bytes_raw()).decode()


class DriverFactory(factory.django.DjangoModelFactory):
    """An active driver who is on shift, paired, and has a fresh fix at ZONE_CENTER."""

    class Meta:
        model = Driver

    user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Driver {index}")
    zone = factory.SubFactory(ZoneFactory)
    unit = factory.SubFactory(UnitFactory)
    rate_per_kwh = Decimal("0.45")
    van_plate = "KV 1042"
    on_shift = True
    last_lat = ZONE_CENTER.lat
    last_lng = ZONE_CENTER.lng
    last_seen_at = factory.LazyFunction(timezone.now)
