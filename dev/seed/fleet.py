import base64
import json
from decimal import Decimal
from pathlib import Path

import shapely
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from django.contrib.auth.models import Group

from accounts.models import User
from accounts.services import issue_api_key
from fleet.models import Driver, DriverStatus, Unit, Zone
from routing.road_data import RoadData

ACCOUNTS = json.loads((Path(__file__).parent.parent / "accounts.json").read_text())
# Its presence marks a database as seeded.
SEED_API_KEY_NAME = "Simulated customer app"
SEED_ZONE_ID = "5eed0000-0000-4000-8000-000000000001"
RATE_PER_KWH = Decimal("0.45")
UNIT_CAPACITY_KWH = 100

DRIVER_PROFILES = {
    "active": {"display_name": "Sam Rivera", "van_plate": "FL-4821"},
    "secondActive": {"display_name": "Noor Haddad", "van_plate": "FL-5307"},
    "withHistory": {
        "display_name": "Alex Lindqvist",
        "van_plate": "FL-2964",
        "unit_id": ACCOUNTS["drivers"]["withHistory"]["unitId"],
    },
    "suspended": {
        "display_name": "Kim Okafor",
        "van_plate": "FL-7150",
        "status": DriverStatus.SUSPENDED,
    },
}


def get_unit_signing_key(serial: str) -> Ed25519PrivateKey:
    seed = base64.b64decode(ACCOUNTS["unitSigningKeys"][serial])
    return Ed25519PrivateKey.from_private_bytes(seed)


def format_zone_name(file_name: str) -> str:
    """Return "Washington DC" for "washington-dc.osm.pbf"."""
    *words, last_word = file_name.split(".")[0].title().split("-")
    return " ".join([*words, last_word.upper() if len(last_word) == 2 else last_word])


def seed_zone(road_data: RoadData) -> Zone:
    """Return the seeded zone, moved to cover `road_data` if that comes from another file."""
    area = {
        "name": format_zone_name(road_data.source_name),
        "polygon": json.loads(shapely.to_geojson(shapely.box(*road_data.bounds))),
    }
    Zone.objects.filter(id=SEED_ZONE_ID).exclude(name=area["name"]).update(**area)
    zone, _ = Zone.objects.get_or_create(
        id=SEED_ZONE_ID,
        defaults=area | {"time_zone": "America/New_York", "dispatch_phone": "+1 202 555 0142"},
    )
    return zone


def seed_fleet(zone: Zone) -> dict[str, Driver]:
    """Create every account and unit of accounts.json, and return the drivers by their keys."""
    issue_api_key(SEED_API_KEY_NAME, ACCOUNTS["customerApiKey"])
    dispatcher = User.objects.create_user(**ACCOUNTS["dispatcher"], is_staff=True)
    dispatcher.groups.set(Group.objects.filter(name="Dispatcher"))
    for serial in ACCOUNTS["unitSigningKeys"]:
        public_key = get_unit_signing_key(serial).public_key().public_bytes_raw()
        Unit.objects.create(
            serial=serial,
            capacity_kwh=UNIT_CAPACITY_KWH,
            public_key=base64.b64encode(public_key).decode(),
        )
    users = {
        key: User.objects.create_user(account["email"], account["password"])
        for key, account in ACCOUNTS["drivers"].items()
    }
    return {
        key: Driver.objects.create(user=users[key], zone=zone, rate_per_kwh=RATE_PER_KWH, **profile)
        for key, profile in DRIVER_PROFILES.items()
    }
