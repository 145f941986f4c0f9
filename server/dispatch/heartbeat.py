from datetime import timedelta

from django.utils import timezone

from dispatch.models import WorkerHeartbeat

MAX_HEARTBEAT_AGE = timedelta(seconds=30)


def record_heartbeat() -> None:
    WorkerHeartbeat.objects.bulk_create(
        [WorkerHeartbeat(seen_at=timezone.now())],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["seen_at"],
    )


def is_worker_alive() -> bool:
    return WorkerHeartbeat.objects.filter(seen_at__gt=timezone.now() - MAX_HEARTBEAT_AGE).exists()
