from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.models import PROFESSIONAL_ROLES, AccountStatus, Role, User
from app.accounts.tokens import decode_token, get_login_session_user
from app.core.dependencies import AppServices, DatabaseSession
from app.core.errors import ApiError, ErrorCode
from app.core.events import LOGIN_SESSION_INFO_KEY

BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_login_session_id(bearer_token: BearerToken, services: AppServices) -> UUID:
    if bearer_token is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    claims = decode_token(bearer_token.credentials, "access", services.settings.signing_key)
    return claims.login_session_id


LoginSessionId = Annotated[UUID, Depends(get_login_session_id)]


def get_authenticated_user(login_session_id: LoginSessionId, session: DatabaseSession) -> User:
    session.info[LOGIN_SESSION_INFO_KEY] = login_session_id
    return get_login_session_user(session, login_session_id)


# Its status is unchecked, so it is only for routes about the caller's own account.
AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]


def require_role(*roles: Role) -> Callable[[User], Awaitable[User]]:
    async def get_authorized_user(user: AuthenticatedUser) -> User:
        if user.status != AccountStatus.ACTIVE:
            raise ApiError(ErrorCode.ACCOUNT_INACTIVE, f"The account status is {user.status}")
        if user.role not in roles:
            raise ApiError(ErrorCode.ROLE_FORBIDDEN, f"Role {user.role} cannot use this route")
        return user

    return get_authorized_user


ActiveUser = Annotated[User, Depends(require_role(*Role))]
Patient = Annotated[User, Depends(require_role(Role.PATIENT))]
Professional = Annotated[User, Depends(require_role(*PROFESSIONAL_ROLES))]
PatientOrProfessional = Annotated[User, Depends(require_role(Role.PATIENT, *PROFESSIONAL_ROLES))]
Editor = Annotated[User, Depends(require_role(Role.EDITOR))]
