import json
from uuid import uuid4

import pytest

from app.core.body_limit import MAXIMUM_JSON_BYTES
from tests.support.records import build_entry, build_medication


def put_content(client, path, content):
    headers = {"Content-Type": "application/json"}
    return client.put(f"{path}/{uuid4()}", content=content, headers=headers)


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["NUL", "unpaired surrogate"])
@pytest.mark.parametrize(
    ("path", "build_body", "field_name"),
    [
        ("/profile-entries", build_entry, "label"),
        ("/profile-entries", build_entry, "code"),
        ("/profile-entries", build_entry, "note"),
        ("/profile-entries", build_entry, "kind"),
        ("/medications", build_medication, "freeName"),
        ("/medications", build_medication, "doseUnit"),
    ],
)
def test_text_that_cannot_be_stored_names_the_field(patient, path, build_body, field_name, text):
    response = put_content(patient, path, json.dumps(build_body(**{field_name: text})))

    assert response.status_code == 422
    assert field_name in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [b"", b'{"kind": ', b"[]", b"null", b'{"label": "\xff"}', b"[" * 100_000],
    ids=["empty", "truncated", "array", "null", "invalid UTF-8", "deeply nested"],
)
def test_malformed_json_returns_an_error_body(patient, content):
    response = put_content(patient, "/profile-entries", content)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "message"}


def test_oversized_body_returns_413(patient):
    content = json.dumps(build_entry(note="x" * MAXIMUM_JSON_BYTES))

    response = put_content(patient, "/profile-entries", content)

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")


def test_oversized_body_without_content_length_returns_413(patient):
    chunks = iter([b" " * MAXIMUM_JSON_BYTES, b"{}"])

    assert put_content(patient, "/profile-entries", chunks).status_code == 413


def test_malformed_record_id_is_named(patient):
    response = patient.put("/profile-entries/1", json=build_entry())

    assert response.status_code == 422
    assert response.json()["message"].startswith("id:")


def test_unknown_route_returns_an_error_body(client):
    assert client.get("/unknown").json()["code"] == "notFound"
