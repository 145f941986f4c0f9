"""An API client that validates every response against the OpenAPI schema."""

import json
import re
from functools import cache

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiJsonRenderer
from jsonschema import Draft202012Validator
from rest_framework.test import APIClient

ERROR_RESPONSE = {"$ref": "#/components/responses/Error"}


@cache
def get_schema():
    """Return the current schema. test_generated_files.py asserts that openapi.yaml equals it."""
    schema = SchemaGenerator().get_schema(public=True)
    return json.loads(OpenApiJsonRenderer().render(schema))


def get_operations():
    """Return (method, path template) by operation id."""
    return {
        operation["operationId"]: (method, path_template)
        for path_template, path_item in get_schema()["paths"].items()
        for method, operation in path_item.items()
    }


def find_operation(method, path):
    paths = get_schema()["paths"]
    # Literal paths are matched first, so /jobs/active does not match /jobs/{id}.
    for template in sorted(paths, key=lambda template: template.count("{")):
        if re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", template), path):
            return paths[template].get(method.lower())
    return None


def assert_response_conforms(method, path, response):
    operation = find_operation(method, path)
    responses = operation["responses"] if operation else {"4XX": ERROR_RESPONSE}
    status = str(response.status_code)
    definition = responses.get(status) or responses.get(f"{status[0]}XX")
    assert definition, f"{method} {path} returned the undocumented status {status}"

    components = get_schema()["components"]
    if definition == ERROR_RESPONSE:
        definition = components["responses"]["Error"]
    if "content" not in definition:
        assert not response.content, f"{method} {path} returned an undocumented body"
        return
    schema = {**definition["content"]["application/json"]["schema"], "components": components}
    validator = Draft202012Validator(schema, format_checker=Draft202012Validator.FORMAT_CHECKER)
    validator.validate(response.json())


def get_error(response):
    return response.status_code, response.json()["code"]


class SchemaValidatingClient(APIClient):
    default_format = "json"

    def __init__(self, authorization=None, **defaults):
        super().__init__(**defaults)
        get_schema()  # Generation is not thread-safe, so it runs before a test starts threads.
        if authorization:
            self.credentials(HTTP_AUTHORIZATION=authorization)

    def request(self, **environ):
        response = super().request(**environ)
        assert_response_conforms(environ["REQUEST_METHOD"], environ["PATH_INFO"], response)
        return response
