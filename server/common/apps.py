from django.apps import AppConfig
from django.db.backends.signals import connection_created

from common.lock_timeout import set_lock_timeout


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        connection_created.connect(set_lock_timeout)
