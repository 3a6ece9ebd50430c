from enum import StrEnum


class AdministrationRoute(StrEnum):
    ORAL = "oral"
    SUBLINGUAL = "sublingual"
    INJECTION = "injection"
    RECTAL = "rectal"
    TRANSDERMAL = "transdermal"
    TOPICAL = "topical"
    INHALED = "inhaled"
    NASAL = "nasal"
    OPHTHALMIC = "ophthalmic"
    OTIC = "otic"
    VAGINAL = "vaginal"
    OTHER = "other"


SYSTEMIC_ROUTES = [
    AdministrationRoute.ORAL,
    AdministrationRoute.SUBLINGUAL,
    AdministrationRoute.INJECTION,
    AdministrationRoute.RECTAL,
    AdministrationRoute.TRANSDERMAL,
]


class DoseForm(StrEnum):
    TABLET = "tablet"
    CAPSULE = "capsule"
    LIQUID = "liquid"
    POWDER = "powder"
    INJECTION = "injection"
    INHALER = "inhaler"
    CREAM = "cream"
    GEL = "gel"
    OINTMENT = "ointment"
    DROPS = "drops"
    SPRAY = "spray"
    PATCH = "patch"
    SUPPOSITORY = "suppository"
    OTHER = "other"


class SectionType(StrEnum):
    INDICATION = "indication"
    DOSING = "dosing"
    CONTRAINDICATION = "contraindication"
    WARNING = "warning"
    PRECAUTION = "precaution"
    INTERACTION = "interaction"
    ADVERSE_REACTION = "adverseReaction"
    LAB_EFFECT = "labEffect"
    STORAGE = "storage"
    FOOD = "food"
    MISSED_DOSE = "missedDose"
    ADMINISTRATION = "administration"


class Severity(StrEnum):
    """Members are in ascending order of severity."""

    MINOR = "minor"
    MODERATE = "moderate"
    MAJOR = "major"
    CONTRAINDICATED = "contraindicated"


class TermCategory(StrEnum):
    CONDITION = "condition"
    TAG = "tag"
    ALLERGEN = "allergen"
    SUBSTANCE_CLASS = "substanceClass"


class RecordOrigin(StrEnum):
    """Who last wrote a catalog row. Neither loader replaces a row that an editor wrote."""

    STARTER = "starter"
    REGISTER = "register"
    EDITOR = "editor"
