from uuid import uuid4

import pytest

from tests.support.records import build_medication, create_date, save_medication

SCHEDULE = {"doseAmount": 2.5, "doseUnit": "mg", "frequency": "daily", "times": ["07:00"]}


@pytest.mark.parametrize(
    "overrides",
    [
        {"times": ["00:00", "23:59"], "doseAmount": 10_000},
        {"frequency": "everyXHours", "intervalHours": 8},
        {"frequency": "weekly", "weekdays": [0, 6]},
        {"frequency": "asNeeded", "times": []},
        {"startDate": "2027-01-01", "endDate": "2027-01-01"},
    ],
)
def test_valid_medication_is_stored_unchanged(patient, overrides):
    save_medication(patient, **overrides)

    [medication] = patient.get("/medications").json()["items"]
    assert overrides.items() <= medication.items()


@pytest.mark.parametrize(
    ("field_name", "overrides"),
    [
        ("doseAmount", {"doseAmount": 0}),
        ("doseAmount", {"doseAmount": 10_000.5}),
        ("doseAmount", {"doseAmount": "NaN"}),
        ("doseAmount", {"doseAmount": "1,000"}),
        ("doseUnit", {"doseUnit": " "}),
        ("doseUnit", {"doseUnit": "x" * 21}),
        ("frequency", {"frequency": "monthly"}),
        ("times", {"times": []}),
        ("times", {"times": ["08:00", "08:00"]}),
        ("times", {"times": ["24:00"]}),
        ("times", {"times": ["08:00\n"]}),
        ("times", {"times": [f"08:{minute:02}" for minute in range(25)]}),
        ("weekdays", {"frequency": "weekly"}),
        ("weekdays", {"frequency": "weekly", "weekdays": [7]}),
        ("weekdays", {"frequency": "weekly", "weekdays": [1, 1]}),
        ("intervalHours", {"frequency": "everyXHours"}),
        ("intervalHours", {"frequency": "everyXHours", "intervalHours": 0}),
        ("intervalHours", {"frequency": "everyXHours", "intervalHours": 169}),
        ("freeName", {"freeName": None}),
        ("freeName", {"freeName": "x" * 121}),
        ("productId", {"productId": "Panadol"}),
        ("startDate", {"startDate": "2027-02-30"}),
        ("endDate", {"startDate": "2027-01-02", "endDate": "2027-01-01"}),
        ("endDate", {"endDate": "9999-12-31"}),
        ("previousSchedules", {"previousSchedules": [SCHEDULE | {"doseAmount": 0}]}),
        ("previousSchedules", {"previousSchedules": [SCHEDULE] * 1001}),
    ],
)
def test_invalid_field_is_named(patient, field_name, overrides):
    response = patient.put(f"/medications/{uuid4()}", json=build_medication(**overrides))

    assert response.status_code == 422
    assert field_name in response.json()["message"]


def test_unknown_product_is_rejected(patient):
    body = build_medication(productId=str(uuid4()))

    response = patient.put(f"/medications/{uuid4()}", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "unknownProduct")


def test_response_includes_the_product(patient, get_product_id):
    medication = save_medication(patient, productId=get_product_id("Panadol"))

    assert medication["product"]["tradeName"] == "Panadol"


def test_stopping_sets_the_end_date(patient):
    assert save_medication(patient, active=False)["endDate"] == create_date()


def test_previous_schedules_are_kept(patient):
    save_medication(patient, previousSchedules=[SCHEDULE])

    [medication] = patient.get("/medications").json()["items"]
    assert SCHEDULE.items() <= medication["previousSchedules"][0].items()
