import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import Session, col, delete, select

from app.accounts.models import LoginSession, PasswordResetCode, User
from app.accounts.passwords import hash_password
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.events import EventType, publish_event
from app.mail.models import MailType, OutboxMail
from app.mail.outbox import Outbox

RESET_CODE_LIFETIME = timedelta(minutes=15)
MAXIMUM_FAILED_ATTEMPTS = 5


def issue_reset_code(session: Session, outbox: Outbox, email: str, signing_key: SecretStr) -> None:
    """Mail a new code to `email`, if it belongs to an account."""
    user = _find_and_lock_user(session, email)
    if user is None:
        return
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_current_time() + RESET_CODE_LIFETIME
    code_hash = _hash_code(user.id, code, signing_key)
    session.merge(PasswordResetCode(user_id=user.id, code_hash=code_hash, expires_at=expires_at))
    outbox.add_mail(
        OutboxMail(
            user_id=user.id, type=MailType.PASSWORD_RESET, reset_code=code, expires_at=expires_at
        )
    )


def verify_reset_code(session: Session, email: str, code: str, signing_key: SecretStr) -> User:
    """Return the owner of `code`. Every failure raises the same error."""
    user = _find_and_lock_user(session, email)
    reset_code = session.get(PasswordResetCode, user.id) if user else None
    if user and reset_code and _is_usable(reset_code):
        if hmac.compare_digest(reset_code.code_hash, _hash_code(user.id, code, signing_key)):
            return user
        reset_code.failed_attempt_count += 1
        # The error rolls the request's transaction back, and the attempt must still count.
        session.commit()
    raise ApiError(ErrorCode.INVALID_RESET_CODE, "code is incorrect, expired or already used")


def replace_password(
    session: Session, user: User, new_password: str, kept_login_session_id: UUID | None = None
) -> None:
    """Set the password, and invalidate the reset code and the other login sessions."""
    user.password_hash = hash_password(new_password)
    session.exec(delete(PasswordResetCode).where(col(PasswordResetCode.user_id) == user.id))
    session.exec(
        delete(LoginSession).where(
            col(LoginSession.user_id) == user.id,
            col(LoginSession.id).is_distinct_from(kept_login_session_id),
        )
    )
    publish_event(session, EventType.ACCOUNT, [user.id])


def _find_and_lock_user(session: Session, email: str) -> User | None:
    # The lock makes concurrent attempts count one by one, and lets only one of them use the code.
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return session.exec(statement).first()


def _is_usable(reset_code: PasswordResetCode) -> bool:
    has_attempts_left = reset_code.failed_attempt_count < MAXIMUM_FAILED_ATTEMPTS
    return has_attempts_left and reset_code.expires_at > get_current_time()


def _hash_code(user_id: UUID, code: str, signing_key: SecretStr) -> str:
    # An unkeyed hash of six digits is reversible by enumeration.
    key = signing_key.get_secret_value().encode()
    return hmac.digest(key, f"password-reset:{user_id}:{code}".encode(), "sha256").hex()
