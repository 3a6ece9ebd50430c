import logging
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from app.core.database import SessionFactory
from app.mail.messages import MailDeliveryError, Mailer
from app.mail.outbox import delete_expired_mail, deliver_mail, list_unsent_mail_ids

SEND_MAIL_TASK = "send_mail"
SWEEP_OUTBOX_TASK = "sweep_outbox"

logger = logging.getLogger(__name__)


def register_mail_tasks(celery: Celery, create_session: SessionFactory, mailer: Mailer) -> None:
    @celery.task(
        name=SEND_MAIL_TASK,
        shared=False,
        autoretry_for=(MailDeliveryError,),
        retry_backoff=2,
        max_retries=5,
    )
    def send_mail(mail_id: UUID) -> None:
        deliver_mail(create_session, mailer, mail_id)

    @celery.task(name=SWEEP_OUTBOX_TASK, shared=False)
    def sweep_outbox() -> None:
        """Enqueue the mail whose task was lost or has exhausted its retries."""
        delete_expired_mail(create_session)
        for mail_id in list_unsent_mail_ids(create_session):
            send_mail.delay(mail_id)


def enqueue_mail_task(producer: Celery, mail_id: UUID) -> None:
    try:
        producer.send_task(SEND_MAIL_TASK, args=[mail_id])
    except OperationalError:
        logger.warning("Redis is unreachable; mail %s waits for %s", mail_id, SWEEP_OUTBOX_TASK)
