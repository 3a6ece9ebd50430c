"""Separates a name from the strength and dose form that people and registers write after it."""

import re

from app.catalog.enums import DoseForm
from app.core.text import normalize_text

WORDS_BY_DOSE_FORM = {
    DoseForm.TABLET: "tab tabs tablet tablets caplet caplets cablet قرص اقراص حبوب",
    DoseForm.CAPSULE: "cap caps capsule capsules كبسول كبسوله كبسولات",
    DoseForm.LIQUID: "syrup syp susp suspension sol soln solution elixir liquid شراب معلق محلول",
    DoseForm.POWDER: "powder granule granules sachet sachets بودره مسحوق اكياس",
    DoseForm.INJECTION: "inj injection infusion vial vials amp ampoule ampoules حقن حقنه للحقن",
    DoseForm.INHALER: "inhaler",
    DoseForm.CREAM: "cream كريم",
    DoseForm.GEL: "gel جل جيل",
    DoseForm.OINTMENT: "oint ointment مرهم",
    DoseForm.DROPS: "drop drops قطره قطرات نقط",
    DoseForm.SPRAY: "spray رذاذ",
    DoseForm.PATCH: "patch patches plaster لصقه لصقات",
    DoseForm.SUPPOSITORY: "supp suppository suppositories pessary تحاميل لبوس",
}
DOSE_FORM_BY_WORD = {
    word: dose_form for dose_form, words in WORDS_BY_DOSE_FORM.items() for word in words.split()
}
DESCRIPTION_WORDS = [
    *DOSE_FORM_BY_WORD,
    *["f c", "fc", "film", "coated", "chewable", "effervescent", "lotion", "shampoo", "for"],
    *["oral", "eye", "ear", "nasal", "topical", "vaginal", "ophthalmic", "i v", "iv", "بخاخ"],
]
# A digit after fewer than 4 letters belongs to the name, as in "vitamin b12".
DESCRIPTION_PATTERN = re.compile(rf" \d|(?<=[^\W\d]{{4}})\d| ({'|'.join(DESCRIPTION_WORDS)})\b")
# These change the strength or the release rate. "Plus" and "Extra" change the substances.
MODIFIER_PATTERN = re.compile(r"( (forte|retard|[cemsx] ?r|xl|la|ds|فورت|ريتارد))+$")


def extract_brand_name(text: str) -> str:
    """Return `text`, normalized, up to its strength or dose form."""
    return DESCRIPTION_PATTERN.split(normalize_text(text), maxsplit=1)[0]


def list_brand_names(trade_name: str) -> set[str]:
    """For "AMOXYDAR FORTE 500MG CAPS", return "amoxydar forte" and "amoxydar"."""
    brand_name = extract_brand_name(trade_name)
    if not re.search(r"[^\W\d]{2}", brand_name):
        return set()
    return {brand_name, MODIFIER_PATTERN.sub("", brand_name)}


def list_dose_forms(text: str) -> list[DoseForm]:
    words = re.findall(r"[^\W\d]+", normalize_text(text))
    return [DOSE_FORM_BY_WORD[word] for word in words if word in DOSE_FORM_BY_WORD]
