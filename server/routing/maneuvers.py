"""Translation of Valhalla's manoeuvres into the API's."""

from typing import NotRequired, TypedDict

from django.db.models import TextChoices


class ManeuverType(TextChoices):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    U_TURN_LEFT = "u_turn_left"
    U_TURN_RIGHT = "u_turn_right"
    KEEP_LEFT = "keep_left"
    KEEP_RIGHT = "keep_right"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    ROUNDABOUT_EXIT = "roundabout_exit"
    FERRY = "ferry"
    ARRIVE = "arrive"


# Valhalla's DirectionsLeg.Maneuver.Type values. Those not listed do not change direction.
ENGINE_TYPES = {
    ManeuverType.DEPART: (1, 2, 3),
    ManeuverType.ARRIVE: (4, 5, 6),
    ManeuverType.SLIGHT_RIGHT: (9,),
    ManeuverType.RIGHT: (10,),
    ManeuverType.SHARP_RIGHT: (11,),
    ManeuverType.U_TURN_RIGHT: (12,),
    ManeuverType.U_TURN_LEFT: (13,),
    ManeuverType.SHARP_LEFT: (14,),
    ManeuverType.LEFT: (15,),
    ManeuverType.SLIGHT_LEFT: (16,),
    ManeuverType.KEEP_RIGHT: (18, 20, 23),  # ramp, exit, fork
    ManeuverType.KEEP_LEFT: (19, 21, 24),
    ManeuverType.MERGE: (25, 37, 38),
    ManeuverType.ROUNDABOUT: (26,),
    ManeuverType.ROUNDABOUT_EXIT: (27,),
    ManeuverType.FERRY: (28,),
}
TYPE_BY_ENGINE_TYPE = {
    engine_type: maneuver_type
    for maneuver_type, engine_types in ENGINE_TYPES.items()
    for engine_type in engine_types
}

# Valhalla says "Turn left to take the ramp" where a ramp leaves at over MAX_FORK_ANGLE degrees.
TURN_TYPE_BY_RAMP_TYPE = {18: ManeuverType.RIGHT, 19: ManeuverType.LEFT}
MAX_FORK_ANGLE = 30


class EngineManeuver(TypedDict):
    type: int
    instruction: str
    verbal_transition_alert_instruction: NotRequired[str]
    street_names: NotRequired[list[str]]
    begin_street_names: NotRequired[list[str]]
    bearing_before: NotRequired[int]
    bearing_after: NotRequired[int]
    length: float
    time: float
    begin_shape_index: int
    end_shape_index: int
    roundabout_exit_count: NotRequired[int]


class Maneuver(TypedDict):
    type: ManeuverType
    instruction: str
    spokenInstruction: str
    streetName: str
    distanceM: float
    durationS: float
    beginIndex: int
    endIndex: int
    roundaboutExit: int | None


def convert_maneuver(maneuver: EngineManeuver) -> Maneuver:
    street_names = maneuver.get("begin_street_names") or maneuver.get("street_names") or [""]
    return {
        "type": _convert_type(maneuver),
        "instruction": maneuver["instruction"],
        # Valhalla's other verbal texts contain a distance or the following manoeuvre.
        "spokenInstruction": maneuver.get(
            "verbal_transition_alert_instruction", maneuver["instruction"]
        ),
        "streetName": street_names[0],
        "distanceM": round(maneuver["length"] * 1000, 1),
        "durationS": round(maneuver["time"], 1),
        "beginIndex": maneuver["begin_shape_index"],
        "endIndex": maneuver["end_shape_index"],
        "roundaboutExit": maneuver.get("roundabout_exit_count"),
    }


def _convert_type(maneuver: EngineManeuver) -> ManeuverType:
    if maneuver["type"] in TURN_TYPE_BY_RAMP_TYPE:
        turn_angle = (maneuver["bearing_after"] - maneuver["bearing_before"] + 180) % 360 - 180
        if abs(turn_angle) > MAX_FORK_ANGLE:
            return TURN_TYPE_BY_RAMP_TYPE[maneuver["type"]]
    return TYPE_BY_ENGINE_TYPE.get(maneuver["type"], ManeuverType.STRAIGHT)
