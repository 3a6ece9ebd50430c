"""Limits a saved screening result to the sections that are still shared."""

from app.profiles.kinds import ProfileSection
from app.screening.engine import compute_color, select_worst_color
from app.screening.gaps import list_section_gaps
from app.screening.schemas import Assessment, Finding, GapReason, ScreeningResult, UnassessedInput


def redact_result(
    result: ScreeningResult, shared_sections: frozenset[ProfileSection]
) -> ScreeningResult:
    """Remove all that depends on data outside `shared_sections`, and recompute the colors."""
    screened_sections = frozenset(checked.section for checked in result.checked_sections)
    hidden_sections = screened_sections - shared_sections
    if not hidden_sections:
        return result

    # A hidden section may have held a red finding. It rules out green whether or not it did,
    # because the difference would reveal the finding.
    section_gaps = [
        gap.model_copy(update={"prevents_green": True}) if gap.section in hidden_sections else gap
        for gap in list_section_gaps(screened_sections & shared_sections)
    ]

    def redact_gaps(gaps: list[UnassessedInput]) -> list[UnassessedInput]:
        return [
            gap
            for gap in gaps
            if gap.section not in hidden_sections and gap.reason != GapReason.SECTION_NOT_SHARED
        ] + section_gaps

    findings = [finding for finding in result.findings if finding.section not in hidden_sections]
    hides_medications = ProfileSection.MEDICATIONS in hidden_sections
    medicines = [item for item in result.medicines if item.is_subject or not hides_medications]
    assessments = [
        _reassess_subject(
            assessment,
            findings,
            redact_gaps(assessment.unassessed_inputs),
            len(medicines) - 1 if hides_medications else assessment.compared_medicine_count,
        )
        for assessment in result.assessments
    ]
    return ScreeningResult(
        color=select_worst_color(assessment.color for assessment in assessments),
        findings=findings,
        assessments=assessments,
        medicines=medicines,
        has_patient=result.has_patient,
        checked_sections=[
            checked for checked in result.checked_sections if checked.section in shared_sections
        ],
        profile_gaps=redact_gaps(result.profile_gaps),
        assessed_at=result.assessed_at,
    )


def _reassess_subject(
    assessment: Assessment,
    findings: list[Finding],
    gaps: list[UnassessedInput],
    compared_medicine_count: int,
) -> Assessment:
    finding_colors = [
        finding.color
        for finding in findings
        if assessment.subject_id in (finding.subject_id, finding.other_subject_id)
    ]
    return Assessment(
        subject_id=assessment.subject_id,
        color=compute_color(finding_colors, gaps),
        unassessed_inputs=gaps,
        compared_medicine_count=compared_medicine_count,
        is_current=assessment.is_current,
    )
