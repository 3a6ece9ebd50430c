"""The Celery entry point: `celery -A app.worker worker` and `celery -A app.worker beat`."""

from datetime import timedelta

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from app.core.config import WorkerSettings
from app.core.database import create_database_engine, create_session_factory
from app.grants.expiry import expire_grants
from app.mail.smtp import SmtpMailer
from app.mail.tasks import SWEEP_OUTBOX_TASK, register_mail_tasks

EXPIRE_GRANTS_TASK = "expire_grants"
SWEEP_INTERVAL = timedelta(minutes=5)

settings = WorkerSettings()
create_session = create_session_factory(create_database_engine(settings))

celery = Celery("tiryaq", broker=settings.redis_url)
celery.conf.update(
    # The default stops the worker after 100 attempts to reach Redis.
    broker_connection_max_retries=None,
    beat_schedule={
        EXPIRE_GRANTS_TASK: {"task": EXPIRE_GRANTS_TASK, "schedule": crontab(hour=0, minute=15)},
        SWEEP_OUTBOX_TASK: {
            "task": SWEEP_OUTBOX_TASK,
            "schedule": SWEEP_INTERVAL,
            "options": {"expires": SWEEP_INTERVAL.total_seconds()},
        },
    },
)
register_mail_tasks(celery, create_session, SmtpMailer(settings))


@celery.task(name=EXPIRE_GRANTS_TASK, autoretry_for=(OperationalError,))
def expire_overdue_grants() -> int:
    with create_session() as session, session.begin():
        return expire_grants(session)
