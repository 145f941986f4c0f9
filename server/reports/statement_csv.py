"""The CSV files of a pay statement."""

import csv
import io
import unicodedata
from collections.abc import Sequence

from django.core.files.base import File

from reports.balances import DriverBalance, JobBalance
from reports.periods import Period

FORMULA_PREFIXES = ("=", "+", "-", "@")

PERIOD_COLUMNS = ("First day", "Last day", "Time zone")
DRIVER_COLUMNS = ("Driver", "Email", "Driver ID")
JOB_COLUMNS = (
    *DRIVER_COLUMNS,
    "Job ID",
    "Ended",
    "Status",
    "Period",
    "Currency",
    "Energy (kWh)",
    "Rate per kWh",
    "Earnings",
    "Stated before",
)
PAYABLE_JOB_COLUMNS = (*JOB_COLUMNS, "Payable")
FLAGGED_JOB_COLUMNS = (*JOB_COLUMNS, "Held", "Reason")
DRIVER_TOTAL_COLUMNS = (
    *DRIVER_COLUMNS,
    "Currency",
    "Jobs",
    "Energy (kWh)",
    "Earnings",
    "Stated before",
    "Held",
    "From earlier periods",
    "Payable",
)


def escape_formula(cell: object) -> object:
    """Prefix text that a spreadsheet would evaluate with an apostrophe. Numbers are unchanged."""
    if not isinstance(cell, str):
        return cell
    is_formula = unicodedata.normalize("NFKC", cell).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


class StatementCsv:
    """A CSV file in which every row ends with the statement's period and time zone."""

    def __init__(self, period: Period, columns: Sequence[str]) -> None:
        self._period = period
        # Excel reads UTF-8 only after a byte order mark.
        self._stream = io.TextIOWrapper(io.BytesIO(), encoding="utf-8-sig", newline="")
        self._writer = csv.writer(self._stream, quoting=csv.QUOTE_NONNUMERIC)
        self._writer.writerow([*columns, *PERIOD_COLUMNS])

    def add_job(self, job: JobBalance, *extra_cells: str) -> None:
        self._add_row(
            job.driver_name,
            job.driver_email,
            job.driver_id,
            job.id,
            job.ended_at.astimezone(self._period.time_zone).isoformat(timespec="seconds"),
            job.status,
            "this" if job.is_in_period else "earlier",
            job.currency,
            job.energy_kwh,
            job.rate_per_kwh,
            job.earnings,
            job.stated_amount,
            job.unstated_amount,
            *extra_cells,
        )

    def add_driver(self, driver: DriverBalance) -> None:
        self._add_row(
            driver.driver_name,
            driver.driver_email,
            driver.driver_id,
            driver.currency,
            driver.job_count,
            driver.energy_kwh,
            driver.earnings,
            driver.stated_amount,
            driver.held_amount,
            driver.carried_amount,
            driver.payable_amount,
        )

    def create_file(self, name: str) -> "File[bytes]":
        """Hand the content over without a copy. No row can be added afterwards."""
        return File(self._stream.detach(), name=name)

    def _add_row(self, *cells: object) -> None:
        period = self._period
        self._writer.writerow(
            [*map(escape_formula, cells), period.start_date, period.end_date, period.time_zone.key]
        )
