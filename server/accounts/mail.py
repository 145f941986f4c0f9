from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

from accounts.models import MailKind, User
from accounts.password_links import create_password_link

MAIL_TEXTS = {
    MailKind.INVITATION: {
        "subject": "Welcome to Kilovan",
        "introduction": "Your dispatcher has registered you as a driver. "
        "Choose a password, then sign in to the Kilovan app with this email address.",
        "action": "Set your password",
        "footnote": "If the link has expired, tap Forgot password in the app to get a new one.",
    },
    MailKind.STAFF_INVITATION: {
        "subject": "Welcome to Kilovan Dispatch",
        "introduction": "You have been added as a dispatcher. "
        "Choose a password, then sign in with this email address.",
        "action": "Set your password",
        "footnote": "If the link has expired, ask your administrator for a new one.",
    },
    MailKind.PASSWORD_RESET: {
        "subject": "Reset your Kilovan password",
        "introduction": "We received a request to reset the password of your Kilovan account.",
        "action": "Choose a new password",
        "footnote": "If you did not ask for this, ignore this email. Your password stays the same.",
    },
}


def send_account_mail(user: User, kind: MailKind) -> None:
    texts = MAIL_TEXTS[kind]
    context = {
        **texts,
        "link": create_password_link(user),
        "lifetime_days": timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days,
    }
    send_mail(
        subject=texts["subject"],
        message=render_to_string("accounts/mail.txt", context),
        html_message=render_to_string("accounts/mail.html", context),
        from_email=None,
        recipient_list=[user.email],
    )
