import uuid
from datetime import timedelta

from django.utils import timezone

from charging.tests.factories import METER_START_WH, create_end_body


def create_start_body(job, **overrides):
    return {
        "id": str(uuid.uuid4()),
        "jobId": str(job.id),
        "unitId": job.unit_id,
        "startedAt": timezone.now(),
        "meterStartWh": METER_START_WH,
        "startSoc": 22,
    } | overrides


def post_start(client, job, **overrides):
    return client.post("/sessions", create_start_body(job, **overrides))


def post_telemetry(client, session, kwh_values):
    """Upload one summary a minute from the start of the session, by the device's clock."""
    device_start = session.started_at - session.clock_offset
    summaries = [
        {"t": device_start + timedelta(minutes=minute), "kw": "48", "kwh": kwh}
        for minute, kwh in enumerate(kwh_values, start=1)
    ]
    return client.post(f"/sessions/{session.id}/telemetry", {"summaries": summaries})


def post_end(client, session, energy_wh, end_reason="target", **overrides):
    body = create_end_body(session, energy_wh, end_reason, **overrides)
    return client.post(f"/sessions/{session.id}/end", body)


def get_pay(response):
    job = response.json()
    return job["energyKwh"], job["earnings"], job["isFlagged"]


def get_flag_reasons(job):
    job.refresh_from_db()
    return job.flag_reason.splitlines()
