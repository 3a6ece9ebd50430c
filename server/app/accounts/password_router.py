from http import HTTPStatus

from fastapi import APIRouter

from app.accounts.dependencies import AuthenticatedUser, LoginSessionId
from app.accounts.password_reset import issue_reset_code, replace_password, verify_reset_code
from app.accounts.rate_limits import (
    RESET_ADDRESS_LIMIT,
    RESET_CODE_ACCOUNT_LIMITS,
    clear_login_attempts,
)
from app.accounts.schemas import (
    LoginResponse,
    PasswordChangeRequest,
    PasswordResetCodeRequest,
    PasswordResetRequest,
)
from app.accounts.service import require_password
from app.accounts.tokens import create_login_response
from app.core.dependencies import AppServices, ClientAddress, DatabaseSession
from app.mail.outbox import MailOutbox

router = APIRouter(tags=["accounts"])


@router.post("/auth/password-reset/request", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    request: PasswordResetCodeRequest,
    session: DatabaseSession,
    services: AppServices,
    address: ClientAddress,
    outbox: MailOutbox,
) -> None:
    """Mails a six-digit code. The response is the same whether or not the account exists."""
    services.rate_limiter.record_attempt(RESET_ADDRESS_LIMIT, "password reset request", address)
    for limit in RESET_CODE_ACCOUNT_LIMITS:
        services.rate_limiter.record_attempt(limit, "password reset request", request.email)
    issue_reset_code(session, outbox, request.email, services.settings.signing_key)


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    request: PasswordResetRequest,
    session: DatabaseSession,
    services: AppServices,
    address: ClientAddress,
) -> LoginResponse:
    """Sets the password, ends every login and signs this device in."""
    services.rate_limiter.record_attempt(RESET_ADDRESS_LIMIT, "password reset", address)
    signing_key = services.settings.signing_key
    user = verify_reset_code(session, request.email, request.code, signing_key)
    replace_password(session, user, request.new_password)
    clear_login_attempts(services.rate_limiter, user.email, address)
    return create_login_response(session, user, signing_key)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    request: PasswordChangeRequest,
    user: AuthenticatedUser,
    login_session_id: LoginSessionId,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    """Sets the password and ends every login except the caller's."""
    require_password(session, services.rate_limiter, user, request.current_password)
    replace_password(session, user, request.new_password, login_session_id)
