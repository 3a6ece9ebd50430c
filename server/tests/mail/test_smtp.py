from itertools import product

import pytest

from app.accounts.models import Locale, User
from app.core.config import WorkerSettings
from app.mail.messages import MailDeliveryError, compose_message
from app.mail.models import MailType, OutboxMail
from app.mail.smtp import SmtpMailer

MARKUP = '<a href="https://example.com">{{ 6 * 7 }} & {name}</a>'


@pytest.fixture
def send_mail(environment, smtp_inbox):
    def send_mail(mail_type=MailType.REJECTION, locale=Locale.EN, text="ليلى"):
        user = User(email="layla@example.com", display_name=text, locale=locale)
        mail = OutboxMail(type=mail_type, rejection_reason=text)
        SmtpMailer(WorkerSettings()).send_message(compose_message(mail, user))
        return smtp_inbox.messages[-1]

    return send_mail


@pytest.mark.parametrize(("mail_type", "locale"), list(product(MailType, Locale)))
def test_subject_is_in_the_users_language(send_mail, mail_type, locale):
    message = send_mail(mail_type, locale)

    assert {Locale.AR: "ترياق", Locale.EN: "Tiryaq"}[locale] in message["Subject"]


def test_message_is_addressed_to_the_user(send_mail):
    message = send_mail()

    assert (message["To"], message["From"]) == (
        "layla@example.com",
        "Tiryaq <no-reply@example.com>",
    )


def test_arabic_html_is_right_to_left(send_mail):
    assert 'dir="rtl"' in send_mail(locale=Locale.AR).get_body(["html"]).get_content()


def test_html_escapes_name_and_reason(send_mail):
    html = send_mail(text=MARKUP).get_body(["html"]).get_content()

    assert "<a " not in html
    assert html.count("{{ 6 * 7 }} &amp; {name}&lt;/a&gt;") == 2


def test_plain_text_keeps_name_and_reason_unchanged(send_mail):
    assert send_mail(text=MARKUP).get_body(["plain"]).get_content().count(MARKUP) == 2


def test_refusal_raises_delivery_error(send_mail, smtp_inbox):
    smtp_inbox.refusal_count = 1

    with pytest.raises(MailDeliveryError):
        send_mail()


def test_server_without_starttls_raises_delivery_error(send_mail, monkeypatch):
    monkeypatch.setenv("SMTP_SECURITY", "starttls")

    with pytest.raises(MailDeliveryError):
        send_mail()
