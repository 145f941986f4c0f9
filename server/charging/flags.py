"""The reasons for which a job is held for review, as the dispatcher reads them."""

MISSING_SIGNATURE = "The meter record has no signature."
INVALID_SIGNATURE = "The meter record's signature is invalid."
IMPLAUSIBLE_READING = "The meter readings are impossible, so the last telemetry value is used."
MISSING_METER_RECORD = "The job was closed without a meter record."
CHARGED_AFTER_END = "A charge was reported after the job had been cancelled or closed."
UNEXPECTED_UNIT = "The charge came from a different unit than the one assigned to the job."
CORRECTION_REPLACED = "A signed meter record replaced the dispatcher's correction."
LATE_TELEMETRY = "Telemetry that arrived after the approval changed the energy."
CONFLICTING_START = "A conflicting session start was not applied: {meter_wh} Wh, session {id}."
CONFLICTING_END = "A conflicting meter record was not applied: {meter_wh} Wh at stop."

# These describe the meter record in effect, so a better record clears them.
METER_RECORD_FLAGS = frozenset(
    {MISSING_SIGNATURE, INVALID_SIGNATURE, IMPLAUSIBLE_READING, MISSING_METER_RECORD}
)
