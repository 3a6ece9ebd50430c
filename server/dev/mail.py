from fastapi import APIRouter

from app.accounts.schemas import Email
from app.core.schemas import ApiSchema
from app.mail.messages import MailMessage


class LoggingMailer:
    """Prints each message instead of sending it, and keeps it for tests."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send_message(self, message: MailMessage) -> None:
        self.messages.append(message)
        detail = message.reset_code or message.rejection_reason or message.introduction
        print(f"Mail to {message.recipient}: {message.subject}: {detail}", flush=True)


class SentMail(ApiSchema):
    subject: str
    reset_code: str | None
    rejection_reason: str | None


def create_sent_mail_router(mailer: LoggingMailer) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mail")
    async def list_sent_mail(recipient: Email) -> list[SentMail]:
        """Lists the mail sent to `recipient`, latest first."""
        return [
            SentMail.model_validate(message)
            for message in reversed(mailer.messages)
            if message.recipient == recipient
        ]

    return router
