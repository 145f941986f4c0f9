"""A drf-spectacular postprocessing hook that adds the messages of /realtime as components."""

from common.schema import Schema
from dispatch.models import OfferCloseReason


def add_realtime_messages(result: Schema, **kwargs: object) -> Schema:
    server_messages = [
        _describe_message("ready", "Every later change will be sent. Fetch the current state."),
        _describe_message("heartbeat", "Sent every 10 seconds."),
        _describe_message("resync", "Changes may have been missed. Fetch the current state."),
        _describe_message("driver_changed", "The response of GET /me has changed."),
        _describe_message(
            "offer_created", "The driver has a live offer.", offer=_create_reference("Offer")
        ),
        _describe_message(
            "offer_closed",
            "The offer is no longer pending.",
            offerId={"type": "string", "format": "uuid"},
            reason=_create_reference("OfferCloseReason"),
        ),
        _describe_message(
            "job_changed",
            "The status of one of the driver's jobs changed, or the pay of a finished one.",
            jobId={"type": "string", "format": "uuid"},
            status=_create_reference("JobStatus"),
        ),
    ]
    result["components"]["schemas"].update(
        OfferCloseReason={"type": "string", "enum": OfferCloseReason.values},
        RealtimeAuthentication=_describe_message(
            "authenticate",
            "The client's first message on the /realtime WebSocket.",
            accessToken={"type": "string"},
        ),
        RealtimeMessage={
            "description": "A message from the server on the /realtime WebSocket.",
            "oneOf": server_messages,
        },
    )
    return result


def _describe_message(message_type: str, description: str, **properties: Schema) -> Schema:
    return {
        "type": "object",
        "description": description,
        "properties": {"type": {"type": "string", "const": message_type}, **properties},
        "required": ["type", *properties],
    }


def _create_reference(component_name: str) -> Schema:
    return {"$ref": f"#/components/schemas/{component_name}"}
