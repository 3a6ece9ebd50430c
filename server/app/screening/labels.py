"""Splits a typed profile label into the normalized names that it could contain."""

import re
from itertools import pairwise

from app.core.text import list_name_variants

# Arabic joins its conjunction to the next word, so the split keeps the letter: a name such as
# وارفارين can begin with it too.
CONJUNCTION_AR = "و"
LIST_SEPARATOR_PATTERN = re.compile(
    rf"[,،;؛/+&()\n]|\s-\s|\b(?:and|or|[أا]?و)\b|\s(?={CONJUNCTION_AR})", re.IGNORECASE
)
# The patterns below apply to normalized text.
ALLERGY_PHRASE_PATTERN = re.compile(
    r"^((i am|im|i have an|i have|severe) )?(allerg(y|ies|ic)|(allergic )?reaction)( to)?\b"
    r"| (allerg(y|ies|ic)|hypersensitivity)$"
    r"|^((عندي|لدي) )?(حساسيه|تحسس)( شديده?)?( (من|ضد|تجاه))?\b( لل)?"
)
STRENGTH_OR_FORM_PATTERN = re.compile(
    r"\b(\d+ ?(mg|mcg|gm?|ml|ملغ|مجم|ملجم|مغ|جم|غ|جرام)?"
    r"|tablets?|capsules?|pills?|syrup|injections?|حبوب|اقراص|كبسولات|شراب|حقنه?|ابره?)\b"
)


def split_label(label: str) -> list[str]:
    """Return the items of a label that is a list, such as "penicillin, sulfa"."""
    return [item.strip() for item in LIST_SEPARATOR_PATTERN.split(label) if item.strip()]


def list_spellings(text: str) -> set[str]:
    """Return the normalized forms of `text`, with and without a leading Arabic conjunction."""
    spellings = list_name_variants(text)
    if text.startswith(CONJUNCTION_AR):
        spellings |= list_name_variants(text.removeprefix(CONJUNCTION_AR))
    return spellings


def list_allergen_spellings(text: str) -> set[str]:
    """Extend `list_spellings` with forms that omit "allergy to", a strength and a dose form."""
    spellings = list_spellings(text)
    spellings |= {_remove_pattern(ALLERGY_PHRASE_PATTERN, spelling) for spelling in spellings}
    return spellings | {_remove_pattern(STRENGTH_OR_FORM_PATTERN, item) for item in spellings}


def list_word_spellings(label: str) -> list[set[str]]:
    """Return the spellings of each word in `label`, and of each pair of adjacent words."""
    words = re.findall(r"\w+", max(list_name_variants(label), key=len, default=""))
    return [list_spellings(text) for text in [*words, *map(" ".join, pairwise(words))]]


def has_allergy_phrase(label: str) -> bool:
    return any(map(ALLERGY_PHRASE_PATTERN.search, list_name_variants(label)))


def _remove_pattern(pattern: re.Pattern[str], text: str) -> str:
    return " ".join(pattern.sub("", text).split())
