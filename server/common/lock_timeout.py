"""Requests that waited without limit for an open plain-SQL transaction would exhaust the pool."""

from weakref import WeakSet

import psycopg
from django.db.backends.base.base import BaseDatabaseWrapper

# Django also sends connection_created each time it takes a connection from the pool.
_configured_connections: WeakSet[psycopg.Connection] = WeakSet()


def set_lock_timeout(connection: BaseDatabaseWrapper, **kwargs: object) -> None:
    """Use a statement, because PgBouncer refuses lock_timeout as a connection option."""
    if connection.connection not in _configured_connections:
        connection.connection.execute("SET lock_timeout = '8s'")
        _configured_connections.add(connection.connection)
