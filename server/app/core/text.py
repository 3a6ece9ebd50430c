import re
import unicodedata

LETTER_REPLACEMENTS = str.maketrans(
    "ٱىیةۀکگڤپچ٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "اييههكجفبج01234567890123456789", "ـ'’"
)
# Nonspacing marks (accents, hamza, vowel signs) and format characters (bidirectional controls).
IGNORED_CATEGORIES = {"Mn", "Cf"}
SEPARATOR_PATTERN = re.compile(r"[\s\-‐-―.,،;:/\\()+&\"«»!?؟]+")
ARABIC_ARTICLE_PATTERN = re.compile(r"\bال(?=\w{2})")


def normalize_text(text: str) -> str:
    """Remove differences of case, diacritics, Arabic letter forms, digit script and spacing."""
    letters = "".join(
        character
        for character in unicodedata.normalize("NFKD", text.replace("®", "").replace("™", ""))
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return SEPARATOR_PATTERN.sub(" ", letters.casefold().translate(LETTER_REPLACEMENTS)).strip()


def list_name_variants(name: str) -> set[str]:
    """Return the normalized `name`, with and without Arabic definite articles."""
    normalized_name = normalize_text(name)
    return {normalized_name, ARABIC_ARTICLE_PATTERN.sub("", normalized_name)} - {""}


def lowercase_initial(name: str) -> str:
    """Lowercase the first letter of `name` unless it starts an abbreviation."""
    return name[0].lower() + name[1:] if name[1:2].islower() else name
