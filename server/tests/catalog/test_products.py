from uuid import uuid4


def test_detail_has_the_sections_of_every_substance(doctor, get_product_id):
    detail = doctor.get(f"/products/{get_product_id('Augmentin')}").json()

    substance_ids = {substance["id"] for substance in detail["substances"]}
    assert {section["substanceId"] for section in detail["sections"]} == substance_ids
    assert {source["substanceId"] for source in detail["contentSources"]} == substance_ids


def test_detail_omits_the_sections_of_other_routes(doctor, get_product_id):
    product_ids = [get_product_id("Rofenac", "oral"), get_product_id("Rofenac", "topical")]

    details = [doctor.get(f"/products/{product_id}").json() for product_id in product_ids]

    oral_dosing, topical_dosing = (
        {section["id"] for section in detail["sections"] if section["type"] == "dosing"}
        for detail in details
    )
    assert topical_dosing
    assert oral_dosing.isdisjoint(topical_dosing)


def test_variants_are_the_other_products_of_the_trade_name(doctor, get_product_id):
    product_id = get_product_id("Augmentin")

    variants = doctor.get(f"/products/{product_id}").json()["variants"]

    assert "Augmentin" in {variant["tradeName"] for variant in variants}
    assert product_id not in {variant["id"] for variant in variants}


def test_unknown_product_returns_404(doctor):
    assert doctor.get(f"/products/{uuid4()}").status_code == 404
