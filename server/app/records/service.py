from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from app.accounts.models import User
from app.accounts.service import lock_user
from app.core.clock import get_current_time
from app.core.errors import ApiError, ErrorCode
from app.core.events import publish_records_event
from app.grants.notifications import notify_grantees
from app.medications.models import Medication
from app.profiles.kinds import ProfileSection
from app.profiles.models import ProfileEntry
from app.records.models import PatientRecord

RecordT = TypeVar("RecordT", bound=PatientRecord)


def select_records(model: type[RecordT], patient_id: UUID) -> SelectOfScalar[RecordT]:
    """Select the patient's records, without tombstones."""
    return select(model).where(model.patient_id == patient_id, col(model.deleted_at).is_(None))


def save_record(
    session: Session,
    record: RecordT,
    *,
    record_limit: int | None = None,
    can_replace: Callable[[RecordT, RecordT], bool] = lambda record, stored_record: True,
) -> RecordT:
    """Store `record` unless the stored version supersedes it, and return the stored version.

    The later `updated_at` takes precedence, and a deletion takes precedence over every edit.
    """
    model = type(record)
    lock_user(session, session.get_one(User, record.patient_id))
    stored_record = session.get(model, {"patient_id": record.patient_id, "id": record.id})
    latest_allowed_time = get_current_time()

    if stored_record is not None:
        is_later = record.updated_at > stored_record.updated_at
        is_accepted = record.deleted_at or (is_later and can_replace(record, stored_record))
        if stored_record.deleted_at or not is_accepted:
            return stored_record
        next_version_time = stored_record.updated_at + timedelta(milliseconds=1)
        latest_allowed_time = max(latest_allowed_time, next_version_time)
    elif record_limit is not None and record.deleted_at is None:
        _check_record_limit(session, record, record_limit)

    record.updated_at = min(record.updated_at, latest_allowed_time)
    publish_records_event(session, record.patient_id)
    # An entry whose kind changes leaves one section and enters another.
    if changed_sections := _get_sections(stored_record) | _get_sections(record):
        notify_grantees(session, record.patient_id, changed_sections)
    return session.merge(record)


def _get_sections(record: PatientRecord | None) -> set[ProfileSection]:
    """Return the sections that show `record`. Tombstones and dose logs are never shared."""
    match record:
        case ProfileEntry(deleted_at=None):
            return {ProfileSection(record.kind)}
        case Medication(deleted_at=None):
            return {ProfileSection.MEDICATIONS}
        case _:
            return set()


def _check_record_limit(session: Session, record: PatientRecord, record_limit: int) -> None:
    records = select_records(type(record), record.patient_id).subquery()
    if session.exec(select(func.count()).select_from(records)).one() >= record_limit:
        message = f"A patient can have at most {record_limit} {record.__tablename__}"
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
