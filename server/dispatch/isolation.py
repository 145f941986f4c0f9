"""Error isolation, so that one bad row does not stop a dispatch pass."""

import logging
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager

from django.db import connection, transaction

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(description: str) -> Iterator[None]:
    """Log an exception and continue, unless the database connection is lost."""
    try:
        yield
    except Exception:
        if _is_connection_lost():
            raise
        logger.exception("Dispatch step failed: %s", description)


def process_batch[Row](process_rows: Callable[[Sequence[Row]], None], rows: Sequence[Row]) -> None:
    """Call `process_rows` atomically for all `rows`; if that fails, for each row alone."""
    if not rows:
        return
    with isolate_failure(f"writing a batch of {len(rows)} that starts with {rows[0]}"):
        with transaction.atomic():
            process_rows(rows)
        return
    if len(rows) > 1:
        for row in rows:
            process_batch(process_rows, [row])


def _is_connection_lost() -> bool:
    return connection.connection is None or connection.connection.closed
