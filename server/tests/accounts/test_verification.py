import pytest

from app.accounts.models import AccountStatus, Locale, Role
from tests.support.accounts import apply_decision, build_signup, get_error

LIST_PATH = "/admin/professionals"


@pytest.fixture
def applicant(create_client):
    return create_client(Role.DOCTOR, status=AccountStatus.PENDING)


def sign_up_doctor(client, licence_no):
    body = build_signup(role="doctor", licenceNo=licence_no)
    return client.post("/auth/signup", json=body).json()["user"]["id"]


def test_list_has_only_professionals(editor, patient, doctor, applicant):
    items = editor.get(LIST_PATH).json()["items"]

    assert {item["id"] for item in items} == {doctor.user_id, applicant.user_id}


def test_list_filters_by_status(editor, doctor, applicant):
    items = editor.get(LIST_PATH, params={"status": "pending"}).json()["items"]

    assert [item["id"] for item in items] == [applicant.user_id]


def test_list_filters_by_licence_in_any_spelling(client, editor, doctor):
    user_id = sign_up_doctor(client, "MD-123")

    items = editor.get(LIST_PATH, params={"licenceNo": "md ١٢٣"}).json()["items"]

    assert [item["id"] for item in items] == [user_id]


def test_approval_applies_to_the_existing_token(editor, applicant):
    apply_decision(editor, applicant, "approve")

    assert applicant.get("/communications").status_code == 200


def test_suspension_applies_to_the_next_request(editor, doctor):
    apply_decision(editor, doctor, "suspend")

    assert get_error(doctor.get("/communications")) == (403, "accountInactive")


@pytest.mark.parametrize(
    ("status", "decision", "expected_status"),
    [
        ("pending", "reject", "rejected"),
        ("rejected", "approve", "active"),
        ("suspended", "approve", "active"),
    ],
)
def test_decision_sets_the_status(editor, create_client, status, decision, expected_status):
    professional = create_client(Role.PHARMACIST, status=AccountStatus(status))

    apply_decision(editor, professional, decision)

    assert professional.get("/me").json()["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "decision"),
    [
        ("active", "reject"),
        ("suspended", "reject"),
        ("pending", "suspend"),
        ("rejected", "suspend"),
    ],
)
def test_invalid_transition_returns_409(editor, create_client, status, decision):
    professional = create_client(Role.DOCTOR, status=AccountStatus(status))

    assert get_error(apply_decision(editor, professional, decision)) == (409, "conflict")


@pytest.mark.parametrize("role", [Role.PATIENT, Role.EDITOR])
def test_only_professionals_can_be_suspended(editor, create_client, role):
    assert apply_decision(editor, create_client(role), "suspend").status_code == 404


def test_pending_signup_does_not_reserve_licence(client, editor):
    sign_up_doctor(client, "MD-123")
    owner_id = sign_up_doctor(client, "MD-123")

    assert editor.post(f"{LIST_PATH}/{owner_id}/approve").json()["status"] == "active"


def test_active_licence_prevents_approval_and_its_mail(client, editor, mailer):
    editor.post(f"{LIST_PATH}/{sign_up_doctor(client, 'MD-123')}/approve")

    response = editor.post(f"{LIST_PATH}/{sign_up_doctor(client, 'md ١٢٣')}/approve")

    assert get_error(response) == (409, "licenceTaken")
    assert len(mailer.messages) == 1


def test_list_flags_taken_licence(client, editor, doctor):
    applicant_id = sign_up_doctor(client, doctor.user.licence_no)

    items = editor.get(LIST_PATH).json()["items"]

    flags = {item["id"]: item["isLicenceTaken"] for item in items}
    assert flags == {doctor.user_id: False, applicant_id: True}


def test_repeated_approval_sends_one_mail(editor, applicant, mailer):
    apply_decision(editor, applicant, "approve")

    response = apply_decision(editor, applicant, "approve")

    assert (response.status_code, len(mailer.messages)) == (200, 1)


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [(Locale.EN, "Your Tiryaq account is verified"), (Locale.AR, "تم التحقق من حسابك في ترياق")],
)
def test_approval_mail_uses_the_users_language(
    editor, create_client, mailer, locale, expected_subject
):
    applicant = create_client(Role.DOCTOR, status=AccountStatus.PENDING, locale=locale)

    apply_decision(editor, applicant, "approve")

    [message] = mailer.messages
    assert (message.recipient, message.subject) == (applicant.user.email, expected_subject)


def test_rejection_mail_quotes_the_reason(editor, applicant, mailer):
    apply_decision(editor, applicant, "reject", reason="The licence has expired.")

    assert mailer.messages[0].rejection_reason == "The licence has expired."
