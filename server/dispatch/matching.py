"""Pure assignment of jobs to drivers.

Every matrix has one row per job, in descending priority, and one column per driver.
"""

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import linear_sum_assignment

type FloatMatrix = NDArray[np.float64]
type BoolMatrix = NDArray[np.bool_]


def match_jobs(
    drive_seconds: FloatMatrix, is_allowed: BoolMatrix, has_enough_energy: BoolMatrix
) -> list[tuple[int, int]]:
    """Return (job index, driver index) pairs, with each job and each driver at most once.

    Only pairs in `is_allowed` are used. The objectives, each taking precedence over the next:
    serve the jobs of the highest priority, have the fewest pairs without enough energy, and
    minimise the sum of `drive_seconds`.
    """
    job_indexes = _select_served_jobs(is_allowed)
    costs = _calculate_costs(drive_seconds, is_allowed, has_enough_energy)
    _, driver_indexes = linear_sum_assignment(costs[job_indexes])
    return list(zip(job_indexes.tolist(), driver_indexes.tolist(), strict=True))


def preselect_drivers(
    drive_seconds: FloatMatrix,
    is_allowed: BoolMatrix,
    has_enough_energy: BoolMatrix,
    count_per_job: int,
) -> BoolMatrix:
    """Return `is_allowed` narrowed to the best `count_per_job` drivers of each job."""
    costs = _calculate_costs(drive_seconds, is_allowed, has_enough_energy)
    best_indexes = np.argsort(costs, axis=1)[:, :count_per_job]
    is_best = np.zeros_like(is_allowed)
    np.put_along_axis(is_best, best_indexes, True, axis=1)
    return is_best & is_allowed


def _select_served_jobs(is_allowed: BoolMatrix) -> NDArray[np.intp]:
    """Return the indexes of the highest-priority jobs that can all be served together.

    The servable sets of jobs form a matroid, so any strictly decreasing positive weights select
    the same set: no job is left out in favour of jobs of lower priority.
    """
    priorities = np.arange(len(is_allowed), 0, -1)[:, np.newaxis]
    job_indexes, driver_indexes = linear_sum_assignment(is_allowed * priorities, maximize=True)
    return np.asarray(job_indexes[is_allowed[job_indexes, driver_indexes]])


def _calculate_costs(
    drive_seconds: FloatMatrix, is_allowed: BoolMatrix, has_enough_energy: BoolMatrix
) -> FloatMatrix:
    # The penalty exceeds the total drive time of any assignment.
    energy_penalty = drive_seconds.max(initial=0) * len(drive_seconds) + 1
    return np.where(is_allowed, drive_seconds + ~has_enough_energy * energy_penalty, np.inf)
