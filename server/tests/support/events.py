from app.core.events import EVENT_CHANNEL, Event

END_MARKER = "end"
TIMEOUT_SECONDS = 30


def collect_events(connection):
    # PostgreSQL delivers in commit order, so the marker follows every earlier event.
    connection.execute("SELECT pg_notify(%s, %s)", [EVENT_CHANNEL, END_MARKER])
    events = set()
    for notification in connection.notifies(timeout=TIMEOUT_SECONDS):
        if notification.payload == END_MARKER:
            return events
        event = Event.model_validate_json(notification.payload)
        user_ids = [None] if event.user_ids is None else map(str, event.user_ids)
        events.update((event.type, user_id) for user_id in user_ids)
    raise TimeoutError(f"No end marker within {TIMEOUT_SECONDS} seconds")
