import pytest
import sqlalchemy as sa
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import Session

from app.catalog import models
from app.profiles.kinds import ProfileKind
from app.screening import inputs
from app.screening.repository import load_catalog
from tests.screening.builders import build_entry, run_screening

TABLES = [
    (inputs.Term, models.VocabularyTerm, sa.true()),
    (inputs.Substance, models.Substance, sa.true()),
    (inputs.Product, models.Product, sa.true()),
    (inputs.Section, models.SafetySection, sa.true()),
    (inputs.Rule, models.InteractionRule, sa.true()),
    (inputs.IndexedName, models.CatalogName, models.CatalogName.is_full_name),
]
LABEL_TEMPLATES = ["{}", "{}x", "{} allergy", "{} 500 mg", "{} rash", "{}, {}", "{} و{}"]


@pytest.fixture(scope="module")
def read_session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture(scope="module")
def whole_catalog(read_session):
    def load_rows(row_type, model, condition):
        columns = [getattr(model, name) for name in row_type._fields]
        statement = sa.select(*columns).where(condition).order_by(*columns[:2])
        return [row_type._make(row) for row in read_session.connection().execute(statement)]

    return inputs.Catalog(*(load_rows(*table) for table in TABLES))


def generate_entry(random, catalog):
    term = random.choice(catalog.terms)
    kind, code = random.choice(
        [
            (random.choice(term.kinds or list(ProfileKind)), term.code),
            ("condition", f"{term.code}.9"),
            ("allergy", random.choice(catalog.substances).code),
            ("allergy", random.choice([None, "not-a-medicine"])),
            (random.choice(list(ProfileKind)), None),
        ]
    )
    names = [item.name for item in random.sample(catalog.names, 2)]
    return build_entry(kind, code, random.choice(LABEL_TEMPLATES).format(*names))


@settings(max_examples=15)
@given(random=st.randoms(use_true_random=True))
def test_catalog_slice_gives_the_same_result_as_the_whole_catalog(
    read_session, whole_catalog, random
):
    product_ids = [product.id for product in random.sample(whole_catalog.products, 15)]
    subjects = [inputs.Medicine(product_id, product_id) for product_id in product_ids]
    entries = [generate_entry(random, whole_catalog) for _ in range(20)]

    catalog_slice = load_catalog(read_session, set(product_ids), entries)

    assert run_screening(subjects, *entries, catalog=catalog_slice) == run_screening(
        subjects, *entries, catalog=whole_catalog
    )
