"""The token that authorizes one unit to charge for one job. The unit verifies it offline."""

import base64
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from django.conf import settings
from django.utils import timezone

from jobs.models import Job

UNIT_TOKEN_AUDIENCE = "kilovan-unit"
UNIT_TOKEN_LIFETIME = timedelta(hours=12)


def get_signing_key() -> Ed25519PrivateKey:
    return Ed25519PrivateKey.from_private_bytes(base64.b64decode(settings.UNIT_TOKEN_SIGNING_KEY))


def issue_unit_token(job: Job) -> str:
    claims = {
        "aud": UNIT_TOKEN_AUDIENCE,
        "jobId": str(job.id),
        "unitId": job.unit_id,
        "targetWh": None if job.target_kwh is None else int(job.target_kwh * 1000),
        "targetSoc": job.target_soc,
        "exp": timezone.now() + UNIT_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, get_signing_key(), algorithm="EdDSA")
