import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from app.core.events import Event, EventType


class Subscription:
    """The event types that one socket has yet to send. A set, so a slow client costs no memory."""

    def __init__(self, login_session_id: UUID) -> None:
        self.login_session_id = login_session_id
        self._event_types: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._event_types.add(event_type)
        self._has_events.set()

    async def receive_events(self) -> list[EventType]:
        await self._has_events.wait()
        self._has_events.clear()
        event_types, self._event_types = self._event_types, set()
        return [event_type for event_type in EventType if event_type in event_types]


class EventHub:
    """Routes events to the sockets of this process."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID, login_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(login_session_id)
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    def dispatch_event(self, event: Event) -> None:
        for user_id in self._subscriptions if event.user_ids is None else event.user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                if subscription.login_session_id != event.excluded_login_session_id:
                    subscription.add_event(event.type)
