from decimal import Decimal
from typing import NamedTuple

from jobs.models import Job

UNIT_RESERVE_SOC = 10
DEFAULT_VEHICLE_CAPACITY_KWH = Decimal(60)
DEFAULT_VEHICLE_SOC = 20


class EnergyEstimate(NamedTuple):
    kwh: Decimal
    is_approximate: bool


def estimate_job_energy(job: Job) -> EnergyEstimate:
    """Estimate the energy that `job` needs. Of two targets, the charge stops at the lower one."""
    estimates = []
    if job.target_kwh is not None:
        estimates.append(EnergyEstimate(job.target_kwh, is_approximate=False))
    if job.target_soc is not None:
        capacity_kwh = job.vehicle_capacity_kwh or DEFAULT_VEHICLE_CAPACITY_KWH
        assumed_soc = DEFAULT_VEHICLE_SOC if job.target_soc > DEFAULT_VEHICLE_SOC else 0
        start_soc = assumed_soc if job.vehicle_soc is None else job.vehicle_soc
        kwh = capacity_kwh * max(job.target_soc - start_soc, 0) / 100
        estimates.append(EnergyEstimate(kwh, is_approximate=True))
    return min(estimates)


def calculate_deliverable_kwh(capacity_kwh: Decimal, soc: int | None) -> Decimal:
    """Return the energy above the unit's reserve. A unit whose `soc` is unknown counts as full."""
    return capacity_kwh * max((100 if soc is None else soc) - UNIT_RESERVE_SOC, 0) / 100
