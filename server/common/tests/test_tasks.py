from unittest.mock import patch

from kombu.exceptions import OperationalError

from accounts.tasks import send_pending_mail
from common.tasks import enqueue_on_commit


def test_task_is_enqueued_only_after_the_commit(db, django_capture_on_commit_callbacks):
    with patch.object(send_pending_mail, "apply_async") as apply_async:
        with django_capture_on_commit_callbacks(execute=True):
            enqueue_on_commit(send_pending_mail)
            apply_async.assert_not_called()

        apply_async.assert_called_once()


def test_broker_failure_is_logged_and_not_raised(db, django_capture_on_commit_callbacks, caplog):
    with (
        patch.object(send_pending_mail, "apply_async", side_effect=OperationalError("refused")),
        django_capture_on_commit_callbacks(execute=True),
    ):
        enqueue_on_commit(send_pending_mail)

    assert "Could not enqueue task accounts.tasks.send_pending_mail: refused" in caplog.text


def test_broker_is_skipped_after_a_failure(db, django_capture_on_commit_callbacks):
    with (
        patch.object(send_pending_mail, "apply_async", side_effect=OperationalError) as apply_async,
        django_capture_on_commit_callbacks(execute=True),
    ):
        enqueue_on_commit(send_pending_mail)
        enqueue_on_commit(send_pending_mail)

    apply_async.assert_called_once()
