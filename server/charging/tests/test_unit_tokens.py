import base64
import json
from decimal import Decimal

import pytest
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey
from django.core.management import call_command
from django.utils import timezone
from jwt.utils import base64url_decode

from charging.unit_tokens import issue_unit_token
from jobs.tests.factories import JobFactory


def decode_token(token):
    key = Ed25519PublicKey.from_public_bytes(base64.b64decode(call_command("print_unit_token_key")))
    header, payload, signature = token.split(".")
    key.verify(base64url_decode(signature), f"{header}.{payload}".encode())
    assert json.loads(base64url_decode(header))["alg"] == "EdDSA"
    return json.loads(base64url_decode(payload))


def test_token_of_the_active_job_binds_job_unit_target_and_expiry(driver, driver_client):
    job = JobFactory(driver=driver, target_kwh=Decimal("18.37"))

    token = driver_client.get("/jobs/active").json()["unitToken"]

    assert decode_token(token) == {
        "aud": "kilovan-unit",
        "jobId": str(job.id),
        "unitId": driver.unit_id,
        "targetWh": 18_370,
        "targetSoc": None,
        "exp": pytest.approx(timezone.now().timestamp() + 12 * 3600, abs=60),
    }


def test_token_of_a_percentage_target_has_no_energy_target(driver):
    claims = decode_token(
        issue_unit_token(JobFactory(driver=driver, target_kwh=None, target_soc=80))
    )

    assert (claims["targetWh"], claims["targetSoc"]) == (None, 80)
