from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from app.accounts.models import AccountStatus, Role, User
from app.accounts.passwords import hash_password, verify_password
from app.accounts.rate_limits import PASSWORD_CHECK_LIMIT
from app.accounts.schemas import LoginRequest, SignupRequest, normalize_licence_no
from app.core.errors import ApiError, ErrorCode
from app.core.rate_limits import RateLimiter


def register_user(session: Session, request: SignupRequest) -> User:
    is_patient = request.role == Role.PATIENT
    licence_no = None if is_patient else request.licence_no
    user = User(
        email=request.email,
        password_hash=hash_password(request.password),
        display_name=request.display_name,
        role=request.role,
        status=AccountStatus.ACTIVE if is_patient else AccountStatus.PENDING,
        locale=request.locale,
        time_zone=request.time_zone,
        licence_no=licence_no,
        normalized_licence_no=licence_no and normalize_licence_no(licence_no),
    )
    insert_user(session, user)
    return user


def insert_user(session: Session, user: User) -> None:
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email already belongs to an account") from error


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def lock_user(session: Session, user: User) -> None:
    """Serialize this transaction with the user's other writes and with their deletion."""
    statement = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if session.exec(statement).first() is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The account was deleted")


def check_password(session: Session, user: User | None, password: str) -> bool:
    """Return whether `password` is the user's, and lock the user's row if it is."""
    is_match = verify_password(password, user.password_hash if user else None)
    if user is None or not is_match:
        return False
    # Hashing is slow enough for a reset to commit meanwhile, and this login must not outlive it.
    statement = select(User.id).where(User.id == user.id, User.password_hash == user.password_hash)
    return session.exec(statement.with_for_update(key_share=True)).first() is not None


def require_password(
    session: Session, rate_limiter: RateLimiter, user: User, password: str
) -> None:
    rate_limiter.record_attempt(PASSWORD_CHECK_LIMIT, "password check", str(user.id))
    if not check_password(session, user, password):
        raise ApiError(ErrorCode.INCORRECT_PASSWORD, "The password is incorrect")


def authenticate_user(session: Session, request: LoginRequest) -> User:
    user = find_user_by_email(session, request.email)
    is_valid = check_password(session, user, request.password)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return user
