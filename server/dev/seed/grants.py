from uuid import uuid4

from sqlmodel import Session

from app.accounts.models import User
from app.grants.models import GrantStatus
from app.grants.schemas import GrantRequest
from app.grants.service import store_grant
from app.profiles.kinds import ProfileSection

PARTIAL_SECTIONS = [ProfileSection.CONDITION, ProfileSection.MEDICATIONS]
SAMPLE_GRANTS = [
    ("layla@example.com", "doctor@example.com", list(ProfileSection)),
    ("omar@example.com", "doctor@example.com", PARTIAL_SECTIONS),
    ("omar@example.com", "pharmacist@example.com", PARTIAL_SECTIONS),
]


def seed_grants(session: Session, new_users: dict[str, User]) -> None:
    for patient_email, professional_email, sections in SAMPLE_GRANTS:
        if patient_email in new_users and professional_email in new_users:
            request = GrantRequest(
                professional_id=new_users[professional_email].id,
                sections=sections,
                status=GrantStatus.ACTIVE,
            )
            store_grant(session, new_users[patient_email], uuid4(), request)
