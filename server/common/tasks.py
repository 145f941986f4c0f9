import logging
from typing import Any

from celery import Task
from django.core.cache import cache
from django.db import transaction
from kombu.exceptions import KombuError

logger = logging.getLogger(__name__)

BROKER_FAILURE_CACHE_KEY = "broker-failure"
BROKER_BACKOFF_SECONDS = 10


def enqueue_on_commit(task: "Task[..., Any]", *args: object) -> None:
    """Enqueue `task` after the current transaction commits.

    A broker failure is logged and does not fail the request, so the caller must have stored the
    work in a row that a periodic sweep reads. The process then skips the broker for
    BROKER_BACKOFF_SECONDS, so that further requests do not wait for its timeout.
    """

    def enqueue_task() -> None:
        if cache.get(BROKER_FAILURE_CACHE_KEY):
            return
        try:
            task.delay(*args)
        except (KombuError, OSError) as error:
            cache.set(BROKER_FAILURE_CACHE_KEY, True, BROKER_BACKOFF_SECONDS)
            logger.error("Could not enqueue task %s: %s", task.name, error)

    transaction.on_commit(enqueue_task, robust=True)
