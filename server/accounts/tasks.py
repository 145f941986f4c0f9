import logging
from datetime import timedelta
from smtplib import SMTPServerDisconnected
from uuid import UUID

from celery import shared_task
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.mail import send_account_mail
from accounts.models import AttemptCounter, MailKind, PendingMail, SignIn, User

logger = logging.getLogger(__name__)

MAIL_RETRY_PERIOD = timedelta(days=1)


@shared_task
def send_pending_mail() -> None:
    """Send every queued account mail. One that fails stays queued for the next periodic run.

    A timeout ends the run, because one timeout per mail would occupy the Celery processes that
    deliver pushes. The newest mail goes first, so one that always times out blocks no later mail.
    """
    for mail_id in PendingMail.objects.order_by("-created_at").values_list("id", flat=True):
        try:
            _send_mail(mail_id)
        except (TimeoutError, SMTPServerDisconnected) as error:
            logger.error("The mail server did not respond for mail %s: %s", mail_id, error)
            return
        except (OSError, ValueError) as error:
            logger.error("Could not send mail %s: %s", mail_id, error)


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    AttemptCounter.objects.filter(expires_at__lt=now).delete()
    SignIn.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
    mail_count, _ = PendingMail.objects.filter(created_at__lt=now - MAIL_RETRY_PERIOD).delete()
    if mail_count:
        logger.error("Discarded %d mails that failed for %s", mail_count, MAIL_RETRY_PERIOD)
    call_command("clearsessions")


@transaction.atomic
def _send_mail(mail_id: UUID) -> None:
    mail = PendingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
    if mail is None:
        return
    if user := User.objects.filter(email__iexact=mail.email, is_active=True).first():
        send_account_mail(user, MailKind(mail.kind))
    mail.delete()
