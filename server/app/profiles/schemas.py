from typing import Annotated
from uuid import UUID

from app.core.schemas import Label, define_text
from app.profiles.kinds import ProfileKind
from app.records.schemas import VersionedSchema


class ProfileEntryRequest(VersionedSchema):
    kind: ProfileKind
    label: Label
    code: Label | None = None
    note: Annotated[str, define_text(1000, min_length=0)] | None = None


class ProfileEntryResponse(ProfileEntryRequest):
    id: UUID
    patient_id: UUID
