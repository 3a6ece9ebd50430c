"""The protocol of one socket."""

import asyncio
from contextlib import suppress
from enum import IntEnum

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import OperationalError

from app.accounts.models import AccountStatus
from app.accounts.tokens import TokenClaims
from app.core.clock import get_current_time
from app.core.errors import ApiError
from app.core.events import EventType
from app.core.services import Services
from app.live.authentication import fetch_account_status, receive_token_claims
from app.live.hub import EventHub

AUTHENTICATION_TIMEOUT_SECONDS = 10.0


class CloseCode(IntEnum):
    UNAVAILABLE = 1013
    INVALID_TOKEN = 4401
    AUTHENTICATION_TIMEOUT = 4408


async def serve_connection(websocket: WebSocket, services: Services, hub: EventHub) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                claims = await receive_token_claims(websocket, services.settings.signing_key)
        except TimeoutError:
            await websocket.close(CloseCode.AUTHENTICATION_TIMEOUT)
        except ApiError:
            await websocket.close(CloseCode.INVALID_TOKEN)
        else:
            async with asyncio.TaskGroup() as tasks:
                sender = tasks.create_task(_run_sender(websocket, services, hub, claims))
                await _wait_for_disconnect(websocket)
                sender.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _run_sender(
    websocket: WebSocket, services: Services, hub: EventHub, claims: TokenClaims
) -> None:
    token_lifetime_seconds = claims.expiry_timestamp - get_current_time().timestamp()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(token_lifetime_seconds):
                await _send_events(websocket, services, hub, claims)
        except (TimeoutError, ApiError):
            await websocket.close(CloseCode.INVALID_TOKEN)
        except OperationalError:
            await websocket.close(CloseCode.UNAVAILABLE)


async def _send_events(
    websocket: WebSocket, services: Services, hub: EventHub, claims: TokenClaims
) -> None:
    await hub.is_listening.wait()
    # Subscribing before the status is read leaves no moment in which a change could be missed.
    with hub.subscribe_user(claims.user_id, claims.login_session_id) as subscription:
        status = await fetch_account_status(websocket, services, claims)
        await websocket.send_json({"type": "ready"})
        while True:
            event_types = await subscription.receive_events()
            # A trigger on login_sessions also publishes this event, whenever a row is deleted.
            if EventType.ACCOUNT in event_types:
                status = await fetch_account_status(websocket, services, claims)
            for event_type in event_types:
                if status == AccountStatus.ACTIVE or event_type == EventType.ACCOUNT:
                    await websocket.send_json({"type": event_type})
