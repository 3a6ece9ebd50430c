from app.core.database import define_enum_field
from app.profiles.kinds import ProfileKind
from app.records.models import PatientRecord


class ProfileEntry(PatientRecord, table=True):
    __tablename__ = "profile_entries"

    kind: ProfileKind = define_enum_field(ProfileKind)
    label: str
    code: str | None = None
    note: str | None = None
