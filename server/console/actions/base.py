from abc import ABC, abstractmethod
from typing import Any, ClassVar

from django import forms
from django.contrib.auth import get_permission_codename
from django.db.models import Model

from accounts.models import User
from console.links import get_record_url


class RecordAction[RecordT: Model](ABC):
    """A button on a record's page that leads to a confirmation page and calls a service."""

    slug: ClassVar[str]
    label: ClassVar[str]
    success_message: ClassVar[str]
    form_class: ClassVar[type[forms.Form]] = forms.Form
    permission_verb: ClassVar[str] = "change"
    is_destructive: ClassVar[bool] = False

    def __init__(self, record: RecordT, actor: User) -> None:
        self.record = record
        self.actor = actor

    def has_permission(self) -> bool:
        options = self.record._meta
        codename = get_permission_codename(self.permission_verb, options)
        return self.actor.has_perm(f"{options.app_label}.{codename}")

    def is_available(self) -> bool:
        """Return whether the record's state allows the action. The service checks it again."""
        return True

    def get_record_state(self) -> str:
        """Return the state that the description depends on. A change needs a new confirmation."""
        return ""

    def get_url(self) -> str:
        return get_record_url(self.record, self.slug)

    def get_success_url(self) -> str:
        return get_record_url(self.record)

    def get_initial_values(self) -> dict[str, Any]:
        return {}

    @abstractmethod
    def get_description(self) -> str:
        """Return the consequences that the confirmation page states."""

    @abstractmethod
    def perform_action(self, values: dict[str, Any]) -> None:
        """Call the service with the form's cleaned `values`. May raise ApiError."""
