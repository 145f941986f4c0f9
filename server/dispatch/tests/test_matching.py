from itertools import permutations

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.numpy import array_shapes, arrays

from dispatch.matching import match_jobs, preselect_drivers


def create_matrices(drive_seconds, is_allowed=True, has_enough_energy=True):
    drive_seconds = np.array(drive_seconds, dtype=float)
    return (
        drive_seconds,
        np.full(drive_seconds.shape, is_allowed),
        np.full(drive_seconds.shape, has_enough_energy),
    )


def test_joint_assignment_beats_nearest_first():
    assert match_jobs(*create_matrices([[100, 120], [110, 600]])) == [(0, 1), (1, 0)]


def test_oldest_job_gets_the_only_driver_however_far():
    assert match_jobs(*create_matrices([[3000], [10]])) == [(0, 0)]


def test_job_without_an_allowed_driver_does_not_block_a_newer_job():
    assert match_jobs(*create_matrices([[10], [500]], is_allowed=[[False], [True]])) == [(1, 0)]


def test_enough_energy_takes_precedence_over_drive_time():
    assert match_jobs(*create_matrices([[10, 3000]], has_enough_energy=[False, True])) == [(0, 1)]


def test_nearest_driver_is_chosen_if_no_unit_has_enough_energy():
    assert match_jobs(*create_matrices([[300, 200]], has_enough_energy=False)) == [(0, 1)]


def test_preselection_returns_the_best_allowed_drivers_of_each_job():
    matrices = create_matrices(
        [[1, 2, 3, 4, 5], [5, 4, 3, 2, 1]],
        is_allowed=[[False, True, True, True, True], [False, False, False, False, True]],
    )

    assert preselect_drivers(*matrices, count_per_job=2).tolist() == [
        [False, True, True, False, False],
        [False, False, False, False, True],
    ]


@st.composite
def generate_matrices(draw):
    shape = draw(array_shapes(min_dims=2, max_dims=2, min_side=0, max_side=4))
    return (
        draw(arrays(float, shape, elements=st.integers(0, 3600), fill=st.nothing())),
        draw(arrays(bool, shape, fill=st.nothing())),
        draw(arrays(bool, shape, fill=st.nothing())),
    )


@settings(max_examples=300)
@given(generate_matrices())
def test_result_is_an_optimum_of_the_exhaustive_search(matrices):
    drive_seconds, is_allowed, has_enough_energy = matrices
    job_count, driver_count = drive_seconds.shape
    scores = {}
    for drivers in set(permutations([*range(driver_count), *[None] * job_count], job_count)):
        pairs = tuple((job, driver) for job, driver in enumerate(drivers) if driver is not None)
        if all(is_allowed[pair] for pair in pairs):
            scores[pairs] = (
                [driver is None for driver in drivers],
                sum(not has_enough_energy[pair] for pair in pairs),
                sum(drive_seconds[pair] for pair in pairs),
            )

    assert scores[tuple(match_jobs(*matrices))] == min(scores.values())
