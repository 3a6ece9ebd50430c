import pytest

from dev.seed import communications
from dev.seed.communications import seed_communications
from dev.seed.patients import SAMPLE_MEDICATIONS, seed_patients


@pytest.fixture(autouse=True)
def samples(session, upload_directory, monkeypatch):
    monkeypatch.setattr(communications, "DEV_UPLOAD_DIRECTORY", upload_directory)
    seed_communications(session)
    session.flush()


@pytest.mark.parametrize("email", SAMPLE_MEDICATIONS)
def test_samples_apply_to_each_sample_patient(session, patient, email):
    seed_patients(session, {email: patient.user})
    session.flush()

    assert patient.get("/communications").json()["unreadCount"] == 2


def test_every_sample_has_a_document(client, doctor):
    items = doctor.get("/communications").json()["items"]

    assert {client.get(item["bodyUrl"]).content[:5] for item in items} == {b"%PDF-"}


def test_seeding_again_changes_nothing(session, doctor):
    expected_page = doctor.get("/communications").json()

    seed_communications(session)
    session.flush()

    assert doctor.get("/communications").json() == expected_page
