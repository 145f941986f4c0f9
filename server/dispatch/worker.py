import gc
import logging
import time
from typing import NoReturn

import psycopg
from django import db
from django.utils import timezone

from dispatch.notify import DISPATCH_CHANNEL, get_listener_parameters
from dispatch.passes import find_next_deadline, run_dispatch_pass, run_sweep

logger = logging.getLogger(__name__)

SWEEP_INTERVAL_SECONDS = 2.0
RECONNECT_DELAY_SECONDS = 1.0


def run_worker() -> NoReturn:
    """Run a pass after every notification, offer deadline and sweep interval."""
    # A full collection would otherwise pause a pass to scan every object of the loaded libraries.
    gc.freeze()
    while True:
        try:
            with psycopg.connect(**get_listener_parameters("kilovan-dispatch")) as listener:
                listener.execute(f"LISTEN {DISPATCH_CHANNEL}")
                logger.info("The dispatch worker is listening.")
                _run_passes(listener)
        except (psycopg.Error, db.Error) as error:
            logger.warning(
                "Database error; reconnecting in %s s: %s", RECONNECT_DELAY_SECONDS, error
            )
            db.connection.close()
            time.sleep(RECONNECT_DELAY_SECONDS)


def _run_passes(listener: psycopg.Connection) -> NoReturn:
    with db.connection.cursor() as cursor:
        # A row that an open plain-SQL transaction has locked must not stall every zone.
        cursor.execute("SET lock_timeout = '1s'")

    next_sweep_time = time.monotonic()
    while True:
        db.reset_queries()
        started_at = timezone.now()
        if time.monotonic() >= next_sweep_time:
            run_sweep()
            next_sweep_time = time.monotonic() + SWEEP_INTERVAL_SECONDS
        else:
            run_dispatch_pass()

        deadline = find_next_deadline(after=started_at)
        timeout_seconds = next_sweep_time - time.monotonic()
        if deadline is not None:
            timeout_seconds = min(timeout_seconds, (deadline - timezone.now()).total_seconds())
        _wait_for_notifications(listener, max(timeout_seconds, 0))


def _wait_for_notifications(listener: psycopg.Connection, timeout_seconds: float) -> None:
    """Wait for a notification, then discard the queued ones: one pass serves them all."""
    if list(listener.notifies(timeout=timeout_seconds, stop_after=1)):
        list(listener.notifies(timeout=0))
