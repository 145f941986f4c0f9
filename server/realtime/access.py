import json
from collections.abc import Collection
from enum import IntEnum
from uuid import UUID

from accounts.tokens import (
    AccessIdentity,
    InvalidAccessTokenError,
    decode_access_token,
    get_valid_sign_ins,
)
from fleet.models import DriverStatus


class CloseCode(IntEnum):
    NOT_AUTHENTICATED = 4401
    NOT_REGISTERED = 4403
    MESSAGE_TOO_LARGE = 4413
    UNAVAILABLE = 4503


def decode_authentication_message(text: str) -> AccessIdentity:
    """Return the identity in a socket's first message, or raise InvalidAccessTokenError."""
    try:
        message = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise InvalidAccessTokenError from error
    match message:
        case {"type": "authenticate", "accessToken": str(access_token)}:
            return decode_access_token(access_token)
        case _:
            raise InvalidAccessTokenError


def find_denied_sign_ins(sign_in_ids: Collection[UUID]) -> dict[UUID, CloseCode]:
    """Return the close code of each of `sign_in_ids` that may not hold a socket."""
    sign_ins = get_valid_sign_ins().filter(id__in=sign_in_ids)
    driver_statuses = dict(sign_ins.values_list("id", "user__driver__status"))
    close_codes = {}
    for sign_in_id in sign_in_ids:
        if sign_in_id not in driver_statuses:
            close_codes[sign_in_id] = CloseCode.NOT_AUTHENTICATED
        elif driver_statuses[sign_in_id] != DriverStatus.ACTIVE:
            close_codes[sign_in_id] = CloseCode.NOT_REGISTERED
    return close_codes
