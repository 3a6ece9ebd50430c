from uuid import UUID

import pytest

from app.accounts.models import Role
from app.catalog.models import Product
from tests.support.records import create_timestamp, save_entry, save_medication
from tests.support.sharing import (
    build_prescription,
    finalise_draft,
    list_red_finding_ids,
    revoke_grant,
    save_draft,
    save_grant,
    screen_draft,
)


@pytest.fixture
def grant(patient, doctor):
    return save_grant(patient, doctor)


@pytest.fixture
def red_draft(patient, doctor, grant, get_product_id):
    return save_draft(doctor, [get_product_id("Klacid"), get_product_id("Zocor")], patient)


def post_finalisation(client, draft, **body):
    return client.post(f"/prescriptions/{draft['id']}/finalise", json=body)


def test_finding_lists_both_substances_the_severity_and_the_precaution(doctor, red_draft):
    prescription = finalise_draft(doctor, red_draft)

    finding = prescription["result"]["findings"][0]
    substance_names = {medicine["substanceNameEn"].lower() for medicine in finding["medicines"]}
    assert (prescription["status"], prescription["color"]) == ("final", "red")
    assert substance_names == {"clarithromycin", "simvastatin"}
    assert finding["interaction"]["severity"] == "contraindicated"
    assert finding["interaction"]["precautionEn"]


def test_unacknowledged_red_finding_returns_409_and_keeps_the_draft(doctor, red_draft):
    response = post_finalisation(doctor, red_draft, acknowledgedFindingIds=["another-finding"])

    assert (response.status_code, response.json()["code"]) == (409, "acknowledgementRequired")
    assert doctor.get(f"/prescriptions/{red_draft['id']}").json() == red_draft


def test_red_finding_that_arose_after_the_review_needs_acknowledgement(patient, doctor, red_draft):
    reviewed_ids = list_red_finding_ids(screen_draft(doctor, red_draft))
    save_entry(patient, label="Clarithromycin", code="clarithromycin")

    response = post_finalisation(doctor, red_draft, acknowledgedFindingIds=reviewed_ids)

    assert response.json()["code"] == "acknowledgementRequired"


def test_orange_finding_needs_no_acknowledgement(doctor, get_product_id):
    draft = save_draft(doctor, [get_product_id("Panadol"), get_product_id("Adol")])

    assert post_finalisation(doctor, draft).json()["color"] == "orange"


def test_withheld_allergy_needs_no_acknowledgement(patient, doctor, get_product_id):
    save_entry(patient, code="penicillins")
    save_grant(patient, doctor, sections=["condition"])
    draft = save_draft(doctor, [get_product_id("Amoxil")], patient)

    assert post_finalisation(doctor, draft).json()["color"] == "grey"


def test_pharmacist_cannot_finalise(create_client, get_product_id):
    pharmacist = create_client(Role.PHARMACIST)
    draft = save_draft(pharmacist, [get_product_id("Panadol")])

    assert post_finalisation(pharmacist, draft).json()["code"] == "roleForbidden"


def test_finalising_after_revocation_returns_access_ended(patient, doctor, grant, red_draft):
    revoke_grant(patient, grant)

    assert post_finalisation(doctor, red_draft).json()["code"] == "accessEnded"


@pytest.mark.parametrize("item_overrides", [{"dose": " "}, {"frequency": ""}])
def test_incomplete_item_cannot_be_finalised(doctor, get_product_id, item_overrides):
    draft = save_draft(doctor, [get_product_id("Panadol")], **item_overrides)

    assert post_finalisation(doctor, draft).status_code == 422


def test_empty_draft_cannot_be_finalised(doctor):
    assert post_finalisation(doctor, save_draft(doctor, [])).status_code == 422


def test_finalising_another_version_of_the_draft_returns_409(doctor, get_product_id):
    draft = save_draft(doctor, [get_product_id("Panadol")])

    response = post_finalisation(doctor, draft, updatedAt=create_timestamp(minutes=-1))

    assert response.json()["code"] == "conflict"


def test_retry_returns_the_frozen_prescription(patient, doctor, red_draft):
    prescription = finalise_draft(doctor, red_draft)
    save_entry(patient, label="Clarithromycin", code="clarithromycin")

    response = post_finalisation(doctor, red_draft, updatedAt=red_draft["updatedAt"])

    assert response.json() == prescription


def test_later_profile_and_catalog_edits_change_nothing(
    patient, doctor, red_draft, get_product_id, session
):
    prescription = finalise_draft(doctor, red_draft)

    save_medication(patient, productId=get_product_id("Norvasc"))
    session.get(Product, UUID(get_product_id("Zocor"))).strength = "999 mg"
    session.flush()

    assert doctor.get(f"/prescriptions/{red_draft['id']}").json() == prescription


def test_final_prescription_cannot_be_replaced(doctor, red_draft):
    finalise_draft(doctor, red_draft)

    response = doctor.put(f"/prescriptions/{red_draft['id']}", json=build_prescription([]))

    assert response.json()["code"] == "prescriptionFinal"


def test_final_prescription_cannot_be_deleted(doctor, red_draft):
    finalise_draft(doctor, red_draft)

    assert doctor.delete(f"/prescriptions/{red_draft['id']}").json()["code"] == "prescriptionFinal"


def test_finalising_leaves_the_medication_list_unchanged(patient, doctor, red_draft):
    finalise_draft(doctor, red_draft)

    assert patient.get("/medications").json()["totalCount"] == 0
