from dataclasses import dataclass
from typing import NamedTuple, Protocol

from app.accounts.models import Locale, User
from app.mail.models import MailType, OutboxMail


@dataclass(frozen=True)
class MailMessage:
    """Every field is plain text, which the HTML template escapes."""

    recipient: str
    locale: Locale
    subject: str
    greeting: str
    introduction: str
    reset_code: str | None
    rejection_reason: str | None
    closing: str


class MailDeliveryError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Raises `MailDeliveryError` unless the mail server accepts `message`."""


class MailText(NamedTuple):
    subject: str
    introduction: str
    closing: str


# The Unicode isolates keep a name in the other script from reordering the punctuation.
GREETINGS = {Locale.EN: "Hello \u2068{name}\u2069,", Locale.AR: "مرحبًا \u2068{name}\u2069،"}

MAIL_TEXTS = {
    (MailType.PASSWORD_RESET, Locale.EN): MailText(
        "Your Tiryaq password reset code",
        "Enter this code in Tiryaq to choose a new password. It works once, for 15 minutes.",
        "If you didn’t ask for it, ignore this email. Your password stays the same. "
        "Never share the code with anyone.",
    ),
    (MailType.PASSWORD_RESET, Locale.AR): MailText(
        "رمز إعادة تعيين كلمة المرور في ترياق",
        "أدخل هذا الرمز في ترياق لاختيار كلمة مرور جديدة. الرمز صالح لمرة واحدة ولمدة 15 دقيقة.",
        "إن لم تطلب الرمز فتجاهل هذه الرسالة، وستبقى كلمة مرورك كما هي. لا تشارك الرمز مع أحد.",
    ),
    (MailType.APPROVAL, Locale.EN): MailText(
        "Your Tiryaq account is verified",
        "We verified your licence, and your professional account is now active.",
        "Open Tiryaq to look up and screen medicines. "
        "Patients can now find you by your licence number and share their profile with you.",
    ),
    (MailType.APPROVAL, Locale.AR): MailText(
        "تم التحقق من حسابك في ترياق",
        "تحققنا من ترخيصك، وأصبح حسابك المهني مفعّلًا.",
        "افتح ترياق للبحث عن الأدوية وفحصها. "
        "يستطيع المرضى الآن العثور عليك برقم ترخيصك ومشاركة ملفاتهم معك.",
    ),
    (MailType.REJECTION, Locale.EN): MailText(
        "We couldn’t verify your Tiryaq account",
        "We reviewed your professional account and couldn’t verify your licence.",
        "If your details were wrong, delete the account in the app and sign up again.",
    ),
    (MailType.REJECTION, Locale.AR): MailText(
        "تعذّر التحقق من حسابك في ترياق",
        "راجعنا حسابك المهني ولم نتمكن من التحقق من ترخيصك.",
        "إن كان في بياناتك خطأ فاحذف الحساب من التطبيق ثم سجّل من جديد.",
    ),
}


def compose_message(mail: OutboxMail, user: User) -> MailMessage:
    text = MAIL_TEXTS[mail.type, user.locale]
    return MailMessage(
        recipient=user.email,
        locale=user.locale,
        subject=text.subject,
        greeting=GREETINGS[user.locale].format(name=user.display_name),
        introduction=text.introduction,
        reset_code=mail.reset_code,
        rejection_reason=mail.rejection_reason,
        closing=text.closing,
    )
