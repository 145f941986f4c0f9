"""Verification of the Ed25519 signature that a unit puts on a meter record."""

import base64

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey

from charging.models import ChargeSession


def encode_meter_record(session: ChargeSession, meter_stop_wh: int, end_reason: str) -> bytes:
    """Return the bytes that the unit signs."""
    fields = (
        session.unit_id,
        session.job_id,
        session.id,
        session.meter_start_wh,
        meter_stop_wh,
        end_reason,
    )
    return "|".join(["kilovan-meter-record:1", *map(str, fields)]).encode()


def verify_meter_signature(
    session: ChargeSession, meter_stop_wh: int, end_reason: str, signature: str
) -> bool:
    """Return whether the session's unit made `signature` (base64). Malformed input is invalid."""
    try:
        public_key = Ed25519PublicKey.from_public_bytes(base64.b64decode(session.unit.public_key))
        public_key.verify(
            base64.b64decode(signature, validate=True),
            encode_meter_record(session, meter_stop_wh, end_reason),
        )
    except (InvalidSignature, ValueError):
        return False
    return True
