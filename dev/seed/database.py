import sys

from django.core.management import call_command
from django.db import connection, transaction

from accounts.models import ApiKey
from dev.seed.fleet import SEED_API_KEY_NAME, seed_fleet, seed_zone
from dev.seed.history import seed_history
from dev.seed.roads import prepare_road_data

# `migrate` alone fills these tables.
FRAMEWORK_TABLE_PREFIXES = ("auth_", "django_")


def prepare_database() -> None:
    table_names = connection.introspection.table_names()
    is_seeded = (
        ApiKey._meta.db_table in table_names
        and ApiKey.objects.filter(name=SEED_API_KEY_NAME).exists()
    )
    if not is_seeded and any(has_application_rows(name) for name in table_names):
        sys.exit(
            f"The database {connection.settings_dict['NAME']} holds data that is not development "
            "data. Set DATABASE_URL to a new or empty database."
        )
    call_command("migrate", verbosity=0)
    road_data = prepare_road_data()
    with transaction.atomic():
        zone = seed_zone(road_data)
        if not is_seeded:
            seed_history(seed_fleet(zone)["withHistory"])


def has_application_rows(table_name: str) -> bool:
    if table_name.startswith(FRAMEWORK_TABLE_PREFIXES):
        return False
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT 1 FROM {connection.ops.quote_name(table_name)} LIMIT 1")
        return cursor.fetchone() is not None
