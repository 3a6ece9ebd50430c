import json

import pytest
from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 30


def receive_event(websocket):
    """Return the type of the next message, which must have no other field."""
    message = json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))
    assert message.keys() == {"type"}
    return message["type"]


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(RECEIVE_TIMEOUT_SECONDS)
    return closure.value.rcvd.code
