import pytest

from tests.support.communications import build_form, publish_communication

pytestmark = pytest.mark.usefixtures("committed_writes")

BROADCAST = {("communications", None)}


@pytest.fixture
def communication_id(editor, product_id, receive_events):
    communication = publish_communication(editor, productIds=[product_id])
    receive_events()
    return communication["id"]


def test_publication_notifies_every_user(editor, product_id, receive_events):
    publish_communication(editor, productIds=[product_id])

    assert receive_events() == BROADCAST


def test_update_notifies_every_user(editor, product_id, communication_id, receive_events):
    form = build_form(productIds=[product_id])

    editor.put(f"/admin/communications/{communication_id}", data=form)

    assert receive_events() == BROADCAST


def test_withdrawal_notifies_every_user(editor, communication_id, receive_events):
    editor.post(f"/admin/communications/{communication_id}/withdraw")

    assert receive_events() == BROADCAST


def test_reading_notifies_only_the_reader(doctor, communication_id, receive_events):
    doctor.put(f"/communications/{communication_id}/read")

    assert receive_events() == {("communications", doctor.user_id)}
