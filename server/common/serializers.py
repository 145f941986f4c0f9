from functools import cache
from typing import Any

from django.db.models import Model
from rest_framework import serializers


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word[:1].upper() + word[1:] for word in other_words)


# Fields, attributes and `validate_<field>` hooks are snake_case; the JSON is camelCase. A trailing
# underscore is dropped, so `from_` declares the key `from`. This is not a docstring because every
# OpenAPI component would inherit it as its description.
class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            fields[json_name] = field
            if json_name == name:
                continue
            field.source = field.source or name
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            if validate_field := getattr(self, f"validate_{name}", None):
                setattr(self, f"validate_{json_name}", validate_field)
        return fields


class CamelCaseModelSerializer[ModelT: Model](
    CamelCaseSerializer, serializers.ModelSerializer[ModelT]
):
    pass


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    """Return the validated values of a request body or query, or raise ValidationError."""
    return dict(_get_shared_serializer(serializer_class).run_validation(data))


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]],
) -> serializers.Serializer[Any]:
    """Each new instance deep-copies its fields. `run_validation` keeps no state, so one serves."""
    return serializer_class()
