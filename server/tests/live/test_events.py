from uuid import uuid4

import pytest
from sqlmodel import Session

from app.accounts.models import Role
from app.core.events import MAXIMUM_USER_IDS_PER_EVENT, EventType, publish_event
from app.grants.expiry import expire_grants
from tests.support.clients import create_second_device
from tests.support.records import create_timestamp, save_dose_log, save_entry, save_medication
from tests.support.sharing import make_grant_overdue, revoke_grant, save_draft, save_grant


def test_edit_reaches_the_other_devices_on_every_api(patient, subscribe_client, collect_events):
    websockets = [subscribe_client(create_second_device(patient), index) for index in range(2)]

    save_entry(patient)

    assert [collect_events(websocket) for websocket in websockets] == [["records"], ["records"]]


def test_edit_is_not_echoed_to_the_device_that_made_it(patient, subscribe_client, collect_events):
    websocket = subscribe_client(patient)

    save_entry(patient)

    assert collect_events(websocket) == []


def test_edit_reaches_no_other_user(patient, create_client, subscribe_client, collect_events):
    websocket = subscribe_client(create_client(Role.DOCTOR))

    save_entry(patient)

    assert collect_events(websocket) == []


def test_revocation_reaches_the_professional_and_the_patient(
    patient, doctor, subscribe_client, collect_events
):
    grant = save_grant(patient, doctor)
    websockets = [subscribe_client(doctor, 0), subscribe_client(patient, 1)]

    revoke_grant(patient, grant)

    assert list(map(collect_events, websockets)) == [["sharedPatients"], ["grants"]]


def test_expiry_reaches_the_professional(
    patient, doctor, live_engine, subscribe_client, collect_events
):
    grant = save_grant(patient, doctor)
    websocket = subscribe_client(doctor)

    with Session(live_engine) as session, session.begin():
        make_grant_overdue(session, grant)
        expire_grants(session)

    assert collect_events(websocket) == ["sharedPatients"]


@pytest.mark.parametrize(
    ("section", "save_record", "expected"),
    [
        ("allergy", save_entry, ["sharedPatients"]),
        ("medications", save_medication, ["sharedPatients"]),
        ("condition", save_entry, []),
        ("allergy", save_medication, []),
    ],
)
def test_edit_notifies_a_professional_only_of_a_shared_section(
    patient, doctor, subscribe_client, collect_events, section, save_record, expected
):
    save_grant(patient, doctor, sections=[section])
    websocket = subscribe_client(doctor)

    save_record(patient)

    assert collect_events(websocket) == expected


@pytest.mark.parametrize("change", [{"kind": "pastReaction"}, {"deletedAt": create_timestamp()}])
def test_entry_that_leaves_a_shared_section_notifies_the_professional(
    patient, doctor, subscribe_client, collect_events, change
):
    entry = save_entry(patient, updatedAt=create_timestamp(minutes=-1))
    save_grant(patient, doctor, sections=["allergy"])
    websocket = subscribe_client(doctor)

    save_entry(patient, entry["id"], **change)

    assert collect_events(websocket) == ["sharedPatients"]


def test_dose_log_notifies_no_professional(patient, doctor, subscribe_client, collect_events):
    medication = save_medication(patient)
    save_grant(patient, doctor)
    websocket = subscribe_client(doctor)

    save_dose_log(patient, medication["id"])

    assert collect_events(websocket) == []


def test_edit_after_revocation_notifies_no_professional(
    patient, doctor, subscribe_client, collect_events
):
    revoke_grant(patient, save_grant(patient, doctor))
    websocket = subscribe_client(doctor)

    save_entry(patient)

    assert collect_events(websocket) == []


def test_edit_after_the_expiry_time_notifies_no_professional(
    patient, doctor, live_engine, subscribe_client, collect_events
):
    with Session(live_engine) as session, session.begin():
        make_grant_overdue(session, save_grant(patient, doctor))
    websocket = subscribe_client(doctor)

    save_entry(patient)

    assert collect_events(websocket) == []


def test_saved_draft_reaches_the_authors_devices(doctor, subscribe_client, collect_events):
    websocket = subscribe_client(doctor)

    save_draft(doctor, [])

    assert collect_events(websocket) == ["prescriptions"]


def test_rolled_back_event_is_not_sent(patient, live_engine, subscribe_client, collect_events):
    websocket = subscribe_client(patient)

    with Session(live_engine) as session:
        publish_event(session, EventType.CATALOG, None)

    assert collect_events(websocket) == []


def test_recipients_beyond_the_notify_payload_limit_are_reached(
    patient, subscribe_client, commit_event, collect_events
):
    websocket = subscribe_client(patient)
    other_user_ids = [uuid4() for _ in range(3 * MAXIMUM_USER_IDS_PER_EVENT)]

    commit_event(EventType.SHARED_PATIENTS, [*other_user_ids, patient.user.id])

    assert collect_events(websocket) == ["sharedPatients"]
