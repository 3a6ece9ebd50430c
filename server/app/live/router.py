import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from app.core.dependencies import AppServices
from app.live.connection import serve_connection
from app.live.hub import EventHub
from app.live.listener import listen_for_events


@asynccontextmanager
async def run_event_listener(application: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    hub = EventHub()
    database_url = application.state.services.settings.database_url
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(listen_for_events(database_url, hub))
        yield {"event_hub": hub}
        listener.cancel()


router = APIRouter(lifespan=run_event_listener)


@router.websocket("/live")
async def stream_events(websocket: WebSocket, services: AppServices) -> None:
    """Receives `{accessToken}`, answers `{type: "ready"}`, then sends `{type: EventType}`."""
    await websocket.accept()
    await serve_connection(websocket, services, websocket.state.event_hub)
