from typing import Annotated

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, SecretStr, ValidationError

from app.accounts.models import AccountStatus
from app.accounts.tokens import TokenClaims, decode_token, get_login_session_user
from app.core.errors import ApiError, ErrorCode
from app.core.schemas import ApiSchema
from app.core.services import Services


class AuthenticationMessage(ApiSchema):
    access_token: Annotated[str, Field(max_length=1000)]


async def receive_token_claims(websocket: WebSocket, signing_key: SecretStr) -> TokenClaims:
    """Read the token from the first message. In the URL it would reach the access log."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The first message has no accessToken") from error
    return decode_token(token, "access", signing_key)


async def fetch_account_status(
    websocket: WebSocket, services: Services, claims: TokenClaims
) -> AccountStatus:
    """Raise `invalidToken` if the login session has ended. Holds a connection for one query."""

    # The query and the close share one thread, which finishes even if this task is cancelled.
    def load_status() -> AccountStatus:
        with services.create_session() as session:
            return get_login_session_user(session, claims.login_session_id).status

    async with websocket.app.state.connection_semaphore:
        return await run_in_threadpool(load_status)
