from uuid import uuid4

import pytest

from app.accounts.models import Role
from app.catalog.identifiers import derive_substance_id
from tests.support.communications import publish_communication
from tests.support.records import create_date, create_timestamp, save_medication


def list_medication_ids(client):
    return [item["medicationIds"] for item in client.get("/communications").json()["items"]]


def test_product_communication_names_matching_medication(
    editor, patient, product_id, get_product_id
):
    medication = save_medication(patient, productId=product_id)
    save_medication(patient, productId=get_product_id("Zestril"))

    publish_communication(editor, productIds=[product_id])

    assert list_medication_ids(patient) == [[medication["id"]]]


def test_second_substance_of_combination_product_matches(editor, patient, product_id):
    medication = save_medication(patient, productId=product_id)

    publish_communication(editor, substanceIds=[str(derive_substance_id("clavulanic-acid"))])

    assert list_medication_ids(patient) == [[medication["id"]]]


def test_medication_added_later_receives_communication(editor, patient, product_id, substance_id):
    publish_communication(editor, substanceIds=[substance_id])

    save_medication(patient, productId=product_id)

    assert patient.get("/communications").json()["unreadCount"] == 1


def test_other_patients_medication_does_not_match(editor, patient, create_client, product_id):
    save_medication(create_client(), productId=product_id)
    save_medication(patient)

    publish_communication(editor, productIds=[product_id])

    assert patient.get("/communications").json() == {"items": [], "totalCount": 0, "unreadCount": 0}


@pytest.mark.parametrize(
    ("trade_name", "medication_fields", "expected_count"),
    [
        ("Augmentin", {"deletedAt": create_timestamp()}, 0),
        ("Augmentin", {"endDate": create_date(-14)}, 0),
        ("Augmentin", {"endDate": create_date(0)}, 1),
        ("Augmentin", {"startDate": create_date(7)}, 1),
        ("Prozac", {"endDate": create_date(-14)}, 1),
    ],
    ids=["deleted", "ended", "last day", "future", "washout"],
)
def test_medication_matches_until_its_washout_ends(
    editor, patient, get_product_id, trade_name, medication_fields, expected_count
):
    save_medication(patient, productId=get_product_id(trade_name), **medication_fields)

    publish_communication(editor, productIds=[get_product_id(trade_name)])

    assert patient.get("/communications").json()["totalCount"] == expected_count


def test_professional_receives_every_communication(editor, doctor, product_id, substance_id):
    publish_communication(editor, productIds=[product_id])
    publish_communication(editor, substanceIds=[substance_id], type="riskMinimizationMaterial")

    assert list_medication_ids(doctor) == [[], []]


def test_read_state_is_per_user(editor, doctor, create_client, product_id):
    communication_id = publish_communication(editor, productIds=[product_id])["id"]

    doctor.put(f"/communications/{communication_id}/read")

    page = doctor.get("/communications").json()
    other_page = create_client(Role.PHARMACIST).get("/communications").json()
    assert (page["unreadCount"], page["items"][0]["readAt"] is None) == (0, False)
    assert (other_page["unreadCount"], other_page["items"][0]["readAt"]) == (1, None)


def test_marking_twice_keeps_first_read_time(editor, doctor, product_id):
    path = f"/communications/{publish_communication(editor, productIds=[product_id])['id']}/read"
    doctor.put(path)
    expected_page = doctor.get("/communications").json()

    response = doctor.put(path)

    assert (response.status_code, doctor.get("/communications").json()) == (204, expected_page)


def test_unread_count_covers_every_page(editor, doctor, product_id):
    for _ in range(3):
        publish_communication(editor, productIds=[product_id])

    assert doctor.get("/communications?limit=1").json()["unreadCount"] == 3


def test_withdrawn_communication_leaves_the_list(editor, doctor, product_id):
    communication_id = publish_communication(editor, productIds=[product_id])["id"]

    editor.post(f"/admin/communications/{communication_id}/withdraw")

    assert doctor.get("/communications").json() == {"items": [], "totalCount": 0, "unreadCount": 0}


def test_marking_unknown_communication_returns_404(patient):
    assert patient.put(f"/communications/{uuid4()}/read").status_code == 404


def test_statement_count_is_independent_of_list_length(
    editor, patient, product_id, count_statements
):
    save_medication(patient, productId=product_id)
    publish_communication(editor, productIds=[product_id])
    expected_count = count_statements(lambda: patient.get("/communications"))
    for _ in range(5):
        publish_communication(editor, productIds=[product_id])

    assert count_statements(lambda: patient.get("/communications")) == expected_count
