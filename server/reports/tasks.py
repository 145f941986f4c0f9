import logging

from celery import shared_task

from reports.statement_writer import write_next_statement

logger = logging.getLogger(__name__)


@shared_task
def write_pending_statements() -> None:
    """Runs for each new statement and periodically, so a lost task only delays a statement."""
    while statement := write_next_statement():
        logger.info("Wrote statement %s: %s", statement.id, statement)
