import pytest

from dispatch.models import Offer
from dispatch.passes import find_next_deadline, run_dispatch_pass
from dispatch.services import decline_offer
from dispatch.tests.helpers import create_driver_at, get_offered_drivers
from fleet.models import Driver
from jobs.models import CancelReason, Job, JobStatus
from jobs.services import cancel_job
from jobs.tests.factories import JobFactory
from notifications.models import PushMessage

pytestmark = pytest.mark.usefixtures("advance_time")


@pytest.fixture
def drivers():
    """Five drivers, nearest first."""
    return [create_driver_at(distance_m) for distance_m in range(100, 600, 100)]


def create_dispatched_job():
    job = JobFactory()
    run_dispatch_pass()
    return job


def decline_pending_offer(driver):
    decline_offer(driver, driver.offers.get().id)
    run_dispatch_pass()


@pytest.fixture
def dispatch_after(advance_time):
    def run_delayed_pass(seconds):
        advance_time(seconds)
        run_dispatch_pass()

    return run_delayed_pass


def test_best_driver_has_the_offer_alone_for_ten_seconds(drivers, dispatch_after):
    job = create_dispatched_job()

    dispatch_after(9)

    assert get_offered_drivers(job) == {drivers[0]}
    assert Job.objects.get().status == JobStatus.OFFERED


def test_two_more_drivers_get_the_job_after_ten_seconds(drivers, dispatch_after):
    job = create_dispatched_job()

    dispatch_after(10)
    assert get_offered_drivers(job) == set(drivers[:3])

    dispatch_after(19)
    assert get_offered_drivers(job) == set(drivers[:3])


def test_each_wider_offer_has_its_own_thirty_seconds(drivers, dispatch_after):
    job = create_dispatched_job()
    dispatch_after(10)

    dispatch_after(29)

    assert get_offered_drivers(job) == set(drivers[1:4])


def test_decline_in_the_exclusive_window_moves_on_at_once(drivers):
    job = create_dispatched_job()

    decline_pending_offer(drivers[0])

    assert get_offered_drivers(job) == {drivers[1]}


def test_decline_after_the_exclusive_window_moves_on_at_once(drivers, dispatch_after):
    job = create_dispatched_job()
    dispatch_after(10)

    decline_pending_offer(drivers[0])

    assert get_offered_drivers(job) == set(drivers[1:4])


def test_new_job_is_served_before_an_older_one_is_widened(advance_time):
    create_driver_at(100)
    second_driver = create_driver_at(200)
    create_dispatched_job()
    advance_time(10)

    assert get_offered_drivers(create_dispatched_job()) == {second_driver}


def test_scarce_drivers_are_shared_among_widened_jobs(dispatch_after):
    for distance_m in range(100, 500, 100):
        create_driver_at(distance_m)
    jobs = [create_dispatched_job(), create_dispatched_job()]

    dispatch_after(10)

    assert [len(get_offered_drivers(job)) for job in jobs] == [2, 2]


def test_acceptance_check_3_unanswered_offer_expires_and_goes_to_another_driver(
    driver, driver_client, dispatch_after
):
    job = create_dispatched_job()
    dispatch_after(29)
    assert driver_client.get("/offers/live").json()["offer"]["expiresInMs"] == 1000

    dispatch_after(1)
    assert driver_client.get("/offers/live").json() == {"offer": None}
    assert Offer.objects.get().response == "expired"
    assert Job.objects.get().status == JobStatus.REQUESTED

    other_driver = create_driver_at(5000)
    run_dispatch_pass()
    assert get_offered_drivers(job) == {other_driver}


def test_same_driver_gets_the_job_again_sixty_seconds_after_an_expiry(driver, dispatch_after):
    job = create_dispatched_job()
    dispatch_after(30)

    dispatch_after(59)
    assert get_offered_drivers(job) == set()

    dispatch_after(1)
    assert get_offered_drivers(job) == {driver}


def test_same_driver_gets_the_job_again_five_minutes_after_a_decline(driver, dispatch_after):
    job = create_dispatched_job()
    decline_pending_offer(driver)

    dispatch_after(299)
    assert get_offered_drivers(job) == set()

    dispatch_after(1)
    assert get_offered_drivers(job) == {driver}


def test_cooldown_applies_to_one_job_only(driver):
    create_dispatched_job()
    decline_pending_offer(driver)

    assert get_offered_drivers(create_dispatched_job()) == {driver}


def test_cancellation_closes_every_offer_of_the_job(drivers, dispatch_after):
    job = create_dispatched_job()
    dispatch_after(10)

    cancel_job(job.id, CancelReason.CUSTOMER_CANCELLED)
    run_dispatch_pass()

    assert (
        list(job.offers.values_list("response", "close_reason")) == [("expired", "cancelled")] * 3
    )


@pytest.mark.parametrize(
    "change", [{"on_shift": False}, {"status": "suspended"}, {"unit": None}], ids=str
)
def test_offer_moves_on_when_its_driver_becomes_unavailable(drivers, change):
    job = create_dispatched_job()

    Driver.objects.filter(id=drivers[0].id).update(**change)
    run_dispatch_pass()

    assert get_offered_drivers(job) == {drivers[1]}


def test_deadlines_are_the_end_of_the_exclusive_window_and_then_the_expiry(driver):
    offer = create_dispatched_job().offers.get()

    assert find_next_deadline(after=offer.created_at) == offer.exclusive_until
    assert find_next_deadline(after=offer.exclusive_until) == offer.expires_at
    assert find_next_deadline(after=offer.expires_at) is None


def test_offer_is_pushed_to_a_driver_with_a_token():
    create_driver_at(2500, push_token="device-token")

    offer = create_dispatched_job().offers.get()

    message = PushMessage.objects.get()
    assert (message.recipient_type, message.recipient) == ("driver", "device-token")
    assert message.body == "Kia EV6, 6 min away"
    assert message.data == {"type": "offer_created", "offerId": str(offer.id)}
    assert message.expires_at == offer.expires_at


def test_driver_without_a_token_gets_the_offer_and_no_push(driver):
    assert get_offered_drivers(create_dispatched_job()) == {driver}
    assert not PushMessage.objects.exists()
