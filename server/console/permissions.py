"""The Dispatcher group. It has no permission on users, groups or permissions."""

from typing import Any

from django.apps.registry import Apps
from django.apps.registry import apps as global_apps
from django.db.models import Q

DISPATCHER_GROUP_NAME = "Dispatcher"
DISPATCHER_PERMISSIONS = {
    "accounts.apikey": ("view", "add", "change"),
    "fleet.driver": ("view", "add", "change"),
    "fleet.unit": ("view", "add", "change"),
    "fleet.zone": ("view", "add", "change"),
    "jobs.job": ("view", "add", "change"),
    "notifications.pushmessage": ("view", "change"),
    "reports.statement": ("view", "add"),
}


def sync_dispatcher_group(apps: Apps = global_apps, **kwargs: Any) -> None:
    """Give the group exactly DISPATCHER_PERMISSIONS. Receives `post_migrate`.

    Django creates permissions in INSTALLED_APPS order, so `console` must follow the apps above.
    """
    try:
        group_model = apps.get_model("auth", "Group")
    except LookupError:
        return  # A partial `migrate` that has not reached the auth app.
    condition = Q()
    for model_label, verbs in DISPATCHER_PERMISSIONS.items():
        app_label, model_name = model_label.split(".")
        codenames = [f"{verb}_{model_name}" for verb in verbs]
        condition |= Q(content_type__app_label=app_label, codename__in=codenames)
    group, _ = group_model.objects.get_or_create(name=DISPATCHER_GROUP_NAME)
    group.permissions.set(apps.get_model("auth", "Permission").objects.filter(condition))
