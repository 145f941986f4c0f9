import base64
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import accumulate

from django.db.models import Max

from charging.meter_signatures import encode_meter_record
from charging.models import ChargeSession, EndReason, TelemetrySummary
from dev.seed.fleet import get_unit_signing_key
from jobs.models import Job

FIRST_METER_WH = 1_250_000
# The last minute's power is this much lower than the first minute's.
POWER_TAPER = Decimal("0.18")


def seed_session(
    job: Job,
    *,
    started_at: datetime,
    ended_at: datetime,
    end_reason: EndReason,
    start_soc: int,
    capacity_kwh: Decimal,
) -> None:
    """Store a signed session with telemetry that adds up to `job.energy_kwh`."""
    earlier_sessions = ChargeSession.objects.filter(unit=job.unit)
    meter_start_wh = earlier_sessions.aggregate(wh=Max("meter_stop_wh"))["wh"] or FIRST_METER_WH
    meter_stop_wh = meter_start_wh + int(job.energy_kwh * 1000)
    minute_count = (ended_at - started_at) // timedelta(minutes=1)
    weights = [
        1 - POWER_TAPER * (Decimal(minute) / minute_count) ** 2 for minute in range(minute_count)
    ]
    minute_energies_kwh = [job.energy_kwh * weight / sum(weights) for weight in weights]

    def calculate_soc(delivered_kwh: Decimal) -> int:
        return start_soc + int(100 * delivered_kwh / capacity_kwh)

    session = ChargeSession(
        job=job,
        unit_id=str(job.unit_id),
        started_at=started_at,
        ended_at=ended_at,
        meter_start_wh=meter_start_wh,
        meter_stop_wh=meter_stop_wh,
        start_soc=start_soc,
        end_soc=calculate_soc(job.energy_kwh),
        energy_kwh=job.energy_kwh,
        peak_kw=minute_energies_kwh[0] * 60,
        end_reason=end_reason,
        is_signed=True,
    )
    record = encode_meter_record(session, meter_stop_wh, end_reason)
    signature = get_unit_signing_key(session.unit_id).sign(record)
    session.meter_signature = base64.b64encode(signature).decode()
    session.save()
    TelemetrySummary.objects.bulk_create(
        TelemetrySummary(
            session=session,
            t=started_at + timedelta(minutes=minute + 1),
            kw=minute_energies_kwh[minute] * 60,
            kwh=delivered_kwh,
            soc=calculate_soc(delivered_kwh),
        )
        for minute, delivered_kwh in enumerate(accumulate(minute_energies_kwh))
    )
