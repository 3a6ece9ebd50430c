import pytest

from app.catalog.trade_names import list_brand_names


@pytest.mark.parametrize(
    ("trade_name", "expected_names"),
    [
        ("AMOXYDAR FORTE 500MG CAPS", {"amoxydar forte", "amoxydar"}),
        ("OS-CAL TAB 500MG", {"os cal"}),
        ("ORUVAIL S-R CAPS 100 MG", {"oruvail s r", "oruvail"}),
        ("GLITRA2MG", {"glitra"}),
        ("Panadol Extra", {"panadol extra"}),
        ("VITAMIN B12 INJ.", {"vitamin b12"}),
        ("ميكسيا ١٠ ملجم", {"ميكسيا"}),
        ("0.9% SODIUM CHLORIDE", set()),
    ],
)
def test_brand_names_omit_strength_and_dose_form(trade_name, expected_names):
    assert list_brand_names(trade_name) == expected_names
