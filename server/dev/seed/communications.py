import shutil
from datetime import timedelta
from pathlib import Path
from typing import Any

import yaml
from sqlmodel import Session

from app.catalog.identifiers import derive_id, derive_substance_id
from app.communications.documents import get_document_path
from app.communications.models import Communication, CommunicationType
from app.core.clock import get_current_time
from dev.application import DEV_UPLOAD_DIRECTORY

SAMPLE_DIRECTORY = Path(__file__).parent / "documents"


def seed_communications(session: Session) -> None:
    """Publish the missing samples."""
    DEV_UPLOAD_DIRECTORY.mkdir(exist_ok=True)
    for sample in yaml.safe_load((SAMPLE_DIRECTORY / "samples.yaml").read_bytes()):
        communication = _create_communication(sample)
        shutil.copyfile(
            SAMPLE_DIRECTORY / f"{sample['name']}.pdf",
            get_document_path(DEV_UPLOAD_DIRECTORY, communication.id),
        )
        if session.get(Communication, communication.id) is None:
            session.add(communication)


def _create_communication(sample: dict[str, Any]) -> Communication:
    sample_id = derive_id("sample communication", sample["name"])
    return Communication(
        id=sample_id,
        document_id=sample_id,
        type=CommunicationType(sample["type"]),
        title_en=sample["title_en"],
        title_ar=sample["title_ar"],
        summary_en=sample["summary_en"],
        summary_ar=sample["summary_ar"],
        substance_ids=[derive_substance_id(code) for code in sample["substance_codes"]],
        published_at=get_current_time() - timedelta(days=sample["age_days"]),
    )
