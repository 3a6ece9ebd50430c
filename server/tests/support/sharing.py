"""Builders of grant and prescription requests, and helpers that save them through the API."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import update

from app.core.clock import get_current_time
from app.grants.models import AccessGrant
from app.profiles.kinds import ProfileSection
from tests.support.records import save_record


def build_grant(professional, **overrides):
    return {
        "professionalId": professional.user_id,
        "sections": list(ProfileSection),
        "status": "active",
    } | overrides


def save_grant(patient, professional, grant_id=None, **overrides):
    return save_record(patient, "/grants", build_grant(professional, **overrides), grant_id)


def change_grant(patient, grant, **overrides):
    return save_record(patient, "/grants", grant | overrides, grant["id"])


def revoke_grant(patient, grant):
    return change_grant(patient, grant, status="revoked")


def make_grant_overdue(session, grant):
    """Move the end of `grant` into the past, leaving its status active."""
    ends_at = get_current_time() - timedelta(seconds=1)
    session.exec(
        update(AccessGrant).where(AccessGrant.id == UUID(grant["id"])).values(ends_at=ends_at)
    )


def build_prescription(product_ids, patient=None, **item_overrides):
    return {
        "patientId": patient.user_id if patient else None,
        "items": [
            {"productId": product_id, "dose": "1 tablet", "frequency": "Daily"} | item_overrides
            for product_id in product_ids
        ],
    }


def save_draft(professional, product_ids, patient=None, draft_id=None, **item_overrides):
    body = build_prescription(product_ids, patient, **item_overrides)
    return save_record(professional, "/prescriptions", body, draft_id)


def screen_draft(professional, draft):
    product_ids = [item["productId"] for item in draft["items"]]
    body = {"patientId": draft["patientId"], "productIds": product_ids}
    return professional.post("/screen", json=body).json()


def list_red_finding_ids(result):
    return [finding["id"] for finding in result["findings"] if finding["color"] == "red"]


def finalise_draft(doctor, draft):
    """Acknowledge the red findings of `draft`, and return the final prescription."""
    body = {"acknowledgedFindingIds": list_red_finding_ids(screen_draft(doctor, draft))}
    response = doctor.post(f"/prescriptions/{draft['id']}/finalise", json=body)
    assert response.status_code == 200, response.text
    return response.json()
