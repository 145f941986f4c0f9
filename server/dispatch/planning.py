"""Builds the matrices for `matching` from jobs, drivers and travel times."""

import logging
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

import numpy as np
from scipy.spatial.distance import cdist

from common.geo import EARTH_RADIUS_M, Coordinate, get_distance_m
from dispatch.eligibility import AvailableDriver
from dispatch.energy import estimate_job_energy
from dispatch.matching import BoolMatrix, FloatMatrix, match_jobs, preselect_drivers
from jobs.models import Job
from routing.errors import RoutingUnavailableError
from routing.travel_times import estimate_travel_seconds, get_travel_seconds

logger = logging.getLogger(__name__)

CANDIDATE_COUNT_PER_JOB = 5
MAX_ROUTED_JOB_COUNT = 15


class Assignment(NamedTuple):
    job: Job
    driver: AvailableDriver
    distance_m: int
    drive_seconds: int
    deliverable_kwh: Decimal | None

    def __str__(self) -> str:
        return f"the offer of job {self.job.id} to driver {self.driver.id}"


def assign_drivers(
    jobs: Sequence[Job],
    drivers: Sequence[AvailableDriver],
    excluded_driver_ids: Mapping[UUID, set[UUID]],
) -> list[Assignment]:
    """Give each entry of `jobs`, which is in descending priority, at most one of `drivers`.

    A match on straight-line distance selects the jobs and a few candidates for each. If the batch
    is small enough and routing is available, the candidates are matched again on road time.
    """
    if not jobs or not drivers:
        return []

    distances_m = _calculate_distances_m(jobs, drivers)
    is_allowed = _create_allowed_matrix(jobs, drivers, excluded_driver_ids)
    has_energy = _create_energy_matrix(jobs, drivers)
    pairs = match_jobs(distances_m, is_allowed, has_energy)
    if not pairs:
        return []

    rows = [row for row, _ in pairs]
    served_jobs = [jobs[row] for row in rows]
    is_candidate = preselect_drivers(
        distances_m[rows], is_allowed[rows], has_energy[rows], CANDIDATE_COUNT_PER_JOB
    )
    # With the pairs of the first match among the candidates, every served job stays served.
    for served_row, (_, column) in enumerate(pairs):
        is_candidate[served_row, column] = True

    road_seconds = _get_road_seconds(served_jobs, drivers, is_candidate)
    if road_seconds is None:
        return [_create_assignment(jobs[row], drivers[column], np.nan) for row, column in pairs]

    # A pair without a route ranks behind every routed pair, in order of distance.
    unrouted_costs = np.nanmax(road_seconds, initial=0) + 1 + distances_m[rows]
    costs = np.where(np.isnan(road_seconds), unrouted_costs, road_seconds)
    return [
        _create_assignment(served_jobs[row], drivers[column], road_seconds[row, column])
        for row, column in match_jobs(costs, is_candidate, has_energy[rows])
    ]


def _calculate_distances_m(jobs: Sequence[Job], drivers: Sequence[AvailableDriver]) -> FloatMatrix:
    """Return chord lengths, which are within 0.001% of the great-circle distance up to 100 km."""
    job_vectors = _convert_to_unit_vectors([job.location for job in jobs])
    driver_vectors = _convert_to_unit_vectors([driver.location for driver in drivers])
    return np.asarray(cdist(job_vectors, driver_vectors) * EARTH_RADIUS_M)


def _convert_to_unit_vectors(locations: Sequence[Coordinate]) -> FloatMatrix:
    lat, lng = np.radians(locations).T
    return np.column_stack([np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)])


def _create_allowed_matrix(
    jobs: Sequence[Job],
    drivers: Sequence[AvailableDriver],
    excluded_driver_ids: Mapping[UUID, set[UUID]],
) -> BoolMatrix:
    column_by_driver_id = {driver.id: column for column, driver in enumerate(drivers)}
    is_allowed = np.ones((len(jobs), len(drivers)), dtype=np.bool_)
    for row, job in enumerate(jobs):
        for driver_id in excluded_driver_ids[job.id]:
            if driver_id in column_by_driver_id:
                is_allowed[row, column_by_driver_id[driver_id]] = False
    return is_allowed


def _create_energy_matrix(jobs: Sequence[Job], drivers: Sequence[AvailableDriver]) -> BoolMatrix:
    required_kwh = np.array([float(estimate_job_energy(job).kwh) for job in jobs])
    deliverable_kwh = np.array([float(driver.deliverable_kwh) for driver in drivers])
    return np.asarray(required_kwh[:, np.newaxis] <= deliverable_kwh)


def _get_road_seconds(
    jobs: Sequence[Job], drivers: Sequence[AvailableDriver], is_candidate: BoolMatrix
) -> FloatMatrix | None:
    """Return the road time of each candidate that has a route and NaN for every other pair.

    Return None to use straight lines. Each job is routed alone, because one matrix for all jobs
    would also search from each job's candidates to the other jobs, across the whole zone.
    """
    if len(jobs) > MAX_ROUTED_JOB_COUNT:
        return None
    road_seconds = np.full(is_candidate.shape, np.nan)
    try:
        for row, job in enumerate(jobs):
            columns = np.flatnonzero(is_candidate[row]).tolist()
            origins = [drivers[column].location for column in columns]
            seconds = get_travel_seconds(origins, [job.location])
            road_seconds[row, columns] = np.array(seconds, dtype=np.float64).ravel()
    except RoutingUnavailableError:
        logger.warning("Routing is unavailable; matching on straight-line distance.")
        return None
    except Exception:
        logger.exception("get_travel_seconds failed; matching on straight-line distance.")
        return None
    return road_seconds


def _create_assignment(job: Job, driver: AvailableDriver, road_seconds: float) -> Assignment:
    distance_m = get_distance_m(driver.location, job.location)
    drive_seconds = estimate_travel_seconds(distance_m) if np.isnan(road_seconds) else road_seconds
    has_enough_energy = driver.deliverable_kwh >= estimate_job_energy(job).kwh
    return Assignment(
        job=job,
        driver=driver,
        distance_m=round(distance_m),
        drive_seconds=round(drive_seconds),
        deliverable_kwh=None if has_enough_energy else driver.deliverable_kwh,
    )
