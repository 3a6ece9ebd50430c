from uuid import uuid4

import pytest

from app.profiles.kinds import ProfileKind
from tests.support.records import build_entry, save_entry


@pytest.mark.parametrize("kind", ProfileKind)
def test_saved_entry_is_listed(patient, kind):
    entry = save_entry(patient, kind=kind, label="الربو", code="J45", note="منذ الطفولة")

    assert patient.get("/profile-entries").json() == {"items": [entry], "totalCount": 1}


def test_label_is_trimmed_before_its_length_is_checked(patient):
    assert save_entry(patient, label=f" {'ب' * 120}\n")["label"] == "ب" * 120


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("kind", "medications"),
        ("label", ""),
        ("label", "   "),
        ("label", "x" * 121),
        ("label", None),
        ("code", ""),
        ("code", "x" * 121),
        ("note", "x" * 1001),
        ("updatedAt", "2027-01-01T08:00:00"),
        ("updatedAt", "0001-01-01T00:00:00+14:00"),
        ("deletedAt", "yesterday"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_field_is_named(patient, field_name, value):
    response = patient.put(f"/profile-entries/{uuid4()}", json=build_entry(**{field_name: value}))

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field_name}:")
