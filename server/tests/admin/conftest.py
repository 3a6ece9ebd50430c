import pytest

from tests.support.catalog import (
    build_product,
    build_section,
    build_substance,
    create_record,
    put_record,
)


@pytest.fixture
def substance(editor):
    """An unassessed substance."""
    return create_record(editor, "substances", build_substance())


@pytest.fixture
def product(editor, substance):
    return create_record(editor, "products", build_product([substance["id"]]))


@pytest.fixture
def section(editor, substance):
    """The only section of `substance`: a contraindication in asthma."""
    body = build_section(
        substanceId=substance["id"], type="contraindication", conditionCodes=["J45"]
    )
    return create_record(editor, "sections", body)


@pytest.fixture
def assessed_substance(editor, substance, section):
    changes = {"assessedAdministrationRoutes": ["oral"], "sourceRef": "Label", "sourceVersion": "1"}
    response = put_record(editor, "substances", substance, **changes)
    assert response.status_code == 200, response.text
    return response.json()
