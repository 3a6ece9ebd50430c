import json
from datetime import timedelta

import pytest
import sqlalchemy as sa
from sqlmodel import Session

from app.accounts import tokens
from app.accounts.models import AccountStatus, Role, User
from app.core.events import EVENT_CHANNEL, EventType, publish_event
from app.live import authentication, connection
from app.live.listener import LISTENER_APPLICATION_NAME
from tests.support.clients import create_second_device
from tests.support.records import save_entry
from tests.support.sockets import receive_close_code, receive_event

TERMINATE_LISTENERS = sa.text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
)


@pytest.fixture
def change_status(live_engine):
    def change_status(client, status):
        with Session(live_engine) as session, session.begin():
            session.get(User, client.user.id).status = status
            publish_event(session, EventType.ACCOUNT, [client.user.id])

    return change_status


@pytest.mark.parametrize(
    "message", ["", "not JSON", "[]", '{"accessToken": 1}', '{"accessToken": "x"}', b"\x00"]
)
def test_invalid_first_message_closes_with_4401(open_socket, message):
    websocket = open_socket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4401


def test_refresh_token_closes_with_4401(patient, open_socket):
    websocket = open_socket()

    websocket.send(json.dumps({"accessToken": patient.tokens.refresh_token}))

    assert receive_close_code(websocket) == 4401


def test_missing_first_message_closes_with_4408(open_socket, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 4408


def test_token_expiry_closes_with_4401(create_client, subscribe_client, monkeypatch):
    monkeypatch.setitem(tokens.TOKEN_LIFETIMES, "access", timedelta(seconds=4))

    assert receive_close_code(subscribe_client(create_client())) == 4401


def test_logout_closes_with_4401(patient, subscribe_client):
    websocket = subscribe_client(patient)

    patient.post("/auth/logout", json={"refreshToken": patient.tokens.refresh_token})

    assert receive_close_code(websocket) == 4401


def test_account_deletion_closes_with_4401(patient, subscribe_client, live_engine):
    websocket = subscribe_client(patient)

    with Session(live_engine) as session, session.begin():
        session.delete(session.get(User, patient.user.id))

    assert receive_close_code(websocket) == 4401


def test_token_of_an_ended_login_session_closes_with_4401(patient, open_socket):
    patient.post("/auth/logout", json={"refreshToken": patient.tokens.refresh_token})
    websocket = open_socket()

    websocket.send(json.dumps({"accessToken": patient.tokens.access_token}))

    assert receive_close_code(websocket) == 4401


def test_unavailable_database_closes_with_1013(patient, open_socket, monkeypatch):
    def fail_query(*_):
        raise sa.exc.OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr(authentication, "get_login_session_user", fail_query)
    websocket = open_socket()

    websocket.send(json.dumps({"accessToken": patient.tokens.access_token}))

    assert receive_close_code(websocket) == 1013


def test_pending_account_receives_only_account_events(
    create_client, subscribe_client, commit_event
):
    websocket = subscribe_client(create_client(Role.DOCTOR, status=AccountStatus.PENDING))

    received_events = []
    for _ in range(2):
        commit_event(EventType.CATALOG)
        commit_event(EventType.ACCOUNT)
        received_events.append(receive_event(websocket))

    assert received_events == ["account", "account"]


def test_approved_account_receives_other_events(
    create_client, subscribe_client, change_status, commit_event, collect_events
):
    doctor = create_client(Role.DOCTOR, status=AccountStatus.PENDING)
    websocket = subscribe_client(doctor)

    change_status(doctor, AccountStatus.ACTIVE)
    commit_event(EventType.CATALOG)

    assert collect_events(websocket) == ["account", "catalog"]


def test_suspended_account_stops_receiving_other_events(
    doctor, subscribe_client, change_status, commit_event
):
    websocket = subscribe_client(doctor)
    change_status(doctor, AccountStatus.SUSPENDED)
    receive_event(websocket)

    commit_event(EventType.SHARED_PATIENTS)
    commit_event(EventType.ACCOUNT)

    assert receive_event(websocket) == "account"


def test_open_sockets_hold_no_pooled_connection(
    patient, subscribe_client, socket_engines, live_settings
):
    for _ in range(live_settings.database_pool_size + 1):
        subscribe_client(patient)

    assert socket_engines[0].pool.checkedout() == 0


def test_unknown_notification_is_ignored(patient, subscribe_client, live_engine, collect_events):
    websocket = subscribe_client(patient)

    with live_engine.begin() as database:
        database.execute(sa.select(sa.func.pg_notify(EVENT_CHANNEL, '{"type": "future"}')))

    assert collect_events(websocket) == []


def test_listener_reconnects_and_makes_clients_refetch(patient, subscribe_client, live_engine):
    websocket = subscribe_client(patient)

    with live_engine.begin() as database:
        database.execute(TERMINATE_LISTENERS, {"name": LISTENER_APPLICATION_NAME})
    refetch_events = [receive_event(websocket) for _ in EventType]
    save_entry(create_second_device(patient))

    assert refetch_events == list(EventType)
    assert receive_event(websocket) == "records"
