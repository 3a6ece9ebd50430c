"""The sentences of a finding, in both languages."""

from enum import Enum, auto
from typing import NamedTuple

from app.core.text import lowercase_initial
from app.profiles.kinds import ProfileKind
from app.screening.inputs import Substance, Term
from app.screening.resolution import ResolvedEntry


class Audience(Enum):
    PATIENT = auto()
    PROFESSIONAL = auto()


class Text(NamedTuple):
    en: str
    ar: str


PATIENT_REASONS = {
    ProfileKind.ALLERGY: Text("You recorded an allergy to {}", "سجّلت حساسية من {}"),
    ProfileKind.PAST_REACTION: Text(
        "You recorded a past reaction to {}", "سجّلت تفاعلًا سابقًا مع {}"
    ),
    ProfileKind.CONDITION: Text("In your profile: {}", "في ملفك: {}"),
    ProfileKind.RISK_FACTOR: Text("In your profile: {}", "في ملفك: {}"),
    ProfileKind.LIFESTYLE: Text("In your profile: {}", "في ملفك: {}"),
    ProfileKind.HISTORY: Text("In your medical history: {}", "في تاريخك المرضي: {}"),
    ProfileKind.FAMILY_HISTORY: Text("In your family history: {}", "في تاريخ عائلتك: {}"),
}
PROFESSIONAL_REASONS = {
    ProfileKind.ALLERGY: Text("Recorded allergy to {}", "حساسية مسجّلة من {}"),
    ProfileKind.PAST_REACTION: Text("Past reaction to {}", "تفاعل سابق مع {}"),
    ProfileKind.CONDITION: Text("In the profile: {}", "في ملف المريض: {}"),
    ProfileKind.RISK_FACTOR: Text("In the profile: {}", "في ملف المريض: {}"),
    ProfileKind.LIFESTYLE: Text("In the profile: {}", "في ملف المريض: {}"),
    ProfileKind.HISTORY: Text("Medical history: {}", "التاريخ المرضي: {}"),
    ProfileKind.FAMILY_HISTORY: Text("Family history: {}", "التاريخ العائلي: {}"),
}
DUPLICATE_DETAIL = Text(
    "Taking both can add up to more than the intended dose.",
    "تناولهما معًا قد يجعل مجموع الجرعة أكبر من المقصود.",
)


def describe_entry(entry: ResolvedEntry, audience: Audience) -> Text:
    reasons = PATIENT_REASONS if audience == Audience.PATIENT else PROFESSIONAL_REASONS
    template = reasons[entry.kind]
    return Text(template.en.format(entry.name_en), template.ar.format(_isolate_text(entry.name_ar)))


def describe_ingredient(substance: Substance, substance_class: Term | None) -> Text:
    name_en, name_ar = lowercase_initial(substance.name_en), _isolate_text(substance.name_ar)
    if substance_class is None:
        return Text(f"This medicine contains {name_en}.", f"يحتوي هذا الدواء على {name_ar}.")
    return Text(
        f"This medicine contains {name_en}, which is in the group “{substance_class.name_en}”.",
        f"يحتوي هذا الدواء على {name_ar}، وهو من مجموعة «{substance_class.name_ar}».",
    )


def append_stage_note(text: Text) -> Text:
    return Text(
        f"{text.en} Whether this applies depends on the stage or type of the condition.",
        f"{text.ar} انطباق ذلك يعتمد على مرحلة الحالة أو نوعها.",
    )


def describe_interaction(first_name: str, second_name: str) -> Text:
    return Text(
        f"{first_name} may interact with {second_name}",
        f"قد يتداخل {_isolate_text(first_name)} مع {_isolate_text(second_name)}",
    )


def describe_duplicate(first_name: str, second_name: str, substance: Substance) -> Text:
    return Text(
        f"{first_name} and {second_name} both contain {lowercase_initial(substance.name_en)}",
        f"يحتوي كل من {_isolate_text(first_name)} و{_isolate_text(second_name)} "
        f"على {_isolate_text(substance.name_ar)}",
    )


def _isolate_text(text: str) -> str:
    """Keep a Latin name from reordering the Arabic sentence around it."""
    return f"\u2068{text}\u2069"
