"""Two sample patients whose lists together show every badge."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlmodel import Session, col, select

from app.accounts.models import User
from app.catalog.models import Product
from app.core.clock import get_current_time
from app.medications.models import Frequency, Medication
from app.profiles.kinds import ProfileKind
from app.profiles.models import ProfileEntry
from dev.seed.dose_logs import create_dose_logs


class SampleMedication(NamedTuple):
    name: str
    strength: str | None
    """None makes `name` free text."""
    dose_amount: float
    dose_unit: str
    times: list[str]


SAMPLE_ENTRIES = {
    "layla@example.com": [
        (ProfileKind.ALLERGY, "Penicillins", "penicillins"),
        (ProfileKind.CONDITION, "Type 2 diabetes", "E11"),
        (ProfileKind.CONDITION, "High blood pressure", "I10"),
    ],
    "omar@example.com": [
        (ProfileKind.CONDITION, "ارتفاع ضغط الدم", "I10"),
        (ProfileKind.CONDITION, "ارتفاع الكوليسترول", "E78"),
        (ProfileKind.FAMILY_HISTORY, "السكري", "family-diabetes"),
    ],
}
SAMPLE_MEDICATIONS = {
    "layla@example.com": [
        SampleMedication("Augmentin", "625 mg", 625, "mg", ["08:00", "14:00", "21:00"]),
        SampleMedication("Zestril", "10 mg", 10, "mg", ["14:00"]),
        SampleMedication("Aldactone", "25 mg", 25, "mg", ["08:00"]),
        SampleMedication("Zyrtec", "10 mg", 10, "mg", []),
        SampleMedication("Herbal syrup", None, 5, "ml", []),
    ],
    "omar@example.com": [
        SampleMedication("Norvasc", "5 mg", 5, "mg", ["08:00"]),
        SampleMedication("Lipitor", "20 mg", 20, "mg", ["21:00"]),
        SampleMedication("Zyrtec", "10 mg", 10, "mg", []),
    ],
}


def seed_patients(session: Session, new_users: dict[str, User]) -> None:
    for email in SAMPLE_ENTRIES.keys() & new_users.keys():
        patient = new_users[email]
        session.add_all(
            ProfileEntry(
                id=uuid4(),
                patient_id=patient.id,
                updated_at=get_current_time(),
                kind=kind,
                label=label,
                code=code,
            )
            for kind, label, code in SAMPLE_ENTRIES[email]
        )
        for sample in SAMPLE_MEDICATIONS[email]:
            medication = _create_medication(session, patient, sample)
            session.add(medication)
            session.flush()
            session.add_all(create_dose_logs(medication))


def _create_medication(session: Session, patient: User, sample: SampleMedication) -> Medication:
    now = get_current_time()
    product_ids = (
        select(Product.id)
        .where(Product.trade_name == sample.name, Product.strength == sample.strength)
        .order_by(col(Product.id))
        .limit(1)
    )
    return Medication(
        id=uuid4(),
        patient_id=patient.id,
        updated_at=now,
        product_id=session.exec(product_ids).one() if sample.strength else None,
        free_name=None if sample.strength else sample.name,
        dose_amount=sample.dose_amount,
        dose_unit=sample.dose_unit,
        frequency=Frequency.DAILY if sample.times else Frequency.AS_NEEDED,
        times=sample.times,
        start_date=(now - timedelta(days=6)).date(),
    )
