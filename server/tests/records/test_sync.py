"""The behavior that profile entries, medications and dose logs share."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

import pytest

from app.core.clock import get_current_time
from tests.support.clients import UserClient
from tests.support.records import (
    build_dose_log,
    build_entry,
    build_medication,
    create_timestamp,
    save_medication,
    save_record,
)

RECORD_ID = str(uuid4())
TEXT_FIELD_BY_PATH = {
    "/profile-entries": "label",
    "/medications": "freeName",
    "/dose-logs": "doseUnit",
}


@dataclass
class Collection:
    client: UserClient
    path: str
    body: dict

    def save_version(self, text, **overrides):
        body = self.body | {TEXT_FIELD_BY_PATH[self.path]: text, "updatedAt": create_timestamp()}
        return save_record(self.client, self.path, body | overrides, RECORD_ID)

    def list_texts(self):
        items = self.client.get(self.path).json()["items"]
        return [item[TEXT_FIELD_BY_PATH[self.path]] for item in items]


def create_collection(client, path):
    if path == "/dose-logs":
        return Collection(client, path, build_dose_log(save_medication(client)["id"]))
    return Collection(client, path, build_medication() if path == "/medications" else build_entry())


@pytest.fixture(params=TEXT_FIELD_BY_PATH)
def collection(request, patient):
    return create_collection(patient, request.param)


@pytest.mark.parametrize("minute_offsets", [(-2, -1), (-1, -2)])
def test_later_version_wins_in_either_arrival_order(collection, minute_offsets):
    for minutes in minute_offsets:
        collection.save_version(f"at {minutes}", updatedAt=create_timestamp(minutes=minutes))

    assert collection.list_texts() == ["at -1"]


def test_superseded_edit_returns_the_stored_version(collection):
    stored_record = collection.save_version("new")

    assert collection.save_version("old", updatedAt=create_timestamp(days=-1)) == stored_record


def test_replay_is_idempotent(collection):
    updated_at = create_timestamp()
    first_response = collection.save_version("once", updatedAt=updated_at)

    assert collection.save_version("once", updatedAt=updated_at) == first_response
    assert collection.list_texts() == ["once"]


def test_future_timestamp_is_clamped(collection):
    record = collection.save_version("fast clock", updatedAt=create_timestamp(days=365))

    assert datetime.fromisoformat(record["updatedAt"]) <= get_current_time()


def test_fast_clock_does_not_block_a_later_edit(collection):
    collection.save_version("fast clock", updatedAt=create_timestamp(days=365))

    collection.save_version("later", updatedAt=create_timestamp(seconds=1))

    assert collection.list_texts() == ["later"]


@pytest.mark.parametrize("edit_days", [-1, 1])
def test_tombstone_survives_an_older_or_a_newer_edit(collection, edit_days):
    collection.save_version("deleted", deletedAt=create_timestamp())

    record = collection.save_version("edited", updatedAt=create_timestamp(days=edit_days))

    assert record["deletedAt"] is not None
    assert collection.list_texts() == []


def test_older_deletion_wins_over_an_edit(collection):
    collection.save_version("edited")
    deleted_at = create_timestamp(days=-1)

    collection.save_version("deleted", updatedAt=deleted_at, deletedAt=deleted_at)

    assert collection.list_texts() == []


def test_another_users_record_id_addresses_a_separate_record(collection, create_client):
    collection.save_version("first user")
    other_collection = create_collection(create_client(), collection.path)

    other_collection.save_version("second user")

    assert collection.list_texts() == ["first user"]
    assert other_collection.list_texts() == ["second user"]


def test_patient_id_in_the_body_is_ignored(collection, create_client):
    other_patient = create_client()

    collection.save_version("own", patientId=other_patient.user_id)

    assert other_patient.get(collection.path).json()["items"] == []


def test_anonymous_request_returns_401(collection, client):
    assert client.put(f"{collection.path}/{RECORD_ID}", json=collection.body).status_code == 401


def test_professional_request_returns_403(collection, doctor):
    assert doctor.get(collection.path).status_code == 403
