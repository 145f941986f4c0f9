import sys

from django.core.management import call_command
from django.db import connection, transaction

from accounts.models import ApiKey
from dev.seed.fleet import SEED_API_KEY_NAME, seed_fleet, seed_zone
from dev.seed.history import seed_history
from dev.seed.roads import prepare_road_data

TABLES_FILLED_BY_MIGRATE = {
    "auth_group",
    "auth_group_permissions",
    "auth_permission",
    "django_content_type",
    "django_migrations",
}


def prepare_database() -> None:
    table_names = set(connection.introspection.table_names())
    is_seeded = (
        ApiKey._meta.db_table in table_names
        and ApiKey.objects.filter(name=SEED_API_KEY_NAME).exists()
    )
    if not is_seeded and not is_empty_database(table_names):
        sys.exit(
            f"The database {connection.settings_dict['NAME']} holds data that is not development "
            "data. Set DATABASE_URL to a new or empty database."
        )
    road_data = prepare_road_data()
    print("Migrating the database")
    call_command("migrate", verbosity=0)
    with transaction.atomic():
        zone = seed_zone(road_data)
        if not is_seeded:
            print("Seeding the test accounts")
            seed_history(seed_fleet(zone)["withHistory"])


def is_empty_database(table_names: set[str]) -> bool:
    """Return whether the database has no table and no row beyond those that `migrate` creates."""
    own_table_names = connection.introspection.django_table_names()
    return all(
        name in own_table_names and not has_rows(name)
        for name in table_names - TABLES_FILLED_BY_MIGRATE
    )


def has_rows(table_name: str) -> bool:
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT 1 FROM {connection.ops.quote_name(table_name)} LIMIT 1")
        return cursor.fetchone() is not None
