from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest
from django.utils import timezone

from dispatch import planning
from dispatch.models import Offer
from dispatch.passes import run_dispatch_pass
from dispatch.tests.helpers import create_driver_at, create_job_at, get_offered_drivers
from fleet.tests.factories import DriverFactory
from jobs.tests.factories import JobFactory
from routing.errors import RoutingUnavailableError
from routing.tests.town import create_point, create_street, import_file, write_extract
from routing.travel_times import estimate_travel_seconds

pytestmark = pytest.mark.django_db


@pytest.fixture
def get_travel_seconds(monkeypatch):
    """Road times that depend on the origin alone; `seconds_by_origin` overrides the default."""
    mock = Mock(seconds_by_origin={})
    mock.side_effect = lambda origins, destinations: [
        [mock.seconds_by_origin.get(origin, 600)] * len(destinations) for origin in origins
    ]
    monkeypatch.setattr(planning, "get_travel_seconds", mock)
    return mock


def test_road_time_takes_precedence_over_straight_line_distance(get_travel_seconds):
    create_driver_at(300)
    faster_driver = create_driver_at(1500)
    get_travel_seconds.seconds_by_origin[faster_driver.last_location] = 140
    JobFactory()

    run_dispatch_pass()

    offer = Offer.objects.get()
    assert (offer.driver, offer.distance_m, offer.drive_seconds) == (faster_driver, 1500, 140)


def test_nearer_driver_across_a_river_loses_on_imported_roads(settings, tmp_path):
    streets = [
        create_street("North Bank", (-1000, 200), (0, 200), (2000, 200)),
        create_street("Bridge", (2000, 200), (2000, 0)),
        create_street("South Bank", (2000, 0), (0, 0), (-1000, 0)),
    ]
    settings.ROAD_DATA_DIRECTORY = tmp_path / "roads"
    import_file(write_extract(tmp_path / "river.osm.pbf", streets), settings.ROAD_DATA_DIRECTORY)
    _, south_bank_driver = (
        DriverFactory(last_lat=point.lat, last_lng=point.lng)
        for point in (create_point(0, 200), create_point(-900, 0))
    )
    job = JobFactory(**create_point(0, 0)._asdict())

    run_dispatch_pass()

    assert get_offered_drivers(job) == {south_bank_driver}


def test_driver_without_a_route_ranks_last(get_travel_seconds):
    get_travel_seconds.seconds_by_origin[create_driver_at(100).last_location] = None
    routed_driver = create_driver_at(5000)
    job = JobFactory()

    run_dispatch_pass()

    assert get_offered_drivers(job) == {routed_driver}


@pytest.mark.parametrize("outcome", [RoutingUnavailableError(), RuntimeError(), [[None], [None]]])
def test_straight_line_is_used_without_road_times(get_travel_seconds, outcome):
    get_travel_seconds.side_effect = [outcome]
    create_driver_at(2000)
    nearest_driver = create_driver_at(1000)
    JobFactory()

    run_dispatch_pass()

    offer = Offer.objects.get()
    assert offer.driver == nearest_driver
    assert offer.drive_seconds == round(estimate_travel_seconds(1000))


def test_only_the_five_nearest_drivers_are_routed(get_travel_seconds):
    drivers = [create_driver_at(distance_m) for distance_m in range(1200, 0, -100)]
    JobFactory()

    run_dispatch_pass()

    origins, _ = get_travel_seconds.call_args.args
    assert set(origins) == {driver.last_location for driver in drivers[-5:]}


def test_candidates_of_one_job_are_not_routed_to_a_distant_job(get_travel_seconds):
    for distance_m in range(0, 500, 100):
        create_driver_at(distance_m)
        create_driver_at(5000 - distance_m)
    create_job_at(0)
    create_job_at(5000)

    run_dispatch_pass()

    matrix_sizes = [tuple(map(len, call.args)) for call in get_travel_seconds.call_args_list]
    assert matrix_sizes == [(5, 1), (5, 1)]


def test_jobs_that_share_their_five_nearest_drivers_are_all_offered(get_travel_seconds):
    for distance_m in range(100, 800, 100):
        create_driver_at(distance_m)
        create_job_at(0)

    run_dispatch_pass()

    assert Offer.objects.count() == 7


def test_large_batch_is_matched_without_routing(get_travel_seconds):
    for distance_m in range(0, 1600, 100):
        create_driver_at(distance_m)
        create_job_at(distance_m)

    run_dispatch_pass()

    get_travel_seconds.assert_not_called()
    assert [offer.distance_m for offer in Offer.objects.all()] == [0] * 16


def test_jobs_of_a_zone_are_matched_together():
    older_job, newer_job = create_job_at(0), create_job_at(1000)
    middle_driver, southern_driver = create_driver_at(400), create_driver_at(-600)

    run_dispatch_pass()

    assert get_offered_drivers(older_job) == {southern_driver}
    assert get_offered_drivers(newer_job) == {middle_driver}


def test_oldest_job_gets_the_only_driver():
    create_driver_at(0)
    create_job_at(0)
    oldest_job = create_job_at(5000, requested_at=timezone.now() - timedelta(minutes=1))

    run_dispatch_pass()

    assert Offer.objects.get().job == oldest_job


def test_distant_unit_with_enough_energy_is_preferred(get_travel_seconds):
    for distance_m in range(100, 800, 100):
        create_driver_at(distance_m, unit__last_soc=29)
    charged_driver = create_driver_at(5000, unit__last_soc=30)
    JobFactory(target_kwh=Decimal(20))

    run_dispatch_pass()

    offer = Offer.objects.get()
    assert (offer.driver, offer.deliverable_kwh) == (charged_driver, None)


def test_offer_states_the_deliverable_energy_of_a_unit_with_too_little():
    create_driver_at(100, unit__last_soc=22)
    JobFactory(target_kwh=Decimal(20))

    run_dispatch_pass()

    assert Offer.objects.get().deliverable_kwh == 12
