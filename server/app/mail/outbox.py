from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends
from sqlmodel import col, delete, func, select

from app.accounts.models import User
from app.core.clock import get_current_time
from app.core.database import SessionFactory
from app.core.dependencies import AppServices, DatabaseSession
from app.mail.messages import Mailer, compose_message
from app.mail.models import OutboxMail


@dataclass(frozen=True)
class Outbox:
    session: DatabaseSession
    services: AppServices
    background_tasks: BackgroundTasks

    def add_mail(self, mail: OutboxMail) -> None:
        """Store `mail` in the request's transaction, and start delivery after the response.

        It supersedes the user's unsent mail of the same type, such as an earlier reset code.
        """
        self.session.exec(
            delete(OutboxMail).where(
                col(OutboxMail.user_id) == mail.user_id, col(OutboxMail.type) == mail.type
            )
        )
        self.session.add(mail)
        self.background_tasks.add_task(self.services.start_mail_delivery, mail.id)


MailOutbox = Annotated[Outbox, Depends(Outbox, scope="function")]


def deliver_mail(create_session: SessionFactory, mailer: Mailer, mail_id: UUID) -> None:
    """Send the mail and delete it, unless it expired or another worker has claimed it."""
    statement = (
        select(OutboxMail, User)
        .join(User)
        .where(OutboxMail.id == mail_id, OutboxMail.expires_at > get_current_time())
    )
    # A row lock would make an account deletion wait for a slow SMTP server.
    claim_statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(str(mail_id), 0)))
    with create_session() as session, session.begin():
        if not session.exec(claim_statement).one():
            return
        if row := session.exec(statement).first():
            mail, user = row
            mailer.send_message(compose_message(mail, user))
            session.exec(delete(OutboxMail).where(col(OutboxMail.id) == mail_id))


def delete_expired_mail(create_session: SessionFactory) -> None:
    with create_session() as session, session.begin():
        session.exec(delete(OutboxMail).where(col(OutboxMail.expires_at) <= get_current_time()))


def list_unsent_mail_ids(create_session: SessionFactory) -> list[UUID]:
    with create_session() as session:
        return list(session.exec(select(OutboxMail.id).order_by(col(OutboxMail.expires_at))))
