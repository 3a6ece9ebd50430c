"""Builders of the pure function's inputs, and a synthetic catalog."""

from dataclasses import replace
from datetime import UTC, date, datetime, timedelta
from uuid import NAMESPACE_OID, uuid4, uuid5

from app.catalog.enums import SYSTEMIC_ROUTES, SectionType, Severity, TermCategory
from app.catalog.names import normalize_names
from app.profiles.kinds import ALL_SECTIONS, ProfileKind
from app.screening.engine import screen_medicines
from app.screening.inputs import (
    Catalog,
    Entry,
    IndexedName,
    Medicine,
    Product,
    Profile,
    Rule,
    Section,
    Substance,
    Term,
)
from app.screening.wording import Audience

TODAY = date(2027, 1, 10)
NOW = datetime(2027, 1, 10, tzinfo=UTC)
ALLERGY_KINDS = ["allergy", "pastReaction"]
CONDITION_KINDS = ["condition", "history", "riskFactor"]


def derive_id(*parts):
    return uuid5(NAMESPACE_OID, repr(parts))


def build_term(code, name_en, name_ar="مصطلح", *, category, kinds, implied_codes=()):
    return Term(
        derive_id(code), code, TermCategory(category), kinds, name_en, name_ar, list(implied_codes)
    )


def build_condition(code, name_en, name_ar="حالة", **fields):
    return build_term(code, name_en, name_ar, category="condition", kinds=CONDITION_KINDS, **fields)


def build_class(code, name_ar="مجموعة", kinds=ALLERGY_KINDS):
    return build_term(code, code.capitalize(), name_ar, category="substanceClass", kinds=kinds)


def build_substance(code, *class_codes, name_ar="مادة", routes=("oral",), washout_days=0):
    names = code.capitalize(), name_ar
    fields = list(class_codes), list(routes), washout_days, f"{code} label", None, None
    return Substance(derive_id(code), code, *names, *fields)


def build_product(trade_name, *substance_codes, route="oral"):
    substance_ids = [derive_id(code) for code in substance_codes]
    return Product(derive_id("product", trade_name), trade_name, route, substance_ids, "register")


def build_section(substance_code, section_type, **overrides):
    defaults = {
        "id": derive_id(substance_code, section_type, overrides),
        "substance_id": derive_id(substance_code),
        "product_id": None,
        "type": SectionType(section_type),
        "text_en": "Section text.",
        "text_ar": "نص الفقرة.",
        "condition_codes": [],
        "risk_factor_tags": [],
        "allergen_codes": [],
        "includes_history": False,
        "routes": SYSTEMIC_ROUTES,
    }
    return Section(**defaults | overrides)


def build_rule(code_a, code_b, severity, routes_a=SYSTEMIC_ROUTES):
    texts = "Consequence", "النتيجة", "Precaution", "الاحتياط", "Monitoring", "المتابعة", "Source"
    sides = code_a, code_b, routes_a, SYSTEMIC_ROUTES
    return Rule(derive_id(*sides, severity), *sides, Severity(severity), *texts, None)


TERMS = [
    build_class("penicillins", "البنسلينات"),
    build_class("cephalosporins"),
    build_class("nsaids"),
    build_class("anticoagulants", kinds=[]),
    build_term("latex", "Latex", category="allergen", kinds=ALLERGY_KINDS),
    build_term("alcohol", "Alcohol", category="tag", kinds=["lifestyle"]),
    build_term("elderly", "Elderly", category="tag", kinds=["riskFactor"]),
    build_term("family-asthma", "Asthma", category="tag", kinds=["familyHistory"]),
    build_term("family-bleeding", "Bleeding", category="tag", kinds=["familyHistory"]),
    build_condition("J45", "Asthma", "الربو"),
    build_condition("N18", "Kidney disease"),
    build_condition("N18.2", "Kidney disease, stage 2"),
    build_condition("N18.4", "Kidney disease, stage 4"),
    build_condition("I50", "Heart failure"),
    build_condition("I11.0", "Hypertensive heart failure", implied_codes=["I50"]),
    build_condition("R57.0", "Cardiogenic shock", implied_codes=["I50"]),
    build_condition("K76.9", "Liver disease"),
    build_condition("K74", "Cirrhosis", implied_codes=["K76.9"]),
    build_condition("F10", "Alcohol dependence", implied_codes=["alcohol"]),
    build_condition("T78.3", "Angioedema"),
]
SUBSTANCES = [
    build_substance("amoxicillin", "penicillins", name_ar="أموكسيسيلين"),
    build_substance("ampicillin", "penicillins", routes=[]),
    build_substance("clavulanate"),
    build_substance("cefuroxime", "cephalosporins"),
    build_substance("ibuprofen", "nsaids", routes=["oral", "topical"]),
    build_substance("naproxen", "nsaids"),
    build_substance("warfarin", "anticoagulants", name_ar="وارفارين"),
    build_substance("paracetamol"),
    build_substance("metformin"),
    build_substance("propranolol"),
    build_substance("lisinopril"),
    build_substance("fluoxetine", washout_days=35),
    build_substance("selegiline"),
    build_substance("unlisted", routes=[]),
]
PRODUCTS = [
    *(build_product(substance.code, substance.code) for substance in SUBSTANCES),
    build_product("Augmentin", "amoxicillin", "clavulanate"),
    build_product("Adol", "paracetamol"),
    build_product("Combination", "paracetamol", "ibuprofen"),
    build_product("Other combination", "ibuprofen", "paracetamol"),
    build_product("Partly listed", "paracetamol", "unlisted"),
    build_product("Ibuprofen gel", "ibuprofen", route="topical"),
    build_product("Naproxen gel", "naproxen", route="topical"),
]
SECTIONS = [
    build_section("amoxicillin", "contraindication", allergen_codes=["penicillins"]),
    build_section("cefuroxime", "warning", allergen_codes=["penicillins"]),
    build_section("metformin", "contraindication", condition_codes=["N18.4", "K74"]),
    build_section("metformin", "labEffect"),
    build_section("metformin", "warning"),
    build_section("propranolol", "contraindication", condition_codes=["J45", "R57.0"]),
    build_section("ibuprofen", "warning", condition_codes=["N18"]),
    build_section("ibuprofen", "precaution", condition_codes=["I50"]),
    build_section("fluoxetine", "warning", condition_codes=["F10"]),
    build_section("lisinopril", "labEffect", condition_codes=["N18"]),
    build_section(
        "lisinopril", "contraindication", condition_codes=["T78.3"], includes_history=True
    ),
    build_section(
        "warfarin", "warning", risk_factor_tags=["elderly", "alcohol", "family-bleeding"]
    ),
]
RULES = [
    build_rule("anticoagulants", "nsaids", "major"),
    build_rule("warfarin", "ibuprofen", "moderate"),
    build_rule("warfarin", "paracetamol", "moderate"),
    build_rule("fluoxetine", "selegiline", "contraindicated"),
    build_rule("metformin", "propranolol", "minor"),
    build_rule("ibuprofen", "lisinopril", "moderate", routes_a=["oral", "topical"]),
]
NAMES = [
    *((name, item.id) for item in [*TERMS, *SUBSTANCES] for name in (item.name_en, item.name_ar)),
    *((product.trade_name, product.id) for product in PRODUCTS),
    ("Warfarin sodium", derive_id("warfarin")),
    ("penicillin", derive_id("penicillins")),
    ("بنسلين", derive_id("penicillins")),
]
CATALOG = Catalog(
    TERMS,
    SUBSTANCES,
    PRODUCTS,
    SECTIONS,
    RULES,
    [IndexedName(variant, key) for name, key in NAMES for variant in normalize_names([name])],
)


def add_rule(*arguments):
    return replace(CATALOG, rules=[*RULES, build_rule(*arguments)])


def build_medicine(trade_name, start_day=-100, end_day=None):
    """Build a medicine whose dates are relative to `TODAY`. An unknown name is free text."""
    product_id = next((item.id for item in PRODUCTS if item.trade_name == trade_name), None)
    return Medicine(
        uuid4(),
        product_id,
        None if product_id else trade_name,
        TODAY + timedelta(days=start_day),
        None if end_day is None else TODAY + timedelta(days=end_day),
    )


def build_entry(kind, code=None, label="Entry"):
    return Entry(uuid4(), ProfileKind(kind), label, code, NOW)


def run_screening(
    medicines,
    *entries,
    other_medications=(),
    withheld_sections=(),
    has_patient=True,
    catalog=CATALOG,
    audience=Audience.PATIENT,
):
    """Screen `medicines`, each of which is a `Medicine` or a trade name."""
    subjects = [build_medicine(item) if isinstance(item, str) else item for item in medicines]
    profile = Profile(ALL_SECTIONS - set(withheld_sections), list(entries), list(other_medications))
    return screen_medicines(
        subjects,
        profile if has_patient else None,
        catalog,
        audience=audience,
        today=TODAY,
        assessed_at=NOW,
    )


def get_colors(result):
    names = {medicine.subject_id: medicine.name for medicine in result.medicines}
    return {names[item.subject_id]: item.color for item in result.assessments}


def list_findings(result):
    return [(finding.color, finding.kind) for finding in result.findings]


def list_gaps(result):
    """Return the gaps of the subject whose name sorts first."""
    return [(gap.reason, gap.prevents_green) for gap in result.assessments[0].unassessed_inputs]
