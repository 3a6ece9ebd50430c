"""Every route in the OpenAPI document, called by every kind of user, about one patient's data."""

import re
from types import SimpleNamespace
from typing import NamedTuple
from uuid import uuid4

import pytest

from app.accounts.models import AccountStatus, Role, User
from app.application import create_api
from tests.support.clients import PASSWORD
from tests.support.communications import publish_communication
from tests.support.records import (
    build_dose_log,
    build_entry,
    build_medication,
    save_dose_log,
    save_entry,
    save_medication,
)
from tests.support.reports import build_report, submit_report
from tests.support.sharing import (
    build_grant,
    build_prescription,
    make_grant_overdue,
    revoke_grant,
    save_draft,
    save_grant,
)

ALLOWED = "allowed"
PRIVATE_TEXT = "owner-private"
# Each of the owner's records has this ID, as does each grantee's draft for the owner.
RECORD_ID = "00000000-0000-4000-8000-000000000001"
OWNER_COLLECTIONS = [
    "/profile-entries",
    "/medications",
    "/dose-logs",
    "/grants",
    "/reaction-reports",
]

PATIENTS = ["other_patient", "owner"]
GRANTEES = ["granted", "granted_pharmacist"]
NON_GRANTEES = ["ungranted", "revoked", "expired"]
PROFESSIONALS = NON_GRANTEES + GRANTEES
INACTIVE_USERS = ["pending", "rejected", "suspended"]
USERS = [*PATIENTS, *PROFESSIONALS, *INACTIVE_USERS, "editor"]


def allow_callers(*callers, **outcomes):
    """Map each caller to ALLOWED or an error code. Those not named get their default refusal."""
    return (
        {"anonymous": "invalidToken"}
        | dict.fromkeys(USERS, "roleForbidden")
        | dict.fromkeys(INACTIVE_USERS, "accountInactive")
        | dict.fromkeys(callers, ALLOWED)
        | outcomes
    )


ACCESS_ENDED = dict.fromkeys(NON_GRANTEES, "accessEnded")
PUBLIC = allow_callers("anonymous", *USERS)
ANY_USER = allow_callers(*USERS)
ACTIVE_USERS = allow_callers(*PATIENTS, *PROFESSIONALS, "editor")
APP_USERS = allow_callers(*PATIENTS, *PROFESSIONALS)
PATIENTS_ONLY = allow_callers(*PATIENTS)
PROFESSIONALS_ONLY = allow_callers(*PROFESSIONALS)
GRANTEES_ONLY = allow_callers(*GRANTEES, **ACCESS_ENDED)
MEDICATION_OWNER_ONLY = allow_callers("owner", other_patient="unknownMedication")


class Row(NamedTuple):
    """`get_id`, `get_query` and `get_body` take the scenario."""

    expected: dict
    get_id: object = lambda _: RECORD_ID
    get_query: object = lambda _: None
    get_body: object = lambda _: None
    is_request_valid: bool = True
    """When false, a 404 or 422 shows that the caller passed authorization."""


def publish_product_alert(scenario):
    return publish_communication(scenario.editor, productIds=[scenario.product_id])["id"]


PUBLIC_ROW = Row(PUBLIC, is_request_valid=False)
ADMIN_ROW = Row(allow_callers("editor"), is_request_valid=False)
MATRIX = {
    "GET /health": Row(PUBLIC),
    "GET /ready": Row(PUBLIC),
    "POST /auth/signup": PUBLIC_ROW,
    "POST /auth/login": PUBLIC_ROW,
    "POST /auth/refresh": PUBLIC_ROW,
    "POST /auth/logout": PUBLIC_ROW,
    "POST /auth/password-reset/request": PUBLIC_ROW,
    "POST /auth/password-reset/confirm": PUBLIC_ROW,
    "GET /documents/{id}.pdf": PUBLIC_ROW,
    "GET /me": Row(ANY_USER),
    "PATCH /me": Row(ANY_USER, get_body=lambda _: {"locale": "ar"}),
    "DELETE /me": Row(ANY_USER, get_body=lambda _: {"password": PASSWORD}),
    "PUT /me/password": Row(
        ANY_USER, get_body=lambda _: {"currentPassword": PASSWORD, "newPassword": "new password"}
    ),
    "GET /products": Row(ACTIVE_USERS, get_query=lambda _: {"q": "amox"}),
    "GET /products/{id}": Row(ACTIVE_USERS, get_id=lambda scenario: scenario.product_id),
    "GET /vocabulary": Row(ACTIVE_USERS),
    "GET /profile-entries": Row(PATIENTS_ONLY),
    "PUT /profile-entries/{id}": Row(PATIENTS_ONLY, get_body=lambda _: build_entry()),
    "GET /medications": Row(PATIENTS_ONLY),
    "PUT /medications/{id}": Row(PATIENTS_ONLY, get_body=lambda _: build_medication()),
    "GET /dose-logs": Row(PATIENTS_ONLY, get_query=lambda _: {"medicationId": RECORD_ID}),
    "PUT /dose-logs/{id}": Row(MEDICATION_OWNER_ONLY, get_body=lambda _: build_dose_log(RECORD_ID)),
    "GET /assessments": Row(PATIENTS_ONLY),
    "POST /screen": Row(
        allow_callers("owner", *GRANTEES, other_patient="accessEnded", **ACCESS_ENDED),
        get_body=lambda scenario: {
            "patientId": scenario.owner.user_id,
            "productIds": [scenario.product_id],
        },
    ),
    "GET /professionals/lookup": Row(
        PATIENTS_ONLY, get_query=lambda scenario: {"licenceNo": scenario.granted.user.licence_no}
    ),
    "GET /grants": Row(PATIENTS_ONLY),
    "PUT /grants/{id}": Row(
        PATIENTS_ONLY, get_body=lambda scenario: build_grant(scenario.granted, status="revoked")
    ),
    "GET /patients": Row(PROFESSIONALS_ONLY),
    "GET /patients/{id}": Row(GRANTEES_ONLY, get_id=lambda scenario: scenario.owner.user_id),
    "GET /prescriptions": Row(PROFESSIONALS_ONLY),
    "GET /prescriptions/{id}": Row(PROFESSIONALS_ONLY | {"ungranted": "notFound"}),
    "PUT /prescriptions/{id}": Row(
        GRANTEES_ONLY, get_body=lambda scenario: build_prescription([], scenario.owner)
    ),
    "DELETE /prescriptions/{id}": Row(PROFESSIONALS_ONLY),
    "POST /prescriptions/{id}/finalise": Row(
        allow_callers("granted", **ACCESS_ENDED) | {"ungranted": "notFound"}, get_body=lambda _: {}
    ),
    "GET /reaction-reports": Row(PATIENTS_ONLY),
    "PUT /reaction-reports/{id}": Row(
        MEDICATION_OWNER_ONLY, get_body=lambda _: build_report(RECORD_ID)
    ),
    "GET /communications": Row(APP_USERS),
    "PUT /communications/{id}/read": Row(APP_USERS, get_id=publish_product_alert),
}

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]


def is_admin_route(route):
    return route.split()[1].startswith("/admin/")


@pytest.fixture
def scenario(client, create_client, session, get_product_id):
    """The callers by name. Inactive professionals keep an active grant and a draft."""
    owner = create_client(display_name=PRIVATE_TEXT)
    save_entry(owner, RECORD_ID, label=PRIVATE_TEXT)
    save_medication(owner, RECORD_ID, freeName=PRIVATE_TEXT)
    save_dose_log(owner, RECORD_ID, RECORD_ID, doseUnit=PRIVATE_TEXT)
    submit_report(owner, RECORD_ID, RECORD_ID, description=PRIVATE_TEXT)

    product_id = get_product_id("Zyrtec")
    grantees, grants = {}, {}
    for name in [*GRANTEES, "revoked", "expired", *INACTIVE_USERS]:
        grantee = create_client(Role.PHARMACIST if name == "granted_pharmacist" else Role.DOCTOR)
        grantees[name] = grantee
        grants[name] = save_grant(owner, grantee, RECORD_ID if name == "granted" else uuid4())
        save_draft(grantee, [product_id], owner, RECORD_ID)
    revoke_grant(owner, grants["revoked"])
    make_grant_overdue(session, grants["expired"])
    for name in INACTIVE_USERS:
        session.get(User, grantees[name].user.id).status = AccountStatus(name)
    session.flush()

    return SimpleNamespace(
        **grantees,
        anonymous=client,
        owner=owner,
        other_patient=create_client(),
        ungranted=create_client(Role.DOCTOR),
        editor=create_client(Role.EDITOR),
        product_id=product_id,
    )


def send_request(scenario, caller, route, row):
    method, path = route.split()
    return getattr(scenario, caller).request(
        method,
        re.sub(r"\{\w+\}", row.get_id(scenario), path),
        params=row.get_query(scenario),
        json=row.get_body(scenario),
    )


def get_outcome(response, row):
    is_rejected_input = not row.is_request_valid and response.status_code in (404, 422)
    return ALLOWED if response.is_success or is_rejected_input else response.json()["code"]


def test_matrix_has_exactly_the_routes_of_the_openapi_document():
    assert set(MATRIX) == {route for route in ROUTES if not is_admin_route(route)}


@pytest.mark.parametrize("route", ROUTES)
def test_each_caller_gets_the_expected_outcome_and_no_unshared_data(scenario, route):
    row = ADMIN_ROW if is_admin_route(route) else MATRIX[route]

    responses = {caller: send_request(scenario, caller, route, row) for caller in row.expected}

    outcomes = {caller: get_outcome(response, row) for caller, response in responses.items()}
    readers = {caller for caller, response in responses.items() if PRIVATE_TEXT in response.text}
    # Editors read the reports that patients submit to them.
    report_readers = ["editor"] if "/admin/reaction-reports" in route else []
    assert outcomes == row.expected
    assert readers <= {"owner", *GRANTEES, *report_readers}


@pytest.mark.parametrize("collection_path", OWNER_COLLECTIONS)
def test_put_with_another_patients_record_id_changes_and_reveals_nothing(scenario, collection_path):
    route = f"PUT {collection_path}/{{id}}"
    save_medication(scenario.other_patient, RECORD_ID)
    expected = scenario.owner.get(collection_path).json()

    response = send_request(scenario, "other_patient", route, MATRIX[route])

    assert response.status_code == 200
    assert PRIVATE_TEXT not in response.text
    assert scenario.owner.user_id not in response.text
    assert scenario.owner.get(collection_path).json() == expected
