from uuid import uuid4

import pytest

from tests.support.records import build_dose_log, create_timestamp, save_dose_log, save_medication

UNRECORDED_STATES = [
    {"status": "missed"},
    {"status": "pending", "snoozedUntil": create_timestamp()},
]


@pytest.fixture
def medication_id(patient):
    return save_medication(patient, doseAmount=5, updatedAt=create_timestamp(days=-1))["id"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("medicationId", str(uuid4())),
        ("status", "forgotten"),
        ("scheduledAt", "2027-01-01T08:00:00"),
        ("actedAt", "9999-01-01T00:00:00Z"),
        ("snoozedUntil", "later"),
        ("doseAmount", 0),
        ("doseUnit", ""),
    ],
    ids=lambda value: value if str(value).isalpha() else "invalid",
)
def test_invalid_field_is_named(patient, medication_id, field_name, value):
    body = build_dose_log(medication_id, **{field_name: value})

    response = patient.put(f"/dose-logs/{uuid4()}", json=body)

    assert response.status_code == 422
    assert field_name in response.json()["message"]


def test_log_for_another_patients_medication_is_rejected(create_client, medication_id):
    response = create_client().put(f"/dose-logs/{uuid4()}", json=build_dose_log(medication_id))

    assert (response.status_code, response.json()["code"]) == (422, "unknownMedication")


def test_log_for_a_deleted_medication_is_accepted(patient, medication_id):
    save_medication(patient, medication_id, deletedAt=create_timestamp())

    assert save_dose_log(patient, medication_id)["status"] == "taken"


def test_log_keeps_its_dose_after_the_medication_changes(patient, medication_id):
    dose_log = save_dose_log(patient, medication_id, updatedAt=create_timestamp(hours=-1))
    save_medication(patient, medication_id, doseAmount=10, doseUnit="mL")

    edited_log = save_dose_log(patient, medication_id, dose_log["id"], actedAt=create_timestamp())

    assert (edited_log["doseAmount"], edited_log["doseUnit"]) == (5, "mg")


@pytest.mark.parametrize("status", ["taken", "skipped"])
@pytest.mark.parametrize("later_state", UNRECORDED_STATES)
def test_recorded_dose_survives_a_later_miss_or_snooze(patient, medication_id, status, later_state):
    updated_at = create_timestamp(hours=-3)
    dose_log = save_dose_log(patient, medication_id, status=status, updatedAt=updated_at)

    assert save_dose_log(patient, medication_id, dose_log["id"], **later_state) == dose_log


@pytest.mark.parametrize("later_state", UNRECORDED_STATES)
def test_dose_taken_offline_replaces_a_later_miss_or_snooze(patient, medication_id, later_state):
    other_log = save_dose_log(patient, medication_id, **later_state)

    save_dose_log(patient, medication_id, other_log["id"], updatedAt=create_timestamp(hours=-3))

    [dose_log] = patient.get("/dose-logs").json()["items"]
    assert dose_log["status"] == "taken"
    assert dose_log["updatedAt"] != other_log["updatedAt"]


def test_taken_dose_can_be_undone(patient, medication_id):
    dose_log = save_dose_log(patient, medication_id, updatedAt=create_timestamp(minutes=-1))

    undone_log = save_dose_log(patient, medication_id, dose_log["id"], status="pending")

    assert undone_log["status"] == "pending"


def test_list_covers_since_to_before_latest_first(patient, medication_id):
    times = [f"2026-03-0{day}T08:00:00Z" for day in range(1, 5)]
    for time in times:
        save_dose_log(patient, medication_id, scheduledAt=time)

    page = patient.get("/dose-logs", params={"since": times[1], "before": times[3]}).json()

    assert [item["scheduledAt"] for item in page["items"]] == [times[2], times[1]]


def test_list_filters_by_medication(patient, medication_id):
    dose_log = save_dose_log(patient, medication_id)
    save_dose_log(patient, save_medication(patient)["id"])

    page = patient.get("/dose-logs", params={"medicationId": medication_id}).json()

    assert page["items"] == [dose_log]
