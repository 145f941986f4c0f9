"""Turns pending statements into ledger lines and CSV files."""

import uuid
from itertools import batched

from django.db import connection, transaction
from django.utils import timezone

from reports.balances import DriverBalance, JobBalance, iterate_job_balances
from reports.models import Statement, StatementLine
from reports.statement_csv import (
    DRIVER_TOTAL_COLUMNS,
    FLAGGED_JOB_COLUMNS,
    PAYABLE_JOB_COLUMNS,
    StatementCsv,
)

BATCH_SIZE = 2000


@transaction.atomic
def write_next_statement() -> Statement | None:
    """Write and return the oldest pending statement, unless another writer is running."""
    if not _try_lock_statements():
        return None
    statement = Statement.objects.filter(written_at__isnull=True).order_by("created_at").first()
    if statement is None:
        return None

    files = StatementFiles(statement)
    for jobs in batched(iterate_job_balances(statement.period), BATCH_SIZE):
        for job in jobs:
            files.add_job(job)
        StatementLine.objects.bulk_create(
            StatementLine(
                statement=statement,
                job_id=job.id,
                amount=job.unstated_amount,
                currency=job.currency,
            )
            for job in jobs
            if job.is_payable
        )
    files.attach_files()
    statement.written_at = timezone.now()
    statement.save()
    return statement


def _try_lock_statements() -> bool:
    """Admit one writer: each must see the lines of all others, or an amount is stated twice.

    Waiting for the lock would occupy the Celery processes that deliver pushes.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(hashtextextended('statements', 0))")
        return bool(cursor.fetchone()[0])


class StatementFiles:
    def __init__(self, statement: Statement) -> None:
        self._statement = statement
        self._jobs_csv = StatementCsv(statement.period, PAYABLE_JOB_COLUMNS)
        self._flagged_csv = StatementCsv(statement.period, FLAGGED_JOB_COLUMNS)
        self._driver_balances: dict[tuple[uuid.UUID, str], DriverBalance] = {}

    def add_job(self, job: JobBalance) -> None:
        if job.is_payable:
            self._jobs_csv.add_job(job)
        if job.is_flagged:
            self._flagged_csv.add_job(job, job.flag_reason)
        balance = self._driver_balances.setdefault(
            (job.driver_id, job.currency),
            DriverBalance(job.driver_id, job.driver_name, job.driver_email, job.currency),
        )
        balance.add_job(job)

    def attach_files(self) -> None:
        """Assign the files to the statement. Saving it uploads them to the default storage."""
        statement = self._statement
        drivers_csv = StatementCsv(statement.period, DRIVER_TOTAL_COLUMNS)
        for balance in self._driver_balances.values():
            drivers_csv.add_driver(balance)
        prefix = f"kilovan-{statement.start_date}-to-{statement.end_date}"
        statement.jobs_file = self._jobs_csv.create_file(f"{prefix}-jobs.csv")
        statement.drivers_file = drivers_csv.create_file(f"{prefix}-drivers.csv")
        statement.flagged_file = self._flagged_csv.create_file(f"{prefix}-flagged.csv")
