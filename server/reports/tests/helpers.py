from datetime import datetime
from decimal import Decimal

from jobs.tests.factories import JobFactory


def create_finished_job(
    driver, energy_kwh, ended_at="2026-10-12T12:00Z", status="completed", **fields
):
    return JobFactory(
        driver=driver,
        status=status,
        energy_kwh=Decimal(energy_kwh),
        ended_at=datetime.fromisoformat(ended_at),
        **fields,
    )
