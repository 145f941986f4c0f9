from celery import shared_task

from notifications.delivery import deliver_due_messages, find_due_streams

# Every sweep enqueues the streams that are still due, so older tasks are redundant.
SWEPT_TASK_LIFETIME_SECONDS = 10


@shared_task
def deliver_stream(stream: str) -> None:
    deliver_due_messages(stream)


@shared_task
def sweep_push_messages() -> None:
    """Enqueue retries that are due, and messages whose task or worker was lost."""
    for stream in find_due_streams():
        deliver_stream.apply_async((stream,), expires=SWEPT_TASK_LIFETIME_SECONDS)
