import base64

import factory
from django.utils import timezone

from charging.models import ChargeSession
from fleet.tests.factories import DriverFactory, get_unit_private_key
from jobs.models import JobStatus
from jobs.tests.factories import JobFactory

METER_START_WH = 50_000


class ChargeSessionFactory(factory.django.DjangoModelFactory):
    """A running session of a job that is charging."""

    class Meta:
        model = ChargeSession

    job = factory.SubFactory(
        JobFactory, status=JobStatus.CHARGING, driver=factory.SubFactory(DriverFactory)
    )
    unit = factory.SelfAttribute("job.unit")
    started_at = factory.SelfAttribute("job.accepted_at")
    meter_start_wh = METER_START_WH
    start_soc = 22


def sign_meter_record(session, meter_stop_wh, end_reason):
    record = (
        f"kilovan-meter-record:1|{session.unit_id}|{session.job_id}|{session.id}"
        f"|{session.meter_start_wh}|{meter_stop_wh}|{end_reason}"
    )
    return base64.b64encode(get_unit_private_key(session.unit_id).sign(record.encode())).decode()


def create_end_body(session, energy_wh, end_reason="target", **overrides):
    """Return the body of a signed POST /sessions/:id/end."""
    meter_stop_wh = session.meter_start_wh + energy_wh
    return {
        "endedAt": timezone.now(),
        "endReason": end_reason,
        "meterStopWh": meter_stop_wh,
        "peakKw": "48.2",
        "endSoc": 55,
        "meterSignature": sign_meter_record(session, meter_stop_wh, end_reason),
    } | overrides
