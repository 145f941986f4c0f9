import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import JSONParser
from rest_framework.utils.json import strict_constant

from common.errors import BadRequestError, RequestTooLargeError

MAX_BODY_BYTES = 256 * 1024


class JsonObjectParser(JSONParser):
    """Accepts one JSON object of at most MAX_BODY_BYTES."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        body = stream.read(MAX_BODY_BYTES + 1)
        if len(body) > MAX_BODY_BYTES:
            raise RequestTooLargeError(MAX_BODY_BYTES)
        try:
            data = json.loads(body, parse_constant=strict_constant)
        except (ValueError, RecursionError) as error:
            raise BadRequestError(
                "invalid_request", f"The body is not valid JSON: {error}"
            ) from error
        if not isinstance(data, dict):
            raise BadRequestError("invalid_request", "The body must be a JSON object.")
        return data
