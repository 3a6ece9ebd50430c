import pytest

from app.accounts.models import AccountStatus, Role
from tests.support.accounts import apply_decision, delete_account
from tests.support.sharing import save_draft, save_grant

pytestmark = pytest.mark.usefixtures("committed_writes")


@pytest.mark.parametrize(
    ("status", "decision"), [("pending", "approve"), ("pending", "reject"), ("active", "suspend")]
)
def test_decision_notifies_the_professional(
    editor, create_client, receive_events, status, decision
):
    professional = create_client(Role.DOCTOR, status=AccountStatus(status))

    apply_decision(editor, professional, decision)

    assert receive_events() == {("account", professional.user_id)}


def test_patient_deletion_notifies_devices_and_prescribers(
    patient, doctor, get_product_id, receive_events
):
    save_grant(patient, doctor)
    save_draft(doctor, [get_product_id("Augmentin")], patient)
    receive_events()

    delete_account(patient)

    assert receive_events() == {
        ("account", patient.user_id),
        ("sharedPatients", doctor.user_id),
        ("prescriptions", doctor.user_id),
    }


def test_professional_deletion_notifies_devices_and_patients(patient, doctor, receive_events):
    save_grant(patient, doctor)
    receive_events()

    delete_account(doctor)

    assert receive_events() == {("account", doctor.user_id), ("grants", patient.user_id)}
