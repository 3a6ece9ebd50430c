"""Builders of request bodies, and helpers that save them through the API."""

from datetime import timedelta
from uuid import uuid4

from app.core.clock import get_current_time


def create_timestamp(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def create_date(days=0):
    return (get_current_time() + timedelta(days=days)).date().isoformat()


def build_entry(**overrides):
    return {"kind": "allergy", "label": "Penicillins", "updatedAt": create_timestamp()} | overrides


def build_medication(**overrides):
    return {
        "freeName": None if "productId" in overrides else "Herbal syrup",
        "doseAmount": 5,
        "doseUnit": "mg",
        "frequency": "daily",
        "times": ["08:00"],
        "startDate": create_date(-100),
        "updatedAt": create_timestamp(),
    } | overrides


def build_dose_log(medication_id, **overrides):
    return {
        "medicationId": medication_id,
        "scheduledAt": create_timestamp(hours=-1),
        "status": "taken",
        "updatedAt": create_timestamp(),
    } | overrides


def save_record(client, collection_path, body, record_id=None):
    response = client.put(f"{collection_path}/{record_id or uuid4()}", json=body)
    assert response.status_code == 200, response.text
    return response.json()


def save_entry(client, record_id=None, **overrides):
    return save_record(client, "/profile-entries", build_entry(**overrides), record_id)


def save_medication(client, record_id=None, **overrides):
    return save_record(client, "/medications", build_medication(**overrides), record_id)


def save_dose_log(client, medication_id, record_id=None, **overrides):
    return save_record(client, "/dose-logs", build_dose_log(medication_id, **overrides), record_id)
