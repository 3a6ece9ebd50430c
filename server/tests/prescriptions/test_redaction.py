import pytest
from sqlmodel import delete

from app.accounts.models import User
from app.profiles.kinds import ProfileSection
from tests.support.records import save_entry, save_medication
from tests.support.sharing import (
    change_grant,
    finalise_draft,
    make_grant_overdue,
    revoke_grant,
    save_draft,
    save_grant,
    screen_draft,
)

TRADE_NAMES = ["Amoxil", "Klacid", "Glucophage", "Zyrtec"]


@pytest.fixture
def grant(patient, doctor):
    return save_grant(patient, doctor)


@pytest.fixture
def prescribe_products(patient, doctor, grant, get_product_id):
    def prescribe_products(*trade_names):
        product_ids = [get_product_id(trade_name) for trade_name in trade_names]
        return finalise_draft(doctor, save_draft(doctor, product_ids, patient))

    return prescribe_products


@pytest.fixture
def fill_section(patient, get_product_id):
    """Add records to a section: one that is not recognized, and one that causes a finding."""
    codes = {"allergy": "penicillins", "pastReaction": "clarithromycin", "condition": "N18.5"}

    def fill_section(section):
        if section == ProfileSection.MEDICATIONS:
            save_medication(patient, freeName="Unrecognized")
            save_medication(patient, productId=get_product_id("Zocor"))
        else:
            save_entry(patient, kind=section, label="Unrecognized")
            save_entry(patient, kind=section, label="Coded", code=codes.get(section))

    return fill_section


def get_prescription(doctor, prescription):
    return doctor.get(f"/prescriptions/{prescription['id']}").json()


def list_other_sections(section):
    return list(set(ProfileSection) - {section})


@pytest.mark.parametrize("section", list(ProfileSection))
def test_result_is_the_same_whether_or_not_a_withdrawn_section_held_data(
    patient, doctor, grant, prescribe_products, fill_section, section
):
    for other_section in list_other_sections(section):
        fill_section(other_section)
    prescriptions = [prescribe_products(*TRADE_NAMES)]
    fill_section(section)
    prescriptions.append(prescribe_products(*TRADE_NAMES))

    change_grant(patient, grant, sections=list_other_sections(section))

    without_data, with_data = (get_prescription(doctor, item)["result"] for item in prescriptions)
    assert with_data | {"assessedAt": None} == without_data | {"assessedAt": None}


@pytest.mark.parametrize("field", ["findings", "medicines", "checkedSections"])
def test_narrowed_result_keeps_what_is_still_shared(
    patient, doctor, grant, prescribe_products, fill_section, field
):
    for section in ProfileSection:
        fill_section(section)
    prescription = prescribe_products(*TRADE_NAMES)

    change_grant(patient, grant, sections=["allergy", "medications"])

    expected = screen_draft(doctor, prescription)[field]
    assert get_prescription(doctor, prescription)["result"][field] == expected


def test_saved_red_becomes_grey_when_its_section_is_withdrawn(
    patient, doctor, grant, prescribe_products
):
    save_entry(patient, kind="condition", label="Kidney failure", code="N18.5")
    prescription = prescribe_products("Glucophage")

    change_grant(patient, grant, sections=list_other_sections("condition"))

    listed_color = doctor.get("/prescriptions").json()["items"][0]["color"]
    result = get_prescription(doctor, prescription)["result"]
    assert (prescription["color"], listed_color, result["color"]) == ("red", "grey", "grey")
    assert [gap["section"] for gap in result["profileGaps"]] == ["condition"]


def test_red_between_items_survives_a_narrowed_grant(patient, doctor, grant, prescribe_products):
    prescription = prescribe_products("Klacid", "Zocor")

    change_grant(patient, grant, sections=["lifestyle"])

    assessments = get_prescription(doctor, prescription)["result"]["assessments"]
    assert [assessment["color"] for assessment in assessments] == ["red", "red"]


def test_widened_grant_leaves_a_saved_green_partly_checked(
    patient, doctor, grant, prescribe_products
):
    change_grant(patient, grant, sections=list_other_sections("condition"))
    prescription = prescribe_products("Zyrtec")

    change_grant(patient, grant, sections=list(ProfileSection))

    assert get_prescription(doctor, prescription) == prescription
    assert (prescription["color"], prescription["isPartlyChecked"]) == ("green", True)


@pytest.mark.parametrize("status", ["revoked", "expired"])
def test_ended_grant_leaves_only_what_the_doctor_wrote(
    patient, doctor, grant, prescribe_products, fill_section, session, status
):
    fill_section("allergy")
    prescription = prescribe_products("Amoxil")

    if status == "revoked":
        revoke_grant(patient, grant)
    else:
        make_grant_overdue(session, grant)

    assert get_prescription(doctor, prescription) == prescription | {
        "hasAccessEnded": True,
        "patientName": None,
        "color": None,
        "isPartlyChecked": False,
        "result": None,
    }


def test_deleting_the_patient_deletes_the_saved_findings(
    patient, doctor, prescribe_products, session
):
    prescribe_products("Amoxil")

    session.exec(delete(User).where(User.id == patient.user.id))

    assert doctor.get("/prescriptions").json()["totalCount"] == 0
