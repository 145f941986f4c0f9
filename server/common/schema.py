"""drf-spectacular postprocessing hooks that apply the API's conventions to every operation."""

from collections.abc import Iterator
from typing import Any

type Schema = dict[str, Any]

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier of the cause."},
        "detail": {"type": "string"},
        "fields": {
            "type": "object",
            "description": "Messages by field name.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["code", "detail"],
}


def add_error_responses(result: Schema, **kwargs: object) -> Schema:
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {
        "Error": {
            "description": "The request failed; `code` names the cause.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for operation in _iterate_operations(result):
        for status_range in ("4XX", "5XX"):
            operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}
    return result


def require_response_fields(result: Schema, **kwargs: object) -> Schema:
    """Mark every property as required in the components that no request body uses."""
    components = result["components"]["schemas"]
    request_bodies = [operation.get("requestBody") for operation in _iterate_operations(result)]
    request_component_names = set(_iterate_references(request_bodies, components))
    for name, component in components.items():
        if name in request_component_names or "properties" not in component:
            continue
        component["required"] = sorted(component["properties"])
        for field_schema in component["properties"].values():
            field_schema.pop("readOnly", None)
    return result


def _iterate_operations(schema: Schema) -> Iterator[Schema]:
    for path_item in schema["paths"].values():
        yield from path_item.values()


def _iterate_references(node: object, components: Schema) -> Iterator[str]:
    """Yield the name of each component that `node` references, directly or transitively."""
    if isinstance(node, list):
        for item in node:
            yield from _iterate_references(item, components)
    elif isinstance(node, dict):
        if "$ref" in node:
            name = node["$ref"].rpartition("/")[2]
            yield name
            yield from _iterate_references(components[name], components)
        yield from _iterate_references(list(node.values()), components)
