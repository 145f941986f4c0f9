from datetime import timedelta
from smtplib import SMTPException, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone

from accounts.models import PendingMail
from accounts.password_links import find_link_user
from accounts.services import queue_invitation, queue_staff_invitation
from accounts.tasks import delete_expired_records, send_pending_mail
from accounts.tests.factories import UserFactory

LINK_PREFIX = "http://testserver/account/set-password#"


@pytest.fixture
def request_reset(api_client, eager_tasks, django_capture_on_commit_callbacks):
    def post_request(email):
        with django_capture_on_commit_callbacks(execute=True):
            return api_client.post("/auth/password-reset", {"email": email})

    return post_request


def get_link(message):
    return next(line for line in message.body.splitlines() if line.startswith(LINK_PREFIX))


def test_password_reset_mails_a_valid_link_to_the_stored_address(request_reset, mailoutbox):
    user = UserFactory(email="sam@example.com")

    request_reset("SAM@example.com")

    [message] = mailoutbox
    assert (message.to, message.subject) == (["sam@example.com"], "Reset your Kilovan password")
    assert find_link_user(get_link(message).removeprefix(LINK_PREFIX)) == user


def test_password_reset_for_an_unknown_address_succeeds_without_mail(request_reset, mailoutbox):
    assert request_reset("unknown@example.com").status_code == 204
    assert mailoutbox == []


def test_inactive_user_gets_no_mail(request_reset, mailoutbox):
    request_reset(UserFactory(is_active=False).email)

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("queue_mail", "subject"),
    [
        (queue_invitation, "Welcome to Kilovan"),
        (queue_staff_invitation, "Welcome to Kilovan Dispatch"),
    ],
)
def test_invitation_has_the_same_link_in_text_and_html(db, mailoutbox, queue_mail, subject):
    queue_mail(UserFactory(password=None))

    send_pending_mail()

    [message] = mailoutbox
    assert message.subject == subject
    assert f'href="{get_link(message)}"' in message.alternatives[0].content


def test_mail_is_sent_once_after_the_mail_server_recovers(db, mailoutbox):
    queue_invitation(UserFactory())
    with patch("accounts.mail.send_mail", side_effect=SMTPException):
        send_pending_mail()

    send_pending_mail()
    send_pending_mail()

    assert len(mailoutbox) == 1


def test_refused_mail_does_not_block_other_mail(db):
    for user in UserFactory.create_batch(2):
        queue_invitation(user)

    with patch("accounts.mail.send_mail", side_effect=[SMTPException, 1]):
        send_pending_mail()

    assert PendingMail.objects.count() == 1


@pytest.mark.parametrize("error", [TimeoutError, SMTPServerDisconnected])
def test_run_ends_when_the_newest_mail_times_out(db, error):
    users = UserFactory.create_batch(3)
    for user in users:
        queue_invitation(user)

    with patch("accounts.mail.send_mail", side_effect=error) as send_mail:
        send_pending_mail()

    assert [call.kwargs["recipient_list"] for call in send_mail.mock_calls] == [[users[-1].email]]


def test_mail_that_failed_for_a_day_is_discarded_and_logged(db, time_machine, caplog):
    queue_invitation(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(hours=25))

    delete_expired_records()

    assert not PendingMail.objects.exists()
    assert "Discarded 1 mails" in caplog.text
