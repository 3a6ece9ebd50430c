from enum import StrEnum


class ProfileKind(StrEnum):
    ALLERGY = "allergy"
    PAST_REACTION = "pastReaction"
    CONDITION = "condition"
    RISK_FACTOR = "riskFactor"
    HISTORY = "history"
    FAMILY_HISTORY = "familyHistory"
    LIFESTYLE = "lifestyle"


class ProfileSection(StrEnum):
    """A unit of sharing: one profile kind, or the medication list."""

    ALLERGY = "allergy"
    PAST_REACTION = "pastReaction"
    CONDITION = "condition"
    RISK_FACTOR = "riskFactor"
    HISTORY = "history"
    FAMILY_HISTORY = "familyHistory"
    LIFESTYLE = "lifestyle"
    MEDICATIONS = "medications"


ALL_SECTIONS = frozenset(ProfileSection)
ALLERGY_KINDS = frozenset({ProfileKind.ALLERGY, ProfileKind.PAST_REACTION})
