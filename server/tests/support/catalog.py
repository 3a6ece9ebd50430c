"""Builders of editor requests and register files."""

import csv
import io

METADATA_FIELDS = {"id", "origin", "retiredAt"}


def build_substance(**overrides):
    return {"code": "testamine", "nameEn": "Testamine", "nameAr": "تستامين"} | overrides


def build_product(substance_ids, **overrides):
    return {
        "tradeName": "Testol",
        "substanceIds": substance_ids,
        "strength": "5 mg",
        "doseForm": "tablet",
        "route": "oral",
        "sourceRef": "Test label",
        "sourceVersion": "1",
    } | overrides


def build_section(**overrides):
    return {"type": "warning", "textEn": "A warning.", "textAr": "تحذير."} | overrides


def build_rule(**overrides):
    texts = {
        f"{name}{language}": "Text"
        for name in ["consequence", "precaution", "monitoring"]
        for language in ["En", "Ar"]
    }
    sides = {"codeA": "cetirizine", "codeB": "amoxicillin"}
    return texts | sides | {"severity": "major", "source": "Test label"} | overrides


def build_term(**overrides):
    return {
        "code": "night-shifts",
        "category": "tag",
        "kinds": ["lifestyle"],
        "nameEn": "Night shifts",
        "nameAr": "مناوبات ليلية",
    } | overrides


def create_record(editor, collection, body):
    response = editor.post(f"/admin/{collection}", json=body)
    assert response.status_code == 201, response.text
    return response.json()


def find_record(editor, collection, **parameters):
    return editor.get(f"/admin/{collection}", params=parameters).json()["items"][0]


def put_record(editor, collection, record, parameters=None, **changes):
    body = {name: value for name, value in record.items() if name not in METADATA_FIELDS}
    return editor.put(f"/admin/{collection}/{record['id']}", json=body | changes, params=parameters)


def screen_color(user, *product_ids):
    body = {"productIds": product_ids}
    if user.user.role == "patient":
        body["patientId"] = user.user_id
    return user.post("/screen", json=body).json()["color"]


def build_register_row(**overrides):
    return {
        "RegisterNumber": "900-1-21",
        "TradeName": "TESTAMOX FORTE 500MG CAPS",
        "TradeNameArabic": "تستاموكس 500 ملجم",
        "ScientificName": "AMOXICILLIN TRIHYDRATE",
        "Strength": "500",
        "StrengthUnit": "mg",
        "PharmaceuticalForm": "Capsule*",
        "AdministrationRoute": "Oral",
        "AuthorizationStatus": "Valid",
    } | overrides


def build_register(*rows, delimiter=","):
    file = io.StringIO()
    writer = csv.DictWriter(file, list(build_register_row()), delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return file.getvalue()


def upload_register(editor, content, **parameters):
    file = content.encode() if isinstance(content, str) else content
    return editor.post("/admin/register-imports", files={"file": file}, params=parameters)


def import_rows(editor, *rows, **parameters):
    response = upload_register(editor, build_register(*rows), **parameters)
    assert response.status_code == 200, response.text
    return response.json()


def find_product(user, query="testamox"):
    items = user.get("/products", params={"q": query}).json()["items"]
    return items[0] if items else None
