from django.db import transaction

from accounts.models import User
from common.tasks import enqueue_on_commit
from reports.models import Statement
from reports.tasks import write_pending_statements


@transaction.atomic
def request_statement(statement: Statement, *, actor: User | None = None) -> Statement:
    """Validate and insert an unsaved statement, and have a Celery worker write it."""
    statement.created_by = actor
    statement.full_clean()
    statement.save(force_insert=True)
    enqueue_on_commit(write_pending_statements)
    return statement
