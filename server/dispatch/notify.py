"""The NOTIFY channels that the database triggers write to."""

from typing import Any

from django.db import connection

DISPATCH_CHANNEL = "kilovan_dispatch"
REALTIME_CHANNEL = "kilovan_realtime"


def get_listener_parameters(application_name: str) -> dict[str, Any]:
    """Return psycopg's connection parameters for a LISTEN connection outside Django's pool."""
    parameters = connection.get_connection_params()
    del parameters["cursor_factory"]  # Django's cursor class is synchronous.
    return {
        **parameters,
        "application_name": application_name,
        "autocommit": True,
        "connect_timeout": 5,
        # A listener never writes, so only TCP keepalives detect a half-open connection.
        "keepalives_idle": 10,
        "keepalives_interval": 5,
        "keepalives_count": 2,
    }
