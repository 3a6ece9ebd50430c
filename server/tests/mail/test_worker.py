"""The production entry points, with a Celery worker, Redis and an SMTP server."""

import re
import runpy

import pytest
from sqlmodel import Session, select

from app.grants.models import AccessGrant, GrantStatus
from tests.support.accounts import confirm_reset, request_reset_code
from tests.support.servers import wait_until
from tests.support.sharing import make_grant_overdue, save_grant

pytestmark = pytest.mark.usefixtures("committed_writes")


def enqueue_scheduled_tasks():
    celery = runpy.run_module("app.worker")["celery"]
    for entry in celery.conf.beat_schedule.values():
        celery.send_task(entry["task"], **entry.get("options", {}))


def receive_reset_code(smtp_inbox):
    wait_until(lambda: smtp_inbox.messages)
    return re.search(r"\d{6}", smtp_inbox.messages[0].get_body(["plain"]).get_content())[0]


def test_worker_retries_until_smtp_accepts_reset_code(
    production_client, patient, smtp_inbox, start_redis, start_worker
):
    start_redis()
    start_worker()
    smtp_inbox.refusal_count = 1

    request_reset_code(production_client, patient.user.email)

    code = receive_reset_code(smtp_inbox)
    assert confirm_reset(production_client, patient.user.email, code).status_code == 200


def test_mail_from_redis_outage_is_sent_after_recovery(
    production_client, patient, smtp_inbox, start_redis, start_worker
):
    request_reset_code(production_client, patient.user.email)
    start_redis()
    start_worker()

    enqueue_scheduled_tasks()

    code = receive_reset_code(smtp_inbox)
    assert confirm_reset(production_client, patient.user.email, code).status_code == 200


def test_scheduled_task_expires_overdue_grant(
    engine, session, patient, doctor, start_redis, start_worker
):
    grant = save_grant(patient, doctor)
    with Session(engine) as committing_session, committing_session.begin():
        make_grant_overdue(committing_session, grant)
    start_redis()
    start_worker()

    enqueue_scheduled_tasks()

    wait_until(lambda: session.exec(select(AccessGrant.status)).one() == GrantStatus.EXPIRED)
