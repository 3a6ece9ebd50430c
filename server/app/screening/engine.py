"""The color formula: a pure function, with no database, clock or HTTP."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from app.profiles.kinds import ALL_SECTIONS, ProfileSection
from app.screening.catalog_index import CatalogIndex
from app.screening.gaps import list_entry_gaps, list_medicine_gaps, list_section_gaps
from app.screening.inputs import Catalog, Medicine, Profile
from app.screening.medicines import ResolvedMedicine, have_overlapping_periods, resolve_medicine
from app.screening.pair_findings import SEVERITY_RANKS, find_pair_findings
from app.screening.profile_findings import find_profile_findings
from app.screening.resolution import ResolvedEntry, resolve_entry
from app.screening.schemas import (
    COLOR_RANKS,
    Assessment,
    CheckedSection,
    Color,
    Finding,
    FindingKind,
    ScreenedMedicine,
    ScreeningResult,
    UnassessedInput,
)
from app.screening.wording import Audience

KIND_RANKS = {kind: rank for rank, kind in enumerate(FindingKind)}


def screen_medicines(
    subjects: list[Medicine],
    profile: Profile | None,
    catalog: Catalog,
    *,
    audience: Audience,
    today: date,
    assessed_at: datetime,
) -> ScreeningResult:
    """Assess each of `subjects`. Without a `profile` they are compared with each other only."""
    index = CatalogIndex(catalog)
    visible_profile = _remove_withheld_data(profile or Profile(ALL_SECTIONS))
    entries = [resolve_entry(entry, index) for entry in sorted(visible_profile.entries)]
    subject_medicines = _resolve_medicines(subjects, True, index)
    other_medicines = [
        medicine
        for medicine in _resolve_medicines(visible_profile.other_medications, False, index)
        if medicine.is_current(today)
    ]
    medicines = subject_medicines + other_medicines

    findings = list(find_pair_findings(medicines, catalog.rules, today, audience))
    for entry in entries:
        findings += find_profile_findings(entry, subject_medicines, index, audience)
    findings.sort(key=_get_finding_order)

    profile_gaps = list_entry_gaps(entries, index) + list_section_gaps(
        visible_profile.shared_sections
    )
    finding_colors = _group_finding_colors(findings)
    assessments = [
        _assess_subject(
            subject, medicines, finding_colors[subject.medicine.id], profile_gaps, today
        )
        for subject in subject_medicines
    ]
    current_colors = [assessment.color for assessment in assessments if assessment.is_current]
    return ScreeningResult(
        color=select_worst_color(current_colors or [Color.GREY]),
        findings=findings,
        assessments=assessments,
        medicines=[_describe_medicine(medicine) for medicine in medicines],
        has_patient=profile is not None,
        checked_sections=_count_records(profile, entries, other_medicines) if profile else [],
        profile_gaps=profile_gaps,
        assessed_at=assessed_at,
    )


def select_worst_color(colors: Iterable[Color]) -> Color:
    return min(colors, key=COLOR_RANKS.__getitem__)


def compute_color(finding_colors: Iterable[Color], gaps: list[UnassessedInput]) -> Color:
    has_blocking_gap = any(gap.prevents_green for gap in gaps)
    return select_worst_color([*finding_colors, Color.GREY if has_blocking_gap else Color.GREEN])


def _remove_withheld_data(profile: Profile) -> Profile:
    sections = profile.shared_sections
    return Profile(
        shared_sections=sections,
        entries=[entry for entry in profile.entries if ProfileSection(entry.kind) in sections],
        other_medications=profile.other_medications
        if ProfileSection.MEDICATIONS in sections
        else [],
    )


def _resolve_medicines(
    medicines: list[Medicine], is_subject: bool, index: CatalogIndex
) -> list[ResolvedMedicine]:
    resolved_medicines = [resolve_medicine(medicine, is_subject, index) for medicine in medicines]
    return sorted(resolved_medicines, key=lambda resolved: (resolved.name, resolved.medicine.id))


def _get_finding_order(finding: Finding) -> tuple[int, int, int, str, str]:
    severity_rank = SEVERITY_RANKS[finding.interaction.severity] if finding.interaction else 0
    color_rank, kind_rank = COLOR_RANKS[finding.color], KIND_RANKS[finding.kind]
    return color_rank, kind_rank, -severity_rank, finding.reason_en, finding.id


def _group_finding_colors(findings: list[Finding]) -> dict[UUID | None, set[Color]]:
    colors_by_subject: dict[UUID | None, set[Color]] = defaultdict(set)
    for finding in findings:
        colors_by_subject[finding.subject_id].add(finding.color)
        colors_by_subject[finding.other_subject_id].add(finding.color)
    return colors_by_subject


def _assess_subject(
    subject: ResolvedMedicine,
    medicines: list[ResolvedMedicine],
    finding_colors: set[Color],
    profile_gaps: list[UnassessedInput],
    today: date,
) -> Assessment:
    compared_medicines = [
        other
        for other in medicines
        if other is not subject
        and have_overlapping_periods(
            subject, subject.washout_days, other, other.washout_days, today
        )
    ]
    gaps = list_medicine_gaps(subject, compared_medicines) + profile_gaps
    return Assessment(
        subject_id=subject.medicine.id,
        color=compute_color(finding_colors, gaps),
        unassessed_inputs=gaps,
        compared_medicine_count=len(compared_medicines),
        is_current=subject.is_current(today),
    )


def _describe_medicine(resolved: ResolvedMedicine) -> ScreenedMedicine:
    return ScreenedMedicine(
        subject_id=resolved.medicine.id,
        name=resolved.name,
        is_subject=resolved.is_subject,
        is_assessed=resolved.is_assessed,
    )


def _count_records(
    profile: Profile, entries: list[ResolvedEntry], other_medicines: list[ResolvedMedicine]
) -> list[CheckedSection]:
    record_counts = Counter(ProfileSection(resolved.entry.kind) for resolved in entries)
    record_counts[ProfileSection.MEDICATIONS] = len(other_medicines)
    return [
        CheckedSection(section=section, record_count=record_counts[section])
        for section in ProfileSection
        if section in profile.shared_sections
    ]
