from uuid import uuid4

import pytest

from tests.support.communications import LINK_URL, build_form, build_upload, publish_communication


def test_link_is_the_body_url(editor, product_id):
    assert publish_communication(editor, productIds=[product_id])["bodyUrl"] == LINK_URL


def test_response_names_each_target_once(editor, product_id, substance_id):
    communication = publish_communication(
        editor, productIds=[product_id, product_id], substanceIds=[substance_id]
    )

    assert [product["tradeName"] for product in communication["products"]] == ["Augmentin"]
    assert [substance["nameEn"] for substance in communication["substances"]] == ["Amoxicillin"]


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"linkUrl": "http://example.com/letter"}, "https"),
        ({"linkUrl": "example.com/letter"}, "linkUrl"),
        ({"linkUrl": None}, "linkUrl or document is required"),
        ({"titleAr": " "}, "titleAr"),
        ({"summaryEn": None}, "summaryEn"),
        ({"type": "news"}, "type"),
        ({"productIds": None}, "productIds or substanceIds is required"),
        ({"productIds": [str(uuid4())]}, "does not exist"),
        ({"substanceIds": [str(uuid4())]}, "does not exist"),
        ({"substanceId": str(uuid4())}, "substanceId"),
    ],
)
def test_invalid_form_returns_422_with_cause(editor, product_id, overrides, expected_cause):
    form = build_form(**{"productIds": [product_id]} | overrides)

    response = editor.post("/admin/communications", data=form)

    assert response.status_code == 422
    assert expected_cause in response.json()["message"]


def test_link_with_document_is_refused(editor, product_id):
    form = build_form(productIds=[product_id])

    response = editor.post("/admin/communications", data=form, files=build_upload())

    assert "mutually exclusive" in response.json()["message"]


def test_update_without_body_keeps_the_body(editor, product_id):
    communication = publish_communication(editor, build_upload(), productIds=[product_id])
    form = build_form(productIds=[product_id], titleEn="Corrected", linkUrl=None)

    updated = editor.put(f"/admin/communications/{communication['id']}", data=form).json()

    assert updated == communication | {"titleEn": "Corrected", "updatedAt": updated["updatedAt"]}
    assert editor.get(updated["bodyUrl"]).status_code == 200


@pytest.mark.parametrize(("mark_unread", "expected_count"), [(None, 0), ("true", 1)])
def test_update_marks_unread_on_request(editor, doctor, product_id, mark_unread, expected_count):
    communication_id = publish_communication(editor, productIds=[product_id])["id"]
    doctor.put(f"/communications/{communication_id}/read")
    form = build_form(productIds=[product_id], markUnread=mark_unread)

    editor.put(f"/admin/communications/{communication_id}", data=form)

    assert doctor.get("/communications").json()["unreadCount"] == expected_count


def test_withdrawn_communication_cannot_be_updated(editor, product_id):
    path = f"/admin/communications/{publish_communication(editor, productIds=[product_id])['id']}"
    editor.post(f"{path}/withdraw")

    assert editor.put(path, data=build_form(productIds=[product_id])).status_code == 409


def test_editor_list_keeps_withdrawn_communication(editor, product_id):
    communication_id = publish_communication(editor, productIds=[product_id])["id"]

    withdrawn = editor.post(f"/admin/communications/{communication_id}/withdraw").json()

    assert withdrawn["withdrawnAt"] is not None
    assert editor.get("/admin/communications").json()["items"] == [withdrawn]


def test_withdrawing_unknown_communication_returns_404(editor):
    assert editor.post(f"/admin/communications/{uuid4()}/withdraw").status_code == 404
