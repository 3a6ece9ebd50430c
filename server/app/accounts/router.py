from http import HTTPStatus

from fastapi import APIRouter
from limits import parse
from sqlmodel import Session, col, delete

from app.accounts.dependencies import AuthenticatedUser
from app.accounts.models import LoginSession, User
from app.accounts.schemas import (
    AccountUpdateRequest,
    LoginRequest,
    LoginResponse,
    RefreshRequest,
    SignupRequest,
    TokenPair,
    UserResponse,
)
from app.accounts.service import authenticate_user, register_user
from app.accounts.tokens import create_login_session, decode_token, rotate_tokens
from app.core.dependencies import AppServices, ClientAddress, DatabaseSession
from app.core.services import Services

router = APIRouter(tags=["accounts"])

# Mobile carriers put many users behind one address, so the limits per address are high.
SIGNUP_ADDRESS_LIMIT = parse("300/hour")
LOGIN_ADDRESS_LIMIT = parse("600/15 minutes")
LOGIN_ACCOUNT_LIMIT = parse("100/hour")
LOGIN_ACCOUNT_ADDRESS_LIMIT = parse("10/15 minutes")


@router.post("/auth/signup")
def sign_up(
    request: SignupRequest, session: DatabaseSession, services: AppServices, address: ClientAddress
) -> LoginResponse:
    services.rate_limiter.record_attempt(SIGNUP_ADDRESS_LIMIT, "signup", address)
    return _create_login_response(session, register_user(session, request), services)


@router.post("/auth/login")
def log_in(
    request: LoginRequest, session: DatabaseSession, services: AppServices, address: ClientAddress
) -> LoginResponse:
    limiter = services.rate_limiter
    limiter.record_attempt(LOGIN_ADDRESS_LIMIT, "login", address)
    limiter.record_attempt(LOGIN_ACCOUNT_ADDRESS_LIMIT, "login", request.email, address)
    limiter.record_attempt(LOGIN_ACCOUNT_LIMIT, "login", request.email)
    user = authenticate_user(session, request)
    limiter.clear_attempts(LOGIN_ACCOUNT_ADDRESS_LIMIT, "login", request.email, address)
    limiter.clear_attempts(LOGIN_ACCOUNT_LIMIT, "login", request.email)
    return _create_login_response(session, user, services)


@router.post("/auth/refresh")
def refresh_tokens(
    request: RefreshRequest, session: DatabaseSession, services: AppServices
) -> TokenPair:
    return rotate_tokens(session, request.refresh_token, services.settings.signing_key)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(request: RefreshRequest, session: DatabaseSession, services: AppServices) -> None:
    login_session_id = decode_token(request.refresh_token, "refresh", services.settings.signing_key)
    session.exec(delete(LoginSession).where(col(LoginSession.id) == login_session_id))


@router.get("/me")
async def get_account(user: AuthenticatedUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_account(request: AccountUpdateRequest, user: AuthenticatedUser) -> UserResponse:
    user.sqlmodel_update(request.model_dump(exclude_none=True, by_alias=False))
    return UserResponse.model_validate(user)


def _create_login_response(session: Session, user: User, services: Services) -> LoginResponse:
    tokens = create_login_session(session, user, services.settings.signing_key)
    return LoginResponse(**dict(tokens), user=UserResponse.model_validate(user))
