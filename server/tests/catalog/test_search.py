"""Search through the API, on the starter catalog in a database with the C locale."""

import pytest
from sqlmodel import update

from app.catalog.models import Product, Substance
from app.core.clock import get_current_time


@pytest.fixture
def search(doctor):
    def search(query, **parameters):
        response = doctor.get("/products", params={"q": query, **parameters})
        assert response.status_code == 200, response.text
        return response.json()

    return search


def list_labels(result):
    return [f"{item['tradeName']} {item['strength']}" for item in result["items"]]


@pytest.mark.parametrize("query", ["a", " a ", "", "a\x00b", "a" * 121])
def test_invalid_query_returns_422(doctor, query):
    response = doctor.get("/products", params={"q": query})

    assert response.status_code == 422
    assert response.json()["message"].startswith("q:")


def test_anonymous_search_returns_401(client):
    assert client.get("/products", params={"q": "panadol"}).status_code == 401


def test_exact_name_precedes_longer_names(search):
    trade_names = [item["tradeName"] for item in search("panadol")["items"]]

    assert trade_names[0] == "Panadol"
    assert "Panadol Extra" in trade_names


def test_later_word_of_a_trade_name_matches(search):
    assert "Panadol Extra" in [item["tradeName"] for item in search("extra")["items"]]


def test_oral_products_precede_an_injection_named_after_the_substance(search):
    assert search("paracetamol")["items"][0]["route"] == "oral"


def test_single_substance_products_precede_combinations(search):
    substance_counts = [len(item["substances"]) for item in search("paracetamol")["items"]]

    assert substance_counts == sorted(substance_counts)
    assert substance_counts[-1] > 1


def test_assessed_products_precede_unassessed_ones(search, session):
    session.exec(
        update(Substance)
        .where(Substance.code == "amlodipine")
        .values(assessed_administration_routes=[])
    )

    flags = [item["isAssessed"] for item in search("am", by="substance")["items"]]

    assert flags == sorted(flags, reverse=True)
    assert set(flags) == {True, False}


def test_strengths_are_in_numeric_order(search):
    labels = list_labels(search("norvasc"))

    assert labels.index("Norvasc 5 mg") < labels.index("Norvasc 10 mg")


def test_grams_follow_milligrams(search):
    labels = list_labels(search("augmentin"))

    assert labels.index("Augmentin 625 mg") < labels.index("Augmentin 1 g")


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("augmentin 625", "Augmentin 625 mg"),
        ("Augmentin 625mg tablets", "Augmentin 625 mg"),
        ("augmentin625", "Augmentin 625 mg"),
        ("augmentin 1gm", "Augmentin 1 g"),
        ("augmentin 1,000", "Augmentin 1 g"),
        ("بانادول ٥٠٠", "Panadol 500 mg"),
        ("concor 10", "Concor 10 mg"),
        ("eliquis ٢٫٥", "Eliquis 2.5 mg"),
        ("eliquis 5", "Eliquis 5 mg"),
    ],
)
def test_typed_strength_comes_first(search, query, expected_label):
    assert list_labels(search(query))[0] == expected_label


def test_unknown_strength_still_finds_the_name(search):
    assert search("augmentin 999")["totalCount"] == search("augmentin")["totalCount"]


def test_typed_dose_form_comes_first(search):
    assert search("voltaren gel")["items"][0]["doseForm"] == "gel"


@pytest.mark.parametrize(
    "query", ["اموكسيسيلين", "أَموكسيسيلين", "امـوکسیسیلین", "الأموكسيسيلين", "\u200fاموكسيسيلين "]
)
def test_arabic_spelling_variant_finds_the_same_products(search, query):
    expected_items = search("أموكسيسيلين")["items"]

    assert search(query)["items"] == expected_items != []


@pytest.mark.parametrize(
    ("us_name", "international_name"),
    [("acetaminophen", "paracetamol"), ("albuterol", "salbutamol")],
)
def test_us_name_finds_the_products_of_the_international_name(search, us_name, international_name):
    expected_items = search(international_name, by="substance")["items"]

    assert search(us_name, by="substance")["items"] == expected_items != []


@pytest.mark.parametrize("query", ["a%", "%a", "a_", "_a", "%%", "a\\", "..", "5%", "a 5(["])
def test_pattern_characters_are_text(search, query):
    assert search(query)["items"] == []


@pytest.mark.parametrize(
    ("query", "by"), [("panadol", "substance"), ("acetaminophen", "tradeName")]
)
def test_filter_excludes_the_other_kind_of_name(search, query, by):
    assert search(query, by=by)["items"] == []


@pytest.mark.parametrize(
    ("query", "expected_suggestion"),
    [
        ("amoxicilin", "Amoxicillin"),
        ("warfrain", "Warfarin"),
        ("panadool", "Panadol"),
        ("ougmentin 625", "Augmentin"),
        ("اموكسيسيلبن", "أموكسيسيلين"),
    ],
)
def test_one_typo_returns_a_suggestion_and_no_products(search, query, expected_suggestion):
    assert search(query) == {"items": [], "totalCount": 0, "suggestion": expected_suggestion}


def test_two_typos_return_no_suggestion(search):
    assert search("wrfrain")["suggestion"] is None


def test_match_returns_no_suggestion(search):
    assert search("warfarin")["suggestion"] is None


def test_suggestion_respects_the_filter(search):
    assert search("panadool", by="substance")["suggestion"] is None


def test_retired_product_is_neither_found_nor_suggested(search, session):
    session.exec(
        update(Product).where(Product.trade_name == "Zyrtec").values(retired_at=get_current_time())
    )

    assert search("zyrtec")["items"] == []
    assert search("zyrtek")["suggestion"] is None


def test_page_is_a_slice_of_the_full_result(search):
    full_result = search("paracetamol")

    page = search("paracetamol", limit=2, offset=3)

    assert page["items"] == full_result["items"][3:5]
    assert page["totalCount"] == len(full_result["items"])


def test_offset_past_the_end_keeps_the_total_count(search):
    assert search("warfarin", offset=500)["totalCount"] == search("warfarin")["totalCount"]
