from http import HTTPStatus

from fastapi import APIRouter
from sqlmodel import col, delete

from app.accounts.deletion import delete_user
from app.accounts.dependencies import AuthenticatedUser
from app.accounts.models import LoginSession
from app.accounts.rate_limits import (
    SIGNUP_ADDRESS_LIMIT,
    clear_login_attempts,
    record_login_attempt,
)
from app.accounts.schemas import (
    AccountDeletionRequest,
    AccountUpdateRequest,
    LoginRequest,
    LoginResponse,
    RefreshRequest,
    SignupRequest,
    TokenPair,
    UserResponse,
)
from app.accounts.service import authenticate_user, register_user, require_password
from app.accounts.tokens import create_login_response, decode_token, rotate_tokens
from app.core.dependencies import AppServices, ClientAddress, DatabaseSession
from app.grants.notifications import notify_grantees

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup")
def sign_up(
    request: SignupRequest, session: DatabaseSession, services: AppServices, address: ClientAddress
) -> LoginResponse:
    services.rate_limiter.record_attempt(SIGNUP_ADDRESS_LIMIT, "signup", address)
    user = register_user(session, request)
    return create_login_response(session, user, services.settings.signing_key)


@router.post("/auth/login")
def log_in(
    request: LoginRequest, session: DatabaseSession, services: AppServices, address: ClientAddress
) -> LoginResponse:
    record_login_attempt(services.rate_limiter, request.email, address)
    user = authenticate_user(session, request)
    clear_login_attempts(services.rate_limiter, request.email, address)
    return create_login_response(session, user, services.settings.signing_key)


@router.post("/auth/refresh")
def refresh_tokens(
    request: RefreshRequest, session: DatabaseSession, services: AppServices
) -> TokenPair:
    return rotate_tokens(session, request.refresh_token, services.settings.signing_key)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(request: RefreshRequest, session: DatabaseSession, services: AppServices) -> None:
    claims = decode_token(request.refresh_token, "refresh", services.settings.signing_key)
    session.exec(delete(LoginSession).where(col(LoginSession.id) == claims.login_session_id))


@router.get("/me")
async def get_account(user: AuthenticatedUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_account(
    request: AccountUpdateRequest, user: AuthenticatedUser, session: DatabaseSession
) -> UserResponse:
    if request.display_name is not None:
        notify_grantees(session, user.id)
    user.sqlmodel_update(request.model_dump(exclude_none=True, by_alias=False))
    return UserResponse.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    request: AccountDeletionRequest,
    user: AuthenticatedUser,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    """Deletes the account and its data. Reaction reports stay, without personal details."""
    require_password(session, services.rate_limiter, user, request.password)
    delete_user(session, user.id)
