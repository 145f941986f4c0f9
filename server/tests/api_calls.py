"""A valid call for each operation of the API, shared by the tests that cover all of them."""

import json
import re
from typing import NamedTuple
from urllib.parse import urlencode
from uuid import uuid4

from django.utils import timezone

from accounts.tests.factories import PASSWORD
from accounts.tokens import issue_token_pair
from charging.tests.factories import ChargeSessionFactory, create_end_body
from dispatch.tests.factories import OfferFactory
from fleet.models import Driver
from jobs.customer_serializers import CustomerRequestCreateSerializer
from jobs.tests.factories import JobFactory
from tests.openapi import get_operations

OPERATIONS = get_operations()


class Call(NamedTuple):
    owner: Driver | None = None
    record_id: object = None
    data: object = None


def send_call(client, operation_id, call=None):
    call = call or Call(record_id=uuid4())
    method, path_template = OPERATIONS[operation_id]
    path = re.sub(r"\{\w+\}", str(call.record_id), path_template)
    if method == "get":
        return client.get(f"{path}?{urlencode(call.data or {}, errors='surrogatepass')}")
    body = "" if call.data is None else json.dumps(call.data, default=str)
    return client.generic(method.upper(), path, body, "application/json")


def create_calls(api_key):
    """Create records of each kind, and return a call on them by operation id."""
    job = JobFactory(status="on_site")
    JobFactory(driver=job.driver, status="completed", energy_kwh=10)
    cancelled_job = JobFactory(driver=job.driver, status="cancelled")
    return (
        _create_account_calls(job.driver.user)
        | _create_driver_calls(job.driver)
        | _create_request_calls(OfferFactory(job=JobFactory(status="offered", api_key=api_key)))
        | _create_job_calls(job)
        | _create_session_calls(ChargeSessionFactory(job=JobFactory(status="charging")))
        | _create_unit_record_calls(ChargeSessionFactory.build(job=cancelled_job))
    )


def _create_account_calls(user):
    refresh_body = {"refreshToken": issue_token_pair(user).refresh_token}
    return {
        "signIn": Call(data={"email": user.email, "password": PASSWORD}),
        "refreshTokens": Call(data=refresh_body),
        "signOut": Call(data=refresh_body),
        "requestPasswordReset": Call(data={"email": user.email}),
    }


def _create_driver_calls(driver):
    data_by_operation_id = {
        "pairUnit": {"unitId": driver.unit_id},
        "unpairUnit": None,
        "setShift": {"onShift": False},
        "reportLocation": {"lat": 1, "lng": 1, "accuracyM": 5, "ageMs": 0, "unitSoc": 1},
        "setPushToken": {"pushToken": "phone-1"},
        "listJobs": {"from": "2026-01-01T00:00Z", "to": "2026-02-01T00:00Z", "cursor": ""},
        "getMetrics": {
            "period": "week",
            "date": "2026-01-01",
            "timeZone": "UTC",
        },
        "getRoute": {"from": "38.9,-77.03", "to": "38.905,-77.035", "heading": 90},
        "getMapFeatures": {"bbox": "-77.04,38.89,-77.03,38.9"},
    }
    return {key: Call(driver, data=data) for key, data in data_by_operation_id.items()}


def _create_request_calls(offer):
    return {
        "acceptOffer": Call(offer.driver, offer.id),
        "declineOffer": Call(offer.driver, offer.id),
        "createCustomerRequest": Call(data=dict(CustomerRequestCreateSerializer(offer.job).data)),
        "getCustomerRequest": Call(record_id=offer.job_id),
        "cancelCustomerRequest": Call(record_id=offer.job_id),
    }


def _create_job_calls(job):
    cancellation = {
        "eventId": uuid4(),
        "status": "cancelled",
        "cancelReason": "access_denied",
        "at": timezone.now(),
        "ageMs": 0,
        "lat": job.lat,
        "lng": job.lng,
    }
    session_start = {
        "id": uuid4(),
        "jobId": job.id,
        "unitId": job.unit_id,
        "startedAt": timezone.now(),
        "ageMs": 0,
        "meterStartWh": 0,
        "startSoc": 20,
    }
    return {
        "getJob": Call(job.driver, job.id),
        "changeJobStatus": Call(job.driver, job.id, cancellation),
        "startSession": Call(job.driver, data=session_start),
    }


def _create_session_calls(session):
    summary = {"t": timezone.now(), "kw": "40", "kwh": "1", "soc": 30}
    return {
        "uploadTelemetry": Call(session.job.driver, session.id, {"summaries": [summary]}),
        "endSession": Call(session.job.driver, session.id, create_end_body(session, 1000, ageMs=0)),
    }


def _create_unit_record_calls(session):
    record = create_end_body(session, 1000, ageMs=0) | {
        "jobId": session.job_id,
        "sessionId": session.id,
        "elapsedMs": 0,
        "meterStartWh": session.meter_start_wh,
        "startSoc": 20,
    }
    del record["endedAt"]
    return {"uploadUnitRecord": Call(session.job.driver, data=record)}
