import hashlib
from datetime import timedelta
from typing import Literal, NamedTuple
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlmodel import Session, col, delete, select

from app.accounts.models import LoginSession, RefreshToken, User
from app.accounts.schemas import LoginResponse, TokenPair, UserResponse
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode

TokenType = Literal["access", "refresh"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}


class TokenClaims(NamedTuple):
    user_id: UUID
    login_session_id: UUID
    expiry_timestamp: float


def create_login_session(session: Session, user: User, signing_key: SecretStr) -> TokenPair:
    login_session = LoginSession(user_id=user.id)
    session.add(login_session)
    session.flush()
    return _issue_tokens(session, login_session, 0, signing_key)


def create_login_response(session: Session, user: User, signing_key: SecretStr) -> LoginResponse:
    tokens = create_login_session(session, user, signing_key)
    return LoginResponse(**dict(tokens), user=UserResponse.model_validate(user))


def rotate_tokens(session: Session, refresh_token: str, signing_key: SecretStr) -> TokenPair:
    """Issue a new pair.

    `refresh_token` stays valid until a successor is used, so a retry after a lost response works.
    """
    user_id, login_session_id, _ = decode_token(refresh_token, "refresh", signing_key)
    login_session = session.get(LoginSession, login_session_id, with_for_update=True)
    if login_session is None and session.get(User, user_id) is None:
        # On this code the app erases the user's data; on invalidToken it keeps their queue.
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "The account was deleted")
    stored_token = session.get(RefreshToken, _hash_token(refresh_token))
    if login_session is None or stored_token is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "refreshToken was replaced or revoked")
    session.exec(
        delete(RefreshToken).where(
            col(RefreshToken.login_session_id) == login_session_id,
            col(RefreshToken.generation) <= stored_token.generation,
            col(RefreshToken.token_hash) != stored_token.token_hash,
        )
    )
    return _issue_tokens(session, login_session, stored_token.generation + 1, signing_key)


def decode_token(token: str, token_type: TokenType, signing_key: SecretStr) -> TokenClaims:
    """Raises `invalidToken` unless the signature, type and expiry of `token` are valid."""
    try:
        claims = jwt.decode(
            token,
            _load_key(signing_key),
            algorithms=[ALGORITHM],
            audience=token_type,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        message = f"The {token_type} token is invalid or expired"
        raise ApiError(ErrorCode.INVALID_TOKEN, message) from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["exp"])


def get_login_session_user(session: Session, login_session_id: UUID) -> User:
    statement = select(User).join(LoginSession).where(LoginSession.id == login_session_id)
    user = session.exec(statement).first()
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The login session has ended")
    return user


def _issue_tokens(
    session: Session, login_session: LoginSession, generation: int, signing_key: SecretStr
) -> TokenPair:
    refresh_token = _encode_token(login_session, "refresh", signing_key)
    session.add(
        RefreshToken(
            token_hash=_hash_token(refresh_token),
            login_session_id=login_session.id,
            generation=generation,
        )
    )
    access_token = _encode_token(login_session, "access", signing_key)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def _encode_token(
    login_session: LoginSession, token_type: TokenType, signing_key: SecretStr
) -> str:
    claims = {
        "sub": str(login_session.user_id),
        "sid": str(login_session.id),
        "aud": token_type,
        "jti": uuid4().hex,
        "exp": get_current_time() + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(claims, _load_key(signing_key), ALGORITHM)


def _load_key(signing_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(signing_key.get_secret_value(), ALGORITHM)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
