"""Several APIs that share only a database. NOTIFY needs commits, so nothing is rolled back."""

import json
import socket
from contextlib import ExitStack, contextmanager
from threading import Thread

import pytest
import uvicorn
from sqlmodel import Session
from websockets.sync.client import connect

from app.core.database import create_database_engine
from app.core.events import EventType, publish_event
from dev.application import create_dev_application, create_dev_settings
from dev.database import get_database_url, prepare_database
from tests.support.sockets import receive_event


@contextmanager
def serve_application(application):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(application, log_config=None))
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
        server.should_exit = True
        thread.join()


@pytest.fixture(scope="module")
def live_settings():
    return create_dev_settings(get_database_url("_live_test"))


@pytest.fixture(scope="module")
def live_engine(live_settings):
    engine = prepare_database(live_settings, recreate=True)
    yield engine
    engine.dispose()


@pytest.fixture(scope="module")
def application(live_settings, live_engine):
    """The API that receives the HTTP requests. It serves no socket."""
    return create_dev_application(live_settings, live_engine)


@pytest.fixture(scope="module")
def socket_engines(live_settings, live_engine):
    engines = [create_database_engine(live_settings) for _ in range(2)]
    yield engines
    for engine in engines:
        engine.dispose()


@pytest.fixture(scope="module")
def socket_urls(live_settings, socket_engines):
    with ExitStack() as stack:
        yield [
            stack.enter_context(serve_application(create_dev_application(live_settings, engine)))
            for engine in socket_engines
        ]


@pytest.fixture
def open_socket(socket_urls):
    with ExitStack() as stack:
        yield lambda index=0: stack.enter_context(connect(socket_urls[index], proxy=None))


@pytest.fixture
def subscribe_client(open_socket, create_client, commit_event):
    """Return an authenticated socket to the API with the given index."""

    def authenticate_client(client, index):
        websocket = open_socket(index)
        websocket.send(json.dumps({"accessToken": client.tokens.access_token}))
        assert receive_event(websocket) == "ready"
        return websocket

    def subscribe_client(client, index=0):
        # Once another user has received a marker, no event of the test's setup is in transit.
        probe_client = create_client()
        probe_socket = authenticate_client(probe_client, index)
        commit_event(EventType.COMMUNICATIONS, [probe_client.user.id])
        receive_event(probe_socket)
        return authenticate_client(client, index)

    return subscribe_client


@pytest.fixture
def commit_event(live_engine):
    def commit_event(event_type, user_ids=None):
        with Session(live_engine) as session, session.begin():
            publish_event(session, event_type, user_ids)

    return commit_event


@pytest.fixture
def collect_events(commit_event):
    """Return the event types that a socket has been sent, without waiting for a timeout.

    Notifications arrive in commit order, so a marker published now follows every earlier event.
    """

    def collect_events(websocket):
        commit_event(EventType.COMMUNICATIONS)
        return list(iter(lambda: receive_event(websocket), EventType.COMMUNICATIONS))

    return collect_events
