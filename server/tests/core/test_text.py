import pytest

from app.core.text import list_name_variants, lowercase_initial, normalize_text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("  Co-Amoxiclav® ", "co amoxiclav"),
        ("Crohn’s", "crohns"),
        ("Céfalexine", "cefalexine"),
        ("أَموكسيسيلين", "اموكسيسيلين"),
        ("حساسيـــة", "حساسيه"),
        ("كلى", "كلي"),
        ("\u200fبنسلين\u200e", "بنسلين"),
        ("٥٠٠ ۵۰۰", "500 500"),
    ],
)
def test_spelling_differences_are_removed(text, expected_text):
    assert normalize_text(text) == expected_text


def test_variants_include_the_name_without_articles():
    assert list_name_variants("الفشل الكلوي") == {"الفشل الكلوي", "فشل كلوي"}


def test_punctuation_has_no_variants():
    assert list_name_variants("...") == set()


@pytest.mark.parametrize(("name", "expected_name"), [("Latex", "latex"), ("NSAIDs", "NSAIDs")])
def test_initial_is_lowercased_except_in_an_abbreviation(name, expected_name):
    assert lowercase_initial(name) == expected_name
