import asyncio
import logging

import psycopg
import sqlalchemy as sa
from pydantic import ValidationError

from app.core.events import EVENT_CHANNEL, Event, EventType
from app.live.hub import EventHub

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
LISTENER_APPLICATION_NAME = "tiryaq-listener"


async def listen_for_events(database_url: str, hub: EventHub) -> None:
    """Forward PostgreSQL notifications to `hub` until cancelled, reconnecting as needed."""
    url = sa.make_url(database_url).set(drivername="postgresql")
    while True:
        try:
            await _forward_notifications(url.render_as_string(hide_password=False), hub)
        except psycopg.Error as error:
            logger.warning("The event listener failed with %s; reconnecting", type(error).__name__)
        hub.is_listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _forward_notifications(connection_url: str, hub: EventHub) -> None:
    # The connection sends nothing, so only TCP keepalives can detect an unreachable server.
    async with await psycopg.AsyncConnection.connect(
        connection_url,
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        connect_timeout=5,
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        # PostgreSQL does not replay the notifications that were sent while disconnected.
        for event_type in EventType:
            hub.dispatch_event(Event(type=event_type, user_ids=None))
        hub.is_listening.set()
        async for notification in connection.notifies():
            try:
                hub.dispatch_event(Event.model_validate_json(notification.payload))
            except ValidationError:
                # During a rolling deployment, a newer process can publish a new event type.
                logger.warning("Ignored a notification that is not a known event")
