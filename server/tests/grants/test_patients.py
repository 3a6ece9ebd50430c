from uuid import uuid4

import pytest
import time_machine

from app.accounts.models import Role
from app.core.clock import get_current_time
from app.profiles.kinds import ProfileSection
from tests.support.records import save_dose_log, save_entry, save_medication
from tests.support.sharing import revoke_grant, save_grant

ENTRY_CODES = {
    "allergy": "penicillins",
    "pastReaction": "simvastatin",
    "condition": "N18.4",
    "riskFactor": None,
    "history": None,
    "familyHistory": "family-diabetes",
    "lifestyle": None,
}


@pytest.fixture
def add_patients(create_client, doctor):
    def add_patients(*names):
        for name in names:
            save_grant(create_client(display_name=name), doctor)

    return add_patients


def list_names(doctor, **parameters):
    page = doctor.get("/patients", params=parameters).json()
    return [item["displayName"] for item in page["items"]]


def test_list_has_only_patients_with_an_active_grant_for_the_caller(
    doctor, create_client, add_patients
):
    add_patients("Layla")
    former_patient = create_client()
    revoke_grant(former_patient, save_grant(former_patient, doctor))
    save_grant(create_client(), create_client(Role.DOCTOR))

    assert list_names(doctor) == ["Layla"]


def test_list_is_paged_in_name_order(doctor, add_patients):
    add_patients("omar", "Zaid", "Layla", "Amal")

    page = doctor.get("/patients", params={"limit": 2, "offset": 1}).json()

    assert [item["displayName"] for item in page["items"]] == ["Layla", "omar"]
    assert page["totalCount"] == 4


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("أحمد الحربي", "احمد"),
        ("فاطمة", "فَاطِمه"),
        ("ليلى", "ليلي"),
        ("عبد الله", "عبدالله"),
        ("عبدالله", "عبد الله"),
        ("عمر حربي", "الحربي"),
        ("Layla Al-Hassan", " HASSAN  lay"),
        ("Zoé", "zoe"),
    ],
)
def test_search_ignores_spelling_variants(doctor, add_patients, name, query):
    add_patients(name, "Noura")

    assert list_names(doctor, q=query) == [name]


@pytest.mark.parametrize("query", ["%", "L_yla"])
def test_search_treats_wildcards_as_text(doctor, add_patients, query):
    add_patients("Layla")

    assert list_names(doctor, q=query) == []


def test_conditions_only_grant_shows_conditions_only(patient, doctor):
    condition = save_entry(patient, kind="condition", label="Asthma")
    save_entry(patient, kind="allergy")
    save_medication(patient)
    save_grant(patient, doctor, sections=["condition"])

    shared_patient = doctor.get(f"/patients/{patient.user_id}").json()

    assert (shared_patient["entries"], shared_patient["medications"]) == ([condition], [])


def test_medication_color_ignores_a_withheld_allergy(patient, doctor, get_product_id):
    save_entry(patient, code="penicillins")
    save_medication(patient, productId=get_product_id("Amoxil"))
    save_grant(patient, doctor, sections=["medications"])

    assert doctor.get(f"/patients/{patient.user_id}").json()["assessments"]["color"] == "grey"


def test_assessments_include_the_precaution_for_prescribers(patient, doctor, get_product_id):
    save_medication(patient, productId=get_product_id("Klacid"))
    save_medication(patient, productId=get_product_id("Zocor"))
    save_grant(patient, doctor)

    assessments = doctor.get(f"/patients/{patient.user_id}").json()["assessments"]

    assert assessments["findings"][0]["interaction"]["precautionEn"]


def test_screening_uses_a_shared_allergy(patient, doctor, get_product_id):
    save_entry(patient, code="penicillins")
    save_grant(patient, doctor, sections=["allergy"])

    body = {"patientId": patient.user_id, "productIds": [get_product_id("Amoxil")]}

    assert doctor.post("/screen", json=body).json()["color"] == "red"


def test_revoked_ungranted_and_unknown_patients_get_the_same_403(patient, doctor, create_client):
    revoke_grant(patient, save_grant(patient, doctor))
    patient_ids = [patient.user_id, create_client().user_id, uuid4()]

    responses = [doctor.get(f"/patients/{patient_id}") for patient_id in patient_ids]

    assert len({response.content for response in responses}) == 1
    assert (responses[0].status_code, responses[0].json()["code"]) == (403, "accessEnded")


@pytest.mark.parametrize("withheld_section", list(ProfileSection))
def test_withheld_data_changes_no_response(patient, doctor, get_product_id, withheld_section):
    medication = save_medication(patient, productId=get_product_id("Zocor"))
    save_grant(patient, doctor, sections=list(set(ProfileSection) - {withheld_section}))
    product_ids = [get_product_id(name) for name in ["Amoxil", "Klacid", "Glucophage"]]

    @time_machine.travel(get_current_time(), tick=False)
    def read_responses():
        screening_body = {"patientId": patient.user_id, "productIds": product_ids}
        return [
            doctor.get("/patients").json(),
            doctor.get(f"/patients/{patient.user_id}").json(),
            doctor.post("/screen", json=screening_body).json(),
        ]

    expected = read_responses()

    save_dose_log(patient, medication["id"])
    if withheld_section == ProfileSection.MEDICATIONS:
        save_medication(patient, productId=get_product_id("Norvasc"))
    else:
        save_entry(patient, kind=withheld_section, label="Note", code=ENTRY_CODES[withheld_section])

    assert read_responses() == expected


def test_list_runs_a_constant_number_of_statements(doctor, add_patients, count_statements):
    add_patients("Layla")
    expected_count = count_statements(lambda: doctor.get("/patients"))

    add_patients(*(f"Patient {index}" for index in range(20)))

    assert count_statements(lambda: doctor.get("/patients")) == expected_count


def test_opening_a_patient_runs_a_constant_number_of_statements(
    patient, doctor, get_product_id, count_statements
):
    save_grant(patient, doctor)
    save_entry(patient)
    save_medication(patient, productId=get_product_id("Amoxil"))
    expected_count = count_statements(lambda: doctor.get(f"/patients/{patient.user_id}"))

    for trade_name in ["Klacid", "Zocor", "Norvasc", "Panadol", "Zestril"]:
        save_medication(patient, productId=get_product_id(trade_name))
        save_entry(patient, label=trade_name)

    assert count_statements(lambda: doctor.get(f"/patients/{patient.user_id}")) == expected_count
