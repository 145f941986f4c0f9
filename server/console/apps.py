from importlib import import_module

from django.apps import AppConfig
from django.contrib.admin import apps as admin_apps
from django.db.models.signals import post_migrate


class ConsoleConfig(AppConfig):
    name = "console"

    def ready(self) -> None:
        from console.permissions import sync_dispatcher_group

        post_migrate.connect(sync_dispatcher_group, sender=self)


class ConsoleAdminConfig(admin_apps.SimpleAdminConfig):
    """Replaces django.contrib.admin in INSTALLED_APPS, and registers only console.admin."""

    default = False
    default_site = "console.site.ConsoleSite"

    def ready(self) -> None:
        super().ready()
        import_module("console.admin")
