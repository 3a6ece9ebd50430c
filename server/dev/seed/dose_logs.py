"""A week of dose logs, so that a sample patient does not open on missed doses."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from app.core.clock import get_current_time
from app.medications.models import DoseLog, DoseStatus, Medication

# The app counts a dose as missed after this long. A later dose is left for the user to log.
MISSED_AFTER = timedelta(hours=2)
SKIPPED_DAYS_AGO = 3


def create_dose_id(medication_id: UUID, wall_time: datetime) -> UUID:
    """Match `createWallClockDoseId` in src/models/schedule/dose-id.ts."""
    minute = int(wall_time.replace(tzinfo=UTC).timestamp()) // 60
    return UUID(int=medication_id.int ^ (minute * 2))


def create_dose_logs(medication: Medication) -> list[DoseLog]:
    """Log the past doses of a daily medication, in the time zone of this computer."""
    now = get_current_time()
    today = now.astimezone().date()
    dose_logs: list[DoseLog] = []
    for days_ago in range((today - medication.start_date).days + 1):
        for clock_time in medication.times:
            day = today - timedelta(days=days_ago)
            wall_time = datetime.combine(day, time.fromisoformat(clock_time))
            scheduled_at = wall_time.astimezone(UTC)
            if scheduled_at + MISSED_AFTER > now:
                continue
            is_skipped = days_ago == SKIPPED_DAYS_AGO and clock_time == "21:00"
            dose_logs.append(
                DoseLog(
                    id=create_dose_id(medication.id, wall_time),
                    patient_id=medication.patient_id,
                    updated_at=now,
                    medication_id=medication.id,
                    scheduled_at=scheduled_at,
                    status=DoseStatus.SKIPPED if is_skipped else DoseStatus.TAKEN,
                    acted_at=scheduled_at + timedelta(minutes=2 + 3 * days_ago),
                    dose_amount=medication.dose_amount,
                    dose_unit=medication.dose_unit,
                )
            )
    return dose_logs
