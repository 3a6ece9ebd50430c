from dataclasses import replace
from unittest.mock import Mock

import pytest
import time_machine

from app.accounts.password_reset import RESET_CODE_LIFETIME
from app.core.clock import get_current_time
from app.core.database import create_session_factory
from app.mail.messages import MailDeliveryError
from app.mail.outbox import delete_expired_mail, deliver_mail, list_unsent_mail_ids
from tests.support.accounts import delete_account, request_reset_code

pytestmark = pytest.mark.usefixtures("committed_writes")


@pytest.fixture
def create_session(engine):
    return create_session_factory(engine)


@pytest.fixture
def mail_id(application, client, patient, create_session):
    """A reset mail that no worker has taken yet."""
    services = replace(application.state.services, start_mail_delivery=lambda mail_id: None)
    application.state.services = services
    request_reset_code(client, patient.user.email)
    return list_unsent_mail_ids(create_session)[0]


def test_repeated_task_sends_once(create_session, mailer, mail_id):
    deliver_mail(create_session, mailer, mail_id)

    deliver_mail(create_session, mailer, mail_id)

    assert len(mailer.messages) == 1


def test_second_worker_skips_mail_in_delivery(create_session, mailer, mail_id):
    slow_mailer = Mock(send_message=lambda _: deliver_mail(create_session, mailer, mail_id))

    deliver_mail(create_session, slow_mailer, mail_id)

    assert mailer.messages == []


def test_account_deletion_does_not_wait_for_delivery(create_session, patient, mail_id):
    slow_mailer = Mock(send_message=lambda _: delete_account(patient))

    deliver_mail(create_session, slow_mailer, mail_id)

    assert patient.get("/me").status_code == 401


def test_failed_delivery_keeps_the_mail(create_session, mail_id):
    failing_mailer = Mock(send_message=Mock(side_effect=MailDeliveryError))

    with pytest.raises(MailDeliveryError):
        deliver_mail(create_session, failing_mailer, mail_id)

    assert list_unsent_mail_ids(create_session) == [mail_id]


def test_superseded_reset_code_is_not_sent(client, patient, create_session, mailer, mail_id):
    request_reset_code(client, patient.user.email)

    deliver_mail(create_session, mailer, mail_id)

    assert mailer.messages == []


def test_expired_mail_is_not_sent(create_session, mailer, mail_id):
    with time_machine.travel(get_current_time() + RESET_CODE_LIFETIME):
        deliver_mail(create_session, mailer, mail_id)

    assert mailer.messages == []


def test_expired_mail_is_deleted(create_session, mail_id):
    with time_machine.travel(get_current_time() + RESET_CODE_LIFETIME):
        delete_expired_mail(create_session)

    assert list_unsent_mail_ids(create_session) == []
