import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import KombuError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[..., Any]", *args: object) -> None:
    """Enqueue `task` after the current transaction commits.

    A broker failure is logged and does not fail the request, so the caller must have stored the
    work in a row that a periodic sweep reads.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except (KombuError, OSError) as error:
            logger.error("Could not enqueue task %s: %s", task.name, error)

    transaction.on_commit(enqueue_task, robust=True)
