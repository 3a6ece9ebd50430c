import pytest

from app.accounts.models import AccountStatus, Role
from app.grants.router import LOOKUP_ACCOUNT_LIMIT

LICENCE = {"licence_no": "MD-10421", "normalized_licence_no": "md10421"}


def find_professional(patient, licence_no):
    return patient.get("/professionals/lookup", params={"licenceNo": licence_no})


@pytest.mark.parametrize(
    "licence_no", ["MD-10421", " md 104 21 ", "MD-١٠٤٢١", "md۱۰۴۲۱", "\u200fMD–10421\u200e"]
)
def test_licence_number_matches_in_any_case_spacing_or_digit_script(
    patient, create_client, licence_no
):
    pharmacist = create_client(Role.PHARMACIST, **LICENCE)

    assert find_professional(patient, licence_no).json() == {
        "id": pharmacist.user_id,
        "displayName": "Test pharmacist",
        "role": "pharmacist",
        "licenceNo": "MD-10421",
    }


@pytest.mark.parametrize("licence_no", ["MD-1042", "10421", "MD%"])
def test_partial_licence_number_returns_404(patient, create_client, licence_no):
    create_client(Role.DOCTOR, **LICENCE)

    assert find_professional(patient, licence_no).status_code == 404


@pytest.mark.parametrize("status", sorted(set(AccountStatus) - {AccountStatus.ACTIVE}))
def test_inactive_professional_is_not_found(patient, create_client, status):
    create_client(Role.DOCTOR, status=status, **LICENCE)

    assert find_professional(patient, "MD-10421").status_code == 404


@pytest.mark.parametrize("licence_no", ["", " - ", "MD\x001", "1" * 41])
def test_malformed_licence_number_returns_422(patient, licence_no):
    assert find_professional(patient, licence_no).status_code == 422


def test_lookups_are_rate_limited_per_patient(patient, create_client):
    for _ in range(LOOKUP_ACCOUNT_LIMIT.amount):
        find_professional(patient, "MD-1")

    assert find_professional(patient, "MD-1").status_code == 429
    assert find_professional(create_client(), "MD-1").status_code == 404
