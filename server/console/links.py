from django.contrib.admin.utils import quote
from django.db.models import Model
from django.urls import reverse


def get_url_name(model: type[Model], view_name: str) -> str:
    return f"{model._meta.app_label}_{model._meta.model_name}_{view_name}"


def get_list_url(model: type[Model]) -> str:
    return reverse(f"admin:{get_url_name(model, 'changelist')}")


def get_record_url(record: Model, view_name: str = "change") -> str:
    return reverse(f"admin:{get_url_name(type(record), view_name)}", args=[quote(record.pk)])
