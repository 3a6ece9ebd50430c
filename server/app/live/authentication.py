from typing import Annotated, NamedTuple
from uuid import UUID

import jwt
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, SecretStr, ValidationError

from app.accounts.models import AccountStatus
from app.accounts.tokens import decode_token, get_login_session_user
from app.core.errors import ApiError, ErrorCode
from app.core.schemas import ApiSchema
from app.core.services import Services


class AuthenticationMessage(ApiSchema):
    access_token: Annotated[str, Field(max_length=1000)]


class Credentials(NamedTuple):
    user_id: UUID
    login_session_id: UUID
    expiry_timestamp: float


async def receive_credentials(websocket: WebSocket, signing_key: SecretStr) -> Credentials:
    """Read the token from the first message. In the URL it would reach the access log."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The first message has no accessToken") from error
    login_session_id = decode_token(token, "access", signing_key)
    # decode_token has verified the signature.
    claims = jwt.decode(token, options={"verify_signature": False})
    return Credentials(UUID(claims["sub"]), login_session_id, claims["exp"])


async def fetch_account_status(
    websocket: WebSocket, services: Services, credentials: Credentials
) -> AccountStatus:
    """Raise `invalidToken` if the login session has ended. Holds a connection for one query."""

    # The query and the close share one thread, which finishes even if this task is cancelled.
    def load_status() -> AccountStatus:
        with services.create_session() as session:
            return get_login_session_user(session, credentials.login_session_id).status

    async with websocket.app.state.connection_semaphore:
        return await run_in_threadpool(load_status)
