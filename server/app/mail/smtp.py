import asyncio
from dataclasses import asdict
from pathlib import Path

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from app.core.config import WorkerSettings
from app.mail.messages import MailDeliveryError, MailMessage

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: WorkerSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Tiryaq",
                TEMPLATE_FOLDER=TEMPLATE_DIRECTORY,
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send_message(self, message: MailMessage) -> None:
        envelope = MessageSchema(
            recipients=[NameEmail(name="", email=message.recipient)],
            subject=message.subject,
            template_body=asdict(message),
            # The subtype names the first alternative. Clients prefer the last, which is HTML.
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(
                self._client.send_message(
                    envelope, html_template="message.html", plain_template="message.txt"
                )
            )
        except (ConnectionErrors, SMTPException) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {error}") from error
