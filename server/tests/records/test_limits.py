from uuid import uuid4

import pytest

from tests.support.records import build_entry, build_medication, create_timestamp, save_record

COLLECTIONS = [
    ("/profile-entries", build_entry, "app.profiles.router.PROFILE_ENTRY_LIMIT"),
    ("/medications", build_medication, "app.medications.service.MEDICATION_LIMIT"),
]


@pytest.fixture(params=COLLECTIONS, ids=lambda parameters: parameters[0])
def full_collection(request, patient, monkeypatch):
    """Return the path, body builder and only record ID of a collection whose limit is 1."""
    path, build_body, limit_name = request.param
    monkeypatch.setattr(limit_name, 1)
    return path, build_body, save_record(patient, path, build_body())["id"]


def test_record_beyond_the_limit_is_rejected(patient, full_collection):
    path, build_body, _ = full_collection

    response = patient.put(f"{path}/{uuid4()}", json=build_body())

    assert (response.status_code, response.json()["code"]) == (422, "limitExceeded")


def test_edit_at_the_limit_is_accepted(patient, full_collection):
    path, build_body, record_id = full_collection

    assert patient.put(f"{path}/{record_id}", json=build_body()).status_code == 200


def test_tombstone_does_not_count_toward_the_limit(patient, full_collection):
    path, build_body, record_id = full_collection
    save_record(patient, path, build_body(deletedAt=create_timestamp()), record_id)

    assert patient.put(f"{path}/{uuid4()}", json=build_body()).status_code == 200


@pytest.mark.parametrize(("name", "value"), [("limit", 0), ("limit", 1001), ("offset", -1)])
def test_page_range_out_of_bounds_is_named(patient, name, value):
    response = patient.get("/medications", params={name: value})

    assert response.status_code == 422
    assert name in response.json()["message"]


def test_pages_cover_every_record_once(patient):
    record_ids = [save_record(patient, "/profile-entries", build_entry())["id"] for _ in range(3)]

    pages = [patient.get(f"/profile-entries?limit=2&offset={offset}").json() for offset in (0, 2)]

    assert [item["id"] for page in pages for item in page["items"]] == sorted(record_ids)
