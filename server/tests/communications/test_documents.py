from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from app.communications.documents import MAXIMUM_DOCUMENT_BYTES
from app.core.body_limit import MAXIMUM_UPLOAD_BYTES
from tests.support.communications import (
    PDF_CONTENT,
    build_form,
    build_upload,
    publish_communication,
)


@pytest.fixture
def form(product_id):
    return build_form(productIds=[product_id], linkUrl=None)


@pytest.fixture
def communication(editor, product_id):
    return publish_communication(editor, build_upload(), productIds=[product_id])


def create_pdf(byte_count):
    return b"%PDF-1.7\n".ljust(byte_count - len(b"%%EOF")) + b"%%EOF"


def test_document_opens_without_token(client, communication):
    response = client.get(communication["bodyUrl"])

    assert (response.content, response.headers["content-type"]) == (PDF_CONTENT, "application/pdf")
    assert "?" not in communication["bodyUrl"]


def test_stored_file_has_generated_name(editor, form, upload_directory):
    files = build_upload(file_name="../نشرة.pdf")

    body_url = editor.post("/admin/communications", data=form, files=files).json()["bodyUrl"]

    [path] = upload_directory.iterdir()
    assert body_url.endswith(f"/documents/{path.name}")
    assert "نشرة" not in path.name


def test_document_at_size_limit_is_accepted(editor, form):
    files = build_upload(create_pdf(MAXIMUM_DOCUMENT_BYTES))

    assert editor.post("/admin/communications", data=form, files=files).status_code == 200


@pytest.mark.parametrize("byte_count", [MAXIMUM_DOCUMENT_BYTES + 1, MAXIMUM_UPLOAD_BYTES + 1])
def test_oversized_document_returns_413_and_leaves_no_file(
    editor, form, upload_directory, byte_count
):
    files = build_upload(create_pdf(byte_count))

    response = editor.post("/admin/communications", data=form, files=files)

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")
    assert list(upload_directory.iterdir()) == []


@pytest.mark.parametrize("content", [b"", b"<html>%PDF- %%EOF", b"\x89PNG\r\n", PDF_CONTENT[:20]])
def test_non_pdf_returns_422_and_leaves_no_file(editor, form, upload_directory, content):
    response = editor.post("/admin/communications", data=form, files=build_upload(content))

    assert response.status_code == 422
    assert "PDF" in response.json()["message"]
    assert list(upload_directory.iterdir()) == []


def test_unknown_target_leaves_no_file(editor, form, upload_directory):
    form["productIds"] = [str(uuid4())]

    response = editor.post("/admin/communications", data=form, files=build_upload())

    assert response.status_code == 422
    assert list(upload_directory.iterdir()) == []


def test_failed_commit_leaves_no_file(editor, form, upload_directory, monkeypatch):
    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_commit)

    response = editor.post("/admin/communications", data=form, files=build_upload())

    assert response.status_code == 503
    assert list(upload_directory.iterdir()) == []


def test_patient_upload_leaves_no_file(patient, form, upload_directory):
    response = patient.post("/admin/communications", data=form, files=build_upload())

    assert response.status_code == 403
    assert list(upload_directory.iterdir()) == []


def test_new_document_replaces_the_file(editor, form, communication, upload_directory):
    content = create_pdf(100)

    editor.put(
        f"/admin/communications/{communication['id']}", data=form, files=build_upload(content)
    )

    assert [path.read_bytes() for path in upload_directory.iterdir()] == [content]


def test_failed_update_keeps_the_previous_file(editor, form, communication, upload_directory):
    form["productIds"] = [str(uuid4())]
    files = build_upload(create_pdf(100))

    editor.put(f"/admin/communications/{communication['id']}", data=form, files=files)

    assert [path.read_bytes() for path in upload_directory.iterdir()] == [PDF_CONTENT]


def test_withdrawn_document_returns_404(client, editor, communication):
    editor.post(f"/admin/communications/{communication['id']}/withdraw")

    assert client.get(communication["bodyUrl"]).status_code == 404
