"""A driver's finished jobs. History and metrics share one query, so that they agree."""

import uuid
from datetime import datetime
from typing import NamedTuple, cast

from django.db.models import QuerySet

from fleet.models import Driver
from jobs.models import Job

PAGE_SIZE = 50


class Cursor(NamedTuple):
    """The sort key of the last job on a page."""

    ended_at: datetime
    job_id: uuid.UUID


class JobPage(NamedTuple):
    results: list[Job]
    next: Cursor | None


def get_finished_jobs(
    driver: Driver, start: datetime | None, end: datetime | None
) -> QuerySet[Job]:
    """Return the jobs that ended from `start` (inclusive) to `end` (exclusive), newest first."""
    jobs = driver.jobs.filter(ended_at__isnull=False).order_by("-ended_at", "-id")
    if start is not None:
        jobs = jobs.filter(ended_at__gte=start)
    if end is not None:
        jobs = jobs.filter(ended_at__lt=end)
    return jobs


def get_job_page(
    driver: Driver, start: datetime | None, end: datetime | None, cursor: Cursor | None
) -> JobPage:
    jobs = get_finished_jobs(driver, start, end).select_related("session")
    if cursor is not None:
        jobs = jobs.filter(ended_at__lte=cursor.ended_at).exclude(
            ended_at=cursor.ended_at, id__gte=cursor.job_id
        )
    results = list(jobs[: PAGE_SIZE + 1])
    if len(results) <= PAGE_SIZE:
        return JobPage(results, None)
    last_job = results[PAGE_SIZE - 1]
    return JobPage(results[:PAGE_SIZE], Cursor(cast(datetime, last_job.ended_at), last_job.id))
